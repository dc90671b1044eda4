import { isRefusal } from "@bandstand/protocol";
import { ErrorState, OfflineState, SkeletonRows } from "../../ui";

const SKELETON_ROWS = 4;

interface Props {
  query: { error: unknown; refetch: () => unknown };
  compact?: boolean;
}

/** Stands in for a list that has not arrived, and says why. */
export function Unloaded({ query: { error, refetch }, compact }: Props) {
  if (!error) return <SkeletonRows count={SKELETON_ROWS} />;
  if (isRefusal(error, "offline")) return <OfflineState compact={compact} />;
  return <ErrorState error={error} onRetry={refetch} compact={compact} />;
}
