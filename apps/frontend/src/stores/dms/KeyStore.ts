import type { Encryption, Trust } from "@bandstand/client/encryption";
import { Refusal, type Device } from "@bandstand/protocol";
import {
  computed,
  createAtom,
  makeObservable,
  observableRef,
  runInAction,
} from "mobx";
import type { Profile } from "../Profile";
import { LinkStore } from "./LinkStore";
import { onEachConnection } from "./onEachConnection";
import { Vault } from "./Vault";

/** This device's keys for one profile. Encryption loads after the first screen, or when it is needed. */
export class KeyStore {
  readonly vault: Vault;
  readonly links: LinkStore;
  /** Why the keys could not be loaded or brought up to date. */
  error: unknown = undefined;
  private loaded: Encryption | undefined;
  private loading: Promise<Encryption> | undefined;
  private readonly change = createAtom("encryption");
  private readonly secretName: string;

  constructor(private readonly profile: Profile) {
    this.secretName = `device-key.${profile.id}`;
    makeObservable(this, {
      error: observableRef,
      status: computed,
      recoveryKeyMadeAt: computed,
      otherDeviceCount: computed,
    });
    this.vault = new Vault(profile);
    this.links = new LinkStore(profile);

    onEachConnection(profile, () => this.sync());
    profile.events.on("keys.update", ({ userId }) => {
      if (userId === profile.userId) void this.sync();
    });
  }

  /** Undefined until it has loaded. An observer that reads this follows all that it holds. */
  get current(): Encryption | undefined {
    this.change.reportObserved();
    return this.loaded;
  }

  get status(): "unknown" | "linked" | "unlinked" {
    return this.current?.own.status ?? "unknown";
  }

  get recoveryKeyMadeAt(): string | undefined {
    return this.current?.own.list?.recovery?.madeAt;
  }

  /** How many linked devices the user has besides this one. */
  get otherDeviceCount(): number {
    const all = this.current?.own.list?.devices.length ?? 0;
    return this.status === "linked" ? all - 1 : all;
  }

  /** Of several people together: verified only if all are, and changed if any is. */
  trustIn(userIds: string[]): Trust {
    const each = userIds.map((id) => this.current?.directory.trustIn(id));
    if (each.includes("changed")) return "changed";
    const isVerified = each.length > 0 && each.every((t) => t === "verified");
    return isVerified ? "verified" : "unverified";
  }

  load(): Promise<Encryption> {
    this.loading ??= this.start().catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    });
    return this.loading;
  }

  /** Loaded, and on a first sign-in also past making or finding the user's identity. */
  async ready(): Promise<Encryption> {
    const encryption = await this.load();
    if (encryption.own.status === "unknown") await encryption.own.sync();
    return encryption;
  }

  /** A failure is left in `error`. */
  async sync(): Promise<void> {
    let failure: unknown;
    try {
      const { own } = await this.load();
      await own.sync();
      if (own.status === "linked") await own.claimSession();
    } catch (error) {
      failure = error;
    }
    runInAction(() => (this.error = failure));
  }

  async recover(recoveryKey: string): Promise<void> {
    await (await this.ready()).own.recover(recoveryKey);
  }

  async startOver(): Promise<void> {
    await (await this.ready()).own.startOver();
  }

  /** Signs another device out and, if this one is linked, takes away its keys. */
  async removeDevice(
    { keyId, sessionId }: Partial<Device>,
    options: { lost: boolean },
  ): Promise<void> {
    const { own } = await this.ready();
    if (keyId && own.status === "linked")
      await own.removeDevice(keyId, options);
    else if (sessionId) await this.profile.api.endSession({ sessionId });
  }

  /** Takes this device off the key list, before signing out. */
  async unlink(): Promise<void> {
    if (!this.profile.hasFinishedSignUp) return;
    const { own } = await this.load();
    if (own.status === "linked")
      await own.removeDevice(own.linkedDevice.keys.id);
  }

  /** Only signing out does this. A session that merely ends leaves the keys. */
  erase(): Promise<void> {
    const names = [this.secretName, this.vault.secretName];
    return this.profile.services.secrets.remove(names);
  }

  private async start(): Promise<Encryption> {
    const { profile, secretName } = this;
    const { services, lifetime } = profile;
    const [sodium, { Encryption }] = await Promise.all([
      services.loadSodium(),
      import("@bandstand/client/encryption"),
    ]);
    const encryption = new Encryption(sodium, {
      userId: profile.userId,
      api: profile.api,
      clock: services.clock,
      request: (command) => profile.link.request(command),
      records: (name, schema) => {
        const shelf = profile.shelf(name, schema);
        return {
          get: (key) => shelf.get(key),
          // Work that finishes late must leave nothing behind an erased profile.
          put: async (key, value) => {
            if (!lifetime.hasEnded) await shelf.put(key, value);
          },
        };
      },
      secret: {
        get: () => services.secrets.get(secretName),
        set: async (value) => {
          if (lifetime.hasEnded) throw new Refusal("unauthorized");
          await services.secrets.set(secretName, value);
        },
      },
      exclusively: (work) => services.withLock(secretName, work),
      inBackground: (work) => lifetime.inBackground(work),
      onChange: () => this.change.reportChanged(),
      onDm: (answer) => profile.dms.take(answer),
    });
    await encryption.own.restore();
    this.loaded = encryption;
    this.change.reportChanged();
    return encryption;
  }
}
