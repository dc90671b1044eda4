import type { RosterChange, RouteInput } from "@bandstand/protocol";
import { newId } from "../ids";
import type { Context } from "./context";
import type { Directory } from "./Directory";
import { insist } from "./formats/insist";
import { applyChange, signChange } from "./formats/roster";
import type { OwnKeys } from "./OwnKeys";
import type { Reader } from "./Reader";
import type { CheckedDm, Rosters } from "./Rosters";
import { untilFresh, type Writer } from "./Writer";

type Step = Pick<RosterChange, "action" | "userIds"> & { name?: string };

/** Starts conversations and signs changes to their rosters. */
export class Groups {
  constructor(
    private readonly context: Context,
    private readonly directory: Directory,
    private readonly own: OwnKeys,
    private readonly rosters: Rosters,
    private readonly reader: Reader,
    private readonly writer: Writer,
  ) {}

  /** Gives the id of the one conversation with this person, starting it if need be. */
  pairWith(userId: string): Promise<string> {
    return this.start({ action: "pair", userIds: [userId] });
  }

  startGroup(userIds: string[], name?: string): Promise<string> {
    return this.start({ action: "group", userIds, name });
  }

  add(conversationId: string, userIds: string[]): Promise<void> {
    return this.change(conversationId, { action: "add", userIds });
  }

  remove(conversationId: string, userId: string): Promise<void> {
    return this.change(conversationId, { action: "remove", userIds: [userId] });
  }

  leave(conversationId: string): Promise<void> {
    return this.remove(conversationId, this.context.userId);
  }

  rename(conversationId: string, name: string): Promise<void> {
    return this.change(conversationId, { action: "rename", userIds: [], name });
  }

  private start(step: Step): Promise<string> {
    const { api, crypto, userId } = this.context;
    const wanted = [userId, ...step.userIds];
    return untilFresh(async () => {
      const input = await this.sign(newId(crypto.random), undefined, step);
      const { current } = await this.rosters.take(await api.createDm(input));
      insist(
        current.isGroup === (step.action === "group") &&
          current.memberIds.every((memberId) => wanted.includes(memberId)),
        "keys_untrusted",
      );
      return current.conversationId;
    });
  }

  private change(conversationId: string, step: Step): Promise<void> {
    return untilFresh(async () => {
      const before = await this.rosters.refresh(conversationId);
      // Newcomers have no key for the name as it was sealed.
      const name =
        step.action === "add" ? this.reader.nameOf(conversationId) : step.name;
      const input = await this.sign(conversationId, before, { ...step, name });
      await this.rosters.take(await this.context.api.changeGroup(input));
    });
  }

  private async sign(
    conversationId: string,
    before: CheckedDm | undefined,
    { action, userIds, name }: Step,
  ): Promise<RouteInput<"changeGroup">> {
    const { crypto, userId } = this.context;
    await this.directory.refresh([userId, ...userIds]);
    const change = signChange(
      crypto,
      {
        conversationId,
        previous: before?.current.head ?? null,
        action,
        userIds,
        afterSeq: before?.dm.rev ?? 0,
        authorId: userId,
        keysVersion: this.directory.listsOf(userId).length,
      },
      this.own.linkedDevice,
    );
    const after = applyChange(crypto, before?.current, change);
    if (name === undefined) return { change };

    const memberIds = [...(before?.dm.memberIds ?? [userId]), ...userIds];
    const edit = before?.steps.length ?? 0;
    const address = { kind: "name", messageId: conversationId, edit } as const;
    return {
      change,
      name: this.writer.seal({ ...after, memberIds }, address, name),
    };
  }
}
