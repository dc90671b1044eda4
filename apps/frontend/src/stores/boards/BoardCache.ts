import {
  boardSchema,
  cardFaceSchema,
  id,
  peopleSchema,
  type Channel,
} from "@bandstand/protocol";
import { z } from "zod";
import type { Profile } from "../Profile";
import type { Shelf } from "../storage/Shelf";
import { lanesOf, type Lane } from "./lanes";

const BOARDS_KEPT = 10;
/** Keeps a stored row under Android's 2 MB, however long the descriptions are. */
const CARDS_PER_ROW = 200;
const INDEX_KEY = "recent";

const entrySchema = z.object({
  channelId: id,
  serverId: id,
  columns: boardSchema.shape.columns,
  rowKeys: z.array(z.string()),
});
type Entry = z.infer<typeof entrySchema>;

const rowSchema = peopleSchema.extend({
  cards: z.array(cardFaceSchema.extend({ column: id })),
});
type Row = z.infer<typeof rowSchema>;

/** Keeps the boards that were opened last, to be read offline. */
export class BoardCache {
  private readonly index: Shelf<Entry[]>;
  private readonly rows: Shelf<Row>;

  constructor(private readonly profile: Profile) {
    this.index = profile.shelf("boards", z.array(entrySchema));
    this.rows = profile.shelf("cards", rowSchema);
  }

  read(channelId: string): Promise<Lane[] | undefined> {
    return this.withIndex(async (entries) => {
      const entry = entries.find((kept) => kept.channelId === channelId);
      if (!entry) return undefined;

      const cards: Row["cards"] = [];
      for (const key of entry.rowKeys) {
        const row = await this.rows.get(key);
        if (!row) return undefined;
        this.profile.people.restore(row);
        cards.push(...row.cards);
      }
      return lanesOf({ columns: entry.columns, cards });
    });
  }

  write(
    { id: channelId, serverId }: Pick<Channel, "id" | "serverId">,
    lanes: Lane[],
  ): Promise<void> {
    return this.withIndex(async (entries) => {
      // A board that closes because it was hidden would otherwise be saved once more.
      if (
        this.profile.lifetime.hasEnded ||
        this.isHidden({ channelId, serverId })
      )
        return;
      const cards = lanes.flatMap((lane) =>
        lane.cards.map((card) => ({ ...card, column: lane.id })),
      );
      const rowKeys: string[] = [];
      while (cards.length > 0) {
        const key = `${channelId}/${rowKeys.length}`;
        rowKeys.push(key);
        await this.rows.put(
          key,
          this.rowOf(serverId, cards.splice(0, CARDS_PER_ROW)),
        );
      }

      const columns = lanes.map(({ cards, ...column }) => column);
      const kept = [
        { channelId, serverId, columns, rowKeys },
        ...entries.filter((entry) => entry.channelId !== channelId),
      ];
      await this.replace(entries, kept.slice(0, BOARDS_KEPT));
    });
  }

  /** Drops those of a server's boards that the user can no longer view. */
  dropHidden(serverId: string): Promise<void> {
    return this.withIndex(async (entries) => {
      const kept = entries.filter(
        (entry) => entry.serverId !== serverId || !this.isHidden(entry),
      );
      if (kept.length < entries.length) await this.replace(entries, kept);
    });
  }

  /** The servers that have a board stored. */
  serverIds(): Promise<string[]> {
    return this.withIndex((entries) =>
      Promise.resolve(entries.map(({ serverId }) => serverId)),
    );
  }

  private isHidden({
    serverId,
    channelId,
  }: Pick<Entry, "serverId" | "channelId">): boolean {
    const server = this.profile.servers.get(serverId);
    return !server || (server.isLoaded && !server.channelOf(channelId));
  }

  private async replace(entries: Entry[], kept: Entry[]): Promise<void> {
    await this.index.put(INDEX_KEY, kept);
    const needed = new Set(kept.flatMap((entry) => entry.rowKeys));
    const before = entries.flatMap((entry) => entry.rowKeys);
    await this.rows.remove(...before.filter((key) => !needed.has(key)));
  }

  private rowOf(serverId: string, cards: Row["cards"]): Row {
    const assigneeIds = new Set(cards.flatMap((card) => card.assigneeId ?? []));
    const people = [...assigneeIds].flatMap(
      (userId) => this.profile.people.peek(userId, serverId) ?? [],
    );
    return {
      cards,
      users: people.map(({ user }) => user),
      members: people.flatMap(({ member }) => member ?? []),
    };
  }

  private withIndex<T>(work: (entries: Entry[]) => Promise<T>): Promise<T> {
    return this.profile.services.withLock(
      `boards.${this.profile.id}`,
      async () => work((await this.index.get(INDEX_KEY)) ?? []),
    );
  }
}
