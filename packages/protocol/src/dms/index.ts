import { conversationEvents, conversationRoutes } from "./conversations";
import { friendEvents, friendRoutes } from "./friends";
import { keyEvents, keyRoutes } from "./keys";

export * from "../envelopes";
export * from "./conversations";
export * from "./friends";
export * from "./keys";

export const dmRoutes = {
  ...friendRoutes,
  ...keyRoutes,
  ...conversationRoutes,
};

export const dmEvents = [
  ...friendEvents,
  ...keyEvents,
  ...conversationEvents,
] as const;
