import { cameraCommands, cameraEvents, cameraPageRoutes } from "./camera";
import { deckCommands, deckEvents } from "./deck";
import { desktopLinkEvents, desktopLinkRoutes } from "./links";

export * from "./camera";
export * from "./deck";
export * from "./links";

export const studioRoutes = { ...desktopLinkRoutes, ...cameraPageRoutes };
export const studioCommands = [...deckCommands, ...cameraCommands] as const;
export const studioEvents = [
  ...desktopLinkEvents,
  ...deckEvents,
  ...cameraEvents,
] as const;
