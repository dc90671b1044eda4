import { useCallback } from "react";
import type { VideoViewProps } from "./VideoView.types";

/** Fills its parent with a live picture. */
export function VideoView({
  track,
  label,
  fit = "cover",
  mirror,
}: VideoViewProps) {
  const show = useCallback(
    (video: HTMLVideoElement) => {
      video.srcObject = new MediaStream([track]);
      return () => {
        video.srcObject = null;
      };
    },
    [track],
  );
  return (
    <video
      ref={show}
      aria-label={label}
      autoPlay
      muted
      playsInline
      style={{
        position: "absolute",
        inset: 0,
        width: "100%",
        height: "100%",
        objectFit: fit,
        pointerEvents: "none",
        transform: mirror ? "scaleX(-1)" : undefined,
      }}
    />
  );
}
