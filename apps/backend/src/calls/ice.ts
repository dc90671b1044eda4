import { createHmac } from "node:crypto";
import type { IceServer } from "@bandstand/protocol";
import type { App } from "../app";

/** coturn checks this when a connection starts, and lets a running one go on. */
const CREDENTIAL_LIFE_SEC = 60 * 60;

/** Empty unless the operator has set some. */
export function iceServersFor(
  { settings, clock }: App,
  userId: string,
): IceServer[] {
  const { STUN_URLS, TURN_URLS, TURN_SECRET } = settings;
  const servers: IceServer[] = [];
  if (STUN_URLS.length > 0) servers.push({ urls: STUN_URLS });
  if (TURN_URLS.length > 0 && TURN_SECRET) {
    const expiry = Math.floor(clock.now() / 1000) + CREDENTIAL_LIFE_SEC;
    const username = `${expiry}:${userId}`;
    const credential = createHmac("sha1", TURN_SECRET)
      .update(username)
      .digest("base64");
    servers.push({ urls: TURN_URLS, username, credential });
  }
  return servers;
}
