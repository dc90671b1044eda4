import {
  isRefusal,
  serverDetailSchema,
  serverSchema,
  type Member,
  type Server,
  type ServerDetail,
} from "@bandstand/protocol";
import {
  action,
  computed,
  makeObservable,
  observable,
  runInAction,
} from "mobx";
import { BoardCache } from "../boards/BoardCache";
import type { Profile } from "../Profile";
import type { Shelf } from "../storage/Shelf";
import { JoinedServer } from "./JoinedServer";

/** The servers that the user is in. One is loaded when first opened, then kept current. */
export class ServerStore {
  private readonly byId = observable.map<string, JoinedServer>([], {
    deep: false,
  });
  private readonly opened = new Set<JoinedServer>();
  private readonly shelf: Shelf<ServerDetail>;
  private readonly boards: BoardCache;

  constructor(private readonly profile: Profile) {
    this.shelf = profile.shelf("servers", serverDetailSchema);
    this.boards = new BoardCache(profile);
    makeObservable(this, { all: computed, replace: action, add: action });

    const { events } = profile;
    events.on("ready", (snapshot) => {
      this.replace(snapshot);
      // Threads come and go without moving the server's rev.
      for (const server of this.opened) void this.load(server);
      profile.lifetime.inBackground(this.openThoseWithBoards());
    });
    events.on("server.add", ({ server, me }) => this.put(server, me));
    events.on("server.update", ({ server }) => this.update(server));
    events.on("server.remove", ({ serverId }) => this.remove(serverId));
    events.on("member.update", ({ member, memberCount }) => {
      const server = this.get(member.serverId);
      if (server && member.userId === profile.userId) server.me = member;
      this.count(member.serverId, memberCount);
    });
    events.on("member.remove", ({ serverId, memberCount }) =>
      this.count(serverId, memberCount),
    );
    events.on("thread.update", ({ thread }) => {
      const server = this.get(thread.serverId);
      if (server && this.opened.has(server)) server.putThread(thread);
    });
  }

  /** In the order that they were joined. */
  get all(): JoinedServer[] {
    return [...this.byId.values()].sort((a, b) =>
      a.me.joinedAt.localeCompare(b.me.joinedAt),
    );
  }

  get(serverId: string | undefined): JoinedServer | undefined {
    return serverId === undefined ? undefined : this.byId.get(serverId);
  }

  /** Loads its channels: from the cache at once, then from the host. */
  open(server: JoinedServer): void {
    if (this.opened.has(server)) return;
    this.opened.add(server);
    this.profile.lifetime.inBackground(this.restore(server));
    if (this.profile.link.state === "ready") void this.load(server);
  }

  /** A failure is left in the server's `loadError`. */
  async load(server: JoinedServer): Promise<void> {
    try {
      this.take(await this.profile.api.getServer({ serverId: server.id }));
    } catch (error) {
      // The event that removes it is on its way.
      if (isRefusal(error, "not_found")) return;
      runInAction(() => (server.loadError = error));
    }
  }

  /** Takes the answer to making or joining a server, which may beat the event. */
  add(detail: ServerDetail): JoinedServer {
    const server =
      this.get(detail.id) ?? this.put(serverSchema.parse(detail), detail.me);
    this.opened.add(server);
    this.take(detail);
    return server;
  }

  replace(snapshot: { servers: Server[]; memberships: Member[] }): void {
    const mine = new Map(snapshot.memberships.map((me) => [me.serverId, me]));
    for (const id of [...this.byId.keys()]) if (!mine.has(id)) this.remove(id);
    for (const info of snapshot.servers) {
      const me = mine.get(info.id);
      if (me) this.put(info, me);
    }
  }

  private put(info: Server, me: Member): JoinedServer {
    const server = this.get(info.id) ?? new JoinedServer(info, me);
    Object.assign(server, { info, me });
    // A host that was restored from a backup starts again from an earlier rev.
    if (server.loadedRev)
      server.loadedRev = Math.min(server.loadedRev, info.rev);
    this.byId.set(info.id, server);
    return server;
  }

  private update(info: Server): void {
    const server = this.get(info.id);
    if (!server || info.rev < server.info.rev) return;
    server.info = info;
    if (this.opened.has(server) && info.rev !== server.loadedRev) {
      void this.load(server);
    }
  }

  private count(serverId: string, memberCount: number): void {
    const server = this.get(serverId);
    if (server) server.info = { ...server.info, memberCount };
  }

  private remove(serverId: string): void {
    const server = this.get(serverId);
    if (server) this.opened.delete(server);
    this.byId.delete(serverId);
    this.profile.conversations.keepOnly(serverId, []);
    this.profile.lifetime.inBackground(this.boards.dropHidden(serverId));
    this.profile.lifetime.inBackground(this.shelf.remove(serverId));
  }

  /** Only a loaded server shows that one of its boards has been hidden. */
  private async openThoseWithBoards(): Promise<void> {
    for (const serverId of await this.boards.serverIds()) {
      const server = this.get(serverId);
      if (server) this.open(server);
    }
  }

  private async restore(server: JoinedServer): Promise<void> {
    const stored = await this.shelf.get(server.id);
    if (!stored || server.isLoaded) return;
    server.setStructure({
      ...stored,
      rev: Math.min(stored.rev, server.info.rev),
    });
  }

  private take(detail: ServerDetail): void {
    const server = this.get(detail.id);
    if (!server || this.profile.lifetime.hasEnded) return;
    server.setStructure(detail);
    if (server.loadedRev !== detail.rev) return;
    this.profile.conversations.keepOnly(server.id, server.channels);
    this.profile.lifetime.inBackground(this.boards.dropHidden(server.id));
    this.profile.lifetime.inBackground(this.shelf.put(server.id, detail));
  }
}
