import { isErrorCode, Refusal } from "@bandstand/protocol";
import type { z } from "zod";
import { t } from "./i18n";

/** A sentence for the user about anything that was thrown. */
export function describeError(error: unknown): string {
  return error instanceof Refusal ? t(`errors:${error.code}`) : t("unexpected");
}

/** A sentence about a schema's complaint. A refinement may bring its own. */
export function describeIssue(issue: z.core.$ZodIssue): string {
  if (isErrorCode(issue.message)) return t(`errors:${issue.message}`);
  if (issue.code === "custom") return issue.message;
  if (issue.code === "too_small" && issue.origin === "string") {
    return t(issue.minimum === 1 ? "field.required" : "field.tooShort");
  }
  return t(
    issue.code === "too_big" && issue.origin === "string"
      ? "field.tooLong"
      : "field.invalid",
  );
}
