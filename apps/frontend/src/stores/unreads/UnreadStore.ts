import {
  LIMITS,
  type AttentionLevel,
  type EventOf,
  type Message,
  type Unread,
} from "@bandstand/protocol";
import {
  action,
  compareStructural,
  computed,
  makeObservable,
  observable,
  observableRef,
} from "mobx";
import type { Profile } from "../Profile";
import { countChange } from "./countChange";
import { ReadMarks } from "./ReadMarks";

/** Enough to cover the events that can overtake a count on its way here. */
const CHANGES_REMEMBERED = 200;

export interface Badge {
  /** Zero where the user asked to hear only of mentions, or of nothing. */
  count: number;
  mentions: number;
}

/** Read positions and badges. The host counts; events keep the counts moving. */
export class UnreadStore {
  attention: Record<string, AttentionLevel> = {};
  private readonly byId = observable.map<string, Unread>([], { deep: false });
  private readonly marks: ReadMarks;
  private recent: Message[] = [];
  /** Counting stopped at the limit in these, so there may be more than it says. */
  private readonly undercounted = new Set<string>();
  private readonly lastRevs = new Map<string, number>();
  /** The badges as they stood when a recount was asked for. */
  private readonly doubted = new WeakSet<Unread>();

  constructor(private readonly profile: Profile) {
    this.marks = new ReadMarks(profile);
    makeObservable<this, "byPlace">(this, {
      attention: observableRef,
      all: computed,
      byPlace: computed,
      replace: action,
      readThrough: action,
    });

    const { events } = profile;
    events.on("ready", (snapshot) => {
      this.replace(snapshot);
      this.marks.send();
    });
    events.on("message.new", (change) => this.hear(change));
    events.on("message.update", (change) => this.hear(change));
    events.on("read.update", (update) => this.takeCounts(update));
    events.on("attention.update", (e) => (this.attention = e.attention));
    // What the user can view, and which roles name them, may have changed.
    events.on("server.update", ({ server }) => this.recount(server.id));
  }

  /** Every conversation with something unread. */
  get all(): Unread[] {
    return [...this.byId.values()].filter(({ count }) => count > 0);
  }

  /** Absent when everything there has been read. */
  in(conversationId: string): Unread | undefined {
    const unread = this.byId.get(conversationId);
    return unread?.count ? unread : undefined;
  }

  attentionFor(serverId: string, channelId = serverId): AttentionLevel {
    return this.attention[channelId] ?? this.attention[serverId] ?? "all";
  }

  /** For a server, a channel with its threads, or one thread or DM. */
  badgeFor(id: string): Badge {
    return this.badgeOf(() => this.byPlace.get(id) ?? []);
  }

  /** For a channel without its threads. */
  badgeIn(conversationId: string): Badge {
    return this.badgeOf(() => [this.in(conversationId) ?? []].flat());
  }

  /** It looks through all, so it is not for each row of a list. */
  badgeWhere(matches: (unread: Unread) => boolean): Badge {
    return this.badgeOf(() => this.all.filter(matches));
  }

  private get byPlace(): Map<string | undefined, Unread[]> {
    const places = new Map<string | undefined, Unread[]>();
    for (const unread of this.all) {
      const { conversationId, channelId, serverId } = unread;
      for (const id of new Set([conversationId, channelId, serverId])) {
        const within = places.get(id) ?? [];
        within.push(unread);
        places.set(id, within);
      }
    }
    return places;
  }

  /** An observer that reads this draws again only when the sum changes. */
  private badgeOf(find: () => Unread[]): Badge {
    const sum = () => {
      const badge = { count: 0, mentions: 0 };
      for (const unread of find()) {
        const { serverId = "", channelId = unread.conversationId } = unread;
        const level = this.attentionFor(serverId, channelId);
        if (level === "all") badge.count += unread.count;
        if (level !== "nothing") badge.mentions += unread.mentionSeqs.length;
      }
      return badge;
    };
    return computed(sum, { equals: compareStructural }).get();
  }

  /** The user has seen the conversation's newest message, which has this seq. */
  readThrough(conversationId: string, seq: number): void {
    const unread = this.in(conversationId);
    if (!unread || seq <= unread.readSeq) return;
    this.put({ ...unread, readSeq: seq, count: 0, mentionSeqs: [] });
    this.marks.add(conversationId, seq);
  }

  markUnread({ conversationId, seq }: Message): Promise<void> {
    this.marks.drop(conversationId);
    return this.profile.link.request({
      type: "read.set",
      conversationId,
      seq: seq - 1,
      back: true,
    });
  }

  /** A whole server, or a channel with its threads. */
  readAll(serverId: string, channelId?: string): Promise<void> {
    return this.profile.link.request({ type: "read.all", serverId, channelId });
  }

  replace(snapshot: Pick<EventOf<"ready">, "unreads" | "attention">): void {
    this.attention = snapshot.attention;
    this.recent = [];
    this.byId.clear();
    this.undercounted.clear();
    this.lastRevs.clear();
    for (const unread of snapshot.unreads) this.put(unread);
  }

  private put(unread: Unread): void {
    const { conversationId, count } = unread;
    this.byId.set(conversationId, unread);
    if (count === LIMITS.unreadCount) this.undercounted.add(conversationId);
    if (count === 0) this.undercounted.delete(conversationId);
  }

  private hear({ message }: { message: Message }): void {
    const { conversationId, serverId, rev } = message;
    this.recent.push(message);
    if (this.recent.length > CHANGES_REMEMBERED) this.recent.shift();

    if (rev > (this.lastRevs.get(conversationId) ?? 0)) {
      this.lastRevs.set(conversationId, rev);
      this.count(message);
    } else if (serverId) {
      // A count cannot be put right after the fact, so a late event means asking again.
      this.recount(serverId);
    }
  }

  private count(message: Message): void {
    const { userId, servers } = this.profile;
    const { conversationId, serverId } = message;
    const reader = servers.get(serverId)?.me ?? { userId, roleIds: [] };
    const before = this.byId.get(conversationId);
    const after = countChange(before, message, reader);
    if (!after || after === before) return;

    if (serverId && !after.count && this.undercounted.has(conversationId)) {
      this.recount(serverId);
    }
    this.put(after);
  }

  private takeCounts({ unreads, wholeServerId }: EventOf<"read.update">): void {
    const counted = new Set(unreads.map((unread) => unread.conversationId));
    if (wholeServerId) this.clearRest(wholeServerId, counted);
    for (const unread of unreads) {
      // A later position is on its way to the host, which will count again.
      if (this.marks.isAhead(unread)) continue;
      const { readSeq = 0 } = this.byId.get(unread.conversationId) ?? {};
      this.put(unread);
      // Going back is either "mark unread" or a late event; asking again tells which.
      if (unread.serverId && unread.readSeq < readSeq)
        this.recount(unread.serverId);
    }
    this.recent
      .filter(({ conversationId }) => counted.has(conversationId))
      .sort((a, b) => a.rev - b.rev)
      .forEach((message) => this.count(message));
  }

  private clearRest(serverId: string, counted: Set<string>): void {
    const rest = this.all.filter(
      (unread) =>
        unread.serverId === serverId && !counted.has(unread.conversationId),
    );
    for (const unread of rest) {
      // One that moved since we asked may have been overtaken by a new message.
      if (!this.doubted.has(unread)) this.recount(serverId);
      else this.put({ ...unread, count: 0, mentionSeqs: [] });
    }
  }

  private recount(serverId: string): void {
    for (const unread of this.all) {
      if (unread.serverId === serverId) this.doubted.add(unread);
    }
    this.profile.link.send({ type: "read.recount", serverId });
  }
}
