import type { App } from "../app";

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
  return app.services.bus.publish([
    { kind: "event", to: [topicOf(userId)], json: JSON.stringify(order) },
  ]);
}

/** Gives a function that stops the listening. */
export function hearOrders(
  app: App,
  userId: string,
  obey: (order: Order) => void,
): () => void {
  const topic = topicOf(userId);
  return app.services.bus.listen((notices) => {
    for (const notice of notices) {
      if (notice.kind === "event" && notice.to[0] === topic)
        obey(JSON.parse(notice.json) as Order);
    }
  });
}
