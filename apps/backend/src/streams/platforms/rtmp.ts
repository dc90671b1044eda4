import { randomUUID } from "node:crypto";
import { parseIngest, type LinkedAccount } from "@bandstand/protocol";
import type { App } from "../../app";
import { refuse } from "../../failures";
import type { RouteCall } from "../../http/Router";
import {
  credentialsOf,
  linkAccount,
  ownLinkedAccount,
} from "../../linked/accounts";
import { allowedAddresses } from "../../outbound/guard";
import type { Broadcast, BroadcastRequest } from "./platform";

const SAVES = { count: 20, periodMs: 60_000, burst: 20 };

export async function saveIngest(
  app: App,
  { userId, input }: RouteCall<"saveIngest">,
): Promise<LinkedAccount> {
  await app.limit(`ingests:${userId}`, SAVES);
  const replaced = input.accountId
    ? await ownLinkedAccount(app, userId, input.accountId)
    : undefined;
  const ingest =
    parseIngest(input.address, input.key) ?? refuse("ingest_address_invalid");
  await allowedAddresses(app, ingest.host, "address");

  const broadcast: Broadcast = { ingest, watchUrl: input.watchUrl || null };
  return linkAccount(
    app,
    {
      userId,
      provider: "rtmp",
      externalId: replaced?.externalId ?? randomUUID(),
      name: input.name,
      address: `${ingest.isSecure ? "rtmps" : "rtmp"}://${ingest.host}`,
    },
    { secret: JSON.stringify(broadcast) },
  );
}

export async function openRtmp({
  app,
  account,
}: BroadcastRequest): Promise<Broadcast> {
  const current = await ownLinkedAccount(app, account.userId, account.id);
  return JSON.parse(credentialsOf(app, current).secret) as Broadcast;
}
