import { Refusal } from "@bandstand/protocol";

/** For a fetch, or a part of the app that loads on first use: `.catch(offline)`. */
export function offline(): never {
  throw new Refusal("offline");
}
