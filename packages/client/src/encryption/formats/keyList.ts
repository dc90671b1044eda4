import type { KeyList } from "@bandstand/protocol";
import {
  concat,
  KEY_BYTES,
  type KeyPair,
  type Primitives,
} from "../Primitives";
import { deviceIdOf } from "./device";
import { insist } from "./insist";

/** The secrets that all of a user's linked devices share. */
export interface Seeds {
  identity: Uint8Array;
  history: Uint8Array;
}

export type OwnKeyList = KeyList & Required<Pick<KeyList, "secrets">>;

function signedPart(list: KeyList): unknown {
  const { signature, endorsement, secrets, ...signed } = list;
  return signed;
}

function hashOf(crypto: Primitives, list: KeyList | undefined): string | null {
  return list ? crypto.hash("key-list", signedPart(list)) : null;
}

/** Whether `list` is a properly signed next version, under the same identity or a new one. */
export function follows(
  crypto: Primitives,
  list: KeyList,
  before: KeyList | undefined,
): boolean {
  const { signature, identityKey } = list;
  return (
    list.version === (before?.version ?? 0) + 1 &&
    list.previous === hashOf(crypto, before) &&
    list.devices.every((device) => device.id === deviceIdOf(crypto, device)) &&
    crypto.verifies("key-list", signedPart(list), signature, identityKey)
  );
}

/** Whether the last of `lists` is under `identityKey`, or one that it handed over to. */
export function descendsFrom(
  crypto: Primitives,
  lists: readonly KeyList[],
  identityKey: string,
): boolean {
  let trusted = identityKey;
  for (const list of lists) {
    if (
      list.endorsement &&
      crypto.verifies("hand-over", signedPart(list), list.endorsement, trusted)
    ) {
      trusted = list.identityKey;
    }
  }
  return lists.at(-1)?.identityKey === trusted;
}

export function isSignedByDevice(
  crypto: Primitives,
  list: KeyList | undefined,
  deviceId: string,
  signed: { purpose: string; value: unknown; signature: string },
): boolean {
  const { purpose, value, signature } = signed;
  const device = list?.devices.find(({ id }) => id === deviceId);
  return !!device && crypto.verifies(purpose, value, signature, device.signKey);
}

interface NextKeyList extends Pick<
  KeyList,
  "userId" | "madeAt" | "devices" | "recovery"
> {
  before: KeyList | undefined;
  seeds: Seeds;
  /** The seeds of `before`. Without them, its identity and history are left behind. */
  seedsBefore?: Seeds;
}

export function signKeyList(
  crypto: Primitives,
  { before, seeds, seedsBefore, ...fields }: NextKeyList,
): OwnKeyList {
  const identity = crypto.signingPair(seeds.identity);
  const signed = {
    ...fields,
    version: (before?.version ?? 0) + 1,
    previous: hashOf(crypto, before),
    identityKey: identity.publicKey,
    historyKey: crypto.boxPair(seeds.history).publicKey,
  };
  const grant = ({ boxKey }: { boxKey: string }): string =>
    crypto.sealTo(boxKey, concat(seeds.identity, seeds.history));
  const list: OwnKeyList = {
    ...signed,
    signature: crypto.sign("key-list", signed, identity),
    secrets: {
      devices: fields.devices.map(grant),
      recovery: fields.recovery ? grant(fields.recovery) : undefined,
    },
  };

  if (seedsBefore && list.identityKey !== before?.identityKey) {
    const outgoing = crypto.signingPair(seedsBefore.identity);
    list.endorsement = crypto.sign("hand-over", signed, outgoing);
  }
  if (seedsBefore && list.historyKey !== before?.historyKey) {
    list.secrets.earlierHistory = crypto.encrypt(
      "earlier-history",
      seedsBefore.history,
      chainKey(crypto, seeds.history),
    );
  }
  return list;
}

function chainKey(crypto: Primitives, historySeed: Uint8Array): Uint8Array {
  return crypto.digest("history-chain", null, historySeed);
}

/** Anyone can seal to a public key, so the seeds count only if they give the signed keys. */
export function openGrant(
  crypto: Primitives,
  list: KeyList,
  grant: string | undefined,
  holder: KeyPair,
): Seeds {
  const both = crypto.unseal(grant ?? "", holder);
  const identity = both.slice(0, KEY_BYTES);
  const history = both.slice(KEY_BYTES);
  insist(
    history.length === KEY_BYTES &&
      crypto.signingPair(identity).publicKey === list.identityKey &&
      crypto.boxPair(history).publicKey === list.historyKey,
  );
  return { identity, history };
}

/** The history keys of `lists`, from the last one's seed back to where the chain begins. */
export function unrollHistory(
  crypto: Primitives,
  lists: readonly KeyList[],
  lastSeed: Uint8Array,
): KeyPair[] {
  let seed = lastSeed;
  const pairs = [crypto.boxPair(seed)];
  for (const { historyKey, secrets } of [...lists].reverse()) {
    if (historyKey !== pairs.at(-1)?.publicKey) break;
    if (!secrets?.earlierHistory) continue;
    const key = chainKey(crypto, seed);
    seed = crypto.decrypt("earlier-history", secrets.earlierHistory, key);
    pairs.push(crypto.boxPair(seed));
  }
  return pairs;
}
