import { z } from "zod";
import { feedRoutes } from "./feed";
import { integrationRoutes } from "./integrations";

export * from "./feed";
export * from "./integrations";
export * from "./items";

export const workRoutes = { ...integrationRoutes, ...feedRoutes };
export const workCommands = [] as const;
export const workEvents = [
  /** Items or integrations that the receiver can see have changed. */
  z.object({ type: z.literal("work.update") }),
] as const;
