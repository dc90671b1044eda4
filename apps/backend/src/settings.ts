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

  DATABASE_URL: z.url({ protocol: /^postgres(?:ql)?$/ }).optional(),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  /** Takes the place of the data folder's secret, so that every node has the same. */
  SECRET_KEY: z
    .string()
    .regex(/^[\w+/-]{43,}=*$/, "Give at least 32 random bytes, in base64")
    .optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: webAddress.optional(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

type CoreSettings = z.output<typeof fields>;

/** Each of these makes sense only with those after it. */
const NEEDS: [keyof CoreSettings, ...(keyof CoreSettings)[]][] = [
  ["TLS_CERT_FILE", "TLS_KEY_FILE"],
  ["TLS_KEY_FILE", "TLS_CERT_FILE"],
  ["REDIS_URL", "DATABASE_URL", "SECRET_KEY", "S3_BUCKET"],
  ["S3_BUCKET", "S3_ENDPOINT", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"],
  ["S3_ENDPOINT", "S3_BUCKET"],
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
