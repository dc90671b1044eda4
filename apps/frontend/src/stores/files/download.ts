import { readAnswer, type HttpTransport } from "@bandstand/client";
import { noAnswer } from "@bandstand/protocol";
import { offline } from "./offline";
import { watchForStall } from "./watchForStall";

/** The bytes at an address, as they arrive. */
export async function* download(
  { fetch, clock }: HttpTransport,
  url: string,
): AsyncGenerator<Uint8Array> {
  const watch = watchForStall(clock);
  try {
    const response = await fetch(url, { signal: watch.signal }).catch(offline);
    if (!response.ok) {
      const refusal = await response.text().catch(offline);
      readAnswer(noAnswer, response.status, refusal);
    }
    const reader = response.body?.getReader();
    for (;;) {
      const piece = await reader?.read().catch(offline);
      if (!piece || piece.done) return;
      watch.moved();
      yield piece.value;
    }
  } finally {
    watch.stop();
  }
}
