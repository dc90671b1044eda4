import { id } from "@bandstand/protocol";
import { action, observable, runInAction } from "mobx";
import { z } from "zod";
import type { Profile } from "../Profile";
import type { Shelf } from "../storage/Shelf";
import type { ConversationRef } from "./Conversation";

const draftSchema = z.object({
  conversationId: id,
  serverId: id.optional(),
  text: z.string(),
  replyToId: id.optional(),
  /** An edit in progress. It leaves `text` alone, to come back to. */
  edit: z.object({ messageId: id, text: z.string() }).optional(),
});
export type Draft = z.infer<typeof draftSchema>;

/** What has been typed and not sent, for each conversation. It survives a restart. */
export class DraftStore {
  private readonly drafts = observable.map<string, Draft>([], { deep: false });
  private readonly shelf: Shelf<Draft>;

  constructor(private readonly profile: Profile) {
    this.shelf = profile.keys.vault.mixedShelf("drafts", draftSchema);
  }

  async restore(): Promise<void> {
    const stored = await this.shelf.all();
    runInAction(() => {
      for (const draft of stored) this.drafts.set(draft.conversationId, draft);
    });
  }

  get({ id, serverId }: ConversationRef): Draft {
    return this.drafts.get(id) ?? { conversationId: id, serverId, text: "" };
  }

  readonly change = action(
    (
      conversation: ConversationRef,
      changes: Partial<Pick<Draft, "text" | "replyToId" | "edit">>,
    ): void => {
      const { id } = conversation;
      const draft = { ...this.get(conversation), ...changes };
      const isEmpty = !draft.text && !draft.replyToId && !draft.edit;
      if (isEmpty) this.drafts.delete(id);
      else this.drafts.set(id, draft);
      this.profile.lifetime.inBackground(
        isEmpty ? this.shelf.remove(id) : this.shelf.put(id, draft),
      );
    },
  );
}
