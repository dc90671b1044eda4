import { useEvent, useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect } from "react";
import { claimAudio } from "../../platform/audioSession";

interface Props {
  uri: string;
  onFailure: () => void;
}

/** The platform's own controls, which bring seeking, speed and full screen. */
export function VideoPlayer({ uri, onFailure }: Props) {
  const player = useVideoPlayer(uri);
  useEffect(() => player.play(), [player]);
  const isPlaying = useEvent(player, "playingChange")?.isPlaying;
  useEffect(
    () => (isPlaying ? claimAudio("selfManaged").release : undefined),
    [isPlaying],
  );
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") onFailure();
  });
  return (
    <VideoView
      player={player}
      playsInline
      style={{ position: "absolute", width: "100%", height: "100%" }}
    />
  );
}
