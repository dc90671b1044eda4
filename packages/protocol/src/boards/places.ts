import { z } from "zod";
import { noInput, route } from "../route";
import { channelSchema } from "../servers";
import { threadSchema } from "../threads";

export const placeRoutes = {
  listPlaces: route({
    method: "GET",
    path: "/me/places",
    summary:
      "The names of the channels and active threads that the caller can view, in all of their servers",
    input: noInput,
    answer: z.object({
      channels: z.array(
        channelSchema.pick({
          id: true,
          serverId: true,
          type: true,
          name: true,
        }),
      ),
      threads: z.array(threadSchema),
    }),
  }),
};
