import type { FileServices } from "../stores/files/device";
import { cacheDisk, keptDisk } from "./disk";
import { imageCodec } from "./imageCodec";
import { uploadFile } from "./uploadFile";
import { videoCodec } from "./videoCodec";

export const fileServices: FileServices = {
  kept: keptDisk,
  cache: cacheDisk,
  codecs: { ...imageCodec, ...videoCodec },
  upload: uploadFile,
};
