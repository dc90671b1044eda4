import { useEffect, useRef } from "react";
import { useTheme } from "../theme/useTheme";
import { placeBeside } from "./anchor";
import { Column } from "./Box";
import { Text } from "./Text";

const DELAY_MS = 450;
const SIDE_GAP_PT = 10;

/** Names its parent from the browser's top layer, where nothing can clip it. */
export function Tooltip({ text, beside }: { text: string; beside?: boolean }) {
  const { colors, rtl } = useTheme();
  const ref = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const tip = ref.current;
    const control = tip?.parentElement;
    if (!tip || !control) return;
    const timer = setTimeout(() => {
      // A control leaves the page a moment before its effects are cleaned up.
      if (!tip.isConnected) return;
      tip.showPopover();
      const size = tip.getBoundingClientRect();
      const { x, y, width, height } = control.getBoundingClientRect();
      const centred = {
        x: x + (width - size.width) / 2,
        y,
        width: size.width,
        height,
      };
      const { left, top } = beside
        ? {
            left: rtl ? x - size.width - SIDE_GAP_PT : x + width + SIDE_GAP_PT,
            top: y + (height - size.height) / 2,
          }
        : placeBeside(centred, size, {
            width: innerWidth,
            height: innerHeight,
          });
      tip.style.inset = `${top}px auto auto ${left}px`;
    }, DELAY_MS);
    const hide = () => {
      clearTimeout(timer);
      tip.hidden = true;
    };
    control.addEventListener("pointerdown", hide);
    return () => {
      clearTimeout(timer);
      control.removeEventListener("pointerdown", hide);
    };
  }, [beside, rtl]);

  return (
    <div
      ref={ref}
      popover="manual"
      aria-hidden
      style={{
        margin: 0,
        padding: 0,
        border: 0,
        background: "none",
        pointerEvents: "none",
      }}
    >
      <Column fill={colors.text} radius="sm" px={2} py={1} maxWidth={260}>
        <Text variant="caption" weight="medium" color={colors.surface}>
          {text}
        </Text>
      </Column>
    </div>
  );
}
