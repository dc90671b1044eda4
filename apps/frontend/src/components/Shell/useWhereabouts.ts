import { createContext, use } from "react";
import type { Whereabouts } from "../../stores/Whereabouts";

export const WhereaboutsContext = createContext<Whereabouts | undefined>(
  undefined,
);

export function useWhereabouts(): Whereabouts {
  const whereabouts = use(WhereaboutsContext);
  if (!whereabouts) throw new Error("useWhereabouts needs a signed-in route");
  return whereabouts;
}
