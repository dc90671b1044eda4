import { setTimeout as sleep } from "node:timers/promises";
import type { Message } from "@bandstand/protocol";
import { toServer } from "../access";
import type { App } from "../app";
import { CROWD_REST_MS } from "../realtime/Hub";

/**
 * A crowd's sockets rest after each write, so storing its next message at once
 * would bring it to nobody sooner. What is said during the rest gathers here,
 * and then shares one commit and one write.
 */
export class Gathering {
  private readonly rests = new Map<string, Promise<unknown>>();

  constructor(private readonly isCrowd: App["isCrowd"]) {}

  /** Those who wait on this go on in the order that they came. */
  restOf(conversationId: string): Promise<unknown> | undefined {
    return this.rests.get(conversationId);
  }

  restAfter(messages: readonly Message[]): void {
    for (const { conversationId: id, serverId } of messages) {
      if (!serverId || this.rests.has(id) || !this.isCrowd(toServer(serverId)))
        continue;
      this.rests.set(
        id,
        sleep(CROWD_REST_MS).then(() => this.rests.delete(id)),
      );
    }
  }
}
