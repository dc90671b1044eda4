import { z } from "zod";
import { orElse } from "../errors";
import { noAnswer, route } from "../route";
import { inServer, permissionSet, roleSchema } from "../servers";
import { line } from "../text";
import { id } from "../values";
import { afterId } from "./channels";
import { COMMUNITY_LIMITS } from "./limits";

export const roleColor = z
  .string()
  .overwrite((color) =>
    color
      .trim()
      .toLowerCase()
      .replace(/^(?=\w)/, "#"),
  )
  .regex(/^(#[\da-f]{6})?$/, orElse("role_color_invalid"));

export const roleForm = z.object({
  name: line(COMMUNITY_LIMITS.roleNameLength, "role_name_length"),
  color: roleColor,
  permissions: permissionSet,
});

export const nicknameForm = z.object({
  /** Empty to go by one's display name. */
  nickname: line(COMMUNITY_LIMITS.nicknameLength, "nickname_length"),
});

const oneRole = z.object({ roleId: id });
export const oneMember = inServer.extend({ userId: id });

export const roleRoutes = {
  createRole: route({
    method: "POST",
    path: "/servers/:serverId/roles",
    summary: "Make a role, ranked just above @everyone",
    input: inServer.extend({
      name: roleForm.shape.name,
      color: roleColor.default(""),
      permissions: permissionSet.default(0),
    }),
    answer: roleSchema,
  }),
  updateRole: route({
    method: "PATCH",
    path: "/roles/:roleId",
    summary: "Change a role's name, colour or permissions",
    input: oneRole.extend(roleForm.partial().shape),
    answer: noAnswer,
  }),
  moveRole: route({
    method: "PUT",
    path: "/roles/:roleId/place",
    summary: "Rank a role just below another, or with null just below Owner",
    input: oneRole.extend({ afterId }),
    answer: noAnswer,
  }),
  deleteRole: route({
    method: "DELETE",
    path: "/roles/:roleId",
    summary: "Delete a role, with its overrides",
    input: oneRole,
    answer: noAnswer,
  }),
  countRoleMembers: route({
    method: "GET",
    path: "/servers/:serverId/role-counts",
    summary: "How many members hold each role",
    input: inServer,
    answer: z.object({ counts: z.record(id, z.int()) }),
  }),
  setMemberRole: route({
    method: "PUT",
    path: "/servers/:serverId/members/:userId/roles/:roleId",
    summary: "Give a member a role, or take it away",
    input: oneMember.extend({ roleId: id, held: z.boolean() }),
    answer: noAnswer,
  }),
  setNickname: route({
    method: "PUT",
    path: "/servers/:serverId/members/:userId/nickname",
    summary: "Set one's own nickname, or that of a lower-ranked member",
    input: oneMember.extend(nicknameForm.shape),
    answer: noAnswer,
  }),
};
