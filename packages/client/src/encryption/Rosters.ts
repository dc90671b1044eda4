import {
  dmSchema,
  Refusal,
  type DmConversation,
  type RouteAnswer,
} from "@bandstand/protocol";
import { z } from "zod";
import { takeTurns, type Context, type Records } from "./context";
import type { Directory } from "./Directory";
import { insist } from "./formats/insist";
import { applyChange, isSignedChange, type Roster } from "./formats/roster";

const pinSchema = z.object({
  dm: dmSchema,
  /** The version of each member's keys when this device first met them here. */
  firstVersions: z.record(z.string(), z.int()),
});
type Pin = z.infer<typeof pinSchema>;

/** A conversation whose roster this device has verified from its start. */
export interface CheckedDm extends Pin {
  /** The roster after each change. */
  steps: Roster[];
  current: Roster;
}

/** Checks what the backend says of conversations against their signed rosters. */
export class Rosters {
  private readonly checked = new Map<string, CheckedDm>();
  private readonly pins: Records<Pin>;
  private readonly inTurn = takeTurns();

  constructor(
    private readonly context: Context,
    private readonly directory: Directory,
  ) {
    this.pins = context.records("rosters", pinSchema);
  }

  peek(conversationId: string): CheckedDm | undefined {
    return this.checked.get(conversationId);
  }

  /** From memory, else storage, else the backend. */
  async get(conversationId: string): Promise<CheckedDm> {
    const known = this.peek(conversationId);
    if (known) return known;
    const pin = await this.pins.get(conversationId);
    return pin ? this.check(pin.dm) : this.refresh(conversationId);
  }

  async refresh(conversationId: string): Promise<CheckedDm> {
    const answer = await this.context.api.getDm({ conversationId });
    insist(answer.dm.id === conversationId, "keys_untrusted");
    return this.take(answer);
  }

  take(answer: RouteAnswer<"getDm">): Promise<CheckedDm> {
    this.context.onDm?.(answer);
    return this.check(answer.dm);
  }

  /** Refuses a roster that is forged, or departs from the one seen before. An older one changes nothing. */
  async check(offered: DmConversation): Promise<CheckedDm> {
    const { directory } = this;
    await directory.ensure(offered.memberIds.map((userId) => [userId, 0]));
    const metAt = offered.memberIds.map((userId): [string, number] => [
      userId,
      directory.latest(userId)?.version ?? offered.keyVersions[userId] ?? 0,
    ]);
    await directory.ensure([
      ...Object.entries(offered.keyVersions),
      ...offered.roster.map((change): [string, number] => [
        change.authorId,
        change.keysVersion,
      ]),
    ]);

    return this.inTurn(async () => {
      const pin = this.peek(offered.id) ?? (await this.pins.get(offered.id));
      const dm = pin ? newerOf(pin.dm, offered) : offered;
      const steps = this.replay(dm, pin?.dm.roster.length ?? 0);
      const current = steps.at(-1);
      insist(
        current?.isGroup === dm.isGroup &&
          dm.memberIds.every((userId) => current.memberIds.includes(userId)),
        "keys_untrusted",
      );

      const firstVersions = {
        ...Object.fromEntries(metAt),
        ...pin?.firstVersions,
      };
      if (pin?.dm.roster.length !== dm.roster.length) {
        await this.pins.put(dm.id, { dm, firstVersions });
      }
      const checked = { dm, firstVersions, steps, current };
      this.checked.set(dm.id, checked);
      this.context.onChange?.();
      return checked;
    });
  }

  private replay(dm: DmConversation, alreadyVerified: number): Roster[] {
    const { crypto } = this.context;
    const steps: Roster[] = [];
    try {
      for (const change of dm.roster) {
        const keys = this.directory.at(change.authorId, change.keysVersion);
        insist(change.conversationId === dm.id);
        insist(
          steps.length < alreadyVerified ||
            isSignedChange(crypto, change, keys),
        );
        steps.push(applyChange(crypto, steps.at(-1), change));
      }
    } catch {
      throw new Refusal("keys_untrusted");
    }
    return steps;
  }
}

function newerOf(
  pinned: DmConversation,
  offered: DmConversation,
): DmConversation {
  const shared = Math.min(pinned.roster.length, offered.roster.length);
  const start = ({ roster }: DmConversation) =>
    JSON.stringify(roster.slice(0, shared));
  insist(shared > 0 && start(pinned) === start(offered), "keys_untrusted");
  return offered.roster.length < pinned.roster.length ? pinned : offered;
}
