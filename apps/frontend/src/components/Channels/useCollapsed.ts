import { useQuery, useQueryClient } from "@tanstack/react-query";
import { z } from "zod";
import { useProfile } from "../../contexts/profile";
import { toggled } from "./toggled";

const idsSchema = z.array(z.string());

/** The categories folded away on this device. Undefined until they have been read. */
export function useCollapsed(
  serverId: string,
): [string[] | undefined, (categoryId: string) => Promise<void>] {
  const shelf = useProfile().shelf("collapsed", idsSchema);
  const client = useQueryClient();
  const queryKey = ["collapsed", serverId];
  const { data, isPending } = useQuery({
    queryKey,
    queryFn: async () => (await shelf.get(serverId)) ?? [],
    staleTime: "static",
    networkMode: "always",
  });
  const ids = data ?? [];

  const toggle = (categoryId: string) => {
    const next = toggled(ids, categoryId);
    client.setQueryData(queryKey, next);
    return shelf.put(serverId, next);
  };
  return [isPending ? undefined : ids, toggle];
}
