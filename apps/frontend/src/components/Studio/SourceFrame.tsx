import { useRef, type KeyboardEvent, type PointerEvent } from "react";
import { useTranslation } from "../../i18n";
import {
  moved,
  resized,
  type Corner,
  type Rect,
  type Source,
} from "../../stores/studio/desktop/scenes";
import { useTheme } from "../../ui";

const HANDLE_PT = 10;
const GRIP_PT = 28;
const KEY_STEP = 0.01;
const ARROWS: Record<string, [number, number]> = {
  ArrowLeft: [-KEY_STEP, 0],
  ArrowRight: [KEY_STEP, 0],
  ArrowUp: [0, -KEY_STEP],
  ArrowDown: [0, KEY_STEP],
};
const LAST_CORNER = { isTop: false, isLeft: false };
const CORNERS: Corner[] = [true, false].flatMap((isTop) =>
  [true, false].map((isLeft) => ({ isTop, isLeft })),
);

const percent = (share: number) => `${share * 100}%`;

interface Props {
  source: Source;
  isSelected: boolean;
  onSelect: () => void;
  onChange: (rect: Rect) => void;
}

/** Lies over a source in the program view. It moves by its body and resizes by its corners. */
export function SourceFrame({
  source: { name, rect },
  isSelected,
  onSelect,
  onChange,
}: Props) {
  const { t } = useTranslation("studio");
  const { onMedia, mediaScrim } = useTheme().colors;
  const drag = useRef<{ from: Rect; x: number; y: number; corner?: Corner }>(
    undefined,
  );

  const grab = (event: PointerEvent, corner?: Corner) => {
    if (event.button !== 0) return;
    event.stopPropagation();
    event.currentTarget.setPointerCapture(event.pointerId);
    drag.current = { from: rect, x: event.clientX, y: event.clientY, corner };
    onSelect();
  };
  const pull = ({ clientX, clientY, currentTarget }: PointerEvent) => {
    const stage = currentTarget.parentElement;
    if (!drag.current || !stage) return;
    const { from, x, y, corner } = drag.current;
    const dx = (clientX - x) / stage.clientWidth;
    const dy = (clientY - y) / stage.clientHeight;
    onChange(corner ? resized(from, corner, dx, dy) : moved(from, dx, dy));
  };
  const nudge = (event: KeyboardEvent) => {
    const step = ARROWS[event.key];
    if (!step) return;
    event.preventDefault();
    onChange(
      event.shiftKey
        ? resized(rect, LAST_CORNER, ...step)
        : moved(rect, ...step),
    );
  };

  return (
    <div
      role="group"
      tabIndex={0}
      aria-label={t("sources.frame", { name })}
      onFocus={onSelect}
      onKeyDown={nudge}
      onPointerDown={(event) => grab(event)}
      onPointerMove={pull}
      onLostPointerCapture={() => (drag.current = undefined)}
      style={{
        // The picture has no reading direction, so these are left and top in every language.
        position: "absolute",
        left: percent(rect.x),
        top: percent(rect.y),
        width: percent(rect.width),
        height: percent(rect.height),
        boxShadow: isSelected
          ? `inset 0 0 0 2px ${onMedia}, inset 0 0 0 3px ${mediaScrim}`
          : undefined,
        cursor: "move",
        touchAction: "none",
        userSelect: "none",
      }}
    >
      {isSelected &&
        CORNERS.map((corner, index) => {
          const place = {
            position: "absolute",
            [corner.isLeft ? "left" : "right"]: 0,
            [corner.isTop ? "top" : "bottom"]: 0,
          } as const;
          const cursor =
            corner.isLeft === corner.isTop ? "nwse-resize" : "nesw-resize";
          return (
            <div
              key={index}
              onPointerDown={(event) => grab(event, corner)}
              style={{
                ...place,
                width: GRIP_PT,
                height: GRIP_PT,
                maxWidth: "35%",
                maxHeight: "35%",
                zIndex: 1,
                cursor,
              }}
            >
              <div
                style={{
                  ...place,
                  width: HANDLE_PT,
                  height: HANDLE_PT,
                  background: onMedia,
                  boxShadow: `0 0 0 1px ${mediaScrim}`,
                }}
              />
            </div>
          );
        })}
    </div>
  );
}
