import {
  isRefusal,
  type PlannedEvent,
  type RouteAnswer,
  type RouteInput,
} from "@bandstand/protocol";
import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useProfile } from "../../contexts/profile";
import { useAnswer, useServerEvent } from "../../hooks/useApi";
import { useOpened } from "../../hooks/useOpened";
import { usePolled } from "../../hooks/usePolled";
import type { JoinedServer } from "../../stores/servers/JoinedServer";

const MINUTE_MS = 60_000;
const CLOCK_CHECK_MS = 5000;

/** The start of the current minute. */
export function useMinute(): number {
  return usePolled(
    () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
    CLOCK_CHECK_MS,
  );
}

/** Folds each update into a route's answer, so that a crowd's RSVPs cost no fetches. */
function useFollowed<N extends "getEvent" | "listEvents">(
  name: N,
  input: RouteInput<N>,
  concerns: (event: PlannedEvent) => boolean,
  fold: (before: RouteAnswer<N>, event: PlannedEvent) => RouteAnswer<N>,
): UseQueryResult<RouteAnswer<N>> {
  const client = useQueryClient();
  const query = useAnswer(name, input);
  const queryKey = [name, input];
  useServerEvent("event.update", async ({ event }) => {
    if (!concerns(event)) return;
    const before = client.getQueryData<RouteAnswer<N>>(queryKey);
    if (before && !client.isFetching({ queryKey })) {
      client.setQueryData(queryKey, (): unknown => fold(before, event));
      return;
    }
    // An answer that is on its way may be older than this.
    await client.cancelQueries({ queryKey });
    await query.refetch();
  });
  useServerEvent("event.remove", () => query.refetch());
  return query;
}

export function useServerEvents(
  serverId: string,
): UseQueryResult<RouteAnswer<"listEvents">> {
  return useFollowed(
    "listEvents",
    { serverId },
    (event) => event.serverId === serverId,
    ({ events }, event) => ({
      events: [...events.filter(({ id }) => id !== event.id), event],
    }),
  );
}

/** For an observer. An event in the user's calendar is there at once, and offline. */
export function useEvent(eventId: string): {
  event: PlannedEvent | undefined;
  isGone: boolean;
  query: UseQueryResult;
} {
  const kept = useProfile().calendar.events.get(eventId);
  const query = useFollowed(
    "getEvent",
    { eventId },
    ({ id }) => id === eventId,
    (_, event) => event,
  );
  const isGone = isRefusal(query.error, "not_found", "invalid_request");
  return { event: kept ?? (isGone ? undefined : query.data), isGone, query };
}

/** For an observer. It also loads the server's channels, which the calendar does not otherwise need. */
export function useServerOf({
  serverId,
}: Pick<PlannedEvent, "serverId">): JoinedServer | undefined {
  const { servers } = useProfile();
  const server = servers.get(serverId ?? undefined);
  useOpened(server);
  return server;
}
