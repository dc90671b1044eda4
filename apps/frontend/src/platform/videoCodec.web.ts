import type { Codecs } from "../stores/files/device";
import { offline } from "../stores/files/offline";
import { blobOf } from "./blobFile.web";

const load = () => import("./transcode.web").catch(offline);

export const videoCodec: Pick<Codecs, "compressVideo" | "inspectVideo"> = {
  compressVideo: async (file, longSide, progress) =>
    (await load()).compressVideo(blobOf(file), longSide, progress),
  inspectVideo: async (file, how) =>
    (await load()).inspectVideo(blobOf(file), how),
};
