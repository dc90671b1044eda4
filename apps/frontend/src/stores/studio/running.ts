import { observable } from "mobx";
import type { Studio } from "./desktop/Studio";

/** By profile id. A studio outlives its screen, and the shell sees it here without loading its code. */
export const runningStudios = observable.map<string, Studio>([], {
  deep: false,
});
