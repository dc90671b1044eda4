import { LONGEST_AI_WAIT_SEC } from "@bandstand/protocol";
import { z } from "zod";
import type { App } from "../app";
import { refuse } from "../failures";
import { trustedFetch } from "../outbound/fetch";

const MAX_ANSWER_BYTES = 512 * 1024;
const TEMPERATURE = 0.2;
/** Some templates open the block in the prompt, so only its end arrives. */
const THINKING = /^[^]*<\/think>/;

export const aiSettings = z
  .object({
    /** What comes before `/chat/completions`. */
    AI_URL: z.url({ protocol: /^https?$/ }).optional(),
    AI_MODEL: z.string().optional(),
    AI_KEY: z.string().optional(),
    AI_TIMEOUT_SEC: z.coerce
      .number()
      .positive()
      .max(LONGEST_AI_WAIT_SEC)
      .default(55),
  })
  .refine((set) => !set.AI_URL || set.AI_MODEL, {
    path: ["AI_URL"],
    error: "AI also needs AI_MODEL",
  });
type AiSettings = z.output<typeof aiSettings>;

declare module "../settings" {
  interface Settings extends AiSettings {
    AI_TIMEOUT_SEC: number;
  }
}

const choiceSchema = z.object({
  message: z.object({
    content: z
      .string()
      .overwrite((text) => text.replace(THINKING, "").trim())
      .min(1),
  }),
  // Half a translation would pass for a whole one.
  finish_reason: z
    .string()
    .nullish()
    .refine((reason) => reason !== "length"),
});
const completionSchema = z.object({
  choices: z.tuple([choiceSchema], z.unknown()),
});

/** The operator's OpenAI-compatible service, for one request of a user's. All its questions share one deadline. */
export class Model {
  private readonly url: string;
  private readonly deadline: number;

  constructor(private readonly app: App) {
    const { AI_URL = refuse("ai_not_set_up"), AI_TIMEOUT_SEC } = app.settings;
    this.url = `${AI_URL.replace(/\/$/, "")}/chat/completions`;
    this.deadline = performance.now() + AI_TIMEOUT_SEC * 1000;
  }

  /** People's words go only into `material`, never into the instructions. */
  async ask(instructions: string, material: string): Promise<string> {
    const { AI_MODEL: model, AI_KEY } = this.app.settings;
    const messages = [
      { role: "system", content: instructions },
      { role: "user", content: material },
    ];
    let status: number | undefined;
    try {
      const response = await trustedFetch(this.url, {
        method: "POST",
        headers: {
          "content-type": "application/json",
          ...(AI_KEY && { authorization: `Bearer ${AI_KEY}` }),
        },
        body: JSON.stringify({ model, messages, temperature: TEMPERATURE }),
        timeoutMs: Math.max(0, Math.ceil(this.deadline - performance.now())),
        maxBytes: MAX_ANSWER_BYTES,
      });
      status = response.status;
      return completionSchema.parse(await response.json()).choices[0].message
        .content;
    } catch (error) {
      // A service's complaint may quote the key or the messages, so it is not logged.
      const { cause = error } = error as Error;
      const { name: fault } = cause as Error;
      this.app.log.warn({ status, fault }, "The AI service failed");
      return refuse(fault === "TimeoutError" ? "ai_too_slow" : "ai_failed");
    }
  }
}

/** Models follow a language's English name better than its code. */
export function languageName(locale: string): string {
  try {
    return (
      new Intl.DisplayNames("en", { type: "language" }).of(locale) ?? locale
    );
  } catch {
    return refuse("invalid_request", "locale");
  }
}
