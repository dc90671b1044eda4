import { aiRoutes } from "./ai";
import { credentialRoutes } from "./credentials";
import { ownDataRoutes } from "./own-data";
import { planRoutes } from "./plans";
import { pushEvents, pushRoutes } from "./push";

export * from "./ai";
export * from "./credentials";
export * from "./plans";
export * from "./push";

export const careRoutes = {
  ...credentialRoutes,
  ...pushRoutes,
  ...planRoutes,
  ...aiRoutes,
  ...ownDataRoutes,
};
export const careCommands = [] as const;
export const careEvents = pushEvents;
