import {
  isRefusal,
  type Message,
  type MessagePage,
  type RouteInput,
} from "@bandstand/protocol";
import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from "mobx";
import type { Profile } from "../Profile";
import type { Change } from "./changes";
import type { Courier } from "./Courier";
import { HeldMessage } from "./HeldMessage";
import { History } from "./History";

/** Paging past this many lets go of the far end, which keeps memory flat. */
const MOST_MESSAGES_HELD = 600;

/** Names a conversation. Direct ones have no server. */
export interface ConversationRef {
  id: string;
  serverId?: string;
}

type Cursor = Omit<RouteInput<"listMessages">, "conversationId">;

/**
 * Keeps the history of a channel, thread or DM equal to the host's. Every
 * change up to `rev` has been applied to what is held; events move it one step,
 * and anything out of step is settled by asking for the changes since.
 */
export class Conversation implements ConversationRef {
  readonly id: string;
  readonly serverId: string | undefined;
  readonly history: History;
  /** Absent until the cache or the host has given a first page. */
  rev: number | undefined = undefined;
  /** Why the last attempt to load or catch up failed. */
  syncError: unknown = undefined;

  private lastFetch: Promise<unknown> = Promise.resolve();
  private heardDuringFetch: Change[] | undefined;
  private readonly queued = new Map<string, Promise<void>>();

  constructor(
    private readonly profile: Profile,
    { id, serverId }: ConversationRef,
    courier: Courier,
  ) {
    this.id = id;
    this.serverId = serverId;
    this.history = new History(
      (message) => new HeldMessage(message, courier, profile.userId),
    );
    makeObservable(this, {
      rev: observable,
      syncError: observableRef,
      isLoaded: computed,
      startFrom: action,
      hear: action,
      trim: action,
    });
  }

  get isLoaded(): boolean {
    return this.rev !== undefined;
  }

  startFrom(page: Omit<MessagePage, "users" | "members">): void {
    this.history.replace(page);
    this.rev = page.rev;
  }

  hear(change: Change): void {
    this.heardDuringFetch?.push(change);
    if (this.rev === undefined || change.rev <= this.rev) return;
    if (change.prevRev > this.rev) {
      if (!this.heardDuringFetch) void this.sync();
      return;
    }
    const after = change.apply(this.history.get(change.messageId)?.stored);
    if (after) this.absorb([after], this.rev);
    this.rev = change.rev;
  }

  /** Loads the newest page, or catches up. A failure is left in `syncError`. */
  async sync(): Promise<void> {
    const error = await this.inTurn("sync", () => this.catchUp()).catch(
      (failure: unknown) => failure,
    );
    runInAction(() => (this.syncError = error));
    if (isRefusal(error, "not_found")) this.profile.conversations.empty(this);
  }

  loadOlder(): Promise<void> {
    return this.inTurn("older", async () => {
      const { messages, hasOlder } = this.history;
      if (!hasOlder) return;
      await this.extend({ before: messages[0]?.id }, (page) => {
        this.history.hasOlder = page.hasOlder;
        this.history.trimTo("oldest", MOST_MESSAGES_HELD);
      });
    });
  }

  loadNewer(): Promise<void> {
    return this.inTurn("newer", async () => {
      const { messages, hasNewer } = this.history;
      if (!hasNewer) return;
      await this.extend({ after: messages.at(-1)?.id }, (page) => {
        this.history.hasNewer = page.hasNewer;
        this.history.trimTo("newest", MOST_MESSAGES_HELD);
      });
    });
  }

  /** Moves to the page around a message or a seq, or with neither to the newest. */
  jumpTo(place: Pick<Cursor, "around" | "aroundSeq"> = {}): Promise<void> {
    return this.inTurn(JSON.stringify(place), async () =>
      this.startFrom(await this.fetchPage(place)),
    );
  }

  /** Fetches a message that a reply quotes, if it is not held already. */
  loadQuoted(messageId: string): Promise<void> {
    return this.inTurn(messageId, async () => {
      if (this.history.get(messageId)) return;
      const { rev } = this;
      const message = await this.profile.api.getMessage({ messageId });
      runInAction(() => {
        if (message.conversationId === this.id) this.history.keep(message);
        this.rev = rev;
      });
    });
  }

  /** Lets go of all but the newest `count`. For when nobody is reading further up. */
  trim(count: number): void {
    if (!this.heardDuringFetch) this.history.trimTo("newest", count);
  }

  private async catchUp(): Promise<void> {
    const sinceRev = this.rev;
    const changes =
      sinceRev !== undefined &&
      (await this.profile.api.listChanges({
        conversationId: this.id,
        sinceRev,
      }));
    if (!changes || changes.reset) {
      this.startFrom(await this.fetchPage({}));
      return;
    }
    runInAction(() => {
      this.profile.people.add(changes);
      this.absorb(changes.messages, sinceRev, changes.quoted);
      this.rev = changes.rev;
    });
  }

  /** Takes changed messages: those made since `rev` join the run, if it reaches the present. */
  private absorb(
    changed: Message[],
    rev: number,
    quoted: Message[] = [],
  ): void {
    const { history } = this;
    for (const message of changed) {
      if (history.get(message.id)) history.keep(message);
    }
    if (history.hasNewer) return;
    history.extend({
      messages: changed.filter(({ seq }) => seq > rev),
      quoted,
    });
  }

  private async extend(
    cursor: Cursor,
    finish: (page: MessagePage) => void,
  ): Promise<void> {
    const page = await this.fetchPage(cursor);
    // With every held message deleted there is no cursor, and so nothing to adjoin.
    if (!cursor.before && !cursor.after) {
      this.startFrom(page);
      return;
    }
    runInAction(() => {
      this.history.extend(page);
      this.rev = Math.min(this.rev ?? page.rev, page.rev);
      finish(page);
    });
  }

  private async fetchPage(cursor: Cursor): Promise<MessagePage> {
    const { api, people } = this.profile;
    const page = await api.listMessages({ conversationId: this.id, ...cursor });
    people.add(page);
    return page;
  }

  /**
   * Runs fetches one at a time, sharing one that is already waiting under the
   * same name. An answer can be older than events that overtook it, so a fetch
   * may set `rev` back, and those events are then heard again.
   */
  private inTurn(name: string, fetch: () => Promise<void>): Promise<void> {
    const waiting = this.queued.get(name);
    if (waiting) return waiting;

    const turn = this.lastFetch.then(async () => {
      this.queued.delete(name);
      const heard: Change[] = (this.heardDuringFetch = []);
      try {
        await fetch();
      } finally {
        this.heardDuringFetch = undefined;
        runInAction(() => heard.forEach((change) => this.hear(change)));
      }
    });
    this.queued.set(name, turn);
    this.lastFetch = turn.catch(() => undefined);
    return turn;
  }
}
