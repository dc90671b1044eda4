import type { Cancel } from "@bandstand/client";
import type { TaggedPush } from "@bandstand/protocol";
import {
  tagOf,
  type PushGateway,
  type PushPermission,
  type PushToken,
} from "../../apps/frontend/src/stores/account/PushGateway";

/** Keeps notifications in memory, in place of the system's. */
export class FakePushGateway implements PushGateway {
  permission: PushPermission = "granted";
  readonly registered = new Set<string>();
  /** Every one so far. */
  readonly alerts: TaggedPush[] = [];
  /** Those that are still showing, by tag. */
  readonly tray = new Map<string, TaggedPush>();
  private readonly handlers = new Set<(push: TaggedPush) => void>();
  private launch: TaggedPush | undefined;

  constructor(
    private readonly onShow?: (push: TaggedPush, tap: () => void) => void,
  ) {}

  /** With the app closed, this is what it next starts with. */
  tap(push: TaggedPush): void {
    this.tray.delete(tagOf(push));
    if (this.handlers.size === 0) this.launch = push;
    for (const handler of this.handlers) handler(push);
  }

  register({ accountId }: PushToken): Promise<undefined> {
    this.registered.add(accountId);
    return Promise.resolve(undefined);
  }

  unregister(accountId: string): Promise<void> {
    this.registered.delete(accountId);
    for (const tag of this.tray.keys())
      if (tag.startsWith(accountId)) this.tray.delete(tag);
    return Promise.resolve();
  }

  onNotification(handler: (push: TaggedPush) => void): Cancel {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  takeLaunch(): Promise<TaggedPush | undefined> {
    const { launch } = this;
    this.launch = undefined;
    return Promise.resolve(launch);
  }

  show(push: TaggedPush): Promise<void> {
    this.alerts.push(push);
    this.tray.set(tagOf(push), push);
    this.onShow?.(push, () => this.tap(push));
    return Promise.resolve();
  }

  withdraw(push: TaggedPush): Promise<void> {
    this.tray.delete(tagOf(push));
    return Promise.resolve();
  }

  checkPermission(): Promise<PushPermission> {
    return Promise.resolve(this.permission);
  }

  askPermission(): Promise<void> {
    this.permission = "granted";
    return Promise.resolve();
  }
}
