import { cardEvents, cardRoutes } from "./cards";
import { discoverRoutes } from "./discover";
import { forumEvents, forumRoutes } from "./forums";
import { placeRoutes } from "./places";

export * from "./cards";
export * from "./discover";
export * from "./forums";

export const boardRoutes = {
  ...discoverRoutes,
  ...forumRoutes,
  ...cardRoutes,
  ...placeRoutes,
};
export const boardCommands = [] as const;
export const boardEvents = [...forumEvents, ...cardEvents] as const;
