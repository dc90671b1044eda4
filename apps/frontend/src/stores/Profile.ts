import type { Api, EventHub } from "@bandstand/client";
import { userSchema, type Account, type User } from "@bandstand/protocol";
import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from "mobx";
import { z } from "zod";
import { CallStore } from "./calls/CallStore";
import { ConversationStore } from "./conversations/ConversationStore";
import { DraftStore } from "./conversations/DraftStore";
import { TypingStore } from "./conversations/TypingStore";
import { DmStore } from "./dms/DmStore";
import { FriendStore } from "./dms/FriendStore";
import { KeyStore } from "./dms/KeyStore";
import { FileStore } from "./files/FileStore";
import { Lifetime } from "./Lifetime";
import { Link, tokensKey } from "./Link";
import { LiveStore } from "./live/LiveStore";
import { Outbox } from "./outbox/Outbox";
import { PeopleStore } from "./people/PeopleStore";
import { PresenceStore } from "./people/PresenceStore";
import { Rollback } from "./Rollback";
import { CalendarStore } from "./planning/CalendarStore";
import { ServerStore } from "./servers/ServerStore";
import type { Services } from "./services";
import { keepSnapshot } from "./snapshot";
import { Shelf } from "./storage/Shelf";
import { UnreadStore } from "./unreads/UnreadStore";
import { Whereabouts } from "./Whereabouts";

/** A profile as the device's list keeps it. */
export const profileEntrySchema = z.object({
  /** Made on the device, since two hosts could claim the same user id. */
  id: z.string(),
  host: z.string(),
  user: userSchema,
});
export type ProfileEntry = z.infer<typeof profileEntrySchema>;

/** Everything that belongs to one signed-in account. Nothing is shared between two. */
export class Profile {
  readonly id: string;
  readonly host: string;
  readonly userId: string;
  readonly lifetime: Lifetime;
  readonly link: Link;
  readonly api: Api;
  readonly events: EventHub;

  readonly rollback: Rollback;
  readonly people: PeopleStore;
  readonly presence: PresenceStore;
  readonly servers: ServerStore;
  readonly friends: FriendStore;
  readonly keys: KeyStore;
  readonly dms: DmStore;
  readonly conversations: ConversationStore;
  readonly unreads: UnreadStore;
  readonly calendar: CalendarStore;
  readonly typing: TypingStore;
  readonly drafts: DraftStore;
  readonly files: FileStore;
  readonly outbox: Outbox;
  readonly live: LiveStore;
  readonly calls: CallStore;
  readonly whereabouts: Whereabouts;

  /** Absent until the cache or the host has given it. */
  account: Account | undefined = undefined;
  /** Whether what was stored on the device has been read. */
  isRestored = false;

  constructor(
    readonly services: Services,
    private readonly entry: ProfileEntry,
    onSessionEnded: () => void,
  ) {
    this.id = entry.id;
    this.host = entry.host;
    this.userId = entry.user.id;
    this.lifetime = new Lifetime(services);
    this.link = new Link(services, {
      profileId: this.id,
      host: this.host,
      status: () => this.presence.own,
      onSessionEnded,
    });
    this.api = this.link.api;
    this.events = this.link.events;
    makeObservable(this, {
      account: observableRef,
      isRestored: observable,
      user: computed,
      setAccount: action,
    });
    this.events.on("ready", ({ user }) => this.setAccount(user));
    this.events.on("account.update", ({ account }) => this.setAccount(account));

    // Stores hear each event in this order.
    this.rollback = new Rollback(this);
    this.people = new PeopleStore(this);
    this.presence = new PresenceStore(this);
    this.servers = new ServerStore(this);
    this.friends = new FriendStore(this);
    this.keys = new KeyStore(this);
    this.dms = new DmStore(this);
    this.conversations = new ConversationStore(this);
    this.unreads = new UnreadStore(this);
    this.calendar = new CalendarStore(this);
    this.typing = new TypingStore(this);
    this.drafts = new DraftStore(this);
    this.files = new FileStore(this);
    this.outbox = new Outbox(this);
    this.live = new LiveStore(this);
    this.calls = new CallStore(this);
    this.whereabouts = new Whereabouts(this);
  }

  get user(): User {
    return this.account ?? this.entry.user;
  }

  get hasFinishedSignUp(): boolean {
    return this.user.username !== "";
  }

  setAccount(account: Account): void {
    this.account = account;
  }

  /** The full address of a path on the host, such as an avatar's. */
  addressOf(path: string | null | undefined): string | undefined {
    return path ? this.host + path : undefined;
  }

  /** A part of this profile's own storage. */
  shelf<T>(name: string, schema: z.ZodType<T>): Shelf<T> {
    return new Shelf(this.services.storage, `${this.id}/${name}/`, schema);
  }

  /** Shows what the device has stored first, and only then goes to the network. */
  async start(): Promise<void> {
    try {
      await Promise.all([
        keepSnapshot(this),
        this.presence.restore(),
        this.friends.list.restore(),
        this.dms.list.restore(),
        this.calendar.list.restore(),
        this.conversations.restore(),
        this.drafts.restore(),
        this.files.restore(),
        this.outbox.restore(),
        this.live.restore(),
        this.calls.preferences.restore(),
        this.whereabouts.restore(),
      ]);
      this.whereabouts.prepare();
    } finally {
      runInAction(() => (this.isRestored = true));
      this.link.open(this.lifetime);
    }
  }

  /** Removes all of this profile from the device. */
  async erase(): Promise<void> {
    const { storage, secrets } = this.services;
    this.lifetime.end();
    await secrets.remove([tokensKey(this.id)]);
    await this.keys.erase();
    await this.files.erase();
    await storage.remove(await storage.keys(`${this.id}/`));
  }
}
