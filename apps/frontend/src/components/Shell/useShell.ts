import { createContext, use, type ReactNode } from "react";

/** The panels: a list, the centre and a side slot. Phones show one at a time. */
export interface Shell {
  /** False while swiped away, or under a screen such as Settings. */
  isCentreVisible: boolean;
  isSideVisible: boolean;
  areMembersVisible: boolean;
  showList: () => void;
  showCentre: () => void;
  toggleMembers: () => void;
  /** Covers the thread or members, until it is closed or the server changes. */
  openSide: (content: ReactNode) => void;
  /** Closes whatever the side slot is showing. */
  closeSide: () => void;
}

export const ShellContext = createContext<Shell | undefined>(undefined);

export function useShell(): Shell {
  const shell = use(ShellContext);
  if (!shell) throw new Error("useShell needs the shell above it");
  return shell;
}
