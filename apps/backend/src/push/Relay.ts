import { createECDH } from "node:crypto";
import {
  DAY_SEC,
  type Push,
  type PushKind,
  type TaggedPush,
} from "@bandstand/protocol";
import { generateRequestDetails } from "web-push";
import type { App } from "../app";
import { guardedFetch } from "../outbound/fetch";

const SENDERS = 16;
const ANSWER_WITHIN_MS = 5000;
const MAX_ANSWER_BYTES = 16 * 1024;
const GONE = [404, 410];

/** How long a relay keeps one for a browser that is away. */
const LIFE_SEC: Record<PushKind, number> = {
  mention: DAY_SEC,
  dm: DAY_SEC,
  friendRequest: DAY_SEC,
  event: 60 * 60,
  live: 15 * 60,
  call: 30,
};

interface Parcel {
  sessionId: string;
  push: Push;
}

/** Sends Web Push, which is encrypted for the browser and passes through its maker's relay. */
export class Relay {
  readonly publicKey: string;
  private readonly privateKey: string;
  /** Calls and direct messages do not wait behind a whole server's mentions. */
  private readonly personal: Parcel[] = [];
  private readonly mentions: Parcel[] = [];
  private senders = 0;
  private isStopped = false;

  constructor(
    private readonly app: App,
    private readonly subject: string,
  ) {
    // From the host's secret, so that every node has the same pair, for good.
    this.privateKey = app.secrets.sign("web push", "");
    const pair = createECDH("prime256v1");
    pair.setPrivateKey(this.privateKey, "base64url");
    this.publicKey = pair.getPublicKey("base64url");
  }

  async add(userIds: string[], push: Push): Promise<void> {
    const subscribed = await this.app.db
      .selectFrom("sessions")
      .innerJoin("pushSubscriptions", "sessionId", "sessions.id")
      .select("sessionId")
      .where("userId", "in", userIds)
      .execute();
    const queue = push.kind === "mention" ? this.mentions : this.personal;
    for (const { sessionId } of subscribed) {
      queue.push({ sessionId, push });
      if (this.senders < SENDERS) this.app.background(this.drain());
    }
  }

  stop(): void {
    this.isStopped = true;
  }

  private async drain(): Promise<void> {
    this.senders++;
    while (!this.isStopped) {
      const parcel = this.personal.shift() ?? this.mentions.shift();
      if (!parcel) break;
      await this.send(parcel).catch((error: unknown) =>
        this.app.log.warn({ reason: String(error) }, "A Web Push was lost"),
      );
    }
    this.senders--;
  }

  private async send({ sessionId, push }: Parcel): Promise<void> {
    const { app, subject, publicKey, privateKey } = this;
    // Read only now, because the device may have been revoked meanwhile.
    const subscription = await app.db
      .selectFrom("pushSubscriptions")
      .selectAll()
      .where("sessionId", "=", sessionId)
      .executeTakeFirst();
    if (!subscription) return;

    const { endpoint, p256dh, auth, accountId } = subscription;
    const tagged: TaggedPush = { ...push, accountId };
    const { headers, body } = generateRequestDetails(
      { endpoint, keys: { p256dh, auth } },
      JSON.stringify(tagged),
      {
        vapidDetails: { subject, publicKey, privateKey },
        TTL: LIFE_SEC[push.kind],
        urgency: push.place ? "high" : "normal",
      },
    );
    // fetch counts the body itself, and refuses a second count.
    delete headers["Content-Length"];
    const { ok, status } = await guardedFetch(app, endpoint, {
      method: "POST",
      headers,
      body,
      timeoutMs: ANSWER_WITHIN_MS,
      maxBytes: MAX_ANSWER_BYTES,
    });
    if (ok) return;
    if (!GONE.includes(status)) throw new Error(`The relay answered ${status}`);
    await app.write(({ db }) =>
      db
        .deleteFrom("pushSubscriptions")
        .where((eb) => eb.and({ sessionId, endpoint }))
        .execute(),
    );
  }
}
