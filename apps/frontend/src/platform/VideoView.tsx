import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import {
  MediaStream,
  RTCView,
  type MediaStreamTrack,
} from "react-native-webrtc";
import type { VideoViewProps } from "./VideoView.types";

function lendStream(track: unknown, show: (url: string) => void) {
  const stream = new MediaStream([track as MediaStreamTrack]);
  show(stream.toURL());
  // The track is its owner's to release.
  return () => stream.release(false);
}

/** Fills its parent with a live picture. */
export function VideoView({
  track,
  label,
  fit = "cover",
  mirror,
  onTop,
}: VideoViewProps) {
  const [url, setUrl] = useState<string>();
  useEffect(() => lendStream(track, setUrl), [track]);
  return (
    <RTCView
      accessible
      accessibilityLabel={label}
      streamURL={url}
      objectFit={fit}
      mirror={mirror}
      zOrder={onTop ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
