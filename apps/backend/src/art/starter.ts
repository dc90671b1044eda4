import { join } from "node:path";
import { artWords } from "@bandstand/protocol";
import { ASSETS_DIR } from "../assets";
import { toFlag } from "../db/database";
import type { Tx } from "../db/Tx";
import catalogue from "./starter.json" with { type: "json" };
import type { ArtRow } from "./tables";

/** One fewer than the free plan allows, which leaves room for a server's pack. */
const PRESET_PACKS = 2;

const { packs, gifs, stickerSize, gifSize } = catalogue;
const PIECES = [
  ...packs.flatMap(({ id: packId, stickers }) =>
    stickers.map((sticker) => ({
      ...sticker,
      ...stickerSize,
      kind: "sticker" as const,
      mime: "image/webp",
      packId,
    })),
  ),
  // GIFs are listed newest first.
  ...[...gifs].reverse().map((gif) => ({
    ...gif,
    ...gifSize,
    kind: "gif" as const,
    mime: "image/gif",
    packId: null,
  })),
];

export const STARTER_PATHS = new Map(
  PIECES.map(({ id, file }) => [id, join(ASSETS_DIR, "art", file)]),
);

/** Lists the art that ships with the backend. Its pictures stay among the assets. */
export async function addStarterArt({ db }: Tx): Promise<void> {
  await db
    .insertInto("stickerPacks")
    .values(
      packs.map(({ id, name }, index) => ({
        id,
        name,
        preset: toFlag(index < PRESET_PACKS),
        createdAt: index,
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const rows = PIECES.map(({ file, ...piece }, index): ArtRow => ({
    ...piece,
    serverId: null,
    ownerId: null,
    words: artWords(piece),
    createdAt: index,
  }));
  await db
    .insertInto("art")
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column("id")
        .doUpdateSet((eb) => ({ bytes: eb.ref("excluded.bytes") })),
    )
    .execute();
}
