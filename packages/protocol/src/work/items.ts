import { z } from "zod";
import { id, instant } from "../values";

export const WORK_PROVIDERS = ["github", "gitlab", "gitea", "jira"] as const;
export type WorkProvider = (typeof WORK_PROVIDERS)[number];

export const WORK_KINDS = ["pr", "issue", "task"] as const;
export type WorkKind = (typeof WORK_KINDS)[number];

/** In the order that work moves through them. */
export const WORK_STATES = [
  "draft",
  "open",
  "closed",
  "done",
  "merged",
] as const;
export type WorkState = (typeof WORK_STATES)[number];

/** What a card in a channel shows. Every text in it is an outsider's, and is drawn as plain text. */
export const workCardSchema = z.object({
  id,
  provider: z.enum(WORK_PROVIDERS),
  project: z.string(),
  kind: z.enum(WORK_KINDS),
  /** What its tool calls it, such as #12, !7 or HUT-3. */
  reference: z.string(),
  title: z.string(),
  state: z.enum(WORK_STATES),
  author: z.string(),
  url: z.string(),
  updatedAt: instant,
});
export type WorkCard = z.infer<typeof workCardSchema>;

/** What a board card shows of its item. It has no title, since the item's channel may be more private than the board. */
export const workLinkSchema = workCardSchema
  .pick({ id: true, kind: true, reference: true, state: true })
  .extend({
    /** Where the card goes when the item is merged or done. */
    doneColumn: id.nullable(),
  });
export type WorkLink = z.infer<typeof workLinkSchema>;
