import sharp from "sharp";

/** An invented place, as a camera writes it into a video. */
export const PLACE = "+12.3456-065.4321/";
const GPS = {
  IFD3: {
    GPSLatitudeRef: "N",
    GPSLatitude: "12/1 20/1 44/1",
    GPSMapDatum: PLACE,
  },
};
const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><place>${PLACE}</place></x:xmpmeta>`;

export const PDF = Buffer.from(
  "%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n",
);

export const asFile = (bytes: Uint8Array, name = "sample") => ({
  file: new File([bytes], name),
});

const flat = (background: string, width = 48, height = 32) =>
  sharp({ create: { width, height, channels: 4, background } });

/** Grainy, like a camera's, and tagged with its place. */
export function photo({
  width = 300,
  height = 200,
  quality = 98,
  format = "jpeg",
} = {}) {
  const noise = { type: "gaussian", mean: 128, sigma: 24 } as const;
  return sharp({
    create: { width, height, channels: 3, background: "#000", noise },
  })
    .withExif(GPS)
    .withXmp(XMP)
    .toFormat(format as "jpeg", { quality })
    .toBuffer();
}

const LETTER_F = Buffer.from(
  `<svg xmlns="http://www.w3.org/2000/svg" width="120" height="200" viewBox="0 0 3 5"><path d="M0 0H3V5H0Z" fill="#fff"/><path d="M0 0H3V1H1V2H2V3H1V5H0Z"/></svg>`,
);
export const UPRIGHT_F = "### #.. ##. #.. #..";

/** The letter F, stored so that it stands upright only under this EXIF orientation. */
export async function letterF(orientation: number) {
  const undoing = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const marked = await sharp(LETTER_F)
    .withMetadata({ orientation: undoing })
    .png()
    .toBuffer();
  const turned = await sharp(marked).autoOrient().png().toBuffer();
  return sharp(turned)
    .withMetadata({ orientation })
    .jpeg({ quality: 30 })
    .toBuffer();
}

/** Reads a picture's stored pixels, whatever its metadata says, as three by five cells. */
export async function cellsOf(picture: Buffer) {
  const shades = await sharp(picture)
    .resize(3, 5, { fit: "fill" })
    .greyscale()
    .raw()
    .toBuffer();
  const cells = [...shades].map((shade) => (shade < 128 ? "#" : "."));
  return cells.join("").match(/.../g).join(" ");
}

export async function animation(format: "gif" | "webp" = "gif") {
  const frames = ["red", "lime", "blue"].map((color) =>
    flat(color).png().toBuffer(),
  );
  return sharp(await Promise.all(frames), { join: { animated: true } })
    .withExif(GPS)
    .toFormat(format, { delay: [100, 100, 100] })
    .toBuffer();
}

export function transparentPng() {
  return flat("orange")
    .extend({ left: 48, background: "#0000" })
    .png({ compressionLevel: 0 })
    .toBuffer();
}

type Part = Buffer | string | number;

/** Numbers take four bytes each. */
function box(tag: string, ...parts: Part[]): Buffer {
  const bytes = [0, tag, ...parts].map((part) => {
    if (typeof part === "string") return Buffer.from(part, "latin1");
    return typeof part === "number"
      ? Buffer.from(Uint32Array.of(part).buffer).swap32()
      : part;
  });
  const whole = Buffer.concat(bytes);
  whole.writeUInt32BE(whole.length);
  return whole;
}

export const FOOTAGE = "the footage";

/** The structure of an MP4, with its place in every spot where cameras write one. It does not play. */
export function taggedMp4(footageBytes = 1000): Buffer {
  const type = box("ftyp", "isom", 0, "isom");
  const route = type.length + 8;
  const track = (handler: string, ...tables: Buffer[]) =>
    box(
      "trak",
      box(
        "mdia",
        box("hdlr", 0, 0, handler),
        box("minf", box("stbl", ...tables)),
      ),
      box("udta", box("loci", PLACE)),
    );
  return Buffer.concat([
    type,
    box("mdat", PLACE, PLACE, Buffer.alloc(footageBytes, FOOTAGE), PLACE),
    box(
      "moov",
      track("vide"),
      track(
        "meta",
        box("stsc", 0, 2, ...[1, 2, 1], ...[2, 1, 1]),
        box("stsz", 0, 0, 3, PLACE.length, PLACE.length, PLACE.length),
        box("stco", 0, 2, route, route + 2 * PLACE.length + footageBytes),
      ),
      box("udta", box("©xyz", PLACE)),
      box("meta", box("ilst", PLACE)),
    ),
    box("uuid", Buffer.alloc(16), XMP),
  ]);
}

/** The parameter sets and the one frame of the letter F, at 120 by 200, in HEVC. */
const HEVC = [
  "QAEMAf//AWAAAAMAkAAAAwAAAwA8lZgJ",
  "QgEBAWAAAAMAkAAAAwAAAwA8oDyAyWWVmkkyvAWgIAAAAwAgAAADAyE=",
  "RAHBcaES",
  "KAGvCWD5fX/sGxSgWyt4XRvFHCTNwhAZAAj3YfFgxFWZ4bOUd1AAZdV4AtJTSvggAFrMsKyA",
].map((unit) => Buffer.from(unit, "base64"));

/** The letter F as an iPhone would store it. */
export function heic(): Buffer {
  const hex = (digits: string) =>
    Buffer.from(digits.replaceAll(" ", ""), "hex");
  const frame = HEVC[3];
  const sets = HEVC.slice(0, 3).flatMap((unit) => [
    Buffer.of(0x80 | (unit[0] >> 1), 0, 1, 0, unit.length),
    unit,
  ]);
  const type = box("ftyp", "heic", 0, "mif1", "heic");
  const meta = (frameAt: number) =>
    box(
      "meta",
      0,
      box("hdlr", 0, 0, "pict", 0, 0, 0, "\0"),
      box("pitm", 0, hex("0001")),
      box(
        "iloc",
        0,
        hex("4400 0001 0001 0000 0001"),
        frameAt,
        frame.length + 4,
      ),
      box(
        "iinf",
        0,
        hex("0001"),
        box("infe", hex("02000000 0001 0000"), "hvc1\0"),
      ),
      box(
        "iprp",
        box(
          "ipco",
          box(
            "hvcC",
            hex("01 01 60000000 900000000000 1e f000 fc fd f8 f8 0000 0f 03"),
            ...sets,
          ),
          box("ispe", 0, 120, 200),
        ),
        box("ipma", 0, 1, hex("0001 02 81 02")),
      ),
    );
  const frameAt = type.length + meta(0).length + 8;
  return Buffer.concat([type, meta(frameAt), box("mdat", frame.length, frame)]);
}
