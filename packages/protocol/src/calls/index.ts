import { roomCommands, roomEvents, roomRoutes } from "./calls";
import { signallingCommands, signallingEvents } from "./signalling";
import { webrtcRoutes } from "./webrtc";

export * from "./calls";
export * from "./signalling";
export * from "./webrtc";

export const callRoutes = { ...webrtcRoutes, ...roomRoutes };
export const callCommands = [...roomCommands, ...signallingCommands] as const;
export const callEvents = [...roomEvents, ...signallingEvents] as const;
