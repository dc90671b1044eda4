import { v7 } from "uuid";

export type RandomBytes = (length: number) => Uint8Array;

/** Version 7 ids grow with time, so the backend indexes them faster than random ones. */
export function newId(randomBytes: RandomBytes): string {
  return v7({ random: randomBytes(16) });
}
