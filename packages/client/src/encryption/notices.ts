import type { Message, RosterChange } from "@bandstand/protocol";
import type { Directory } from "./Directory";
import type { CheckedDm } from "./Rosters";

/** A row that the device adds to a conversation, below the message with this `seq`. */
export type Notice = { id: string; afterSeq: number } & (
  | { kind: "key_changed"; userId: string }
  | { kind: "roster"; change: RosterChange }
);

/** An unbroken run of a conversation, oldest first. */
export interface Run {
  messages: readonly Message[];
  hasOlder: boolean;
  hasNewer: boolean;
}

/**
 * A changed key is placed by the key-list versions that messages were sealed
 * for, not by any date. Whatever the backend claims, it shows somewhere between
 * the keys that this device first met and those that it now seals for.
 */
function keyChanges(
  directory: Directory,
  { dm, firstVersions }: CheckedDm,
  { messages, hasOlder, hasNewer }: Run,
): Notice[] {
  const notices: Notice[] = [];
  const reached = new Map<string, number>();

  function reach(userId: string, version: number, afterSeq: number): void {
    const first = hasOlder ? version : (firstVersions[userId] ?? version);
    const from = reached.get(userId) ?? Math.min(first, version);
    const [before, after] = [from, version].map((v) => directory.at(userId, v));
    if (!after || version < from) return;
    reached.set(userId, version);
    if (before && before.identityKey !== after.identityKey) {
      const id = `key/${userId}/${version}`;
      notices.push({ id, afterSeq, kind: "key_changed", userId });
    }
  }

  for (const { seq, sealed } of messages) {
    // An edit was sealed later than its place says.
    if (sealed?.envelope?.edit !== 0) continue;
    for (const { userId, keysVersion } of sealed.envelope.readers) {
      reach(userId, keysVersion, seq - 1);
    }
  }
  for (const userId of hasNewer ? [] : dm.memberIds) {
    reach(userId, directory.listsOf(userId).length, messages.at(-1)?.seq ?? 0);
  }
  return notices;
}

export function noticesIn(
  directory: Directory,
  checked: CheckedDm,
  run: Run,
): Notice[] {
  const from = run.hasOlder ? (run.messages[0]?.seq ?? 0) : 0;
  const to = run.hasNewer ? (run.messages.at(-1)?.seq ?? 0) : Infinity;
  const changes = checked.dm.roster.flatMap((change, index): Notice[] => {
    const { action, afterSeq } = change;
    const isShown = action !== "pair" && afterSeq >= from && afterSeq < to;
    return isShown
      ? [{ id: `roster/${index}`, afterSeq, kind: "roster", change }]
      : [];
  });
  return [...changes, ...keyChanges(directory, checked, run)].sort(
    (a, b) => a.afterSeq - b.afterSeq,
  );
}
