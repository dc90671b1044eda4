import { useState, type ReactNode } from "react";
import { Platform, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";
import { Column, keyProps, useTheme } from "../../ui";

const HANDLE_PT = 7;
const KEY_STEP_PT = 16;
// React Native's types list only the cursors that phones have.
const RESIZE_CURSOR = Platform.select<object>({
  web: { cursor: "col-resize" },
}) as ViewStyle | undefined;

interface Props {
  label: string;
  /** The side that has the handle. */
  edge: "start" | "end";
  width: number;
  min: number;
  max: number;
  /** What a double click goes back to. */
  usual: number;
  onResize: (width: number) => void;
  children: ReactNode;
}

export function ResizableColumn({
  label,
  edge,
  width,
  min,
  max,
  usual,
  onResize,
  children,
}: Props) {
  const { colors, intents, rtl } = useTheme();
  const [dragged, setDragged] = useState<number>();
  const [isHovered, setIsHovered] = useState(false);
  const outwards = (edge === "end") === rtl ? -1 : 1;
  const movedBy = (x: number) =>
    Math.round(clamp(width + x * outwards, min, max));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .activeCursor("col-resize")
      .onUpdate(({ translationX }) => setDragged(movedBy(translationX)))
      .onEnd(({ translationX }) => onResize(movedBy(translationX)))
      .onFinalize(() => setDragged(undefined)),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .onEnd(() => onResize(usual)),
  );
  const isLit = isHovered || dragged !== undefined;

  return (
    <Column width={dragged ?? width} style={{ zIndex: 1 }}>
      {children}
      <GestureDetector gesture={gesture}>
        <Column
          role="separator"
          tabIndex={0}
          aria-label={label}
          aria-orientation="vertical"
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={width}
          collapsable={false}
          width={HANDLE_PT}
          height="100%"
          style={{ position: "absolute", [edge]: -Math.ceil(HANDLE_PT / 2) }}
          onPointerEnter={() => setIsHovered(true)}
          onPointerLeave={() => setIsHovered(false)}
          {...keyProps({
            ArrowLeft: () => onResize(movedBy(-KEY_STEP_PT)),
            ArrowRight: () => onResize(movedBy(KEY_STEP_PT)),
          })}
        >
          <Column flex align="center" style={RESIZE_CURSOR}>
            <Column
              flex
              width={isLit ? 3 : 1}
              fill={isLit ? intents.brand.fill : colors.border}
            />
          </Column>
        </Column>
      </GestureDetector>
    </Column>
  );
}
