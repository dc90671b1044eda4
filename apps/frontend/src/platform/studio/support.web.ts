/** Chrome, Edge and their kin, on a computer. */
export const canRunStudio =
  isSecureContext &&
  "MediaStreamTrackGenerator" in window &&
  !matchMedia("(any-pointer: coarse) and (hover: none)").matches;
