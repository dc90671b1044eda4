import type { ReactNode } from "react";

const STYLE = { display: "flex", overflow: "auto hidden" };

/** The panels leave a sideways drag to whatever the browser can scroll that way. */
export function Sideways({ children }: { children: ReactNode }) {
  return (
    <div dir="ltr" tabIndex={0} style={STYLE}>
      {children}
    </div>
  );
}
