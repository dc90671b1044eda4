import { observer } from "mobx-react";
import type { ComponentProps } from "react";
import { useProfile } from "../../contexts/profile";
import type { Mirror } from "../../stores/dms/Mirror";
import { OfflineState } from "../../ui";
import { Unloaded } from "./Unloaded";

export type Looks = Pick<ComponentProps<typeof Unloaded>, "compact" | "rows">;

/** Stands where a list will be, until the cache or the host has given it. */
export const ListPending = observer(function ListPending({
  list,
  compact = true,
  rows,
}: Looks & { list: Pick<Mirror<unknown>, "error" | "refresh"> }) {
  const { link } = useProfile();
  if (link.isOffline) return <OfflineState compact={compact} />;
  const query = { error: list.error, refetch: () => list.refresh() };
  return <Unloaded query={query} compact={compact} rows={rows} />;
});
