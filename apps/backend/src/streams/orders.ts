import type { App } from "../app";
import { hearNodes, tellNodes } from "../services/bus";

/** What can be asked of a user's stream. It travels by the bus, since the stream may be on another node. */
export type Order =
  | { kind: "offer"; deviceId: string; offerId: string; sdp: string }
  | { kind: "cover"; deviceId: string; isUp: boolean }
  | { kind: "reconnect"; deviceId: string }
  | { kind: "stop"; streamId: string }
  | { kind: "signed-out"; deviceIds: string[] }
  | { kind: "unlinked"; accountId: string }
  /** A socket has opened, and lacks the chat and the overlay. */
  | { kind: "recap" };

const topicOf = (userId: string): string => `stream-orders:${userId}`;

export function sendOrder(
  app: App,
  userId: string,
  order: Order,
): Promise<void> {
  return tellNodes(app.services.bus, topicOf(userId), order);
}

/** Gives a function that stops the listening. */
export function hearOrders(
  app: App,
  userId: string,
  obey: (order: Order) => void,
): () => void {
  return hearNodes(app.services.bus, topicOf(userId), obey);
}
