import {
  isRefusal,
  type EncryptedEnvelope,
  type KeyList,
} from "@bandstand/protocol";
import { z } from "zod";
import { deviceFromSeed, type OwnDevice } from "./formats/device";
import {
  descendsFrom,
  openGrant,
  unrollHistory,
  type Seeds,
} from "./formats/keyList";
import type { KeyPair, Primitives } from "./Primitives";

/** All that the secure store holds. Every other private key is sealed to these. */
export const deviceSecretSchema = z.object({
  seed: z.string(),
  /** From earlier times that this device was linked, which may open older history. */
  formerSeeds: z.array(z.string()),
  /** The identity that this device made, or was shown to be the user's. */
  identityKey: z.string().optional(),
});
export type DeviceSecret = z.infer<typeof deviceSecretSchema>;

/** The private keys that a device's secret opens in the user's key lists. */
export class Keyring {
  readonly device: OwnDevice;
  /** Present while the device is linked. */
  readonly seeds: Seeds | undefined;
  private readonly historyKeys = new Map<string, KeyPair>();

  constructor(
    private readonly crypto: Primitives,
    readonly secret: DeviceSecret,
    readonly lists: readonly KeyList[],
  ) {
    const grow = (seed: string) => deviceFromSeed(crypto, crypto.decode(seed));
    for (const seed of secret.formerSeeds) this.openLastGrant(grow(seed));
    this.device = grow(secret.seed);

    const granted = this.openLastGrant(this.device);
    // The backend can seal a grant too, under an identity of its own making.
    const isOurs =
      !!secret.identityKey && descendsFrom(crypto, lists, secret.identityKey);
    const isCurrent = granted?.version === lists.length;
    this.seeds = isOurs && isCurrent ? granted.seeds : undefined;
  }

  get wasEverListed(): boolean {
    return this.lists.some((list) => placeIn(list, this.device) >= 0);
  }

  /** Undefined when the envelope was not sealed for any key that is held. */
  messageKey(envelope: EncryptedEnvelope): Uint8Array | undefined {
    const { crypto, device, lists } = this;
    const { perDeviceKeys, readers, wrapKey } = envelope;
    const direct = perDeviceKeys.find((key) => key.deviceId === device.keys.id);
    if (direct) return crypto.unwrap(direct.wrappedKey, wrapKey, device.box);

    const mine = readers.find(({ userId }) => userId === lists[0]?.userId);
    const list = mine && lists[mine.keysVersion - 1];
    const pair = list && this.historyKeys.get(list.historyKey);
    return pair && crypto.unwrap(mine.wrappedKey, wrapKey, pair);
  }

  private openLastGrant(
    device: OwnDevice,
  ): { version: number; seeds: Seeds } | undefined {
    const { crypto, lists } = this;
    const list = lists.filter((each) => placeIn(each, device) >= 0).at(-1);
    if (!list) return undefined;
    try {
      const grant = list.secrets?.devices[placeIn(list, device)];
      const seeds = openGrant(crypto, list, grant, device.box);
      const upToIt = lists.slice(0, list.version);
      for (const pair of unrollHistory(crypto, upToIt, seeds.history)) {
        this.historyKeys.set(pair.publicKey, pair);
      }
      return { version: list.version, seeds };
    } catch (error) {
      // A damaged grant leaves the device unlinked, which its user is told.
      if (isRefusal(error, "unverifiable")) return undefined;
      throw error;
    }
  }
}

function placeIn({ devices }: KeyList, { keys }: OwnDevice): number {
  return devices.findIndex(({ id }) => id === keys.id);
}
