import { Refusal } from "@bandstand/protocol";
import type { Redraw } from "../stores/files/device";

export interface PickedPicture {
  /** The `file` option of a call that uploads. */
  file: Blob;
  previewUri: string;
}

export const AVATAR: Redraw = { longSide: 1024, keepAlpha: true, quality: 0.9 };

export function unreadable(): never {
  throw new Refusal("art_unreadable");
}
