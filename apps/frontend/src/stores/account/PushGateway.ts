import type { Cancel } from "@bandstand/client";
import type { RelayAddress, TaggedPush } from "@bandstand/protocol";

export type PushPermission = "granted" | "denied" | "unasked";

/** Names one account to the device's notification system. */
export interface PushToken {
  accountId: string;
  /** The host's key for Web Push, where its operator has turned that on. */
  relayKey: string | null;
}

/** The device's system notifications. */
export interface PushGateway {
  /** Readies the device for an account. Gives an address if the host can reach it while the app is closed. */
  register: (token: PushToken) => Promise<RelayAddress | undefined>;
  /** Removes an account's notifications and voids the address, also offline. Other accounts then register again. */
  unregister: (accountId: string) => Promise<void>;
  /** Hears each notification that the user taps. */
  onNotification: (handler: (push: TaggedPush) => void) => Cancel;
  /** The one whose tap started the app. */
  takeLaunch: () => Promise<TaggedPush | undefined>;
  /** Replaces any other with the same tag, which starts with the account's id. */
  show: (push: TaggedPush) => Promise<void>;
  withdraw: (push: TaggedPush) => Promise<void>;

  checkPermission: () => Promise<PushPermission>;
  askPermission: () => Promise<unknown>;
  openSettings?: () => Promise<void>;
  /** Keeps the app's sockets open off screen, where the system allows that. */
  stayConnected?: (on: boolean) => Promise<void>;
}

export function tagOf({ accountId, topic }: TaggedPush): string {
  return `${accountId}/${topic}`;
}
