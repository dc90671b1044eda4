import type { Attachment } from "@bandstand/protocol";
import type { ViewStyle } from "react-native";
import { fitWithin, square } from "../../stores/files/device";
import { TARGET_PT } from "../../ui";

const PICTURE_PT = { width: 400, height: 300 };
const STICKER_PT = square(160);
/** A player's controls need this much, however narrow the video is. */
const SMALLEST_VIDEO_PT = { width: 220, height: 124 };

/** The room that a picture or a video takes, known before any of it has loaded. */
export function frameOf({
  kind,
  width = PICTURE_PT.width,
  height = PICTURE_PT.height,
}: Pick<Attachment, "kind" | "width" | "height">): ViewStyle {
  const box = kind === "sticker" ? STICKER_PT : PICTURE_PT;
  const least = kind === "video" ? SMALLEST_VIDEO_PT : square(TARGET_PT);
  const fitted = fitWithin({ width, height }, box);
  const across = Math.max(fitted.width, least.width);
  const down = Math.max(fitted.height, least.height);
  return { width: across, maxWidth: "100%", aspectRatio: across / down };
}
