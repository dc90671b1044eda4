import type { FileServices } from "../stores/files/device";
import { keptDisk, scratchDisk } from "./disk";
import { imageCodec } from "./imageCodec";
import { uploadFile } from "./uploadFile";
import { videoCodec } from "./videoCodec";

export const fileServices: FileServices = {
  kept: keptDisk,
  scratch: scratchDisk,
  codecs: { ...imageCodec, ...videoCodec },
  upload: uploadFile,
};
