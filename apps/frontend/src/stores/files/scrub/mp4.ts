import { MIB } from "@bandstand/protocol";
import { tagAt, viewAt } from "../bytes";
import type { LocalFile } from "../device";
import { MOST_PARTS, type Edit, type Survey } from "./edits";

/** Android writes the place in `udta`, Apple in `meta`, and editors in XMP's `uuid`. */
const METADATA_BOXES = ["udta", "meta", "uuid"];
/** Action cameras and drones log their route as a track of its own. */
const DATA_TRACKS = ["meta", "camm"];
const LARGEST_TABLE_BYTES = 4 * MIB;
const FREE = new TextEncoder().encode("free");

interface Box {
  tag: string;
  start: number;
  body: number;
  end: number;
}

async function boxesIn(
  file: LocalFile,
  parent: Pick<Box, "body" | "end">,
): Promise<Box[]> {
  const boxes: Box[] = [];
  let start = parent.body;
  while (start + 8 <= parent.end && boxes.length < MOST_PARTS) {
    const head = await viewAt(file, start, 16);
    const isLong = head.getUint32(0) === 1;
    const size = isLong
      ? head.getUint32(8) * 2 ** 32 + head.getUint32(12)
      : head.getUint32(0) || parent.end - start;
    if (size < 8) break;

    const end = Math.min(start + size, parent.end);
    const body = start + (isLong ? 16 : 8);
    boxes.push({ tag: tagAt(head, 4), start, body, end });
    start = end;
  }
  return boxes;
}

async function find(
  file: LocalFile,
  from: Box | undefined,
  ...path: string[]
): Promise<Box | undefined> {
  let box = from;
  for (const step of path) {
    box &&= (await boxesIn(file, box)).find(({ tag }) => tag === step);
  }
  return box;
}

/** The 32-bit numbers of a table, after its version. */
async function numbersIn(file: LocalFile, box?: Box): Promise<number[]> {
  if (!box) return [];
  const length = Math.min(box.end - box.body - 4, LARGEST_TABLE_BYTES) >> 2;
  const view = await viewAt(file, box.body + 4, Math.max(0, length * 4));
  return Array.from({ length }, (_, index) => view.getUint32(index * 4));
}

async function blankSamples(file: LocalFile, track: Box): Promise<Edit[]> {
  const tables = await find(file, track, "mdia", "minf", "stbl");
  const table = async (tag: string) =>
    numbersIn(file, await find(file, tables, tag));
  const [, ...runs] = await table("stsc");
  const [sameSize = 0, , ...sizes] = await table("stsz");
  const [, ...offsets] = await table("stco");
  // No allowed file reaches 4 GB, so the upper half of a long offset is zero.
  const [, ...halves] = await table("co64");
  const starts = offsets.concat(halves.filter((_, index) => index % 2 === 1));

  let run = 0;
  let sample = 0;
  return starts.map((start, index) => {
    // A run is three numbers: its first chunk, its samples to a chunk, and a format.
    if (runs[run + 3] === index + 1) run += 3;
    const count = runs[run + 1] ?? 0;
    const length = sizes
      .slice(sample, (sample += count))
      .reduce((sum, size) => sum + size, sameSize * count);
    return { start, end: start + length, becomes: "zeros" };
  });
}

/** Players skip a `free` box, and every offset in the file stays true. */
function blank({ start, body, end }: Box): Edit[] {
  return [
    { start: start + 4, end: start + 8, becomes: FREE },
    { start: body, end, becomes: "zeros" },
  ];
}

async function isDataTrack(file: LocalFile, track: Box): Promise<boolean> {
  const handler = await find(file, track, "mdia", "hdlr");
  if (!handler) return false;
  return DATA_TRACKS.includes(tagAt(await viewAt(file, handler.body, 12), 8));
}

async function editsIn(
  file: LocalFile,
  parent: Pick<Box, "body" | "end">,
  opens?: "moov" | "trak",
): Promise<Edit[]> {
  const edits: Edit[][] = [];
  for (const box of await boxesIn(file, parent)) {
    if (METADATA_BOXES.includes(box.tag)) edits.push(blank(box));
    if (box.tag !== opens) continue;

    if (opens === "moov") edits.push(await editsIn(file, box, "trak"));
    else if (await isDataTrack(file, box)) {
      edits.push(blank(box), await blankSamples(file, box));
    } else edits.push(await editsIn(file, box));
  }
  return edits.flat();
}

/** MP4, QuickTime and their relatives. */
export async function surveyMp4(file: LocalFile): Promise<Survey> {
  return { edits: await editsIn(file, { body: 0, end: file.size }, "moov") };
}
