import { z } from "zod";

export const coreSettings = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("data"),
  /** The exported PC app. Without it, only the API is served. */
  WEB_DIR: z.string().optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => new URL(url).origin)
    .optional(),
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
  /** A socket that stays silent for three of these is dropped. */
  HEARTBEAT_MS: z.coerce.number().int().positive().default(9000),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .default("info"),
});

type CoreSettings = z.output<typeof coreSettings>;

/** Checked settings, under their environment names. Features merge theirs in. */
export interface Settings extends CoreSettings {
  /** An absolute path. */
  DATA_DIR: string;
}
