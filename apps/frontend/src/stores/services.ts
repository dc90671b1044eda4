import type {
  Cancel,
  HttpTransport,
  RandomBytes,
  SocketTransport,
} from "@bandstand/client";
import type { PushGateway } from "./account/PushGateway";
import type { CallServices } from "./calls/device";
import type { FileServices } from "./files/device";
import type { Rtc } from "./rtc";
import type { Sodium } from "@bandstand/client/encryption";

export interface SecretStore {
  get: (key: string) => Promise<string | undefined>;
  set: (key: string, value: string) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
}

export interface KeyValueStore extends SecretStore {
  keys: (prefix: string) => Promise<string[]>;
}

/** Reports a yes-or-no state of the device, once soon and then as it changes. */
export type Watch = (listener: (value: boolean) => void) => Cancel;

/** Runs `work` while no other tab, and nothing else in this one, holds `name`. */
export type WithLock = <T>(name: string, work: () => Promise<T>) => Promise<T>;

/** All that the stores need of the device. Each entry point hands in its own. */
export interface Services extends HttpTransport, SocketTransport {
  /** The profile list and appearance. */
  preferences: KeyValueStore;
  /** Each profile's offline cache, drafts and outbox. */
  storage: KeyValueStore;
  /** Tokens and keys. Names use letters, digits, dots and dashes. */
  secrets: SecretStore;
  files: FileServices;
  rtc: Rtc;
  calls: CallServices;
  push: PushGateway;
  watchNetwork: Watch;
  watchForeground: Watch;
  withLock: WithLock;
  randomBytes: RandomBytes;
  loadSodium: () => Promise<Sodium>;
  loadMarkdown: () => Promise<{ findHandles: (body: string) => string[] }>;
  /** Tells the user of a failure in work that no screen is waiting for. */
  reportError: (error: unknown) => void;
  deviceName: string;
  host: {
    /** Where to sign in unless the user, or an invite, names another. */
    initial: string | undefined;
    /** The PC app talks only to the host that served it. */
    isFixed: boolean;
    allowsPlainHttp: boolean;
  };
}
