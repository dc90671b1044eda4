import { z } from "zod";
import { networkList } from "./networks";

const port = z.coerce.number().int().min(0).max(65_535);
const webAddress = z.url({ protocol: /^https?$/ });

const fields = z.object({
  PORT: port.default(4000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("data"),
  /** The exported PC app. Without it, only the API is served. */
  WEB_DIR: z.string().optional(),
  PUBLIC_URL: webAddress.transform((url) => new URL(url).origin).optional(),
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
  /** A socket that stays silent for three of these is dropped. */
  HEARTBEAT_MS: z.coerce.number().int().positive().default(9000),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .default("info"),

  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  /** Whose word is taken for a caller's address and protocol. */
  TRUST_PROXY: networkList,
  METRICS_PORT: port.optional(),
  METRICS_HOST: z.string().default("127.0.0.1"),
});

type CoreSettings = z.output<typeof fields>;

/** Each of these makes sense only with those after it. */
const NEEDS: [keyof CoreSettings, ...(keyof CoreSettings)[]][] = [
  ["TLS_CERT_FILE", "TLS_KEY_FILE"],
  ["TLS_KEY_FILE", "TLS_CERT_FILE"],
];

export const coreSettings = fields.superRefine((settings, context) => {
  for (const [given, ...needed] of NEEDS) {
    for (const name of needed) {
      if (!settings[given] || settings[name]) continue;
      const message = `${given} needs this too`;
      context.addIssue({ code: "custom", path: [name], message });
    }
  }
});

/** Checked settings, under their environment names. Features merge theirs in. */
export interface Settings extends CoreSettings {
  /** An absolute path. */
  DATA_DIR: string;
}
