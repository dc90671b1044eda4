import { linkedEvents, linkedRoutes } from "./linked";

export * from "./linked";

export const liveRoutes = linkedRoutes;
export const liveCommands = [] as const;
export const liveEvents = linkedEvents;
