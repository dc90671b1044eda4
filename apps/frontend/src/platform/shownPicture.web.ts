import type { FileServices } from "../stores/files/device";

/** A browser's pictures and its `fetch` share one cache. */
export const shownPicture: FileServices["shownPicture"] = () =>
  Promise.resolve(undefined);
