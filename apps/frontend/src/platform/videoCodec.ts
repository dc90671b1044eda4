import {
  createVideoThumbnail,
  getVideoMetaData,
  Video,
} from "react-native-compressor";
import type { Codecs } from "../stores/files/device";
import { redraw } from "./imageCodec";
import { asUri, temporaryFile } from "./localFile";

export const videoCodec: Pick<Codecs, "compressVideo" | "inspectVideo"> = {
  async compressVideo(file, longSide, { signal, onProgress }) {
    const path = await Video.compress(
      file.uri,
      {
        maxSize: longSide,
        minimumFileSizeForCompress: 0,
        getCancellationId: (id) =>
          signal.addEventListener("abort", () => Video.cancelCompression(id)),
      },
      onProgress,
    );
    return asUri(path) === file.uri ? file : temporaryFile(asUri(path));
  },

  async inspectVideo(file, how) {
    const { duration } = await getVideoMetaData(file.uri);
    const { path } = await createVideoThumbnail(file.uri);
    const frame = temporaryFile(asUri(path));
    const poster = await redraw(frame.uri, how).finally(frame.release);
    return { durationSec: duration, poster };
  },
};
