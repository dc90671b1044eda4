import {
  ART_LIMITS,
  artSearchTerms,
  type Art,
  type CheckedInput,
  type Gif,
  type StickerPack,
} from "@bandstand/protocol";
import { serverIdsOf } from "../access";
import { groupBy } from "../collections";
import { toFlag } from "../db/database";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { contains } from "../files/contains";
import { entitlementsOf } from "../files/storage";
import { describeArt } from "./describe";

export async function findArt({ db }: Scope, ids: string[]): Promise<Art[]> {
  const rows = await db
    .selectFrom("art")
    .selectAll()
    .where("id", "in", ids)
    .execute();
  return rows.map(describeArt);
}

/** When a plan ends with more packs than the next allows, the earliest added stay. */
async function packsOpenTo(scope: Scope, userId: string) {
  const packs = await scope.db
    .selectFrom("stickerPacks")
    .leftJoin("packChoices", (join) =>
      join.onRef("packId", "=", "id").on("packChoices.userId", "=", userId),
    )
    .select(["id", "serverId", "name", "preset", "added", "chosenAt"])
    .where((eb) =>
      eb("serverId", "is", null).or(
        "serverId",
        "in",
        serverIdsOf(scope.db, userId),
      ),
    )
    .orderBy("createdAt")
    .execute();
  const { stickerPacks: room } = await entitlementsOf(scope, userId);
  const addedIds = packs
    .filter(({ added, preset }) => added ?? preset)
    .sort((a, b) => (a.chosenAt ?? 0) - (b.chosenAt ?? 0))
    .slice(0, room)
    .map(({ id }) => id);
  return { packs, addedIds, isFull: addedIds.length >= room };
}

export async function listStickerPacks(
  scope: Scope,
  userId: string,
): Promise<StickerPack[]> {
  const { packs, addedIds } = await packsOpenTo(scope, userId);
  const stickers = await scope.db
    .selectFrom("art")
    .selectAll()
    .where(
      "packId",
      "in",
      packs.map(({ id }) => id),
    )
    .orderBy("createdAt")
    .execute();
  const stickersOf = groupBy(stickers, ({ packId }) => packId);
  return packs.map(({ id, serverId, name }) => ({
    id,
    serverId: serverId ?? undefined,
    name,
    added: addedIds.includes(id),
    stickers: (stickersOf.get(id) ?? []).map(describeArt),
  }));
}

export async function setPackAdded(
  tx: Tx,
  userId: string,
  { packId, added }: CheckedInput<"setStickerPackAdded">,
): Promise<void> {
  const { packs, addedIds, isFull } = await packsOpenTo(tx, userId);
  if (!packs.some(({ id }) => id === packId)) refuse("not_found");
  if (added && addedIds.includes(packId)) return;
  if (added && isFull) refuse("sticker_pack_limit");

  const choice = { added: toFlag(added), chosenAt: tx.now };
  await tx.db
    .insertInto("packChoices")
    .values({ userId, packId, ...choice })
    .onConflict((conflict) =>
      conflict.columns(["userId", "packId"]).doUpdateSet(choice),
    )
    .execute();
}

/** The starter GIFs, the user's own, and those of their servers. */
function gifsOpenTo(scope: Scope, userId: string) {
  const gifs = scope.db
    .selectFrom("art")
    .select("id")
    .where("kind", "=", "gif");
  const open = gifs
    .where("serverId", "in", serverIdsOf(scope.db, userId))
    .unionAll(gifs.where("ownerId", "=", userId))
    .unionAll(gifs.where("serverId", "is", null).where("ownerId", "is", null));
  return scope.db.selectFrom("art").where("id", "in", open);
}

async function canUseGif(scope: Scope, userId: string, artId: string) {
  const gif = await gifsOpenTo(scope, userId)
    .select("id")
    .where("id", "=", artId)
    .executeTakeFirst();
  return gif !== undefined;
}

/** Favourites come first, and then the newest. */
export async function searchGifs(
  scope: Scope,
  userId: string,
  { q, shelf }: CheckedInput<"searchGifs">,
): Promise<Gif[]> {
  let query = gifsOpenTo(scope, userId)
    .leftJoin("favouriteGifs as marks", (join) =>
      join.onRef("artId", "=", "id").on("marks.userId", "=", userId),
    )
    .selectAll("art")
    .select((eb) => eb.fn.coalesce("marks.createdAt", eb.lit(0)).as("markedAt"))
    .orderBy("markedAt", "desc")
    .orderBy("art.createdAt", "desc")
    .limit(
      shelf === "favourites"
        ? ART_LIMITS.favouriteGifs
        : ART_LIMITS.gifsPerSearch,
    );
  if (shelf !== "all") {
    const column = (
      { favourites: "artId", own: "ownerId", servers: "serverId" } as const
    )[shelf];
    query = query.where(column, "is not", null);
  }
  for (const term of artSearchTerms(q))
    query = query.where(contains("words", term));

  return (await query.execute()).map(({ markedAt, ...row }) => ({
    ...describeArt(row),
    favourite: markedAt > 0,
    own: row.ownerId === userId,
  }));
}

export async function setFavourite(
  tx: Tx,
  userId: string,
  { artId, favourite }: CheckedInput<"setGifFavourite">,
): Promise<void> {
  await tx.db
    .deleteFrom("favouriteGifs")
    .where("userId", "=", userId)
    .where("artId", "=", artId)
    .execute();
  if (!favourite) return;

  if (!(await canUseGif(tx, userId, artId))) refuse("not_found");
  const marked = await searchGifs(tx, userId, { q: "", shelf: "favourites" });
  if (marked.length >= ART_LIMITS.favouriteGifs) refuse("favourite_limit");
  await tx.db
    .insertInto("favouriteGifs")
    .values({ userId, artId, createdAt: tx.now })
    .execute();
}

/** Refuses anything that is not in the user's own pickers. */
export async function requireSendable(
  scope: Scope,
  userId: string,
  artId: string,
): Promise<void> {
  const piece = await scope.db
    .selectFrom("art")
    .select("packId")
    .where("id", "=", artId)
    .executeTakeFirst();
  const isSendable = piece?.packId
    ? (await packsOpenTo(scope, userId)).addedIds.includes(piece.packId)
    : await canUseGif(scope, userId, artId);
  if (!isSendable) refuse("attachment_unknown");
}
