import { z } from "zod";

export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Under `/api`. */
  path: `/${string}`;
  summary: string;
  /**
   * Who may call: `anyone`, with no token; or any `account`, even one halfway
   * through sign-up. By default, only users who have finished signing up.
   */
  openTo?: "anyone" | "account";
  /**
   * Fields named in the path travel there. The rest are the query of a GET, a
   * DELETE or an upload, and otherwise the JSON body.
   */
  input: z.ZodObject;
  /** The body is multipart, with one field named `file`. */
  upload?: true;
  answer: z.ZodType;
  /** How long a client waits, where that is longer than usual. */
  answerWithinMs?: number;
}

export function route<const R extends Route>(declaration: R): R {
  return declaration;
}

export const noInput = z.object({});

/** The answer is 204, with no body. */
export const noAnswer = z.void();

/** The answer is a file's bytes, not JSON. */
export const bytesAnswer = z.unknown();

export function hasJsonBody({ method, upload }: Route): boolean {
  return method !== "GET" && method !== "DELETE" && !upload;
}
