import { createContext, use } from "react";
import type { LENT } from "./StudioScreen.web";

export const LentContext = createContext<typeof LENT | undefined>(undefined);

/** The larger parts that the studio has in common with other screens. */
export function useLent(): typeof LENT {
  const lent = use(LentContext);
  if (!lent) throw new Error("useLent needs the studio's screen above it");
  return lent;
}
