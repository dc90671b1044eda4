// The program is made in a worker, whose timers keep their pace when the window is minimised.
import type { Clock } from "@bandstand/client";
import { Compositor } from "./Compositor.web";
import { failure, type Call, type Reply, type WorkerCalls } from "./messages";
import { Pacer } from "./Pacer";
import { Recorder } from "./Recorder.web";

const steadyClock: Clock = {
  now: () => performance.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

const compositor = new Compositor();
let recorder: Recorder;

const reply = (message: Reply) => postMessage(message);

function describe(error: unknown): string {
  const { name, message } = error as Error;
  return name === "QuotaExceededError"
    ? failure("studio_disk_full").message
    : message;
}

function keepDrawing(program: WritableStreamDefaultWriter<VideoFrame>): void {
  const pacer = new Pacer(steadyClock, (stampMs) => {
    const timestamp = Math.round(stampMs * 1000);
    const frame = new VideoFrame(compositor.draw(), { timestamp });
    recorder.encoder?.addFrame(frame);
    if ((program.desiredSize ?? 0) > 0) void program.write(frame);
    else frame.close();
  });
  compositor.onLeadFrame = pacer.hurry;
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
