import { artEvents, artRoutes } from "./art";
import { fileEvents, fileRoutes } from "./files";

export * from "./art";
export * from "./files";
export * from "./plans";
export * from "./sealing";

export const mediaRoutes = { ...fileRoutes, ...artRoutes };
export const mediaCommands = [] as const;
export const mediaEvents = [...fileEvents, ...artEvents] as const;
