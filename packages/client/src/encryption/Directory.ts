import { keyListSchema, LIMITS, type KeyList } from "@bandstand/protocol";
import { z } from "zod";
import { takeTurns, type Context, type Records } from "./context";
import { insist } from "./formats/insist";
import { follows } from "./formats/keyList";
import { safetyCode, type SafetyCode } from "./formats/safetyCode";

const personSchema = z.object({
  /** Every version: old ones still verify what revoked devices sent. */
  lists: z.array(keyListSchema),
  /** The identity key that the user compared by safety code. */
  verifiedKey: z.string().optional(),
});
type Person = z.infer<typeof personSchema>;

/** `changed`: they were verified, under a key that they no longer use. */
export type Trust = "unverified" | "verified" | "changed";

/** Everyone's key lists as this device has checked them. A chain only ever grows. */
export class Directory {
  private readonly people = new Map<string, Person>();
  private readonly records: Records<Person>;
  private readonly inTurn = takeTurns();

  constructor(private readonly context: Context) {
    this.records = context.records("key-lists", personSchema);
  }

  listsOf(userId: string): readonly KeyList[] {
    return this.people.get(userId)?.lists ?? [];
  }

  latest(userId: string): KeyList | undefined {
    return this.listsOf(userId).at(-1);
  }

  at(userId: string, version: number): KeyList | undefined {
    return this.listsOf(userId)[version - 1];
  }

  /** Makes at least these versions available, going to the network only if it must. */
  async ensure(wanted: [userId: string, version: number][]): Promise<void> {
    await this.restore(wanted.map(([userId]) => userId));
    const behind = wanted.filter(
      ([userId, version]) => this.listsOf(userId).length < version,
    );
    if (behind.length > 0) await this.refresh(behind.map(([id]) => id));
  }

  async refresh(userIds: string[]): Promise<void> {
    await this.restore(userIds);
    const held = [...new Set(userIds)].map((userId) => ({
      userId,
      version: this.listsOf(userId).length,
    }));
    while (held.length > 0) {
      const known = held.splice(0, LIMITS.peoplePerLookup);
      const { lists } = await this.context.api.lookUpKeys({ known });
      for (const { userId } of known) {
        const theirs = lists.filter((list) => list.userId === userId);
        await this.extend(userId, theirs);
      }
    }
  }

  /** Refuses lists that do not continue the chain that is held. */
  extend(userId: string, offered: KeyList[]): Promise<void> {
    return this.inTurn(async () => {
      const lists = [...this.listsOf(userId)];
      const newer = offered.filter(({ version }) => version > lists.length);
      if (newer.length === 0) return;
      for (const list of newer) {
        const continues = follows(this.context.crypto, list, lists.at(-1));
        insist(continues, "keys_untrusted");
        lists.push(list);
      }
      await this.save(userId, { lists });
    });
  }

  safetyCodeWith(userId: string): SafetyCode | undefined {
    const [mine, theirs] = [
      this.latest(this.context.userId),
      this.latest(userId),
    ];
    return mine && theirs && safetyCode(this.context.crypto, mine, theirs);
  }

  trustIn(userId: string): Trust {
    const verifiedKey = this.people.get(userId)?.verifiedKey;
    if (!verifiedKey) return "unverified";
    const isSame = verifiedKey === this.latest(userId)?.identityKey;
    return isSame ? "verified" : "changed";
  }

  /** Takes the code that was compared, since the key could change before the tap. */
  markVerified(userId: string, compared: SafetyCode): Promise<void> {
    return this.inTurn(() => {
      insist(compared.qrText === this.safetyCodeWith(userId)?.qrText);
      const verifiedKey = this.latest(userId)?.identityKey;
      return this.save(userId, { verifiedKey });
    });
  }

  clearVerified(userId: string): Promise<void> {
    return this.inTurn(() => this.save(userId, { verifiedKey: undefined }));
  }

  private restore(userIds: string[]): Promise<void> {
    return this.inTurn(async () => {
      for (const userId of userIds) {
        if (this.people.has(userId)) continue;
        const stored = await this.records.get(userId);
        this.people.set(userId, stored ?? { lists: [] });
        if (stored) this.context.onChange?.();
      }
    });
  }

  private async save(userId: string, changes: Partial<Person>): Promise<void> {
    const person = { lists: [], ...this.people.get(userId), ...changes };
    await this.records.put(userId, person);
    this.people.set(userId, person);
    this.context.onChange?.();
  }
}
