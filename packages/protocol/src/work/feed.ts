import { z } from "zod";
import { route } from "../route";
import { id } from "../values";
import { WORK_KINDS, WORK_STATES, workCardSchema } from "./items";

const workItemSchema = workCardSchema.extend({
  integrationId: id,
  serverId: id,
  channelId: id,
  /** Its card in that channel, if it has one. */
  messageId: id.nullable(),
  assignees: z.array(z.string()),
  labels: z.array(z.string()),
});
export type WorkItem = z.infer<typeof workItemSchema>;

const workFilterSchema = z
  .object({
    kind: z.enum(WORK_KINDS),
    state: z.enum(WORK_STATES),
    provider: workCardSchema.shape.provider,
    project: z.string().max(500),
    serverId: id,
    channelId: id,
    q: z.string().max(100),
  })
  .partial();
export type WorkFilter = z.infer<typeof workFilterSchema>;

export const feedRoutes = {
  listWorkItems: route({
    method: "GET",
    path: "/work/items",
    summary:
      "Work from every channel that the caller can view, latest change first",
    input: workFilterSchema.extend({ cursor: z.string().max(200).optional() }),
    answer: z.object({
      items: z.array(workItemSchema),
      nextCursor: z.string().nullable(),
    }),
  }),
  getWorkItem: route({
    method: "GET",
    path: "/work/items/:itemId",
    summary: "A pull request, issue or task, with its description",
    input: z.object({ itemId: id }),
    answer: workItemSchema.extend({ description: z.string() }),
  }),
};
