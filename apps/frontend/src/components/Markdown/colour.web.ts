import type { Grammar } from "./grammars";
import type { Piece } from "./highlight";
import type { Job } from "./highlighter.web";

interface Highlighter {
  worker: Worker;
  /** The grammars that it has been sent. */
  taught: Set<Grammar>;
  failure: Promise<never>;
}

let running: Highlighter | undefined;

function start(): Highlighter {
  const worker = new Worker(new URL("./highlighter.web", window.location.href));
  const failure = new Promise<never>((_, reject) => {
    worker.onerror = () => {
      running = undefined;
      worker.terminate();
      reject(new Error("The highlighter could not run"));
    };
  });
  return { worker, taught: new Set(), failure };
}

/** In a worker, since preparing a grammar would stall the page for many frames. */
export async function colour(code: string, grammar: Grammar): Promise<Piece[]> {
  const { default: rules } = await grammar.load();
  const { worker, taught, failure } = (running ??= start());
  const job: Job = {
    code,
    names: grammar.names,
    rules: taught.has(grammar) ? [] : rules,
  };
  taught.add(grammar);

  const { port1, port2 } = new MessageChannel();
  worker.postMessage(job, [port2]);
  const answer = new Promise<Piece[]>((resolve) => {
    port1.onmessage = ({ data }: MessageEvent<Piece[]>) => resolve(data);
  });
  return Promise.race([answer, failure]).finally(() => port1.close());
}
