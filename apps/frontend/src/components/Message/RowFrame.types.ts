import type { ReactNode } from "react";
import type { Anchor } from "../../ui";

export interface RowFrameProps {
  onMenu: (anchor: Anchor) => void;
  /** Shown while a mouse or the keyboard's focus is on the row. */
  toolbar?: (rowWidth: number) => ReactNode;
  children: ReactNode;
}
