import type { QueryClient, QueryKey } from "@tanstack/react-query";

/** Invalidating alone waits for a first fetch that is under way, whose answer may be from before the change. */
export async function fetchAgain(
  client: QueryClient,
  queryKey?: QueryKey,
): Promise<void> {
  await client.cancelQueries({ queryKey });
  await client.invalidateQueries({ queryKey });
}
