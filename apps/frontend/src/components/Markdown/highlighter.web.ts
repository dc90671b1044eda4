import type { LanguageRegistration } from "shiki/core";
import type { Grammar } from "./grammars";
import { highlight } from "./highlight";

/** Each comes with a port for its answer. */
export interface Job extends Pick<Grammar, "names"> {
  code: string;
  /** Empty once they have been sent. */
  rules: LanguageRegistration[];
}

addEventListener("message", ({ data, ports: [port] }: MessageEvent<Job>) => {
  const { code, names, rules } = data;
  highlight(code, { names, load: () => Promise.resolve({ default: rules }) })
    .then((pieces) => port?.postMessage(pieces))
    .catch(reportError);
});
