import type { Tx } from "../db/Tx";
import type { Writer } from "../db/Writer";

/** Repeats a small write while it says that more is left. Chat carries on between them. */
export async function writeInSteps(
  { write }: Pick<Writer, "write">,
  signal: AbortSignal,
  step: (tx: Tx) => Promise<boolean | number>,
): Promise<void> {
  do signal.throwIfAborted();
  while (await write(step));
}
