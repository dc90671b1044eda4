import { z } from "zod";
import { orElse } from "../errors";
import { LIMITS } from "../limits";
import { noAnswer, route } from "../route";
import {
  categorySchema,
  channelSchema,
  inServer,
  overrideSchema,
} from "../servers";
import { line } from "../text";
import { id } from "../values";
import { COMMUNITY_LIMITS } from "./limits";

const { channelNameLength, topicLength, slowModeSec } = COMMUNITY_LIMITS;

/** People often type the # that the list draws for them. */
const channelName = z
  .string()
  .overwrite((name) => name.trimStart().replace(/^#/, ""))
  .pipe(line(channelNameLength, "channel_name_length"));

export const channelForm = z.object({
  name: channelName,
  topic: line(topicLength, "topic_length"),
  slowModeSec: z.int().min(0).max(slowModeSec),
});

export const newChannelForm = z.object({
  type: channelSchema.shape.type,
  name: channelName,
  isPrivate: z.boolean().default(false),
  /** Who can view it, if it is private. */
  roleIds: z.array(id).max(LIMITS.rolesPerServer).default([]),
});

export const categoryForm = z.object({
  name: line(channelNameLength, "category_name_length"),
});

const oneChannel = z.object({ channelId: id });
const oneCategory = z.object({ categoryId: id });

/**
 * A move names only its new neighbour (null for first), so it disturbs neither
 * what the mover cannot see nor what someone else has just moved.
 */
export const afterId = id.nullable();

export const channelRoutes = {
  createChannel: route({
    method: "POST",
    path: "/servers/:serverId/channels",
    summary: "Make a channel, at the end of its category",
    input: inServer.extend({
      ...newChannelForm.shape,
      topic: channelForm.shape.topic.default(""),
      categoryId: id.nullable().default(null),
    }),
    answer: channelSchema,
  }),
  updateChannel: route({
    method: "PATCH",
    path: "/channels/:channelId",
    summary: "Change a channel's name, topic or slow mode",
    input: oneChannel.extend(channelForm.partial().shape),
    answer: noAnswer,
  }),
  moveChannel: route({
    method: "PUT",
    path: "/channels/:channelId/place",
    summary: "Put a channel in a category, first or after another",
    input: oneChannel.extend({ categoryId: id.nullable(), afterId }),
    answer: noAnswer,
  }),
  deleteChannel: route({
    method: "DELETE",
    path: "/channels/:channelId",
    summary: "Delete a channel, with its threads, messages and files",
    input: oneChannel,
    answer: noAnswer,
  }),
  setOverrides: route({
    method: "PATCH",
    path: "/channels/:channelId/overrides",
    summary: "Set some roles' overrides in a channel; an empty one is removed",
    input: oneChannel.extend({
      overrides: z
        .array(
          overrideSchema.refine(
            ({ allow, deny }) => (allow & deny) === 0,
            orElse("override_conflict"),
          ),
        )
        .max(LIMITS.rolesPerServer),
    }),
    answer: noAnswer,
  }),
  createCategory: route({
    method: "POST",
    path: "/servers/:serverId/categories",
    summary: "Make a category, after the others",
    input: inServer.extend(categoryForm.shape),
    answer: categorySchema,
  }),
  renameCategory: route({
    method: "PATCH",
    path: "/categories/:categoryId",
    summary: "Rename a category",
    input: oneCategory.extend(categoryForm.shape),
    answer: noAnswer,
  }),
  moveCategory: route({
    method: "PUT",
    path: "/categories/:categoryId/place",
    summary: "Put a category first, or after another",
    input: oneCategory.extend({ afterId }),
    answer: noAnswer,
  }),
  deleteCategory: route({
    method: "DELETE",
    path: "/categories/:categoryId",
    summary: "Delete a category, keeping its channels",
    input: oneCategory,
    answer: noAnswer,
  }),
};
