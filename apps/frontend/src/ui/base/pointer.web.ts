import type { KeyboardEvent, MouseEvent } from "react";
import type { Anchor } from "./anchor";

/** The pressed control, or the pointer when a long press has outlived its event. */
export function anchorOf(event?: {
  currentTarget: unknown;
  nativeEvent: { pageX?: number; pageY?: number } | undefined;
}): Anchor {
  const { pageX, pageY = 0 } = event?.nativeEvent ?? {};
  const control =
    pageX === undefined ? document.activeElement : event?.currentTarget;
  if (!(control instanceof Element)) return { x: pageX ?? 0, y: pageY };
  const { x, y, width, height } = control.getBoundingClientRect();
  return { x, y, width, height };
}

export function rightClickProps(open: (anchor: Anchor) => void): object {
  return {
    onContextMenu(event: MouseEvent) {
      // A held finger raises this too, after the long press has answered it.
      if (event.defaultPrevented) return;
      event.preventDefault();
      open({ x: event.clientX, y: event.clientY });
    },
  };
}

export function keyProps(actions: Record<string, () => void>): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      const action = actions[event.key];
      if (!action || event.target !== event.currentTarget) return;
      event.preventDefault();
      action();
    },
  };
}
