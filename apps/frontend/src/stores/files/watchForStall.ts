import type { Clock } from "@bandstand/client";

const STALLED_AFTER_MS = 30_000;

interface StallWatch {
  signal: AbortSignal;
  moved: () => void;
  /** Ends the transfer, if it still runs. */
  stop: () => void;
}

/** A transfer may take as long as it needs, but is given up once nothing moves. */
export function watchForStall(clock: Clock): StallWatch {
  const transfer = new AbortController();
  const wait = () => clock.after(STALLED_AFTER_MS, () => transfer.abort());
  let cancel = wait();
  return {
    signal: transfer.signal,
    moved() {
      cancel();
      if (!transfer.signal.aborted) cancel = wait();
    },
    stop() {
      cancel();
      transfer.abort();
    },
  };
}
