import { z } from "zod";

const origin = z
  .url({ protocol: /^https?$/ })
  .transform((url) => new URL(url).origin);

export const workSettings = z
  .object({
    WORK_POLL_MS: z.coerce.number().int().min(100).default(60_000),
    JIRA_CLIENT_ID: z.string().optional(),
    JIRA_CLIENT_SECRET: z.string().optional(),
    JIRA_AUTH_URL: origin.default("https://auth.atlassian.com"),
    JIRA_API_URL: origin.default("https://api.atlassian.com"),
  })
  .refine(
    (given) => !given.JIRA_CLIENT_ID === !given.JIRA_CLIENT_SECRET,
    "Set both JIRA_CLIENT_ID and JIRA_CLIENT_SECRET, or neither",
  );

type WorkSettings = z.output<typeof workSettings>;

declare module "../settings" {
  interface Settings extends WorkSettings {
    /** The rest between two polls of one repository or project. */
    WORK_POLL_MS: number;
  }
}
