import { isRefusal, type Unread } from "@bandstand/protocol";
import type { Profile } from "../Profile";

/** Otherwise each message in a busy room would cost the host a write per reader. */
const SEND_AT_MOST_EVERY_MS = 2000;

/** Read positions that the host has yet to confirm, including those made offline. */
export class ReadMarks {
  private readonly seqs = new Map<string, number>();
  private isResting = false;

  constructor(private readonly profile: Profile) {}

  add(conversationId: string, seq: number): void {
    this.seqs.set(conversationId, seq);
    if (this.isResting) return;
    this.isResting = true;
    this.send();
    this.profile.services.clock.after(SEND_AT_MOST_EVERY_MS, () => {
      this.isResting = false;
      this.send();
    });
  }

  drop(conversationId: string): void {
    this.seqs.delete(conversationId);
  }

  isAhead({ conversationId, readSeq }: Unread): boolean {
    return (this.seqs.get(conversationId) ?? 0) > readSeq;
  }

  send(): void {
    for (const [conversationId, seq] of this.seqs) {
      this.profile.lifetime.inBackground(this.confirm(conversationId, seq));
    }
  }

  private async confirm(conversationId: string, seq: number): Promise<void> {
    try {
      await this.profile.link.request({
        type: "read.set",
        conversationId,
        seq,
      });
    } catch (error) {
      // A conversation that has gone has no position to keep.
      if (!isRefusal(error, "not_found")) throw error;
    }
    if (this.seqs.get(conversationId) === seq) this.drop(conversationId);
  }
}
