import {
  feedKey,
  midOf,
  sourceAt,
  type Description,
  type Feed,
} from "@bandstand/protocol";
import { refuse } from "../../failures";
import type { Peer } from "../../realtime/Peer";
import type { Handle, JanusMessage, Line } from "./Line";

export interface Visit {
  peer: Peer;
  roomId: string;
  seatId: string;
  onPublishing: (publishing: boolean) => void;
}

function streamsIn(feeds: Feed[], butNot: Feed[]): object[] | undefined {
  const excluded = new Set(butNot.map(feedKey));
  const streams = feeds
    .filter((feed) => !excluded.has(feedKey(feed)))
    .map(({ seatId, source }) => ({ feed: seatId, mid: midOf(source) }));
  // Janus refuses an empty list.
  return streams.length > 0 ? streams : undefined;
}

/** One seat inside Janus: a connection that sends, and another that receives everyone else. */
export class Guest {
  private subscriber: Handle | undefined;
  private isSubscribed = false;
  private feeds: Feed[] = [];

  private constructor(
    private readonly line: Line,
    readonly visit: Visit,
    private readonly publisher: Handle,
    private readonly privateId: number | undefined,
  ) {}

  static async enter(line: Line, visit: Visit): Promise<Guest> {
    const publisher = await line.attach(({ janus }) => {
      if (janus === "webrtcup") visit.onPublishing(true);
      if (janus === "hangup") visit.onPublishing(false);
    });
    try {
      const { plugindata } = await publisher.ask({
        request: "join",
        ptype: "publisher",
        room: visit.roomId,
        id: visit.seatId,
      });
      return new Guest(line, visit, publisher, plugindata?.data.private_id);
    } catch (error) {
      await publisher.detach();
      throw error;
    }
  }

  async publish(offer: Description): Promise<Description> {
    const { jsep } = await this.publisher.ask({ request: "publish" }, offer);
    return jsep ?? refuse("invalid_request", "offer");
  }

  async subscribe(feeds: Feed[]): Promise<void> {
    const subscribe = streamsIn(feeds, this.feeds);
    const unsubscribe = streamsIn(this.feeds, feeds);
    if (!subscribe && !unsubscribe) return;
    this.subscriber ??= await this.line.attach((message) => this.pass(message));
    await this.subscriber.ask(
      this.isSubscribed
        ? { request: "update", subscribe, unsubscribe }
        : {
            request: "join",
            ptype: "subscriber",
            room: this.visit.roomId,
            private_id: this.privateId,
            streams: subscribe,
          },
    );
    this.isSubscribed = true;
    this.feeds = feeds;
  }

  async receive(answer: Description): Promise<void> {
    const subscriber = this.subscriber ?? refuse("invalid_request", "answer");
    await subscriber.ask({ request: "start" }, answer);
  }

  async leave(): Promise<void> {
    await Promise.all([this.publisher.detach(), this.subscriber?.detach()]);
  }

  /** Janus also offers unasked, when someone leaves. */
  private pass({ jsep: offer, plugindata }: JanusMessage): void {
    if (!offer) return;
    const feeds = (plugindata?.data.streams ?? []).flatMap((stream) => {
      const { mid, feed_id: seatId } = stream;
      const source = sourceAt(stream.feed_mid);
      return seatId && source ? { mid, seatId, source } : [];
    });
    const { peer, seatId } = this.visit;
    peer.send({ type: "call.feeds", seatId, offer, feeds });
  }
}
