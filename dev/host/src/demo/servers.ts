import type { ServerDetail } from "@bandstand/protocol";
import sharp from "sharp";
import type { ScriptedUser } from "../ScriptedUser";

export const ICONS = {
  mountains: `<rect width="96" height="96" fill="#F6C98B"/><circle cx="68" cy="28" r="11" fill="#E8683F"/>
    <path d="M-6 82 34 26l40 56z" fill="#3F6F66"/><path d="m34 26 11 15-7-2-4 6-4-6-7 2z" fill="#FFF7EA"/>
    <path d="m36 84 32-38 34 38z" fill="#28504B"/><rect y="78" width="96" height="18" fill="#173633"/>`,
  keys: `<rect width="96" height="96" fill="#5B3F8C"/><rect x="16" y="26" width="64" height="44" rx="5" fill="#FBF4FF"/>
    <path d="M32 26v44M48 26v44M64 26v44" stroke="#5B3F8C" stroke-width="2"/>
    <path d="M32 26v26M48 26v26M64 26v26" stroke="#24153F" stroke-width="9"/>`,
  loaf: `<rect width="96" height="96" fill="#2F5D8A"/><path d="M14 62a34 30 0 0 1 68 0v4a6 6 0 0 1-6 6H20a6 6 0 0 1-6-6z" fill="#E3A45B"/>
    <path d="m30 54 8-10m6 10 8-10m6 10 8-10" stroke="#FFF1D6" stroke-width="4" stroke-linecap="round"/>`,
};

/** Makes a public server, owned by the first of its people. */
export async function found(
  name: string,
  icon: string,
  [owner, ...members]: [ScriptedUser, ...ScriptedUser[]],
): Promise<{ server: ServerDetail; generalId: string }> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 96 96">${icon}</svg>`;
  const file = new Blob([await sharp(Buffer.from(svg)).png().toBuffer()]);
  const { url: iconUrl } = await owner.api.uploadPicture({}, { file });
  const server = await owner.api.createServer({
    name,
    iconUrl,
    isPublic: true,
  });
  for (const { api } of members) await api.joinServer({ serverId: server.id });

  const [general] = server.channels;
  if (!general) throw new Error("A new server should have #general");
  return { server, generalId: general.id };
}
