import {
  allows,
  permissionsOf,
  rankOf,
  type Category,
  type Channel,
  type Hierarchy,
  type Member,
  type Permission,
  type Role,
  type RoleHolder,
  type Server,
  type ServerDetail,
  type Thread,
} from "@bandstand/protocol";
import {
  action,
  computed,
  computedStruct,
  makeObservable,
  observable,
  observableRef,
  observableStruct,
} from "mobx";

function byPosition<T extends { position: number }>(items: T[]): T[] {
  return [...items].sort((a, b) => a.position - b.position);
}

/** A server that the user is in. Its channels and roles are empty until `isLoaded`. */
export class JoinedServer {
  readonly id: string;
  channels: Channel[] = [];
  categories: Category[] = [];
  /** Highest first. */
  roles: Role[] = [];
  readonly threads = observable.map<string, Thread>([], { deep: false });
  /** The `rev` that the channels and roles are from. */
  loadedRev: number | undefined = undefined;
  loadError: unknown = undefined;

  constructor(
    public info: Server,
    public me: Member,
  ) {
    this.id = info.id;
    makeObservable(this, {
      info: observableStruct,
      me: observableStruct,
      channels: observableStruct,
      categories: observableStruct,
      roles: observableStruct,
      loadedRev: observable,
      loadError: observableRef,
      isLoaded: computed,
      isMine: computed,
      hierarchy: computedStruct,
      setStructure: action,
      putThread: action,
    });
  }

  get isLoaded(): boolean {
    return this.loadedRev !== undefined;
  }

  get isMine(): boolean {
    return this.info.ownerId === this.me.userId;
  }

  get hierarchy(): Hierarchy {
    return { ownerId: this.info.ownerId, roles: this.roles };
  }

  /** The channel with this id, or the one that holds the thread with it. */
  channelOf(conversationId: string): Channel | undefined {
    const id = this.threads.get(conversationId)?.channelId ?? conversationId;
    return this.channels.find((channel) => channel.id === id);
  }

  /** Whether the user may do something in a channel, or server-wide without one. */
  can(permission: Permission, channel?: Channel): boolean {
    return allows(
      permissionsOf(this.hierarchy, this.me, channel?.overrides),
      permission,
    );
  }

  rankOf(member: RoleHolder): number {
    return rankOf(this.hierarchy, member);
  }

  colorOf(member: RoleHolder): string | undefined {
    return this.roles.find(
      (role) => role.color && member.roleIds.includes(role.id),
    )?.color;
  }

  setStructure(detail: ServerDetail): void {
    if (detail.rev < (this.loadedRev ?? 0)) return;
    this.loadedRev = detail.rev;
    this.loadError = undefined;
    this.channels = byPosition(detail.channels);
    this.categories = byPosition(detail.categories);
    this.roles = byPosition(detail.roles).reverse();
    for (const thread of detail.threads) this.putThread(thread);
    for (const id of [...this.threads.keys()]) {
      if (!this.channelOf(id)) this.threads.delete(id);
    }
  }

  putThread(thread: Thread): void {
    const known = this.threads.get(thread.id);
    if (known && known.lastActivityAt > thread.lastActivityAt) return;
    this.threads.set(thread.id, thread);
  }
}
