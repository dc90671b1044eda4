import { accountErrors } from "./accounts";
import { chatErrors } from "./chat";
import { generalErrors } from "./general";
import { mediaErrors } from "./media";
import { communityErrors } from "./community";
import { boardErrors } from "./boards";
import { dmErrors } from "./dms";
import { callErrors } from "./calls";
import { liveErrors } from "./live";
import { studioErrors } from "./studio";
import { careErrors } from "./care";
import { planningErrors } from "./planning";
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
