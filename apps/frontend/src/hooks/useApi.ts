import type { Api } from "@bandstand/client";
import type {
  EventOf,
  EventType,
  RouteAnswer,
  RouteInput,
  RouteName,
} from "@bandstand/protocol";
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { useProfile } from "../contexts/profile";
import type { Profile } from "../stores/Profile";
import { fetchAgain } from "./fetchAgain";
import { useLatest } from "./useLatest";

interface Options {
  enabled?: boolean;
  /** Goes on showing the last answer while the input changes, as in a search. */
  keepPrevious?: boolean;
}

type PagedRoute = {
  [N in RouteName]: RouteAnswer<N> extends { nextCursor: string | null }
    ? N
    : never;
}[RouteName];

/** Any people in the answer go to the store, from which rows draw them. */
async function ask<N extends RouteName>(
  profile: Profile,
  name: N,
  input: RouteInput<N>,
): Promise<RouteAnswer<N>> {
  const call = profile.api[name] as Api[N] &
    ((input: RouteInput<N>) => Promise<RouteAnswer<N>>);
  const answer = await call(input);
  const { users, members } = (answer ?? {}) as Partial<
    RouteAnswer<"lookUpPeople">
  >;
  if (users && members) profile.people.add({ users, members });
  return answer;
}

/** What a route answers, fetched when the screen opens and again on reconnecting. */
export function useAnswer<N extends RouteName>(
  name: N,
  input: RouteInput<N>,
  { enabled, keepPrevious }: Options = {},
): UseQueryResult<RouteAnswer<N>> {
  const profile = useProfile();
  return useQuery({
    queryKey: [name, input],
    queryFn: () => ask(profile, name, input),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** The same, for a route that takes a `cursor` and gives a `nextCursor`. */
export function usePages<N extends PagedRoute>(
  name: N,
  input: RouteInput<N>,
  { enabled, keepPrevious }: Options = {},
): UseInfiniteQueryResult<InfiniteData<RouteAnswer<N>>> {
  const profile = useProfile();
  return useInfiniteQuery({
    queryKey: [name, input, "pages"],
    queryFn: ({ pageParam }) =>
      ask(profile, name, { ...input, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page as RouteAnswer<PagedRoute>).nextCursor,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** Gives a function that fetches again whatever is shown of some routes. */
export function useRefetch(): (...names: RouteName[]) => Promise<unknown> {
  const client = useQueryClient();
  return (...names) =>
    Promise.all(names.map((name) => fetchAgain(client, [name])));
}

/** Hears one type of the host's events while the component is mounted. */
export function useServerEvent<T extends EventType>(
  type: T,
  listener: (event: EventOf<T>) => unknown,
): void {
  const { events } = useProfile();
  const latest = useLatest(listener);
  useEffect(
    () => events.on(type, (event) => latest.current(event)),
    [events, type, latest],
  );
}
