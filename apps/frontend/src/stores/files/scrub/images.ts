import { tagAt, viewAt } from "../bytes";
import type { LocalFile } from "../device";
import { MOST_PARTS, type Survey } from "./edits";

const EXIF = { orientationTag: 0x112, entryBytes: 12, sampleBytes: 65_536 };

/** Reads the orientation from the first directory of an EXIF block. */
async function isTurned(file: LocalFile, start: number): Promise<boolean> {
  const view = await viewAt(file, start, EXIF.sampleBytes);
  const tiff = tagAt(view, 0) === "Exif" ? 6 : 0;
  const little = tagAt(view, tiff) === "II*\0";
  if (!little && tagAt(view, tiff) !== "MM\0*") return false;

  const directory = tiff + view.getUint32(tiff + 4, little);
  const lastEntry = view.byteLength - EXIF.entryBytes;
  if (directory > lastEntry) return false;

  let entries = view.getUint16(directory, little);
  let at = directory + 2;
  for (; entries > 0 && at <= lastEntry; entries--, at += EXIF.entryBytes) {
    if (view.getUint16(at, little) === EXIF.orientationTag) {
      return view.getUint16(at + 8, little) > 1;
    }
  }
  return false;
}

const JPEG = { fill: 0xff, exifOrXmp: 0xe1, iptc: 0xed, scan: 0xda };

export async function surveyJpeg(file: LocalFile): Promise<Survey> {
  const survey: Survey = { edits: [] };
  let start = 2;
  for (let part = 0; part < MOST_PARTS; part++) {
    const head = await viewAt(file, start, 4);
    const marker = head.getUint8(1);
    if (head.getUint8(0) !== JPEG.fill || marker === JPEG.scan) break;

    const end = start + (marker === JPEG.fill ? 1 : 2 + head.getUint16(2));
    if (marker === JPEG.exifOrXmp || marker === JPEG.iptc) {
      survey.edits.push({ start, end, becomes: "nothing" });
      if (await isTurned(file, start + 4)) survey.turned = true;
    }
    start = end;
  }
  return survey;
}

const PNG_METADATA = ["eXIf", "iTXt", "tEXt", "zTXt"];

export async function surveyPng(file: LocalFile): Promise<Survey> {
  const survey: Survey = { edits: [] };
  let start = 8;
  for (let part = 0; part < MOST_PARTS && start < file.size; part++) {
    const head = await viewAt(file, start, 8);
    const tag = tagAt(head, 4);
    const end = start + 12 + head.getUint32(0);
    if (PNG_METADATA.includes(tag)) {
      survey.edits.push({ start, end, becomes: "nothing" });
    }
    if (tag === "eXIf") survey.turned = await isTurned(file, start + 8);
    if (tag === "acTL") survey.animated = true;
    start = end;
  }
  return survey;
}

const WEBP_METADATA_FLAGS = 0b1100;
const JUNK = new TextEncoder().encode("JUNK");

/** The header holds the file's size, so chunks are blanked instead of cut. */
export async function surveyWebp(file: LocalFile): Promise<Survey> {
  const survey: Survey = { edits: [] };
  let start = 12;
  for (let part = 0; part < MOST_PARTS && start < file.size; part++) {
    const head = await viewAt(file, start, 9);
    const tag = tagAt(head, 0);
    const body = start + 8;
    const end = body + 2 * Math.ceil(head.getUint32(4, true) / 2);
    if (tag === "VP8X") {
      const becomes = Uint8Array.of(head.getUint8(8) & ~WEBP_METADATA_FLAGS);
      survey.edits.push({ start: body, end: body + 1, becomes });
    }
    if (tag === "EXIF" || tag === "XMP ") {
      survey.edits.push(
        { start, end: start + 4, becomes: JUNK },
        { start: body, end, becomes: "zeros" },
      );
    }
    if (tag === "EXIF") survey.turned = await isTurned(file, body);
    if (tag === "ANIM") survey.animated = true;
    start = end;
  }
  return survey;
}
