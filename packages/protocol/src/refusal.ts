import { z } from "zod";
import { ERRORS, isErrorCode, type ErrorCode } from "./errors";

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  retryAfterMs: z.number().optional(),
});
export type RefusalData = z.infer<typeof refusalSchema>;

/** A request that was not carried out, for a reason that its maker is told. */
export class Refusal extends Error {
  override readonly name = "Refusal";
  readonly code: ErrorCode;
  readonly field: string | undefined;
  readonly retryAfterMs: number | undefined;

  constructor(
    code: ErrorCode,
    details: Partial<Omit<RefusalData, "code">> = {},
  ) {
    super(details.message ?? ERRORS[code].message);
    this.code = code;
    this.field = details.field;
    this.retryAfterMs = details.retryAfterMs;
  }

  /** A newer backend may give a code that this app has not heard of. */
  static from({ code, ...details }: RefusalData): Refusal {
    return new Refusal(isErrorCode(code) ? code : "invalid_request", details);
  }

  get status(): number {
    return ERRORS[this.code].status;
  }

  toJSON(): RefusalData {
    const { code, message, field, retryAfterMs } = this;
    return { code, message, field, retryAfterMs };
  }
}

export function isRefusal(
  error: unknown,
  ...codes: ErrorCode[]
): error is Refusal {
  return error instanceof Refusal && codes.includes(error.code);
}

/** Checks outside input, and refuses it by its first fault. */
export function parseOrRefuse<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const { message, path } = result.error.issues[0] ?? { message: "", path: [] };
  const field = path.length > 0 ? path.join(".") : undefined;
  throw isErrorCode(message)
    ? new Refusal(message, { field })
    : new Refusal("invalid_request", { field, message });
}
