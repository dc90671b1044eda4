import { z } from "zod";
import { discoverCategory } from "../boards";
import { noAnswer, route } from "../route";
import { inServer, serverName } from "../servers";
import { paragraph } from "../text";
import { pictureUrl } from "../users";
import { COMMUNITY_LIMITS } from "./limits";
import { oneMember } from "./roles";

export const serverForm = z.object({
  name: serverName,
  iconUrl: pictureUrl.nullable(),
  description: paragraph(
    COMMUNITY_LIMITS.descriptionLength,
    "server_description_length",
  ),
  category: discoverCategory.nullable(),
  isPublic: z.boolean(),
});

export const serverSettingsRoutes = {
  updateServer: route({
    method: "PATCH",
    path: "/servers/:serverId",
    summary: "Change a server's name, icon, description or place in Discover",
    input: inServer.extend(serverForm.partial().shape),
    answer: noAnswer,
  }),
  transferServer: route({
    method: "PUT",
    path: "/servers/:serverId/owner",
    summary: "Hand a server, and its Owner role, to another member",
    input: oneMember,
    answer: noAnswer,
  }),
  deleteServer: route({
    method: "DELETE",
    path: "/servers/:serverId",
    summary: "Delete a server and everything in it",
    input: inServer,
    answer: noAnswer,
  }),
};
