import { z } from "zod";
import type { Attachment } from "../attachments";
import { orElse } from "../errors";
import { MIB } from "../limits";
import { bytesAnswer, noAnswer, noInput, route } from "../route";
import { inServer } from "../servers";
import { foldForSearch, line } from "../text";
import { id } from "../values";

export const ART_LIMITS = {
  pictureBytes: 10 * MIB,
  emojiPerServer: 500,
  packsPerServer: 10,
  stickersPerPack: 40,
  gifsPerServer: 200,
  gifsPerUser: 50,
  favouriteGifs: 200,
  gifsPerSearch: 60,
} as const;

/** It may be typed as it is used, between colons, and with spaces or dashes. */
export const emojiName = z
  .string()
  .overwrite((text) =>
    text
      .normalize("NFKC")
      .trim()
      .replace(/^:|:$/g, "")
      .replace(/[\s-]+/g, "_")
      .toLowerCase(),
  )
  .regex(/^\w{2,32}$/, orElse("emoji_name"));

export const artName = line({ min: 1, max: 60 }, "art_name_length");

/** More words to find it by, parted by spaces or commas. */
export const artTags = line({ min: 0, max: 200 }, "art_tags_length");

/** A picture that many messages share: a custom emoji, a sticker or a library GIF. */
export const artSchema = z.object({
  id,
  kind: z.enum(["emoji", "sticker", "gif"]),
  /** Absent from starter art and from a user's own GIFs. */
  serverId: id.optional(),
  name: z.string(),
  tags: z.string(),
  url: z.string(),
  mime: z.string(),
  bytes: z.int(),
  width: z.int(),
  height: z.int(),
});
export type Art = z.infer<typeof artSchema>;

const stickerPackSchema = z.object({
  id,
  /** Absent from a starter pack. */
  serverId: id.optional(),
  name: z.string(),
  /** The reader has it in their picker. */
  added: z.boolean(),
  stickers: z.array(artSchema),
});
export type StickerPack = z.infer<typeof stickerPackSchema>;

const gifSchema = artSchema.extend({
  favourite: z.boolean(),
  /** It is in the reader's own library. */
  own: z.boolean(),
});
export type Gif = z.infer<typeof gifSchema>;

export const GIF_SHELVES = ["all", "favourites", "own", "servers"] as const;
export type GifShelf = (typeof GIF_SHELVES)[number];

/** How text and reactions refer to a custom emoji. */
export function customEmojiText(emoji: Pick<Art, "id" | "name">): string {
  return `<:${emoji.name}:${emoji.id}>`;
}

/** A sticker or a GIF as part of a message by `ownerId`. */
export function artAsAttachment(art: Art, ownerId: string): Attachment {
  const { serverId, tags, kind, ...picture } = art;
  return {
    ...picture,
    ownerId,
    kind: kind === "gif" ? kind : "sticker",
    art: true,
  };
}

/** What a search looks through. */
export function artWords({ name, tags }: Pick<Art, "name" | "tags">): string {
  return foldForSearch(`${name} ${tags}`);
}

/** A search finds what has every one of these in its words. */
export function artSearchTerms(search: string): string[] {
  return foldForSearch(search)
    .split(/[\s,#]+/)
    .filter(Boolean);
}

export function matchesArt(art: Art, search: string): boolean {
  const words = artWords(art);
  return artSearchTerms(search).every((term) => words.includes(term));
}

const onePicture = z.object({ artId: id });
const onePack = z.object({ packId: id });
const described = { name: artName, tags: artTags.default("") };

export const artRoutes = {
  getArt: route({
    method: "GET",
    path: "/art/:artId",
    summary: "The picture of a custom emoji, a sticker or a library GIF",
    openTo: "anyone",
    input: onePicture,
    answer: bytesAnswer,
  }),
  renameArt: route({
    method: "PATCH",
    path: "/art/:artId",
    summary: "Rename a custom emoji, a sticker or a library GIF",
    input: onePicture.extend({ name: artName, tags: artTags.optional() }),
    answer: artSchema,
  }),
  deleteArt: route({
    method: "DELETE",
    path: "/art/:artId",
    summary: "Delete a custom emoji, a sticker or a library GIF",
    input: onePicture,
    answer: noAnswer,
  }),

  listEmoji: route({
    method: "GET",
    path: "/servers/:serverId/emoji",
    summary: "A server's custom emoji, by name",
    input: inServer,
    answer: z.object({ emoji: z.array(artSchema) }),
  }),
  createEmoji: route({
    method: "POST",
    path: "/servers/:serverId/emoji",
    summary: "Add a custom emoji to a server",
    upload: true,
    input: inServer.extend({ name: emojiName }),
    answer: artSchema,
  }),

  listStickerPacks: route({
    method: "GET",
    path: "/sticker-packs",
    summary: "The starter packs, and those of the caller's servers",
    input: noInput,
    answer: z.object({ packs: z.array(stickerPackSchema) }),
  }),
  createStickerPack: route({
    method: "POST",
    path: "/servers/:serverId/sticker-packs",
    summary: "Start a sticker pack in a server",
    input: inServer.extend({ name: artName }),
    answer: stickerPackSchema,
  }),
  renameStickerPack: route({
    method: "PATCH",
    path: "/sticker-packs/:packId",
    summary: "Rename a sticker pack",
    input: onePack.extend({ name: artName }),
    answer: noAnswer,
  }),
  deleteStickerPack: route({
    method: "DELETE",
    path: "/sticker-packs/:packId",
    summary: "Delete a sticker pack with its stickers",
    input: onePack,
    answer: noAnswer,
  }),
  createSticker: route({
    method: "POST",
    path: "/sticker-packs/:packId/stickers",
    summary: "Add a sticker to a pack",
    upload: true,
    input: onePack.extend(described),
    answer: artSchema,
  }),
  setStickerPackAdded: route({
    method: "PUT",
    path: "/me/sticker-packs/:packId",
    summary: "Put a pack in the caller's picker, or take it out",
    input: onePack.extend({ added: z.boolean() }),
    answer: noAnswer,
  }),

  searchGifs: route({
    method: "GET",
    path: "/gifs",
    summary: "Search the starter GIFs, the caller's, and their servers'",
    input: z.object({
      q: z.string().max(200).default(""),
      shelf: z.enum(GIF_SHELVES).default("all"),
    }),
    answer: z.object({ gifs: z.array(gifSchema) }),
  }),
  listServerGifs: route({
    method: "GET",
    path: "/servers/:serverId/gifs",
    summary: "A server's GIF library, newest first",
    input: inServer,
    answer: z.object({ gifs: z.array(artSchema) }),
  }),
  createGif: route({
    method: "POST",
    path: "/gifs",
    summary: "Add a GIF to a server's library, or else to the caller's own",
    upload: true,
    input: z.object({ ...described, serverId: id.optional() }),
    answer: artSchema,
  }),
  setGifFavourite: route({
    method: "PUT",
    path: "/me/favourite-gifs/:artId",
    summary: "Mark a GIF as a favourite, or unmark it",
    input: onePicture.extend({ favourite: z.boolean() }),
    answer: noAnswer,
  }),
};

export const artEvents = [
  /** A server's emoji, sticker packs or GIFs changed: fetch them again. */
  z.object({
    type: z.literal("art.update"),
    serverId: id,
    kind: artSchema.shape.kind,
  }),
] as const;
