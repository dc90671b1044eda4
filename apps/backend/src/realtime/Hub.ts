import type { Notice } from "../services/bus";

export interface Subscriber {
  readonly topics: Set<string>;
  /** The hub's note of what it is owed, during a flush. */
  due?: Bundle;
  /** Takes a JSON array of events, which other subscribers share. */
  deliver: (frame: Buffer) => void;
  signOut: () => void;
}

/** The events of a turn that some subscribers have in common, by their place in the turn. */
export interface Bundle {
  places: number[];
  frame?: Buffer;
}

function widen(bundle: Bundle, places: number[]): Bundle {
  const merged = new Set([...bundle.places, ...places]);
  return { places: [...merged].sort((a, b) => a - b) };
}

/**
 * Knows which of this node's sockets are on which topics. A socket write costs
 * more than all else, so each socket gets one a turn, and those who are due the
 * same events get the same bytes.
 */
export class Hub {
  private readonly subscribers = new Map<string, Set<Subscriber>>();
  private readonly admissions = new Set<Notice[]>();
  private events: string[] = [];
  private placesByTopic = new Map<string, number[]>();

  subscribe(subscriber: Subscriber, topics: Iterable<string>): void {
    for (const topic of topics) {
      const others = this.subscribers.get(topic) ?? new Set();
      // What was announced before they came is not theirs.
      if (this.placesByTopic.has(topic)) this.flush();
      this.subscribers.set(topic, others.add(subscriber));
      subscriber.topics.add(topic);
    }
  }

  unsubscribe(subscriber: Subscriber, topics: Iterable<string>): void {
    for (const topic of topics) {
      if (this.placesByTopic.has(topic)) this.flush();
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
        this.send(notice.to, notice.json);
        continue;
      }
      for (const missed of this.admissions) missed.push(notice);
      const reached = notice.to.flatMap((topic) => [
        ...(this.subscribers.get(topic) ?? []),
      ]);
      for (const subscriber of reached) this.apply(notice, subscriber);
    }
  };

  send(topics: readonly string[], json: string): void {
    const place = this.events.push(json) - 1;
    if (place === 0) process.nextTick(this.flush);
    for (const topic of topics) {
      const places = this.placesByTopic.get(topic);
      if (!places) this.placesByTopic.set(topic, [place]);
      else if (places.at(-1) !== place) places.push(place);
    }
  }

  readonly flush = (): void => {
    const { events, placesByTopic } = this;
    this.events = [];
    this.placesByTopic = new Map();

    const reached: Subscriber[] = [];
    for (const [topic, places] of placesByTopic) {
      const alone: Bundle = { places };
      const widened = new Map<Bundle, Bundle>();
      for (const subscriber of this.subscribers.get(topic) ?? []) {
        const { due } = subscriber;
        if (!due) reached.push(subscriber);
        else if (!widened.has(due)) widened.set(due, widen(due, places));
        subscriber.due = due ? widened.get(due) : alone;
      }
    }
    for (const subscriber of reached) {
      const { due } = subscriber;
      if (!due) continue;
      subscriber.due = undefined;
      due.frame ??= Buffer.from(
        `[${due.places.map((place) => events[place]).join()}]`,
      );
      subscriber.deliver(due.frame);
    }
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
