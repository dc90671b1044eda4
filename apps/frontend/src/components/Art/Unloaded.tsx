import { isRefusal } from "@bandstand/protocol";
import type { ReactNode } from "react";
import { ErrorState, OfflineState, SkeletonRows } from "../../ui";

const SKELETON_ROWS = 4;

interface Props {
  query: { error: unknown; refetch: () => unknown };
  compact?: boolean;
  /** A skeleton of another shape than rows. */
  children?: ReactNode;
}

/** Stands in for a list that has not arrived, and says why. */
export function Unloaded({
  query: { error, refetch },
  compact,
  children,
}: Props) {
  if (!error) return children ?? <SkeletonRows count={SKELETON_ROWS} />;
  if (isRefusal(error, "offline")) return <OfflineState compact={compact} />;
  return <ErrorState error={error} onRetry={refetch} compact={compact} />;
}
