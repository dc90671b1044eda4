import { GestureDetector } from "react-native-gesture-handler";
import { Column } from "../../ui";
import type { SwipeAreaProps } from "./SwipeArea";

function scrollsSideways(target: EventTarget): boolean {
  return (
    target instanceof Element &&
    target.scrollWidth > target.clientWidth &&
    /auto|scroll/.test(getComputedStyle(target).overflowX)
  );
}

/**
 * `touch-action` stops at each scrolling list, inside which the browser would take
 * every drag for itself. This keeps the sideways ones, unless something there scrolls that way.
 */
function keepSidewaysDrags(area: HTMLDivElement): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  let start: Touch | undefined;
  let isOurs: boolean | undefined;

  const begin = ({ touches }: TouchEvent) => {
    start = touches[0];
    isOurs = touches.length > 1 ? false : undefined;
  };
  const move = (event: TouchEvent) => {
    const now = event.touches[0];
    if (!start || !now) return;
    isOurs ??=
      Math.abs(now.clientX - start.clientX) >
        Math.abs(now.clientY - start.clientY) &&
      !event.composedPath().some(scrollsSideways);
    if (isOurs && event.cancelable) event.preventDefault();
  };
  area.addEventListener("touchstart", begin, { signal, passive: true });
  area.addEventListener("touchmove", move, { signal, passive: false });
  return () => listening.abort();
}

export function SwipeArea({ gesture, children }: SwipeAreaProps) {
  return (
    // Unlike "hidden", "clip" cannot be scrolled by focusing a field in a moving panel.
    <div
      ref={keepSidewaysDrags}
      style={{ display: "flex", flex: 1, overflow: "clip" }}
    >
      <GestureDetector
        gesture={gesture}
        touchAction="manipulation"
        userSelect="auto"
      >
        <Column flex>{children}</Column>
      </GestureDetector>
    </div>
  );
}
