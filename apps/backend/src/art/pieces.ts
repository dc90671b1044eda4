import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import {
  ART_LIMITS,
  artWords,
  CUSTOM_EMOJI,
  emojiName,
  parseOrRefuse,
  type Art,
  type CheckedInput,
  type ErrorCode,
  type Rate,
} from "@bandstand/protocol";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { accessServer, type MessageAccess } from "../access";
import type { App } from "../app";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { eraseLooseBlobsSoon, storeBlob } from "../files/blobs";
import { describeArt } from "./describe";
import { findArt } from "./library";
import { announceArt, managePack } from "./packs";
import { redrawUpload } from "./redraw";
import type { ArtRow } from "./tables";

const UPLOADS: Rate = { count: 20, periodMs: 60_000, burst: 60 };
const emojiForm = z.object({ name: emojiName });

/** Where a piece is kept: a server's emoji or GIFs, a pack, or a user's own GIFs. */
type Home = Pick<ArtRow, "kind" | "serverId" | "ownerId" | "packId">;
type Piece = Home & Pick<ArtRow, "id" | "name" | "tags">;

async function requireManager(
  scope: Scope,
  userId: string,
  { serverId, ownerId, packId }: Home,
): Promise<void> {
  if (packId) await managePack(scope, userId, packId);
  else if (serverId)
    await accessServer(scope, userId, serverId, "manageChannels");
  else if (ownerId !== userId) refuse("forbidden");
}

function piecesIn({ db }: Scope, { kind, serverId, ownerId, packId }: Home) {
  const pieces = db.selectFrom("art").selectAll().where("kind", "=", kind);
  if (packId) return pieces.where("packId", "=", packId);
  return serverId
    ? pieces.where("serverId", "=", serverId)
    : pieces.where("ownerId", "=", ownerId);
}

function limitOf({ kind, serverId }: Home): [most: number, code: ErrorCode] {
  if (kind === "emoji") return [ART_LIMITS.emojiPerServer, "emoji_limit"];
  if (kind === "sticker") return [ART_LIMITS.stickersPerPack, "sticker_limit"];
  return [
    serverId ? ART_LIMITS.gifsPerServer : ART_LIMITS.gifsPerUser,
    "gif_limit",
  ];
}

async function requirePlace(
  scope: Scope,
  userId: string,
  piece: Piece,
): Promise<void> {
  await requireManager(scope, userId, piece);
  const others = await piecesIn(scope, piece)
    .where("id", "!=", piece.id)
    .execute();
  const [most, code] = limitOf(piece);
  if (others.length >= most) refuse(code);
  if (
    piece.kind === "emoji" &&
    others.some(({ name }) => name === piece.name)
  ) {
    refuse("emoji_name_taken", "name");
  }
}

export async function listServerArt(
  scope: Scope,
  userId: string,
  serverId: string,
  kind: "emoji" | "gif",
): Promise<Art[]> {
  await accessServer(scope, userId, serverId);
  const pieces = piecesIn(scope, {
    kind,
    serverId,
    ownerId: null,
    packId: null,
  });
  const sorted =
    kind === "emoji"
      ? pieces.orderBy("name")
      : pieces.orderBy("createdAt", "desc");
  return (await sorted.execute()).map(describeArt);
}

export async function createArt(
  app: App,
  { userId, request }: { userId: string; request: FastifyRequest },
  wanted: Partial<Piece> & Pick<Piece, "kind" | "name">,
): Promise<Art> {
  const piece: Piece = {
    id: randomUUID(),
    tags: "",
    packId: null,
    ...wanted,
    serverId: wanted.serverId ?? null,
    ownerId: wanted.serverId ? null : userId,
  };
  await app.limit(`art:${userId}`, UPLOADS);
  // Checked before the costly part, and again when it is stored.
  await requirePlace(app, userId, piece);
  const { data, ...drawn } = await redrawUpload(request, piece.kind);

  return storeBlob(app, Readable.from([data]), (blob) =>
    app.write(async (tx) => {
      await requirePlace(tx, userId, piece);
      const row: ArtRow = {
        ...piece,
        ...drawn,
        bytes: blob.bytes,
        words: artWords(piece),
        createdAt: tx.now,
      };
      await tx.db.insertInto("art").values(row).execute();
      await blob.giveTo(tx, { artId: row.id, mime: row.mime });
      announceArt(tx, row.serverId, row.kind);
      return describeArt(row);
    }),
  );
}

async function loadPiece({ db }: Scope, artId: string): Promise<ArtRow> {
  const row = await db
    .selectFrom("art")
    .selectAll()
    .where("id", "=", artId)
    .executeTakeFirst();
  return row ?? refuse("not_found");
}

export async function renameArt(
  tx: Tx,
  userId: string,
  input: CheckedInput<"renameArt">,
): Promise<Art> {
  const before = await loadPiece(tx, input.artId);
  const { name } =
    before.kind === "emoji" ? parseOrRefuse(emojiForm, input) : input;
  const { tags = before.tags } = input;
  const row = { ...before, name, tags };
  await requirePlace(tx, userId, row);
  await tx.db
    .updateTable("art")
    .set({ name, tags, words: artWords(row) })
    .where("id", "=", row.id)
    .execute();
  announceArt(tx, row.serverId, row.kind);
  return describeArt(row);
}

export async function deleteArt(
  tx: Tx,
  userId: string,
  artId: string,
): Promise<void> {
  const row = await loadPiece(tx, artId);
  await requireManager(tx, userId, row);
  await tx.db.deleteFrom("art").where("id", "=", artId).execute();
  await eraseLooseBlobsSoon(tx);
  announceArt(tx, row.serverId, row.kind);
}

/** A reaction may start only with a custom emoji of the server that it is in. */
export async function requireOwnEmoji(
  tx: Tx,
  { server }: MessageAccess,
  emoji: string,
): Promise<void> {
  const { id, name } = CUSTOM_EMOJI.exec(emoji)?.groups ?? {};
  if (!id) return;
  const [art] = await findArt(tx, [id]);
  const isOwn =
    art?.kind === "emoji" && art.name === name && art.serverId === server?.id;
  if (!isOwn) refuse("emoji_unknown", "emoji");
}
