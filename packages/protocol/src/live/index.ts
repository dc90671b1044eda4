import { linkedEvents, linkedRoutes } from "./linked";
import { streamCommands, streamEvents, streamRoutes } from "./streams";

export * from "./ingest";
export * from "./linked";
export * from "./streams";

export const liveRoutes = { ...linkedRoutes, ...streamRoutes };
export const liveCommands = streamCommands;
export const liveEvents = [...linkedEvents, ...streamEvents] as const;
