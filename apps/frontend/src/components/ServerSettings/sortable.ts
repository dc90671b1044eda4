import { lazy } from "react";
import type Sortable from "react-native-sortables";

// A large library, which only those who arrange a server need.
const load = async () => (await import("react-native-sortables")).default;

export const SortableGrid = lazy(async () => ({
  default: (await load()).Grid,
})) as typeof Sortable.Grid;

export const SortableHandle = lazy(async () => ({
  default: (await load()).Handle,
}));
