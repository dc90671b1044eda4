import type { z } from "zod";
import { refuse } from "../failures";

/** The place where a page ended, in a form that clients hand back unread. */
export function writeCursor(
  place: readonly (string | number | boolean)[],
): string {
  return Buffer.from(JSON.stringify(place)).toString("base64url");
}

export function readCursor<Place>(
  schema: z.ZodType<Place>,
  cursor: string | undefined,
): Place | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, "base64url").toString()),
    );
  } catch {
    return refuse("invalid_request", "cursor");
  }
}
