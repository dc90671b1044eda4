import {
  useEffect,
  useRef,
  useState,
  type KeyboardEvent,
  type ReactNode,
} from "react";
import { Modal } from "react-native";
import type { ModalLayerProps } from "./layers";
import { useBrowserBack } from "./leaving";

const COVER = { position: "absolute", inset: 0 } as const;

/** Up and Down walk through a menu or a list of choices. */
function moveFocus(event: KeyboardEvent): void {
  const down = event.key === "ArrowDown";
  if (event.defaultPrevented || (!down && event.key !== "ArrowUp")) return;
  const items = [
    ...event.currentTarget.querySelectorAll<HTMLElement>(
      "[role=menuitem], [role=radio]",
    ),
  ].filter((item) => item.offsetParent);
  if (items.length === 0) return;
  event.preventDefault();
  const current = items.findIndex((item) => item === document.activeElement);
  items
    .at(down ? (current + 1) % items.length : Math.max(current, 0) - 1)
    ?.focus();
}

/** Modal keeps the focus inside and answers Escape. */
export function ModalLayer({
  label,
  frontmost,
  onBack,
  onPressOutside,
  children,
}: ModalLayerProps) {
  useBrowserBack(frontmost, onBack);

  // Modal forgets the opener when a field inside takes the focus first.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (
        opener instanceof HTMLElement &&
        document.activeElement === document.body
      )
        opener.focus();
    },
    [opener],
  );

  // Lifting the finger that opened this with a long press must not click in it.
  const pressedHere = useRef(false);

  return (
    <Modal transparent aria-label={label} onRequestClose={onBack}>
      <div
        style={COVER}
        onKeyDown={moveFocus}
        onPointerDownCapture={() => (pressedHere.current = true)}
        onClickCapture={(event) => {
          if (event.detail > 0 && !pressedHere.current) event.stopPropagation();
        }}
      >
        <div
          style={COVER}
          onClick={({ detail: clicks }) => {
            // A double click on what opened this ends here.
            if (clicks < 2) onPressOutside();
          }}
          onContextMenu={(event) => {
            event.preventDefault();
            if (pressedHere.current) onPressOutside();
          }}
        />
        {children}
      </div>
    </Modal>
  );
}

const raise = (layer: HTMLDivElement | null): void => layer?.showPopover();

/** The browser's top layer, which is above every modal. */
export function TopLayer({ children }: { children: ReactNode }) {
  return (
    <div
      ref={raise}
      popover="manual"
      aria-live="polite"
      style={{
        width: "100%",
        height: 0,
        margin: 0,
        padding: 0,
        border: 0,
        overflow: "visible",
      }}
    >
      {children}
    </div>
  );
}
