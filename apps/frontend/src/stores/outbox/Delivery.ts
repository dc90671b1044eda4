import { pause } from "@bandstand/client";
import { isRefusal, Refusal } from "@bandstand/protocol";
import { when } from "mobx";
import type { Profile } from "../Profile";
import type { Unsent } from "./Unsent";
import { uploadAttachments } from "./uploadAttachments";

const RETRY_EVERY_MS = 5000;
const MOST_RETRIES = 5;

/**
 * Sends one conversation's pending messages. Each waits until the one before
 * it is settled, so that a lost frame cannot reorder them.
 */
export class Delivery {
  private isRunning = false;
  private readonly missedAnswers = new Map<string, number>();

  constructor(
    private readonly profile: Profile,
    private readonly conversationId: string,
  ) {}

  async run(): Promise<void> {
    if (this.isRunning) return;
    this.isRunning = true;
    const { id, link, lifetime, services } = this.profile;
    try {
      while (this.pending.length > 0 && !lifetime.hasEnded) {
        await when(() => link.hasNetwork && this.profile.isRestored);
        await services.withLock(`delivery.${id}.${this.conversationId}`, () =>
          this.tryFirst(),
        );
      }
    } finally {
      this.isRunning = false;
      this.missedAnswers.clear();
    }
  }

  private get pending(): Unsent[] {
    return this.profile.outbox
      .in(this.conversationId)
      .filter((item) => !item.failure);
  }

  private async tryFirst(): Promise<void> {
    const { outbox, lifetime, link, services } = this.profile;
    // Another tab may have sent, discarded or left behind an earlier message meanwhile.
    await outbox.restore();
    const [item] = this.pending;
    if (!item || lifetime.hasEnded) return;

    try {
      const whole = await uploadAttachments(this.profile, item);
      if (!whole) return;
      if (await this.isConfirmedInTime(whole)) await outbox.forget(item.id);
      else await this.countMiss();
    } catch (error) {
      if (isRefusal(error, "rate_limited", "slow_mode")) {
        const waitMs = error.retryAfterMs ?? RETRY_EVERY_MS;
        await pause(services.clock, Math.min(waitMs, RETRY_EVERY_MS));
      } else if (isRefusal(error, "offline", "busy", "upload_interrupted")) {
        if (!link.hasNetwork) return;
        await pause(services.clock, RETRY_EVERY_MS);
        await this.countMiss();
      } else {
        await this.fail(item, error);
      }
    }
  }

  /** One try. It sends whenever there is a connection, and rejects on a refusal. */
  private isConfirmedInTime(item: Unsent): Promise<boolean> {
    const { conversations, events, outbox, services } = this.profile;
    const cancels: (() => void)[] = [];
    return new Promise<boolean>((resolve, reject) => {
      const send = () => {
        conversations
          .courierFor(item)
          .send(item)
          .then(() => resolve(true))
          .catch((error: unknown) => {
            if (!isRefusal(error, "offline", "busy")) throw error;
          })
          .catch(reject);
      };
      cancels.push(
        events.on("ready", send),
        services.clock.after(RETRY_EVERY_MS, () => resolve(false)),
        when(
          () => !outbox.has(item.id),
          () => resolve(true),
        ),
      );
      send();
    }).finally(() => cancels.forEach((cancel) => cancel()));
  }

  /** Those behind the first have waited just as long, so the try counts for them too. */
  private async countMiss(): Promise<void> {
    const { link, lifetime } = this.profile;
    if (!link.hasNetwork || lifetime.hasEnded) return;
    for (const item of this.pending) {
      const misses = (this.missedAnswers.get(item.id) ?? 0) + 1;
      this.missedAnswers.set(item.id, misses);
      if (misses > MOST_RETRIES) await this.fail(item, new Refusal("offline"));
    }
    if (link.isOffline) link.retry();
  }

  private async fail(item: Unsent, error: unknown): Promise<void> {
    const isExpected = error instanceof Refusal;
    if (!isExpected) this.profile.services.reportError(error);
    const refusal = isExpected ? error : new Refusal("invalid_request");
    this.missedAnswers.delete(item.id);
    await this.profile.outbox.change(item.id, {
      failure: refusal.toJSON(),
      // The host sweeps uploads that wait too long, so a retry starts with the files.
      ...(refusal.code === "attachment_unknown" && { attachments: [] }),
    });
  }
}
