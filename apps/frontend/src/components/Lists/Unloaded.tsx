import { isRefusal } from "@bandstand/protocol";
import type { ReactNode } from "react";
import { ErrorState, OfflineState, SkeletonRows } from "../../ui";

interface Props {
  query: { error: unknown; refetch: () => unknown };
  compact?: boolean;
  rows?: number;
  /** A skeleton of another shape than rows. */
  children?: ReactNode;
}

/** Stands in for an answer that has not arrived, and says why. */
export function Unloaded({
  query: { error, refetch },
  compact,
  rows = 4,
  children,
}: Props) {
  if (!error) return children ?? <SkeletonRows count={rows} />;
  if (isRefusal(error, "offline")) return <OfflineState compact={compact} />;
  return <ErrorState error={error} onRetry={refetch} compact={compact} />;
}
