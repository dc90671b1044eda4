import { useState, type MouseEvent, type PointerEvent } from "react";
import { Pressable } from "react-native";
import { useTheme } from "../../ui";
import type { RowFrameProps } from "./RowFrame.types";

const LONG_PRESS_MS = 350;
const HAS_TOUCH = navigator.maxTouchPoints > 0;

/** Over a link or a selection, the browser's own menu is the useful one. */
function wantsBrowserMenu({ target }: MouseEvent): boolean {
  if (!(target instanceof Element)) return false;
  const selection = getSelection();
  const isSelected =
    !!selection?.toString() && selection.containsNode(target, true);
  return isSelected || target.closest("a") !== null;
}

/** A finger holds for the menu. A mouse gets a toolbar and a right click, and can select text. */
export function RowFrame({ onMenu, toolbar, children }: RowFrameProps) {
  const { colors, wide } = useTheme();
  const [isTouched, setTouched] = useState(false);
  const [isHovered, setHovered] = useState(false);
  const [isFocused, setFocused] = useState(false);
  const [width, setWidth] = useState(0);
  const isActive = isHovered || isFocused;
  const hover = ({ pointerType, currentTarget }: PointerEvent) => {
    if (isHovered || pointerType !== "mouse") return;
    setWidth(currentTarget.clientWidth);
    setHovered(true);
  };

  return (
    <div
      role="article"
      tabIndex={HAS_TOUCH ? undefined : 0}
      style={{
        position: "relative",
        background: isActive ? colors.hover : undefined,
        userSelect: isTouched ? "none" : "text",
        WebkitUserSelect: isTouched ? "none" : "text",
      }}
      onPointerEnter={({ pointerType }) =>
        setTouched(HAS_TOUCH && pointerType !== "mouse")
      }
      // Not on entering, or each row that scrolls past a resting mouse would build a toolbar.
      onPointerMove={hover}
      onPointerDown={hover}
      onPointerLeave={() => setHovered(false)}
      onFocus={({ target, currentTarget }) => {
        setWidth(currentTarget.clientWidth);
        setFocused(target.matches(":focus-visible"));
      }}
      onBlur={({ currentTarget, relatedTarget }) => {
        if (!currentTarget.contains(relatedTarget)) setFocused(false);
      }}
      onContextMenu={(event) => {
        if (event.defaultPrevented || wantsBrowserMenu(event)) return;
        event.preventDefault();
        if (!isTouched) onMenu({ x: event.clientX, y: event.clientY });
      }}
    >
      {HAS_TOUCH ? (
        <Pressable
          delayLongPress={LONG_PRESS_MS}
          onLongPress={
            isHovered
              ? undefined
              : ({ nativeEvent }) =>
                  onMenu({ x: nativeEvent.pageX, y: nativeEvent.pageY })
          }
          style={({ pressed }) => ({
            cursor: "auto",
            backgroundColor: pressed && isTouched ? colors.pressed : undefined,
          })}
        >
          {children}
        </Pressable>
      ) : (
        children
      )}
      {isActive && wide && toolbar?.(width)}
    </div>
  );
}
