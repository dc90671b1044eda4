import type { RouteAnswer } from "@bandstand/protocol";
import type { UseQueryResult } from "@tanstack/react-query";
import { useAnswer, useRefetch, useServerEvent } from "../../hooks/useApi";

/** Follows changes made on any of the user's devices. */
export function useLinkedAccounts(): UseQueryResult<
  RouteAnswer<"listLinkedAccounts">
> {
  const refetch = useRefetch();
  useServerEvent("linked.update", () => refetch("listLinkedAccounts"));
  return useAnswer("listLinkedAccounts", {});
}
