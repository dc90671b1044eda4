import { upload } from "../../files";
import { animation, transparentPng } from "../../samples";
import { theServer, type Guards, type Scene } from "../guard";

const [png, gif] = await Promise.all([transparentPng(), animation()]);
const picture = () => new Blob([png]);
const needs = ["manageChannels" as const];
const named = (input: (scene: Scene) => object) => async (scene: Scene) => ({
  ...(await input(scene)),
  name: "boots",
});

const aFile = async ({ owner }: Scene) => ({
  fileId: (await upload(owner)).id,
});

async function anEmoji({ owner, serverId }: Scene) {
  const { id } = await owner.api.createEmoji(
    { serverId, name: "tent" },
    { file: picture() },
  );
  return { artId: id };
}

async function aPack({ owner, serverId }: Scene) {
  const { id } = await owner.api.createStickerPack({ serverId, name: "Trail" });
  return { packId: id };
}

export const guards: Guards = {
  uploadFile: "user",
  uploadPreview: { needs: "ownership", input: aFile, file: picture },
  getFile: {
    needs: "membership",
    async input({ owner, channelId }) {
      // The typed client reads every answer as JSON.
      const { id } = await upload(owner, Buffer.from("{}"), "route.json");
      await owner.say(channelId, "", { attachmentIds: [id] });
      return { fileId: id };
    },
  },
  signFiles: "user",
  getSignedFile: "anyone",
  listFiles: "user",
  deleteFile: { needs: "ownership", input: aFile },
  getStorage: "user",

  getArt: "anyone",
  renameArt: { needs, input: named(anEmoji) },
  deleteArt: { needs, input: anEmoji },
  listEmoji: { needs: "membership", input: theServer },
  createEmoji: { needs, input: named(theServer), file: picture },
  listStickerPacks: "user",
  createStickerPack: { needs, input: named(theServer) },
  renameStickerPack: { needs, input: named(aPack) },
  deleteStickerPack: { needs, input: aPack },
  createSticker: { needs, input: named(aPack), file: picture },
  setStickerPackAdded: "user",
  searchGifs: "user",
  listServerGifs: { needs: "membership", input: theServer },
  createGif: { needs, input: named(theServer), file: () => new Blob([gif]) },
  setGifFavourite: "user",
};
