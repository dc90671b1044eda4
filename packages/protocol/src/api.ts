import type { z } from "zod";
import { authRoutes } from "./auth";
import { boardCommands, boardEvents, boardRoutes } from "./boards";
import { callCommands, callEvents, callRoutes } from "./calls";
import { careCommands, careEvents, careRoutes } from "./care";
import {
  communityCommands,
  communityEvents,
  communityRoutes,
} from "./community";
import { connectionCommands, connectionEvents } from "./connection";
import { dmCommands, dmEvents, dmRoutes } from "./dms";
import { inviteRoutes } from "./invites";
import { liveCommands, liveEvents, liveRoutes } from "./live";
import { mediaCommands, mediaEvents, mediaRoutes } from "./media";
import { memberEvents, memberRoutes } from "./members";
import { messageCommands, messageEvents, messageRoutes } from "./messages";
import { planningCommands, planningEvents, planningRoutes } from "./planning";
import { presenceCommands, presenceEvents } from "./presence";
import { reactionCommands, reactionEvents } from "./reactions";
import { searchRoutes } from "./search";
import { serverEvents, serverRoutes } from "./servers";
import { studioCommands, studioEvents, studioRoutes } from "./studio";
import { threadEvents, threadRoutes } from "./threads";
import { unreadCommands, unreadEvents, unreadRoutes } from "./unreads";
import { userEvents, userRoutes } from "./users";
import { workCommands, workEvents, workRoutes } from "./work";

/** Every HTTP route. */
export const ROUTES = {
  ...authRoutes,
  ...userRoutes,
  ...serverRoutes,
  ...memberRoutes,
  ...inviteRoutes,
  ...messageRoutes,
  ...threadRoutes,
  ...unreadRoutes,
  ...searchRoutes,
  ...mediaRoutes,
  ...communityRoutes,
  ...boardRoutes,
  ...dmRoutes,
  ...callRoutes,
  ...liveRoutes,
  ...studioRoutes,
  ...careRoutes,
  ...planningRoutes,
  ...workRoutes,
};

/** Everything that a client sends on the socket. */
const commands = [
  ...connectionCommands,
  ...messageCommands,
  ...reactionCommands,
  ...presenceCommands,
  ...unreadCommands,
  ...mediaCommands,
  ...communityCommands,
  ...boardCommands,
  ...dmCommands,
  ...callCommands,
  ...liveCommands,
  ...studioCommands,
  ...careCommands,
  ...planningCommands,
  ...workCommands,
];

/** Everything that the backend sends on the socket. */
const events = [
  ...connectionEvents,
  ...userEvents,
  ...serverEvents,
  ...memberEvents,
  ...messageEvents,
  ...reactionEvents,
  ...threadEvents,
  ...presenceEvents,
  ...unreadEvents,
  ...mediaEvents,
  ...communityEvents,
  ...boardEvents,
  ...dmEvents,
  ...callEvents,
  ...liveEvents,
  ...studioEvents,
  ...careEvents,
  ...planningEvents,
  ...workEvents,
];

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
/** What a caller gives. */
export type RouteInput<N extends RouteName> = z.input<Routes[N]["input"]>;
/** What a handler receives: tidied, with defaults filled in. */
export type CheckedInput<N extends RouteName> = z.output<Routes[N]["input"]>;
export type RouteAnswer<N extends RouteName> = z.output<Routes[N]["answer"]>;

export type Command = z.input<(typeof commands)[number]>;
export type CommandType = Command["type"];
export type CheckedCommand<T extends CommandType = CommandType> = Extract<
  z.output<(typeof commands)[number]>,
  { type: T }
>;

export type ServerEvent = z.output<(typeof events)[number]>;
export type EventType = ServerEvent["type"];
export type EventOf<T extends EventType> = Extract<ServerEvent, { type: T }>;

function byType<T>(
  schemas: (z.ZodType<T> & { shape: { type: { value: string } } })[],
): ReadonlyMap<string, z.ZodType<T>> {
  return new Map(schemas.map((schema) => [schema.shape.type.value, schema]));
}

export const COMMANDS = byType<CheckedCommand>(commands);
export const EVENTS = byType<ServerEvent>(events);
