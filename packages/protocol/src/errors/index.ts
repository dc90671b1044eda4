import { accountErrors } from "./accounts";
import { boardErrors } from "./boards";
import { callErrors } from "./calls";
import { careErrors } from "./care";
import { chatErrors } from "./chat";
import { communityErrors } from "./community";
import { dmErrors } from "./dms";
import { generalErrors } from "./general";
import { liveErrors } from "./live";
import { mediaErrors } from "./media";
import { planningErrors } from "./planning";
import { studioErrors } from "./studio";
import { workErrors } from "./work";

export const ERRORS = {
  ...generalErrors,
  ...accountErrors,
  ...chatErrors,
  ...mediaErrors,
  ...communityErrors,
  ...boardErrors,
  ...dmErrors,
  ...callErrors,
  ...liveErrors,
  ...studioErrors,
  ...careErrors,
  ...planningErrors,
  ...workErrors,
};

export type ErrorCode = keyof typeof ERRORS;

export function isErrorCode(text: string): text is ErrorCode {
  return Object.hasOwn(ERRORS, text);
}

/** Names the error that a failed check gives, on the backend and in forms. */
export function orElse(code: ErrorCode): { error: ErrorCode; abort: true } {
  return { error: code, abort: true };
}
