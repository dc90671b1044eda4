import { randomUUID } from "node:crypto";
import {
  ART_LIMITS,
  type Art,
  type CheckedInput,
  type StickerPack,
} from "@bandstand/protocol";
import { accessServer, toServer } from "../access";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { eraseLooseBlobsSoon } from "../files/blobs";

export function announceArt(
  tx: Tx,
  serverId: string | null,
  kind: Art["kind"],
): void {
  if (serverId)
    tx.announce(toServer(serverId), { type: "art.update", serverId, kind });
}

/** Gives the server of a pack that the user manages. Nobody manages a starter pack. */
export async function managePack(
  scope: Scope,
  userId: string,
  packId: string,
): Promise<string> {
  const pack = await scope.db
    .selectFrom("stickerPacks")
    .select("serverId")
    .where("id", "=", packId)
    .executeTakeFirst();
  if (!pack) refuse("not_found");
  const serverId = pack.serverId ?? refuse("forbidden");
  await accessServer(scope, userId, serverId, "manageChannels");
  return serverId;
}

export async function createPack(
  tx: Tx,
  userId: string,
  { serverId, name }: CheckedInput<"createStickerPack">,
): Promise<StickerPack> {
  await accessServer(tx, userId, serverId, "manageChannels");
  const others = await tx.db
    .selectFrom("stickerPacks")
    .select("id")
    .where("serverId", "=", serverId)
    .execute();
  if (others.length >= ART_LIMITS.packsPerServer) refuse("server_pack_limit");

  const pack = { id: randomUUID(), serverId, name };
  await tx.db
    .insertInto("stickerPacks")
    .values({ ...pack, createdAt: tx.now })
    .execute();
  announceArt(tx, serverId, "sticker");
  return { ...pack, added: false, stickers: [] };
}

export async function renamePack(
  tx: Tx,
  userId: string,
  { packId, name }: CheckedInput<"renameStickerPack">,
): Promise<void> {
  announceArt(tx, await managePack(tx, userId, packId), "sticker");
  await tx.db
    .updateTable("stickerPacks")
    .set({ name })
    .where("id", "=", packId)
    .execute();
}

export async function deletePack(
  tx: Tx,
  userId: string,
  packId: string,
): Promise<void> {
  announceArt(tx, await managePack(tx, userId, packId), "sticker");
  await tx.db.deleteFrom("stickerPacks").where("id", "=", packId).execute();
  await eraseLooseBlobsSoon(tx);
}
