// The program is made in a worker, whose timers keep their pace when the window is minimised.
import { PROGRAM_FRAME_RATE } from "../../../stores/studio/desktop/engine";
import { Compositor } from "./Compositor.web";
import { failure, type Call, type Reply, type WorkerCalls } from "./messages";
import { Recorder } from "./Recorder.web";

const FRAME_MS = 1000 / PROGRAM_FRAME_RATE;

const compositor = new Compositor();
let recorder: Recorder;

const reply = (message: Reply) => postMessage(message);

function describe(error: unknown): string {
  const { name, message } = error as Error;
  return name === "QuotaExceededError"
    ? failure("studio_disk_full").message
    : message;
}

/** Frames fall on a fixed grid of the clock, so lateness never adds up. */
function keepDrawing(program: WritableStreamDefaultWriter<VideoFrame>): void {
  let slot = 0;
  const tick = () => {
    slot = Math.max(slot + 1, Math.floor(performance.now() / FRAME_MS));
    setTimeout(tick, (slot + 1) * FRAME_MS - performance.now());
    const timestamp = Math.round(slot * FRAME_MS * 1000);
    const frame = new VideoFrame(compositor.draw(), { timestamp });
    recorder.encoder?.addFrame(frame);
    if ((program.desiredSize ?? 0) > 0) void program.write(frame);
    else frame.close();
  };
  tick();
}

const calls: WorkerCalls = {
  start(picture, sound, takes) {
    recorder = new Recorder(
      takes,
      () => compositor.size,
      (error, isBuffering) => reply({ fault: describe(error), isBuffering }),
    );
    keepDrawing(picture.getWriter());
    const write = (data: AudioData) => {
      recorder.encoder?.addSound(data);
      data.close();
    };
    void sound.pipeTo(new WritableStream({ write }));
  },
  resize: (size) => recorder.whileResizing(() => compositor.resize(size)),
  show: (layers, fadeMs) => compositor.show(layers, fadeMs),
  setPicture: (key, picture) => compositor.setPicture(key, picture),
  setBuffering: (on) => recorder.setBuffering(on),
  setRecording: (on) => recorder.setRecording(on),
  saveClip: () => recorder.saveClip(),
  listTakes: () => recorder.listTakes(),
};

async function answer({ id, name, args }: Call): Promise<void> {
  try {
    const run = calls[name] as (...given: unknown[]) => unknown;
    reply({ id, value: await run(...args) });
  } catch (error) {
    reply({ id, failure: describe(error) });
  }
}

addEventListener(
  "message",
  ({ data }: MessageEvent<Call>) => void answer(data),
);
