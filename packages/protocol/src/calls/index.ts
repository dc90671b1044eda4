import { webrtcRoutes } from "./webrtc";

export * from "./webrtc";

export const callRoutes = webrtcRoutes;
export const callCommands = [] as const;
export const callEvents = [] as const;
