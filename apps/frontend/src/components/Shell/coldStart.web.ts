const KEY = "started";

const isFirstLoad = sessionStorage.getItem(KEY) === null;
sessionStorage.setItem(KEY, "yes");

/** True in a new tab or window. Later loads in it ask for their address and mean it. */
export const isColdStart = (): boolean => isFirstLoad;
