import { id, messageListSchema, userSchema } from "@bandstand/protocol";
import { z } from "zod";
import type { Profile } from "../Profile";
import type { Shelf } from "../storage/Shelf";
import type { Conversation } from "./Conversation";

const MOST_CONVERSATIONS = 100;
const MOST_MESSAGES = 100;
/** Android's storage cannot read back a row of more than about 2 MB. */
const MOST_ROW_CHARACTERS = 400_000;

/** The cursor is stored with its rows, so that the two can never disagree. */
const historySchema = messageListSchema.extend({
  rev: z.int(),
  hasOlder: z.boolean(),
  hasNewer: z.boolean(),
});

const labelSchema = z.object({
  id,
  serverId: id.optional(),
  /** The channel whose permissions cover it. */
  channelId: id,
  savedAt: z.number(),
});
type Label = z.infer<typeof labelSchema>;

/** The latest messages of the most recently used conversations, for reading offline. */
export class HistoryCache {
  private readonly histories: Shelf<z.infer<typeof historySchema>>;
  private readonly labelShelf: Shelf<Label>;
  /** Least recently saved first. */
  private labels: Label[] = [];

  constructor(private readonly profile: Profile) {
    this.histories = profile.shelf("history", historySchema);
    this.labelShelf = profile.shelf("history-labels", labelSchema);
  }

  async restore(): Promise<void> {
    const labels = await this.labelShelf.all();
    this.labels = labels.sort((a, b) => a.savedAt - b.savedAt);
  }

  async fill(conversation: Conversation): Promise<void> {
    const stored = await this.histories.get(conversation.id);
    if (!stored || conversation.isLoaded) return;
    this.profile.people.restore(stored);
    conversation.startFrom(stored);
  }

  async save({ id, serverId, rev, history }: Conversation): Promise<void> {
    if (rev === undefined) return;
    let tail = history.tail(MOST_MESSAGES);
    while (
      tail.messages.length > 1 &&
      JSON.stringify(tail).length > MOST_ROW_CHARACTERS
    ) {
      tail = history.tail(tail.messages.length >> 1);
    }

    const named = [...tail.messages, ...tail.quoted].flatMap((message) => [
      message.authorId,
      ...message.mentions,
    ]);
    const people = [...new Set(named)].flatMap(
      (userId) => this.profile.people.peek(userId, serverId) ?? [],
    );
    const label = {
      id,
      serverId,
      channelId: tail.messages[0]?.channelId ?? id,
      savedAt: this.profile.services.clock.now(),
    };
    this.labels = [...this.labels.filter((other) => other.id !== id), label];
    const oldest = this.labels.slice(0, -MOST_CONVERSATIONS);

    await Promise.all([
      this.labelShelf.put(id, label),
      this.histories.put(id, {
        ...tail,
        rev,
        hasNewer: history.hasNewer,
        users: people.map(({ user }) => userSchema.parse(user)),
        members: people.flatMap(({ member }) => member ?? []),
      }),
      this.forget((other) => oldest.includes(other)),
    ]);
  }

  async forget(matches: (label: Label) => boolean): Promise<void> {
    const ids = this.labels.filter(matches).map((label) => label.id);
    if (ids.length === 0) return;
    this.labels = this.labels.filter((label) => !ids.includes(label.id));
    await this.histories.remove(...ids);
    await this.labelShelf.remove(...ids);
  }
}
