import { cardEvents, cardRoutes } from "./cards";
import { discoverRoutes } from "./discover";
import { forumEvents, forumRoutes } from "./forums";

export * from "./cards";
export * from "./discover";
export * from "./forums";

export const boardRoutes = { ...discoverRoutes, ...forumRoutes, ...cardRoutes };
export const boardCommands = [] as const;
export const boardEvents = [...forumEvents, ...cardEvents] as const;
