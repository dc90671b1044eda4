import { setTimeout as sleep } from "node:timers/promises";
import type { Message } from "@bandstand/protocol";
import { LRUCache } from "lru-cache";
import { toServer } from "../access";
import type { App } from "../app";
import { groupBy } from "../collections";
import { restEndAfter } from "../realtime/rests";

const REMEMBERED_CHANNELS = 10_000;

/**
 * In a flood a crowd's sockets rest between writes, so storing its next message
 * at once would bring it to nobody sooner. What is said meanwhile gathers here,
 * and then shares one commit and one write.
 */
export class Gathering {
  private readonly restEnds = new LRUCache<string, number>({
    max: REMEMBERED_CHANNELS,
  });
  private readonly rests = new Map<string, Promise<unknown>>();

  constructor(private readonly isCrowd: App["isCrowd"]) {}

  /** Those who wait on this go on in the order that they came. */
  restOf(conversationId: string): Promise<unknown> | undefined {
    return this.rests.get(conversationId);
  }

  restAfter(messages: readonly Message[]): void {
    const crowded = messages.filter(
      ({ serverId }) => serverId && this.isCrowd(toServer(serverId)),
    );
    for (const [id, { length }] of groupBy(
      crowded,
      (one) => one.conversationId,
    )) {
      const now = performance.now();
      const end = restEndAfter(length, this.restEnds.get(id), now);
      this.restEnds.set(id, end);
      if (end <= now || this.rests.has(id)) continue;
      this.rests.set(
        id,
        sleep(end - now).then(() => this.rests.delete(id)),
      );
    }
  }
}
