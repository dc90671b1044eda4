import type * as Phone from "./audioSession";

/** A browser mixes a page's sounds by itself. */
export const claimAudio: typeof Phone.claimAudio = () => ({
  ready: Promise.resolve(),
  release: () => undefined,
});
