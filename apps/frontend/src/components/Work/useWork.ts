import type { RouteAnswer, RouteName } from "@bandstand/protocol";
import type { UseQueryResult } from "@tanstack/react-query";
import { useAnswer, useServerEvent } from "../../hooks/useApi";
import { useLiveRefetch } from "../Lists/useLiveRefetch";

/** Keeps what is shown of a route current as work changes. */
export function useWorkUpdates(name: RouteName): void {
  useServerEvent("work.update", useLiveRefetch(name));
}

export function useIntegrations(): UseQueryResult<
  RouteAnswer<"listIntegrations">
> {
  useWorkUpdates("listIntegrations");
  return useAnswer("listIntegrations", {});
}
