import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import type { Mirror } from "../../stores/dms/Mirror";
import { ErrorState, OfflineState, SkeletonRows } from "../../ui";

/** Stands where a list will be, until the cache or the host has given it. */
export const ListPending = observer(function ListPending({
  list,
}: {
  list: Pick<Mirror<unknown>, "error" | "refresh">;
}) {
  const { link } = useProfile();
  if (link.isOffline) return <OfflineState compact />;
  if (!list.error) return <SkeletonRows count={4} />;
  return (
    <ErrorState compact error={list.error} onRetry={() => list.refresh()} />
  );
});
