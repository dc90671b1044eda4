import type { Engine, EngineOptions } from "../../stores/studio/desktop/engine";
import { locate } from "../disk.web";
import { ProgramWorker } from "./ProgramWorker.web";
import { SoundDesk } from "./SoundDesk.web";
import { drawStill } from "./stills.web";

/** A second of sound, so that none is lost while the worker writes a clip. */
const SOUND_CHUNKS_HELD = 100;

export function openEngine({ folder, onFault }: EngineOptions): Engine {
  const worker = new ProgramWorker(onFault);
  const sound = new SoundDesk();
  const video = new MediaStreamTrackGenerator({ kind: "video" });
  const { track: audio } = sound;
  const { readable } = new MediaStreamTrackProcessor({
    track: audio,
    maxBufferSize: SOUND_CHUNKS_HELD,
  });
  const started = locate(`${folder}/`, true).then(([takes]) =>
    worker.call("start", video.writable, readable, takes),
  );
  const call: ProgramWorker["call"] = (name, ...args) =>
    started.then(() => worker.call(name, ...args));

  return {
    program: { video, audio },
    resize: (size) => call("resize", size),
    show: (layers, fadeMs) => call("show", layers, fadeMs),
    setTrack(key, track) {
      const frames = new MediaStreamTrackProcessor({
        track: track as MediaStreamVideoTrack,
      });
      return call("setPicture", key, frames.readable);
    },
    setStill: async (key, still) =>
      call("setPicture", key, await drawStill(still)),
    clear: (key) => call("setPicture", key, undefined),

    setSound: (input, track) => sound.plug(input, track),
    setVolume: (input, volume) => sound.setVolume(input, volume),
    peakOf: (input) => sound.peakOf(input),

    setBuffering: (on) => call("setBuffering", on),
    setRecording(on) {
      // Asks the browser not to clear recordings when the disk runs low.
      if (on) void navigator.storage.persist();
      return call("setRecording", on);
    },
    saveClip: () => call("saveClip"),
    listTakes: () => call("listTakes"),
    async close() {
      try {
        await call("setRecording", false);
      } finally {
        worker.end();
        video.stop();
        await sound.close();
      }
    },
  };
}
