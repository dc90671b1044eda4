import { Refusal, type ErrorCode } from "@bandstand/protocol";

export function insist(
  condition: unknown,
  otherwise: ErrorCode = "unverifiable",
): asserts condition {
  if (!condition) throw new Refusal(otherwise);
}
