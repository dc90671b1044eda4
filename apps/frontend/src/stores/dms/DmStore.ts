import type { Notice, Trust } from "@bandstand/client/encryption";
import {
  isRefusal,
  ROUTES,
  type DmConversation,
  type ErrorCode,
  type Message,
  type RouteAnswer,
} from "@bandstand/protocol";
import {
  action,
  compareStructural,
  computed,
  makeObservable,
  observable,
  runInAction,
} from "mobx";
import type { Conversation } from "../conversations/Conversation";
import type { Person } from "../people/PeopleStore";
import type { Profile } from "../Profile";
import { DmSearch } from "./search/DmSearch";
import { Mirror } from "./Mirror";
import { SealedCourier } from "./SealedCourier";

type Activity = Pick<DmConversation, "rev" | "activeAt">;

/** The user's direct conversations, each checked against its signed roster as it arrives. */
export class DmStore {
  readonly list: Mirror<RouteAnswer<"listDms">>;
  readonly courier: SealedCourier;
  readonly search: DmSearch;
  private readonly byId = observable.map<string, DmConversation>([], {
    deep: false,
  });
  /** Apart from `byId`, so that a message does not redraw its conversation's screen. */
  private readonly heard = observable.map<string, Activity>([], {
    deep: false,
  });
  private readonly untrusted = observable.set<string>();

  constructor(private readonly profile: Profile) {
    const { api, events, lifetime, people } = profile;
    makeObservable(this, { all: computed, take: action, distrust: action });
    this.list = new Mirror(profile, {
      name: "dms",
      schema: ROUTES.listDms.answer,
      fetch: () => api.listDms(),
      apply: ({ dms, users }, isCached) => {
        (isCached ? people.restore : people.add)({ users, members: [] });
        const listed = new Map(dms.map((dm) => [dm.id, dm]));
        for (const { id } of this.all) if (!listed.has(id)) this.forget(id);
        this.byId.replace(listed);
        this.check(this.all);
        if (isCached) return;
        lifetime.inBackground(this.search.dropOldText([...listed.keys()]));
      },
      read: () => ({
        dms: this.all.map((dm) => ({ ...dm, ...this.activityIn(dm) })),
        users: [...new Set(this.all.flatMap((dm) => dm.memberIds))].flatMap(
          (id) => (id === profile.userId ? [] : (people.peek(id)?.user ?? [])),
        ),
      }),
    });

    events.on("dm.update", (update) => {
      this.take(update);
      this.check([update.dm]);
    });
    events.on("dm.remove", ({ conversationId }) => {
      this.list.noteChange();
      this.forget(conversationId);
    });
    events.on("keys.update", ({ userId, version }) => {
      const changed = this.all
        .filter(({ memberIds }) => memberIds.includes(userId))
        .map((dm) => ({
          ...dm,
          keyVersions: { ...dm.keyVersions, [userId]: version },
        }));
      for (const dm of changed) this.take({ dm, users: [] });
      this.check(changed);
    });
    events.on("message.new", ({ message }) => this.hear(message));
    events.on("message.update", ({ message }) => this.hear(message));

    this.courier = new SealedCourier(profile);
    this.search = new DmSearch(profile);
  }

  /** The most recently active first. */
  get all(): DmConversation[] {
    return [...this.byId.values()].sort((a, b) =>
      this.activityIn(a).activeAt < this.activityIn(b).activeAt ? 1 : -1,
    );
  }

  get(conversationId: string): DmConversation | undefined {
    return this.byId.get(conversationId);
  }

  activityIn({ id, rev, activeAt }: DmConversation): Activity {
    const heard = this.heard.get(id);
    return heard && heard.rev > rev ? heard : { rev, activeAt };
  }

  othersIn({ memberIds }: DmConversation): Person[] {
    const { people, userId } = this.profile;
    return memberIds.flatMap((id) =>
      id === userId ? [] : (people.get(id) ?? []),
    );
  }

  /** Empty when the group has no name, or this device cannot read it. */
  nameOf({ id, isGroup }: DmConversation): string {
    if (!isGroup) return "";
    const { keys } = this.profile;
    return computed(() => keys.current?.reader.nameOf(id) ?? "").get();
  }

  trustIn({ memberIds }: DmConversation): Trust {
    const { keys, userId } = this.profile;
    const otherIds = memberIds.filter((id) => id !== userId);
    return computed(() => keys.trustIn(otherIds)).get();
  }

  /** Why the composer is closed, if it is. */
  whyCannotSend(conversationId: string): ErrorCode | undefined {
    const { keys, friends, userId } = this.profile;
    const dm = this.get(conversationId);
    if (!dm) return "not_found";
    if (keys.status === "unlinked") return "device_unlinked";
    if (this.untrusted.has(dm.id)) return "keys_untrusted";
    if (dm.isGroup) return undefined;

    const otherId = dm.memberIds.find((id) => id !== userId);
    if (!otherId) return "unreachable";
    if (friends.stateWith(otherId) === "blocked") return "unblock_first";
    return dm.keyVersions[otherId] ? undefined : "keys_missing";
  }

  /** Key and member changes that fall among the messages that are held, in order. */
  noticesIn({ id, history }: Conversation): Notice[] {
    const find = () => {
      const { hasOlder, hasNewer } = history;
      const messages = history.messages.map(({ stored }) => stored);
      const run = { messages, hasOlder, hasNewer };
      return this.profile.keys.current?.noticesIn(id, run) ?? [];
    };
    return computed(find, { equals: compareStructural }).get();
  }

  /** Gives the conversation's id: with one person the pair, and with more a new group. */
  async start(userIds: string[], name?: string): Promise<string> {
    const [only] = userIds.length === 1 ? userIds : [];
    const known = this.all.find(
      (dm) => only && !dm.isGroup && dm.memberIds.includes(only),
    );
    if (known) return known.id;
    const { groups } = await this.profile.keys.ready();
    return only ? groups.pairWith(only) : groups.startGroup(userIds, name);
  }

  take({ dm, users }: RouteAnswer<"getDm">): void {
    const { people, userId } = this.profile;
    this.list.noteChange();
    people.add({ users, members: [] });
    const held = this.get(dm.id);
    if (held && held.roster.length > dm.roster.length) return;
    if (dm.memberIds.includes(userId)) this.byId.set(dm.id, dm);
    else this.forget(dm.id);
  }

  /** The host said something of it that failed a check. */
  distrust(conversationId: string): void {
    this.untrusted.add(conversationId);
  }

  private hear({ conversationId, serverId, rev, createdAt }: Message): void {
    if (serverId) return;
    const dm = this.get(conversationId);
    const before = dm ? this.activityIn(dm) : this.heard.get(conversationId);
    if (before && rev <= before.rev) return;
    const activeAt =
      before && before.activeAt > createdAt ? before.activeAt : createdAt;
    this.heard.set(conversationId, { rev, activeAt });
  }

  private forget(id: string): void {
    const { conversations, lifetime } = this.profile;
    if (!this.byId.delete(id)) return;
    conversations.empty(conversations.get({ id }));
    lifetime.inBackground(this.search.forget(id));
  }

  private check(dms: DmConversation[]): void {
    if (dms.length > 0) this.profile.lifetime.inBackground(this.checkEach(dms));
  }

  private async checkEach(dms: DmConversation[]): Promise<void> {
    const { directory, rosters } = await this.profile.keys.load();
    const passes = (check: Promise<unknown>) =>
      check.then(
        () => true,
        (error: unknown) => {
          if (isRefusal(error, "keys_untrusted")) return false;
          throw error;
        },
      );
    // One request for everyone. If it fails a check, the loop finds out where.
    await passes(
      directory.ensure(dms.flatMap((dm) => Object.entries(dm.keyVersions))),
    );
    for (const dm of dms) {
      if (await passes(rosters.check(dm))) {
        runInAction(() => this.untrusted.delete(dm.id));
      } else {
        this.distrust(dm.id);
      }
    }
  }
}
