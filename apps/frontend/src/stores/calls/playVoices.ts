import type { Cancel } from "@bandstand/client";
import { autorun } from "mobx";
import type { Profile } from "../Profile";
import type { Playback } from "../rtc";

/** Plays each track that `read` gives, at its volume and on the chosen speaker. */
export function playVoices(
  { services, calls: { preferences } }: Profile,
  read: () => Map<MediaStreamTrack, number>,
): Cancel {
  const playing = new Map<MediaStreamTrack, Playback>();
  const stop = autorun(() => {
    const volumes = read();
    const { speaker } = preferences.chosen;
    for (const [track, playback] of playing) {
      if (volumes.has(track)) continue;
      playback.stop();
      playing.delete(track);
    }
    for (const [track, volume] of volumes) {
      const playback = playing.get(track) ?? services.rtc.play(track);
      playing.set(track, playback);
      playback.setVolume(volume);
      playback.setSpeaker(speaker).catch((error: unknown) => {
        // It has been unplugged, so the system's own takes over.
        if (speaker) preferences.choose({ speaker: undefined });
        else services.reportError(error);
      });
    }
  });
  return () => {
    stop();
    for (const playback of playing.values()) playback.stop();
  };
}
