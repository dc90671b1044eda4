import { isErrorCode, Refusal } from "@bandstand/protocol";
import type { EngineOptions } from "../../stores/studio/desktop/engine";
import type { Call, Reply, WorkerCalls } from "./worker/messages";

const errorOf = (text: string): Error =>
  isErrorCode(text) ? new Refusal(text) : new Error(text);

const isMoved = (value: unknown): value is Transferable =>
  [ImageBitmap, ReadableStream, WritableStream].some(
    (kind) => value instanceof kind,
  );

/** The page's line to the worker that draws and records. */
export class ProgramWorker {
  private readonly worker = new Worker(
    new URL("./worker/program.web", window.location.href),
  );
  private readonly waiting = new Map<
    number,
    { resolve: (value: never) => void; reject: (error: Error) => void }
  >();
  private lastId = 0;
  private isDead = false;

  constructor(onFault: EngineOptions["onFault"]) {
    this.worker.onmessage = ({ data }: MessageEvent<Reply>) => {
      if ("fault" in data) {
        onFault(errorOf(data.fault), data.isBuffering);
        return;
      }
      const caller = this.waiting.get(data.id);
      this.waiting.delete(data.id);
      if (data.failure === undefined) caller?.resolve(data.value as never);
      else caller?.reject(errorOf(data.failure));
    };
    this.worker.onerror = () => {
      this.end();
      onFault(new Refusal("studio_crashed"), false);
    };
  }

  call<Name extends keyof WorkerCalls>(
    name: Name,
    ...args: Parameters<WorkerCalls[Name]>
  ): Promise<Awaited<ReturnType<WorkerCalls[Name]>>> {
    return new Promise((resolve, reject) => {
      if (this.isDead) throw new Refusal("studio_crashed");
      const call: Call = { id: ++this.lastId, name, args };
      this.waiting.set(call.id, { resolve, reject });
      this.worker.postMessage(call, call.args.filter(isMoved));
    });
  }

  end(): void {
    this.isDead = true;
    this.worker.terminate();
    for (const { reject } of this.waiting.values()) {
      reject(new Refusal("studio_crashed"));
    }
  }
}
