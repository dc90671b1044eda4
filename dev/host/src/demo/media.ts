import { customEmojiText } from "@bandstand/protocol";
import sharp from "sharp";
import type { ScriptedUser } from "../ScriptedUser";
import { react, talk, type Demo } from "./Demo";

const LAKE = `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#3B4A8C"/><stop offset="0.6" stop-color="#E88A7A"/><stop offset="1" stop-color="#FBD59A"/></linearGradient>
  <g id="view"><rect width="96" height="42" fill="url(#sky)"/><circle cx="60" cy="27" r="6" fill="#FFF1C9"/>
  <path d="M0 30 14 20l8 5 11-12 17 17 9 3 14-9 7 3 9-7 7 5v17H0z" fill="#8A6A9E"/><path d="m33 13 5 5-3-.6-2 2-2-2-3 1z" fill="#FBE6E0"/>
  <path d="M0 33l12-4 20 8 14-3 16 5 20-7 14 3v7H0z" fill="#54507F"/><path d="M0 37q16 1 34 5H0zM96 37q-12 2-22 5h22z" fill="#2C3557"/></g>
  <use href="#view" transform="matrix(1 0 0 -0.55 0 65)"/><rect y="42" width="96" height="22" fill="#26365F" opacity="0.4"/>
  <path d="M0 58q18-3 40 6H0zM6 58l3-16 3 16zM12 59l2.5-11 2.5 11zM1 58l2.5-12L6 58z" fill="#131B2E"/>`;

const OUTLINE = `stroke="#22292F" stroke-width="4" stroke-linejoin="round"`;
const BADGES = {
  summit: `<g ${OUTLINE}><path d="M6 86 46 30l44 56z" fill="#5FA392"/><path d="m46 30 15 19-9-2-6 8-6-8-8 2z" fill="#FFF"/><path d="M46 30V6l22 8-22 8" fill="#F2675C"/></g>`,
  tent: `<g ${OUTLINE}><path d="M6 82 48 14l42 68z" fill="#F5A04C"/><path d="m32 82 16-36 16 36z" fill="#7A2B35"/></g>`,
  cake_stop: `<g ${OUTLINE}><path d="M10 48h76v34H10z" fill="#FBD59A"/><path d="M10 60h76v10H10z" fill="#F2675C"/><path d="m10 48 52-24q20 6 24 24z" fill="#FFF"/><circle cx="60" cy="26" r="9" fill="#F2675C"/></g>`,
};

const ROUTE = `<?xml version="1.0"?>
<gpx version="1.1" creator="Bandstand demo"><trk><name>Heron Lake (demo)</name></trk></gpx>
`;

async function picture(art: string, name: string, width = 288, height = width) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 96 ${(96 * height) / width}">${art}</svg>`;
  const webp = await sharp(Buffer.from(svg)).webp({ quality: 95 }).toBuffer();
  return { file: new File([webp], `${name}.webp`) };
}

/** Gives the crew its own emoji and stickers, and Cleo a paid plan. */
export async function lastHike(demo: Demo): Promise<void> {
  const { app, clock, generalId } = demo;
  const { ada, ben, cleo, dara, emi } = demo.cast;
  const serverId = demo.crew.id;
  await app.write(({ db }) =>
    db
      .updateTable("users")
      .set({ plan: "paid" })
      .where("id", "=", cleo.id)
      .execute(),
  );

  const pack = await ada.api.createStickerPack({
    serverId,
    name: "Trail badges (demo)",
  });
  const emoji: string[] = [];
  for (const [name, art] of Object.entries(BADGES)) {
    const upload = await picture(art, name);
    emoji.push(
      customEmojiText(await ada.api.createEmoji({ serverId, name }, upload)),
    );
    await ada.api.createSticker({ packId: pack.id, name }, upload);
  }

  function share(who: ScriptedUser, body: string, items: { id: string }[]) {
    clock.pass(3);
    return who.say(generalId, body, {
      attachmentIds: items.map(({ id }) => id),
    });
  }
  const dawn = await share(ada, "Last Sunday, ten past six. Worth the alarm.", [
    await ada.api.uploadFile(
      {},
      await picture(LAKE, "Heron Lake at dawn", 1440, 960),
    ),
  ]);
  for (const [index, each] of emoji.entries()) {
    await react(dawn, each, ...[ben, cleo, emi].slice(index));
  }
  await share(dara, "", (await dara.api.searchGifs({ q: "wow" })).gifs);
  await talk(demo, generalId, [
    emi,
    `Which way did you go up? ${emoji.join(" ")}`,
  ]);
  await share(ada, "Here's the track.", [
    await ada.api.uploadFile({}, { file: new File([ROUTE], "Heron Lake.gpx") }),
  ]);
  const { packs } = await emi.api.listStickerPacks();
  await share(
    emi,
    "",
    packs[1]?.stickers.filter(({ name }) => name === "Thanks") ?? [],
  );
}
