import { z } from "zod";
import { peopleSchema } from "../members";
import { route } from "../route";
import { paragraph } from "../text";
import { id, instant, queryInteger } from "../values";
import { PLANNING_LIMITS } from "./limits";

const versionSchema = z.object({
  /** Zero until the first save. */
  version: z.int(),
  /** Null before the first save, and once that account is deleted. */
  updatedBy: id.nullable(),
  updatedAt: instant.nullable(),
});
export type NoteVersion = z.infer<typeof versionSchema>;

/** A server has one, which shares its id. */
const noteSchema = versionSchema.extend({
  id,
  serverId: id,
  body: z.string(),
});
export type Note = z.infer<typeof noteSchema>;

export const noteBody = paragraph(PLANNING_LIMITS.noteLength, "note_length");

const ofServer = z.object({ serverId: id });

export const noteRoutes = {
  getNote: route({
    method: "GET",
    path: "/servers/:serverId/note",
    summary: "A server's shared note, as it is or at one version",
    input: ofServer.extend({ version: queryInteger.optional() }),
    answer: noteSchema,
  }),
  saveNote: route({
    method: "PUT",
    path: "/servers/:serverId/note",
    summary: "Save the note as a new version",
    input: ofServer.extend({
      body: noteBody,
      /** The latest version that the editor knows of. If there is a later one, nothing is saved. */
      knownVersion: z.int().nonnegative().optional(),
    }),
    answer: noteSchema,
  }),
  listNoteVersions: route({
    method: "GET",
    path: "/servers/:serverId/note/versions",
    summary: "A page of the note's history, newest first",
    input: ofServer.extend({
      cursor: z
        .string()
        .regex(/^\d{1,9}$/)
        .optional(),
    }),
    answer: peopleSchema.extend({
      versions: z.array(versionSchema),
      nextCursor: z.string().nullable(),
    }),
  }),
};

export const noteEvents = [
  /** Without the text, which is long, and which few members have open. */
  versionSchema.extend({ type: z.literal("note.update"), serverId: id }),
] as const;
