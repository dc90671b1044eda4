import { z } from "zod";
import { orElse } from "../errors";
import { peopleSchema } from "../members";
import { messageBody, messageSchema } from "../messages";
import { mayDeleteOthersMessages } from "../permissions";
import { noAnswer, route } from "../route";
import { line } from "../text";
import { threadSchema, title } from "../threads";
import { id, queryInteger } from "../values";

export const FORUM_LIMITS = {
  tagsPerPost: 5,
  tagLength: { min: 1, max: 24 },
} as const;

/** "#Gear" and "gear" are one tag. */
export const postTag = z
  .string()
  .overwrite((text) =>
    text.normalize("NFC").trim().replace(/^#+/, "").toLowerCase(),
  )
  .pipe(line(FORUM_LIMITS.tagLength, "tag_length"));

const postTags = z
  .array(postTag)
  .max(FORUM_LIMITS.tagsPerPost, orElse("tag_limit"))
  .overwrite((tags) => [...new Set(tags)]);

export const postForm = z.object({
  title,
  body: messageBody.min(1, orElse("post_empty")),
  tags: postTags,
});

/** A post is a thread with no parent message. */
const postSchema = threadSchema.extend({
  /** Its first message, which is its body. Null once that has been deleted. */
  opening: messageSchema.nullable(),
});
export type Post = z.infer<typeof postSchema>;

/** The `seq` of a post's first message. */
export const OPENING_SEQ = 1;

export function mayChangePost(
  post: Pick<Post, "authorId">,
  userId: string,
  permissions: number,
): boolean {
  return post.authorId === userId || mayDeleteOthersMessages(permissions);
}

export const POST_ORDERS = ["activity", "newest"] as const;
export type PostOrder = (typeof POST_ORDERS)[number];

const inForum = z.object({ channelId: id });
const onePost = z.object({ threadId: id });

export const forumRoutes = {
  listPosts: route({
    method: "GET",
    path: "/channels/:channelId/posts",
    summary: "A page of a forum's posts",
    input: inForum.extend({
      tag: postTag.optional(),
      order: z.enum(POST_ORDERS).default("activity"),
      cursor: z.string().max(200).optional(),
      limit: queryInteger.min(1).max(50).default(25),
    }),
    answer: peopleSchema.extend({
      posts: z.array(postSchema),
      nextCursor: z.string().nullable(),
    }),
  }),
  listPostTags: route({
    method: "GET",
    path: "/channels/:channelId/tags",
    summary: "A forum's most used tags, commonest first",
    input: inForum,
    answer: z.object({ tags: z.array(z.string()) }),
  }),
  createPost: route({
    method: "POST",
    path: "/channels/:channelId/posts",
    summary: "Start a post; the same id again starts no second one",
    input: inForum.extend({
      ...postForm.shape,
      tags: postTags.default([]),
      /** Becomes the id of its first message. */
      id: id.optional(),
    }),
    answer: threadSchema,
  }),
  updatePost: route({
    method: "PATCH",
    path: "/posts/:threadId",
    summary:
      "Change a post as its author, or its title and tags as a moderator",
    input: onePost.extend(postForm.partial().shape),
    answer: threadSchema,
  }),
  deletePost: route({
    method: "DELETE",
    path: "/posts/:threadId",
    summary: "Delete a post and its replies, as its author or a moderator",
    input: onePost,
    answer: noAnswer,
  }),
};

/** A new or changed post is a `thread.update`. */
export const forumEvents = [
  z.object({
    type: z.literal("post.remove"),
    serverId: id,
    channelId: id,
    threadId: id,
  }),
] as const;
