import { z } from "zod";
import { id } from "./values";

export const attachmentSchema = z.object({
  id,
  ownerId: id,
  kind: z.enum(["image", "video", "file", "voice", "gif", "sticker"]),
  name: z.string(),
  /** Opens with the bearer token. */
  url: z.string(),
  bytes: z.int(),
  mime: z.string(),
  durationSec: z.number().optional(),
});
export type Attachment = z.infer<typeof attachmentSchema>;
