import {
  LIMITS,
  type Member,
  type People,
  type User,
} from "@bandstand/protocol";
import {
  action,
  compareStructural,
  createAtom,
  observable,
  runInAction,
} from "mobx";
import type { Profile } from "../Profile";

/** How someone appears in one place. */
export interface Person {
  user: User;
  member: Member | undefined;
  /** Their nickname there, or else their display name. */
  name: string;
  /** The colour of their highest role that has one. */
  color: string | undefined;
  avatarUri: string | undefined;
}

function keyOf(userId: string, serverId = ""): string {
  return `${serverId}/${userId}`;
}

/** Leaves an equal value alone, so that its observers do not draw again. */
function put<T>(map: Map<string, T>, key: string, value: T): void {
  if (!compareStructural(map.get(key), value)) map.set(key, value);
}

/** Names and avatars by id. Whoever is asked for and missing is fetched, in batches. */
export class PeopleStore {
  private readonly users = observable.map<string, User>([], { deep: false });
  private readonly members = observable.map<string, Member>([], {
    deep: false,
  });
  /** Heard of, or asked for, on this connection: events keep them current. */
  private readonly current = new Set<string>();
  private readonly reconnection = createAtom("reconnection");
  private wanted = new Map<string | undefined, string[]>();

  constructor(private readonly profile: Profile) {
    const { events } = profile;
    events.on("ready", () => {
      this.current.clear();
      this.reconnection.reportChanged();
    });
    events.on("user.update", ({ user }) => put(this.users, user.id, user));
    events.on("member.update", ({ member }) =>
      put(this.members, keyOf(member.userId, member.serverId), member),
    );
    events.on("member.remove", ({ userId, serverId }) =>
      this.members.delete(keyOf(userId, serverId)),
    );
  }

  /** Undefined only until they have been fetched. */
  get(userId: string, serverId?: string): Person | undefined {
    this.reconnection.reportObserved();
    this.want(userId, serverId);
    return this.peek(userId, serverId);
  }

  /** What is known already, fetching nothing. */
  peek(userId: string, serverId?: string): Person | undefined {
    const { profile } = this;
    const isMe = userId === profile.userId;
    const user = isMe ? profile.user : this.users.get(userId);
    if (!user) return undefined;

    const server = profile.servers.get(serverId);
    const member = isMe
      ? server?.me
      : this.members.get(keyOf(userId, serverId));
    return {
      user,
      member,
      name: member?.nickname ?? user.displayName,
      color: member && server?.colorOf(member),
      avatarUri: profile.addressOf(user.avatarUrl),
    };
  }

  /** Takes the people that came with an answer. */
  readonly add = action(({ users, members }: People): void => {
    for (const user of users) {
      put(this.users, user.id, user);
      this.current.add(keyOf(user.id));
    }
    for (const member of members) {
      const key = keyOf(member.userId, member.serverId);
      put(this.members, key, member);
      this.current.add(key);
    }
  });

  /** Takes people from the cache, which may be out of date. */
  readonly restore = action(({ users, members }: People): void => {
    for (const user of users) {
      if (!this.users.has(user.id)) this.users.set(user.id, user);
    }
    for (const member of members) {
      const key = keyOf(member.userId, member.serverId);
      if (!this.members.has(key)) this.members.set(key, member);
    }
  });

  private want(userId: string, serverId: string | undefined): void {
    const key = keyOf(userId, serverId);
    if (userId === this.profile.userId || this.current.has(key)) return;
    this.current.add(key);

    if (this.wanted.size === 0) queueMicrotask(() => this.fetchWanted());
    this.wanted.set(serverId, [...(this.wanted.get(serverId) ?? []), userId]);
  }

  private fetchWanted(): void {
    const { wanted, profile } = this;
    this.wanted = new Map();
    if (profile.link.state !== "ready") return;

    for (const [serverId, userIds] of wanted) {
      while (userIds.length > 0) {
        const batch = userIds.splice(0, LIMITS.peoplePerLookup);
        profile.lifetime.inBackground(
          this.fetch(batch, profile.servers.get(serverId)?.id),
        );
      }
    }
  }

  private async fetch(userIds: string[], serverId?: string): Promise<void> {
    const people = await this.profile.api.lookUpPeople({ userIds, serverId });
    const stillThere = new Set(people.members.map(({ userId }) => userId));
    runInAction(() => {
      for (const userId of userIds) {
        if (!stillThere.has(userId))
          this.members.delete(keyOf(userId, serverId));
      }
      this.add(people);
    });
  }
}
