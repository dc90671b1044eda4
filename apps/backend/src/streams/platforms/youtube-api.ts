import { Refusal, type ErrorCode } from "@bandstand/protocol";
import { z } from "zod";
import type { App } from "../../app";
import { refuse } from "../../failures";
import { callAs } from "../../linked/call";
import { trustedFetch } from "../../outbound/fetch";
import type { BroadcastRequest } from "./platform";

export const UNITS = { list: 1, chat: 5, write: 50 };
/** The rest of a day's quota is kept for starting and ending broadcasts. */
const SHARE_FOR_READING = 0.8;
const QUOTA = "youtube-quota";
const QUOTA_KEPT_MS = 25 * 60 * 60_000;

const REASONS = new Map<string, ErrorCode>([
  ["quotaExceeded", "platform_quota_spent"],
  ["liveStreamingNotEnabled", "platform_not_ready"],
  ["livePermissionBlocked", "platform_not_ready"],
  ["liveChatEnded", "platform_chat_closed"],
  ["liveChatDisabled", "platform_chat_closed"],
]);

const failureAnswer = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

export class YouTubeRefusal extends Refusal {
  constructor(readonly reason = "") {
    super(REASONS.get(reason) ?? "linked_service_failed");
  }
}

/** All of a host's users share one quota, which starts afresh at midnight in California. */
async function spend(
  { services, settings, now }: App,
  units: number,
): Promise<void> {
  const day = new Date(now).toLocaleDateString("en", {
    timeZone: "America/Los_Angeles",
  });
  const spent = Number((await services.state.get(QUOTA, day)) ?? 0) + units;
  const isReading = units < UNITS.write;
  if (isReading && spent > settings.YOUTUBE_DAILY_QUOTA * SHARE_FOR_READING)
    refuse("platform_quota_spent");
  await services.state.set(QUOTA, day, String(spent), QUOTA_KEPT_MS);
}

interface Call {
  method?: "POST" | "DELETE";
  path: string;
  query: Record<string, string>;
  body?: object;
  units: number;
}

export function sendToYouTube(
  { services }: App,
  token: string,
  { method, path, query, body }: Omit<Call, "units">,
): Promise<Response> {
  const { api } = services.platformAddresses.youtube;
  return trustedFetch(
    `${api}${path}?${new URLSearchParams(query).toString()}`,
    {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        "content-type": "application/json",
      },
      body: body && JSON.stringify(body),
    },
  );
}

export async function accepted(response: Response): Promise<Response> {
  if (response.ok) return response;
  // A failure on the way there, such as a proxy's, is not in JSON.
  const failure: unknown = await response.json().catch(() => undefined);
  throw new YouTubeRefusal(
    failureAnswer.safeParse(failure).data?.error.errors[0]?.reason,
  );
}

export async function callYouTube(
  { app, account }: BroadcastRequest,
  call: Call,
): Promise<Response> {
  await spend(app, call.units);
  return accepted(
    await callAs(app, account, (token) => sendToYouTube(app, token, call)),
  );
}
