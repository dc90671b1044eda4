import {
  isRefusal,
  LIMITS,
  type DeviceKeys,
  type KeyList,
} from "@bandstand/protocol";
import type { Context } from "./context";
import type { Directory } from "./Directory";
import type { OwnDevice } from "./formats/device";
import { insist } from "./formats/insist";
import { signKeyList, type Seeds } from "./formats/keyList";
import {
  describeRecoveryKey,
  makeRecoveryKey,
  recoverSeeds,
} from "./formats/recoveryKey";
import { deviceSecretSchema, Keyring, type DeviceSecret } from "./Keyring";

const FORMER_SEEDS_KEPT = 10;

type Changes = Partial<Pick<KeyList, "devices" | "recovery">> & {
  seeds: Seeds;
  seedsBefore?: Seeds;
};

/** This device's place among the user's keys, and every change to their key list. */
export class OwnKeys {
  private secret: DeviceSecret | undefined;
  private lastKeyring: Keyring | undefined;

  constructor(
    private readonly context: Context,
    private readonly directory: Directory,
  ) {}

  get keyring(): Keyring {
    const { secret, lastKeyring: last } = this;
    insist(secret, "device_unlinked");
    const lists = this.directory.listsOf(this.context.userId);
    if (last?.secret === secret && last.lists.length === lists.length) {
      return last;
    }
    return (this.lastKeyring = new Keyring(this.context.crypto, secret, lists));
  }

  get list(): KeyList | undefined {
    return this.directory.latest(this.context.userId);
  }

  /** `unknown` until this device has once heard from the backend. */
  get status(): "unknown" | "linked" | "unlinked" {
    if (!this.secret || !this.list) return "unknown";
    return this.keyring.seeds ? "linked" : "unlinked";
  }

  /** The device's keys, if it may sign for the user. */
  get linkedDevice(): OwnDevice {
    insist(this.status === "linked", "device_unlinked");
    return this.keyring.device;
  }

  /** Reads what is stored, with no network. */
  async restore(): Promise<void> {
    await this.directory.ensure([[this.context.userId, 0]]);
    await this.context.exclusively(() => this.readSecret());
  }

  /** Catches up with the backend. An account's first device makes its identity here. */
  sync(): Promise<void> {
    return this.whenCurrent(async () => {
      if (this.list) return;
      try {
        await this.begin();
      } catch (error) {
        if (!isRefusal(error, "keys_stale")) throw error;
        await this.directory.refresh([this.context.userId]);
      }
    });
  }

  /** Leaves the old identity, its devices and its history behind. */
  startOver(): Promise<void> {
    return this.whenCurrent(async () => {
      await this.renewDevice();
      await this.begin();
    });
  }

  /** With ten devices already listed, the one linked longest ago makes room. */
  recover(recoveryKey: string): Promise<void> {
    const { crypto } = this.context;
    return this.whenCurrent(async () => {
      const seeds = recoverSeeds(crypto, this.keyring.lists, recoveryKey);
      await this.renewDevice();
      await this.saveSecret({ identityKey: this.list?.identityKey });

      const all = [...(this.list?.devices ?? []), this.keyring.device.keys];
      const devices = all.slice(-LIMITS.devicesPerUser);
      const history =
        devices.length < all.length ? crypto.random() : seeds.history;
      await this.publish({
        devices,
        seedsBefore: seeds,
        seeds: { ...seeds, history },
      });
    });
  }

  /** The keys that this device asks to have linked. */
  keysToLink(): Promise<DeviceKeys> {
    return this.whenCurrent(async () => {
      insist(this.status === "unlinked", "link_unknown");
      await this.renewDevice();
      return this.keyring.device.keys;
    });
  }

  /** For when linking has shown that this identity is the user's own. */
  trust(identityKey: string): Promise<void> {
    return this.whenCurrent(() => this.saveSecret({ identityKey }));
  }

  addDevice(device: DeviceKeys): Promise<void> {
    return this.change(({ devices }, seeds) => {
      const others = devices.filter(({ id }) => id !== device.id);
      insist(others.length < LIMITS.devicesPerUser, "device_limit");
      return { devices: [...others, device], seeds };
    });
  }

  /** Replaces the history key. A lost device knew the identity too, so that goes as well. */
  removeDevice(deviceId: string, { lost = false } = {}): Promise<void> {
    const { random } = this.context.crypto;
    return this.change(({ devices }, { identity }) => ({
      devices: devices.filter(({ id }) => id !== deviceId),
      seeds: { identity: lost ? random() : identity, history: random() },
    }));
  }

  /** It takes effect only with `setRecoveryKey`, once the user has saved it. */
  proposeRecoveryKey(): string {
    return makeRecoveryKey(this.context.crypto);
  }

  /** Any earlier recovery key opens nothing that is sent from now on. */
  setRecoveryKey(recoveryKey: string): Promise<void> {
    const { crypto } = this.context;
    return this.change(({ identityKey, recovery }, seeds) => ({
      recovery: describeRecoveryKey(crypto, recoveryKey, identityKey, this.now),
      seeds: recovery ? { ...seeds, history: crypto.random() } : seeds,
    }));
  }

  /** Tells the backend which linked device this session is, so that revoking one ends the other. */
  async claimSession(): Promise<void> {
    const { api, crypto } = this.context;
    const { keys, signing } = this.linkedDevice;
    const { devices } = await api.listDevices();
    const session = devices.find(({ current }) => current);
    if (!session || session.keyId === keys.id) return;
    const signature = crypto.sign("session", session.sessionId, signing);
    await api.claimDevice({ keyId: keys.id, signature });
  }

  private get now(): string {
    return new Date(this.context.clock.now()).toISOString();
  }

  private whenCurrent<T>(work: () => Promise<T>): Promise<T> {
    return this.context.exclusively(async () => {
      await this.readSecret();
      await this.directory.refresh([this.context.userId]);
      return work();
    });
  }

  private change(
    describe: (list: KeyList, seeds: Seeds) => Changes,
  ): Promise<void> {
    return this.whenCurrent(() => {
      const { seeds } = this.keyring;
      insist(seeds && this.list, "device_unlinked");
      return this.publish({
        seedsBefore: seeds,
        ...describe(this.list, seeds),
      });
    });
  }

  private async begin(): Promise<void> {
    const { crypto } = this.context;
    const seeds = { identity: crypto.random(), history: crypto.random() };
    const identityKey = crypto.signingPair(seeds.identity).publicKey;
    // Stored first: the backend may take the list and its answer be lost.
    await this.saveSecret({ identityKey });
    const devices = [this.keyring.device.keys];
    await this.publish({ seeds, devices, recovery: null });
  }

  private async publish(changes: Changes): Promise<void> {
    const { api, crypto, userId } = this.context;
    const before = this.list;
    const list = signKeyList(crypto, {
      userId,
      before,
      madeAt: this.now,
      devices: before?.devices ?? [],
      recovery: before?.recovery ?? null,
      ...changes,
    });
    await api.publishKeys({ list });
    await this.directory.extend(userId, [list]);
  }

  /** Keys that were once dropped may be in other hands, so they are never listed again. */
  private async renewDevice(): Promise<void> {
    const { wasEverListed, secret } = this.keyring;
    if (!wasEverListed) return;
    const formerSeeds = [secret.seed, ...secret.formerSeeds];
    await this.saveSecret({
      seed: this.newSeed(),
      formerSeeds: formerSeeds.slice(0, FORMER_SEEDS_KEPT),
      identityKey: undefined,
    });
  }

  private newSeed(): string {
    const { crypto } = this.context;
    return crypto.encode(crypto.random());
  }

  /** Read afresh each time, as another tab may have linked the device. */
  private async readSecret(): Promise<void> {
    const text = await this.context.secret.get();
    if (!text) {
      await this.saveSecret({ seed: this.newSeed(), formerSeeds: [] });
    } else if (text !== JSON.stringify(this.secret)) {
      this.secret = deviceSecretSchema.parse(JSON.parse(text));
      this.context.onChange?.();
    }
  }

  private async saveSecret(changes: Partial<DeviceSecret>): Promise<void> {
    const secret = deviceSecretSchema.parse({ ...this.secret, ...changes });
    await this.context.secret.set(JSON.stringify(secret));
    this.secret = secret;
    this.context.onChange?.();
  }
}
