import { createReadStream } from "node:fs";
import type { App, Feature } from "../app";
import { refuse } from "../failures";
import { blobKey } from "../files/blobs";
import type { RouteCall } from "../http/Router";
import { CACHE_FOR_EVER } from "../http/web-app";
import {
  listStickerPacks,
  searchGifs,
  setFavourite,
  setPackAdded,
} from "./library";
import { createPack, deletePack, managePack, renamePack } from "./packs";
import {
  createArt,
  deleteArt,
  listServerArt,
  renameArt,
  requireOwnEmoji,
} from "./pieces";
import { addStarterArt, STARTER_PATHS } from "./starter";

/** Like an avatar's, its address needs no sign-in and cannot be guessed. */
async function serveArt(app: App, { input, reply }: RouteCall<"getArt">) {
  const found = await app.db
    .selectFrom("art")
    .leftJoin("blobs", "blobs.artId", "art.id")
    .select(["art.mime", "blobs.id as blobId"])
    .where("art.id", "=", input.artId)
    .executeTakeFirst();
  if (!found) refuse("not_found");

  reply.type(found.mime).header("cache-control", CACHE_FOR_EVER);
  if (!found.blobId)
    return createReadStream(
      STARTER_PATHS.get(input.artId) ?? refuse("not_found"),
    );
  return (
    (await app.services.files.get(blobKey(found.blobId))) ?? refuse("not_found")
  );
}

export const art: Feature = {
  async register(app) {
    await app.write(addStarterArt);
    app.hooks.add("reactionStarting", requireOwnEmoji);

    app.route("getArt", (call) => serveArt(app, call));
    app.route("renameArt", ({ userId, input }) =>
      app.write((tx) => renameArt(tx, userId, input)),
    );
    app.route("deleteArt", ({ userId, input }) =>
      app.write((tx) => deleteArt(tx, userId, input.artId)),
    );

    app.route("listEmoji", async ({ userId, input }) => ({
      emoji: await listServerArt(app, userId, input.serverId, "emoji"),
    }));
    app.route("createEmoji", (call) =>
      createArt(app, call, { ...call.input, kind: "emoji" }),
    );

    app.route("listStickerPacks", async ({ userId }) => ({
      packs: await listStickerPacks(app, userId),
    }));
    app.route("createStickerPack", ({ userId, input }) =>
      app.write((tx) => createPack(tx, userId, input)),
    );
    app.route("renameStickerPack", ({ userId, input }) =>
      app.write((tx) => renamePack(tx, userId, input)),
    );
    app.route("deleteStickerPack", ({ userId, input }) =>
      app.write((tx) => deletePack(tx, userId, input.packId)),
    );
    app.route("createSticker", async (call) => {
      const serverId = await managePack(app, call.userId, call.input.packId);
      return createArt(app, call, { ...call.input, serverId, kind: "sticker" });
    });
    app.route("setStickerPackAdded", ({ userId, input }) =>
      app.write((tx) => setPackAdded(tx, userId, input)),
    );

    app.route("searchGifs", async ({ userId, input }) => ({
      gifs: await searchGifs(app, userId, input),
    }));
    app.route("listServerGifs", async ({ userId, input }) => ({
      gifs: await listServerArt(app, userId, input.serverId, "gif"),
    }));
    app.route("createGif", (call) =>
      createArt(app, call, { ...call.input, kind: "gif" }),
    );
    app.route("setGifFavourite", ({ userId, input }) =>
      app.write((tx) => setFavourite(tx, userId, input)),
    );
  },
};
