import { foldForSearch, id, type Message } from "@bandstand/protocol";
import { z } from "zod";
import type { Profile } from "../../Profile";
import type { Shelf } from "../../storage/Shelf";
import type { Searchable } from "./findIn";

/** Keeps each stored row small, and a change from rewriting more than one. */
const SEQS_PER_SHARD = 100;
const PAGE_SIZE = 100;

const entrySchema = z.object({
  id: z.string(),
  seq: z.int(),
  authorId: z.string(),
  createdAt: z.string(),
  text: z.string(),
});
type Entry = z.infer<typeof entrySchema>;

const shardSchema = z.object({ entries: z.array(entrySchema) });

export type Hit = Entry & Searchable & { conversationId: string };

const cursorSchema = z.object({
  /** Every change up to this is in the index. */
  rev: z.int(),
  /** While older history remains to be read, the oldest message so far. */
  before: id.optional(),
});
type Cursor = z.infer<typeof cursorSchema>;

const shardOf = (seq: number): number => Math.floor(seq / SEQS_PER_SHARD);

/** The text of one conversation's whole history: in memory, and encrypted in storage. */
export class ConversationIndex {
  private readonly shards = new Map<number, Hit[]>();
  private readonly stored: Shelf<z.infer<typeof shardSchema>>;
  private readonly cursors: Shelf<Cursor>;
  private cursor: Cursor | undefined;
  private isRestored = false;

  constructor(
    private readonly profile: Profile,
    private readonly conversationId: string,
    private readonly onChange: () => void,
  ) {
    const name = `dm-search/${conversationId}`;
    this.stored = profile.keys.vault.shelf(name, shardSchema);
    this.cursors = profile.shelf("dm-search-cursors", cursorSchema);
  }

  get parts(): Hit[][] {
    return [...this.shards.values()];
  }

  async wasStarted(): Promise<boolean> {
    return Boolean(
      this.cursor ?? (await this.cursors.get(this.conversationId)),
    );
  }

  async restore(): Promise<void> {
    if (this.isRestored) return;
    this.cursor = await this.cursors.get(this.conversationId);
    for (const { entries } of await this.stored.all()) {
      const hits = entries.map((entry) => this.hitOf(entry));
      if (hits[0]) this.shards.set(shardOf(hits[0].seq), hits);
    }
    this.isRestored = true;
    this.onChange();
  }

  /** Applies what changed, then reads on towards the start. It resumes where it was stopped. */
  async catchUp(): Promise<void> {
    const { conversationId, profile } = this;
    // Without keys it would pass over messages, and never come back for them.
    if ((await profile.keys.ready()).own.status !== "linked") return;

    const sinceRev = this.cursor?.rev;
    const dm = profile.dms.get(conversationId);
    if (!dm) return;
    const latest = profile.dms.activityIn(dm).rev;
    if (sinceRev !== undefined && sinceRev !== latest) {
      const changes = await profile.api.listChanges({
        conversationId,
        sinceRev,
      });
      if (changes.reset) await this.clear();
      else
        await this.add(changes.messages, { ...this.cursor, rev: changes.rev });
    }

    while ((!this.cursor || this.cursor.before) && !profile.lifetime.hasEnded) {
      const { messages, hasOlder, rev } = await profile.api.listMessages({
        conversationId,
        before: this.cursor?.before,
        limit: PAGE_SIZE,
      });
      await this.add(messages, {
        rev: this.cursor?.rev ?? rev,
        before: hasOlder ? messages[0]?.id : undefined,
      });
    }
  }

  async clear(): Promise<void> {
    this.cursor = undefined;
    await this.cursors.remove(this.conversationId);
    await this.stored.remove(...[...this.shards.keys()].map(String));
    this.shards.clear();
    this.onChange();
  }

  private async add(messages: Message[], cursor: Cursor): Promise<void> {
    const { conversationId, profile, shards } = this;
    const opened = await profile.dms.courier.openAll(conversationId, messages);
    if (profile.lifetime.hasEnded) return;
    for (const { id, seq, authorId, createdAt, body, attachments } of opened) {
      const names = attachments.flatMap((file) =>
        file.removed ? [] : file.name,
      );
      const text = [body, ...names].join("\n").trim();
      const hits = (shards.get(shardOf(seq)) ?? []).filter(
        (hit) => hit.id !== id,
      );
      if (text) hits.push(this.hitOf({ id, seq, authorId, createdAt, text }));
      shards.set(shardOf(seq), hits);
    }

    for (const shard of new Set(opened.map(({ seq }) => shardOf(seq)))) {
      const { entries } = shardSchema.parse({ entries: shards.get(shard) });
      if (entries.length > 0) await this.stored.put(String(shard), { entries });
      else await this.stored.remove(String(shard));
    }
    // Last, so that an interruption only repeats work.
    await this.cursors.put(conversationId, cursor);
    this.cursor = cursor;
    this.onChange();
  }

  private hitOf(entry: Entry): Hit {
    const { conversationId } = this;
    return { ...entry, conversationId, folded: foldForSearch(entry.text) };
  }
}
