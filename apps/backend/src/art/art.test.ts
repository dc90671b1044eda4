import { customEmojiText, MIB } from "@bandstand/protocol";
import sharp from "sharp";
import { expect, test } from "vitest";
import { bytesOf, setPlan, storedBlobs } from "../../test/files";
import { expectRefusal, startCommunity } from "../../test/helpers";
import {
  animation,
  asFile,
  cellsOf,
  letterF,
  photo,
  PLACE,
  transparentPng,
  UPRIGHT_F,
} from "../../test/samples";

test("a custom emoji is named, listed, renamed and deleted", async () => {
  const { host, ada, ben, serverId } = await startCommunity();
  const create = async (name: string) =>
    ada.api.createEmoji({ serverId, name }, asFile(await transparentPng()));
  const { id: artId, url } = await create(" :Trail Mix: ");

  await ben.hears("art.update", ({ kind }) => kind === "emoji");
  expect((await ben.api.listEmoji({ serverId })).emoji).toMatchObject([
    { name: "trail_mix" },
  ]);
  await expectRefusal(create("TRAIL-MIX"), "emoji_name_taken", {
    field: "name",
  });
  await expectRefusal(ada.api.renameArt({ artId, name: "a>b" }), "emoji_name", {
    field: "name",
  });
  expect(await ada.api.renameArt({ artId, name: "Snack" })).toMatchObject({
    name: "snack",
  });

  await ada.api.deleteArt({ artId });
  expect((await fetch(host.url + url)).status).toBe(404);
  await expect.poll(() => storedBlobs(host)).toEqual([]);
});

test("art is made small and upright, and keeps its frames and transparency but no location", async () => {
  const { ada, serverId } = await startCommunity();
  const redrawn = async (name: string, picture: Promise<Buffer>) =>
    bytesOf(
      ada,
      (await ada.api.createEmoji({ serverId, name }, asFile(await picture)))
        .url,
    );

  const small = await redrawn("view", photo());
  expect((await sharp(small).metadata()).width).toBe(128);
  expect(small.includes(PLACE)).toBe(false);
  expect(await cellsOf(await redrawn("letter", letterF(6)))).toBe(UPRIGHT_F);
  expect(
    (await sharp(await redrawn("flash", animation())).metadata()).pages,
  ).toBe(3);
  expect(
    (await sharp(await redrawn("half", transparentPng())).stats()).isOpaque,
  ).toBe(false);
});

test("what is no picture, or too large a one, is refused", async () => {
  const { ada, serverId } = await startCommunity();
  const create = (bytes: Buffer) =>
    ada.api.createEmoji({ serverId, name: "bad" }, asFile(bytes));

  await expectRefusal(
    create(
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    ),
    "art_unreadable",
  );
  await expectRefusal(
    create((await transparentPng()).subarray(0, 200)),
    "art_unreadable",
  );
  await expectRefusal(create(Buffer.alloc(11 * MIB)), "art_too_large");
  await expectRefusal(
    ada.api.createGif({ name: "Still" }, asFile(await photo())),
    "gif_still",
  );
});

test("a reaction takes a custom emoji of its own server only", async () => {
  const { ada, ben, serverId, general } = await startCommunity();
  const other = await ben.api.createServer({ name: "Elsewhere" });
  const picture = asFile(await transparentPng());
  const ours = await ada.api.createEmoji({ serverId, name: "ours" }, picture);
  const theirs = await ben.api.createEmoji(
    { serverId: other.id, name: "theirs" },
    picture,
  );
  const { id: messageId } = await ada.say(general, "Summit");
  const react = (emoji) =>
    ben.request({
      type: "reaction.add",
      messageId,
      emoji: customEmojiText(emoji),
    });

  await expectRefusal(react(theirs), "emoji_unknown");
  await react(ours);
  expect((await ada.api.getMessage({ messageId })).reactions).toMatchObject([
    { emoji: customEmojiText(ours), count: 1 },
  ]);
});

test("a new user has stickers and moving GIFs, each of which is as listed", async () => {
  const { ada } = await startCommunity();
  const { packs } = await ada.api.listStickerPacks();
  const { gifs } = await ada.api.searchGifs();

  expect(packs.map(({ added }) => added)).toEqual([true, true, false, false]);
  expect(gifs).toHaveLength(16);
  for (const { url, kind, width, height, bytes } of [
    ...gifs,
    ...packs.flatMap((pack) => pack.stickers),
  ]) {
    const { pages = 1, ...found } = await sharp(
      await bytesOf(ada, url),
    ).metadata();
    expect(found).toMatchObject({ width, height, size: bytes });
    expect(pages > 1).toBe(kind === "gif");
  }
});

test("the free plan has room for three sticker packs, also after a paid one ends", async () => {
  const { host, ada, general } = await startCommunity();
  const { packs } = await ada.api.listStickerPacks();
  const add = (index: number, added = true) =>
    ada.api.setStickerPackAdded({ packId: packs[index].id, added });
  const sendLast = () =>
    ada.say(general, "", { attachmentIds: [packs[3].stickers[0].id] });

  await add(2);
  await expectRefusal(add(3), "sticker_pack_limit");
  await expectRefusal(sendLast(), "attachment_unknown");

  await setPlan(host, ada, "paid");
  await add(3);
  expect((await sendLast()).attachments).toMatchObject([
    { kind: "sticker", name: "Yes!" },
  ]);

  await setPlan(host, ada, "free");
  await expectRefusal(sendLast(), "attachment_unknown");
  await add(0, false);
  await sendLast();
  expect((await ada.api.getStorage()).usedBytes).toBe(0);
});

test("a server's pack is offered to its members alone", async () => {
  const { host, ada, ben, serverId, general } = await startCommunity();
  const { id: packId } = await ada.api.createStickerPack({
    serverId,
    name: "Trail",
  });
  const sticker = await ada.api.createSticker(
    { packId, name: "Boot" },
    asFile(await transparentPng()),
  );
  const outsider = await host.person("Oz");

  await expectRefusal(
    outsider.api.setStickerPackAdded({ packId, added: true }),
    "not_found",
  );
  await ben.api.setStickerPackAdded({ packId, added: true });
  expect((await ben.api.listStickerPacks()).packs.at(-1)).toMatchObject({
    added: true,
    stickers: [sticker],
  });
  const { id: messageId } = await ben.say(general, "", {
    attachmentIds: [sticker.id],
  });

  await ada.api.deleteStickerPack({ packId });
  expect((await ben.api.getMessage({ messageId })).attachments).toMatchObject([
    { removed: true },
  ]);
  await expect.poll(() => storedBlobs(host)).toEqual([]);
});

test("GIF search covers the starter set, the user's own and their servers', favourites first", async () => {
  const { ada, ben, serverId, general } = await startCommunity();
  const gif = asFile(await animation());
  await ada.api.createGif(
    { serverId, name: "Summit", tags: "Café, party" },
    gif,
  );
  const adas = await ada.api.createGif({ name: "My party" }, gif);
  const found = async (user, q: string, shelf?) =>
    (await user.api.searchGifs({ q, shelf })).gifs;
  const names = async (...search) =>
    (await found(...search)).map(({ name }) => name);

  expect(await names(ada, "PARTY")).toEqual(["My party", "Summit", "Hooray"]);
  expect(await names(ada, "", "own")).toEqual(["My party"]);
  expect(await names(ben, "#party cafe")).toEqual(["Summit"]);
  await ben.api.setGifFavourite({
    artId: (await found(ben, "hooray"))[0].id,
    favourite: true,
  });
  expect(await names(ben, "party")).toEqual(["Hooray", "Summit"]);
  expect(await names(ben, "", "favourites")).toEqual(["Hooray"]);

  await expectRefusal(
    ben.api.setGifFavourite({ artId: adas.id, favourite: true }),
    "not_found",
  );
  await expectRefusal(
    ben.say(general, "", { attachmentIds: [adas.id] }),
    "attachment_unknown",
  );
  await expectRefusal(ben.api.deleteArt({ artId: adas.id }), "forbidden");
  await expectRefusal(
    ben.api.deleteArt({ artId: (await found(ben, "hooray"))[0].id }),
    "forbidden",
  );
});
