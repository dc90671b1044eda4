import type { Art } from "@bandstand/protocol";
import type { Generated } from "kysely";
import type { Flag } from "../db/database";
import {
  belongsTo,
  mayBelongTo,
  primaryKey,
  required,
  startsAs,
  type Migration,
} from "../db/migrate";

/** Starter art has neither a server nor an owner. */
export interface ArtRow extends Omit<Art, "url" | "serverId"> {
  serverId: string | null;
  /** Set on a GIF in a user's own library. */
  ownerId: string | null;
  packId: string | null;
  /** Its name and tags, as they are searched. */
  words: string;
  createdAt: number;
}

declare module "../db/database" {
  interface Tables {
    art: ArtRow;
    stickerPacks: {
      id: string;
      serverId: string | null;
      name: string;
      /** Everyone has it in their picker until they take it out. */
      preset: Generated<Flag>;
      createdAt: number;
    };
    packChoices: {
      userId: string;
      packId: string;
      added: Flag;
      chosenAt: number;
    };
    favouriteGifs: { userId: string; artId: string; createdAt: number };
  }
}

const INDEXES = [
  ["artByServer", "art", ["serverId", "kind", "ownerId"]],
  ["artByOwner", "art", ["ownerId"]],
  ["artByPack", "art", ["packId"]],
  ["stickerPacksByServer", "stickerPacks", ["serverId"]],
  ["packChoicesByPack", "packChoices", ["packId"]],
  ["favouriteGifsByArt", "favouriteGifs", ["artId"]],
] as const;

export const createArtTables: Migration = async ({ schema }) => {
  await schema
    .createTable("stickerPacks")
    .addColumn("id", "text", primaryKey)
    .addColumn("serverId", "text", mayBelongTo("servers"))
    .addColumn("name", "text", required)
    .addColumn("preset", "integer", startsAs(0))
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema
    .createTable("art")
    .addColumn("id", "text", primaryKey)
    .addColumn("kind", "text", required)
    .addColumn("serverId", "text", mayBelongTo("servers"))
    .addColumn("ownerId", "text", mayBelongTo("users"))
    .addColumn("packId", "text", mayBelongTo("stickerPacks"))
    .addColumn("name", "text", required)
    .addColumn("tags", "text", required)
    .addColumn("words", "text", required)
    .addColumn("mime", "text", required)
    .addColumn("bytes", "bigint", required)
    .addColumn("width", "integer", required)
    .addColumn("height", "integer", required)
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema
    .createTable("packChoices")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("packId", "text", belongsTo("stickerPacks"))
    .addColumn("added", "integer", required)
    .addColumn("chosenAt", "bigint", required)
    .addPrimaryKeyConstraint("packChoicesKey", ["userId", "packId"])
    .execute();
  await schema
    .createTable("favouriteGifs")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("artId", "text", belongsTo("art"))
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("favouriteGifsKey", ["userId", "artId"])
    .execute();
  for (const [name, table, columns] of INDEXES) {
    await schema
      .createIndex(name)
      .on(table)
      .columns([...columns])
      .execute();
  }
};
