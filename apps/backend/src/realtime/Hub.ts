import type { Notice } from "../services/bus";
import { restEndAfter } from "./rests";

/** A topic with more subscribers than this is written to in slices of this size. */
const SOCKETS_PER_SLICE = 100;
/** How long an event that can wait is held for a write to share. */
const CROWD_WAIT_MS = 1000;

export interface Subscriber {
  readonly topics: Set<string>;
  /** The hub's note of what it has yet to be sent. */
  due?: Bundle;
  /** The hub's note of when its rest ends. */
  restsUntil?: number;
  /** Takes a framed JSON array of events, which other subscribers share. */
  deliver: (frame: Buffer) => void;
  signOut: () => void;
}

interface Event {
  order: number;
  json: string;
  canWait: boolean;
}

/** Events that some subscribers are all due, in order. */
export interface Bundle {
  events: Event[];
  canWait: boolean;
  frame?: Buffer;
}

function bundleOf(events: Event[]): Bundle {
  return { events, canWait: events.every(({ canWait }) => canWait) };
}

function widen(bundle: Bundle, events: Event[]): Bundle {
  const merged = new Set([...bundle.events, ...events]);
  return bundleOf([...merged].sort((a, b) => a.order - b.order));
}

/**
 * Knows which of this node's sockets are on which topics. A socket write costs
 * more than all else, so one write carries all that a socket is due, and those
 * who are due the same events get the same bytes. A crowd is served a slice at
 * a time: it holds up nobody else, and what is said meanwhile joins the writes
 * that are still to come. However fast a crowd talks, its writes have a ceiling.
 */
export class Hub {
  private readonly subscribers = new Map<string, Set<Subscriber>>();
  private readonly admissions = new Set<Notice[]>();
  private readonly unsorted = new Map<string, Event[]>();
  private readonly few: Subscriber[] = [];
  private readonly crowd: Subscriber[] = [];
  private readonly unhurried: Subscriber[] = [];
  private waitTimer: NodeJS.Timeout | undefined;
  private eventCount = 0;
  private flushIsDue = false;
  private sliceIsDue = false;

  constructor(private readonly toFrame: (json: string) => Buffer) {}

  readonly isCrowd = (topic: string): boolean =>
    (this.subscribers.get(topic)?.size ?? 0) > SOCKETS_PER_SLICE;

  subscribe(subscriber: Subscriber, topics: Iterable<string>): void {
    for (const topic of topics) {
      const others = this.subscribers.get(topic) ?? new Set();
      // What was announced before they came is not theirs.
      if (this.unsorted.has(topic)) this.sort();
      this.subscribers.set(topic, others.add(subscriber));
      subscriber.topics.add(topic);
    }
  }

  unsubscribe(subscriber: Subscriber, topics: Iterable<string>): void {
    for (const topic of topics) {
      if (this.unsorted.has(topic)) this.sort();
      const others = this.subscribers.get(topic);
      others?.delete(subscriber);
      if (others?.size === 0) this.subscribers.delete(topic);
      subscriber.topics.delete(topic);
    }
  }

  /** Subscribes a newcomer, then replays the changes that it missed while its topics were read. */
  async admit(
    subscriber: Subscriber,
    readTopics: () => Promise<string[]>,
  ): Promise<void> {
    const missed: Notice[] = [];
    this.admissions.add(missed);
    try {
      this.subscribe(subscriber, await readTopics());
    } finally {
      this.admissions.delete(missed);
    }
    for (const notice of missed) {
      if (notice.to.some((topic) => subscriber.topics.has(topic))) {
        this.apply(notice, subscriber);
      }
    }
  }

  readonly receive = (notices: readonly Notice[]): void => {
    for (const notice of notices) {
      if (notice.kind === "event") {
        this.send(notice.to, notice.json, notice.canWait);
        continue;
      }
      for (const missed of this.admissions) missed.push(notice);
      const reached = notice.to.flatMap((topic) => [
        ...(this.subscribers.get(topic) ?? []),
      ]);
      for (const subscriber of reached) this.apply(notice, subscriber);
    }
  };

  send(topics: readonly string[], json: string, canWait = false): void {
    const event = { order: this.eventCount++, json, canWait };
    for (const topic of topics) {
      const events = this.unsorted.get(topic);
      if (!events) this.unsorted.set(topic, [event]);
      else if (events.at(-1) !== event) events.push(event);
    }
    if (!this.flushIsDue) process.nextTick(this.flush);
    this.flushIsDue = true;
  }

  /** Sends one subscriber all that it is due, now. */
  settle(subscriber: Subscriber): void {
    this.sort();
    this.deliverDue(subscriber);
  }

  private readonly deliverDue = (subscriber: Subscriber): void => {
    const { due } = subscriber;
    if (!due) return;
    subscriber.due = undefined;
    due.frame ??= this.toFrame(
      `[${due.events.map(({ json }) => json).join()}]`,
    );
    subscriber.deliver(due.frame);
  };

  /** Hands each topic's new events to those who are on it at this moment. */
  private sort(): void {
    for (const [topic, events] of this.unsorted) {
      const subscribers = this.subscribers.get(topic);
      if (!subscribers) continue;
      const isCrowd = this.isCrowd(topic);
      const alone = bundleOf(events);
      const line = alone.canWait ? this.unhurried : this.crowd;
      const widened = new Map<Bundle, Bundle>();
      for (const subscriber of subscribers) {
        const { due } = subscriber;
        if (due && !widened.has(due)) widened.set(due, widen(due, events));
        subscriber.due = due ? widened.get(due) : alone;
        if (!isCrowd) this.few.push(subscriber);
        else if (!due || (due.canWait && !alone.canWait)) line.push(subscriber);
      }
    }
    this.unsorted.clear();
    if (this.unhurried.length > 0)
      this.waitTimer ??= setTimeout(this.endWait, CROWD_WAIT_MS).unref();
  }

  private readonly endWait = (): void => {
    this.waitTimer = undefined;
    for (const subscriber of new Set(this.unhurried.splice(0))) {
      if (subscriber.due?.canWait) this.crowd.push(subscriber);
    }
    this.flush();
  };

  private readonly flush = (): void => {
    this.flushIsDue = false;
    this.sort();
    this.few.splice(0).forEach(this.deliverDue);
    if (!this.sliceIsDue) this.serveSlice();
  };

  private readonly serveSlice = (): void => {
    const now = Math.floor(performance.now());
    const restMs = (this.crowd[0]?.restsUntil ?? now) - now;
    if (restMs > 0) {
      this.sliceIsDue = true;
      setTimeout(this.serveSlice, restMs);
      return;
    }
    for (const subscriber of this.crowd.splice(0, SOCKETS_PER_SLICE)) {
      if (subscriber.due)
        subscriber.restsUntil = restEndAfter(1, subscriber.restsUntil, now);
      this.deliverDue(subscriber);
    }
    this.sliceIsDue = this.crowd.length > 0;
    if (this.sliceIsDue) setImmediate(this.serveSlice);
  };

  private apply(notice: Notice, subscriber: Subscriber): void {
    if (notice.kind === "move") {
      const left = [...subscriber.topics].filter((topic) =>
        notice.leave.some((prefix) => topic.startsWith(prefix)),
      );
      this.unsubscribe(subscriber, left);
      this.subscribe(subscriber, notice.join);
    } else {
      subscriber.signOut();
    }
  }
}
