import { useEffect, useRef } from "react";
import type { PaneProps } from "./Pane";

export function Pane({ isActive, isCovered, onEscape, children }: PaneProps) {
  const box = useRef<HTMLDivElement>(null);
  useEffect(() => {
    // A field inside, or a sheet above, may have taken the focus already.
    const isAdrift = document.activeElement?.matches(
      "body, [inert], [inert] *",
    );
    if (isActive && isAdrift) box.current?.focus({ preventScroll: true });
  }, [isActive]);

  return (
    <div
      ref={box}
      tabIndex={-1}
      inert={!isActive}
      onKeyDown={({ key }) => {
        if (key === "Escape") onEscape?.();
      }}
      aria-hidden={!isActive}
      style={{
        display: "flex",
        flexDirection: "column",
        flex: 1,
        minWidth: 0,
        minHeight: 0,
        visibility: isCovered ? "hidden" : undefined,
      }}
    >
      {children}
    </div>
  );
}
