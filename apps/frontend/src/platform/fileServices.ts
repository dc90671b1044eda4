import type { FileServices } from "../stores/files/device";
import { keptDisk, scratchDisk } from "./disk";
import { imageCodec } from "./imageCodec";
import { clearLeftovers } from "./leftovers";
import { shownPicture } from "./shownPicture";
import { uploadFile } from "./uploadFile";
import { videoCodec } from "./videoCodec";

export const fileServices: FileServices = {
  kept: keptDisk,
  scratch: scratchDisk,
  clearLeftovers,
  shownPicture,
  codecs: { ...imageCodec, ...videoCodec },
  upload: uploadFile,
};
