import { chunksOf, zeros } from "../bytes";
import type { LocalFile } from "../device";

/** What happens to a stretch of a file: cut out, zeroed, or replaced. */
export interface Edit {
  start: number;
  end: number;
  becomes: "nothing" | "zeros" | Uint8Array;
}

/** What a walk over a file's structure found. */
export interface Survey {
  /** These remove everything that could say where it was made. */
  edits: Edit[];
  /** It stands upright only thanks to the metadata that the edits remove. */
  turned?: boolean;
  animated?: boolean;
}

/** No camera writes this many parts, and walking a made-up file must end soon. */
export const MOST_PARTS = 20_000;

export async function* edited(
  file: LocalFile,
  edits: Edit[],
): AsyncGenerator<Uint8Array> {
  let at = 0;
  for (const edit of [...edits].sort((a, b) => a.start - b.start)) {
    const start = Math.max(at, edit.start);
    const end = Math.min(edit.end, file.size);
    if (end <= start) continue;

    yield* chunksOf(file, at, start);
    if (edit.becomes === "zeros") yield* zeros(end - start);
    else if (edit.becomes !== "nothing") yield edit.becomes;
    at = end;
  }
  yield* chunksOf(file, at);
}
