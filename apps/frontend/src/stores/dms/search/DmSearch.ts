import { createAtom } from "mobx";
import type { Profile } from "../../Profile";
import { ConversationIndex, type Hit } from "./ConversationIndex";
import { findIn } from "./findIn";

/** Searches direct messages on the device. The host sees pages being read, and never a query. */
export class DmSearch {
  private readonly indexes = new Map<string, ConversationIndex>();
  private readonly change = createAtom("dm-search");

  constructor(private readonly profile: Profile) {
    profile.events.on("message.update", ({ message }) => {
      const { serverId, deleted, editedAt, conversationId } = message;
      if (serverId ?? !(deleted ?? editedAt)) return;
      profile.lifetime.inBackground(this.dropOldText([conversationId]));
    });
  }

  /** Follows the index as it grows. */
  find(query: string, conversationId?: string): Hit[] {
    this.change.reportObserved();
    const parts = [...this.indexes]
      .filter(([id]) => id === (conversationId ?? id))
      .flatMap(([, index]) => index.parts);
    return findIn(parts, query);
  }

  /** Brings one conversation's whole history into the index, or all of them. What is stored comes first. */
  async catchUp(conversationId?: string): Promise<void> {
    const { dms } = this.profile;
    const ids = conversationId ? [conversationId] : dms.all.map(({ id }) => id);
    for (const id of ids) await this.withIndex(id, () => undefined);
    for (const id of ids) await this.withIndex(id, (index) => index.catchUp());
  }

  /** Deleted and edited text must not wait in the index for the next search. */
  async dropOldText(conversationIds: string[]): Promise<void> {
    for (const id of conversationIds) {
      if (await this.indexOf(id).wasStarted()) await this.catchUp(id);
    }
  }

  forget(conversationId: string): Promise<void> {
    return this.withIndex(conversationId, (index) => index.clear());
  }

  private indexOf(id: string): ConversationIndex {
    const index =
      this.indexes.get(id) ??
      new ConversationIndex(this.profile, id, () =>
        this.change.reportChanged(),
      );
    this.indexes.set(id, index);
    return index;
  }

  private withIndex(
    conversationId: string,
    work: (index: ConversationIndex) => unknown,
  ): Promise<void> {
    const { id, services } = this.profile;
    const index = this.indexOf(conversationId);
    return services.withLock(`dm-search.${id}.${conversationId}`, async () => {
      await index.restore();
      await work(index);
    });
  }
}
