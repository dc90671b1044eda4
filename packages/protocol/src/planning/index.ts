import { calendarEvents, calendarRoutes } from "./calendar";
import { plannedEventRoutes, plannedEventUpdates } from "./events";
import { noteEvents, noteRoutes } from "./notes";
import { pollCommands, pollEvents } from "./polls";

export * from "./calendar";
export * from "./events";
export * from "./limits";
export * from "./notes";
export * from "./period";
export * from "./polls";

export const planningRoutes = {
  ...plannedEventRoutes,
  ...calendarRoutes,
  ...noteRoutes,
};
export const planningCommands = pollCommands;
export const planningEvents = [
  ...plannedEventUpdates,
  ...calendarEvents,
  ...noteEvents,
  ...pollEvents,
] as const;
