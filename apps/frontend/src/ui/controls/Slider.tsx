import { useState, type ReactNode } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Column, Row } from "../base/Box";
import { keyProps } from "../base/pointer";
import { TARGET_PT } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";

const THUMB_PT = 24;
const TRACK_PT = 4;
const DRAG_START_PT = 4;

interface SliderProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  /** Called once when a drag, tap or key press ends. */
  onCommit?: (value: number) => void;
  min: number;
  max: number;
  step: number;
  /** How the value is spoken, such as "120%". */
  valueText?: string;
  /** Drawn in place of the track and thumb, such as a waveform. */
  children?: ReactNode;
}

export function Slider({
  label,
  value,
  onChange,
  onCommit,
  min,
  max,
  step,
  valueText,
  children,
}: SliderProps) {
  const { colors, intents, rtl } = useTheme();
  const [width, setWidth] = useState(0);

  const move = (raw: number): number => {
    // Rounding again drops the dust that fractional steps leave.
    const stepped = Number(
      (min + Math.round((raw - min) / step) * step).toFixed(6),
    );
    const next = Math.min(max, Math.max(min, stepped));
    if (next !== value) onChange(next);
    return next;
  };
  const commit = (raw: number): void => {
    const next = move(raw);
    onCommit?.(next);
  };
  const valueAt = (x: number): number => {
    const thumb = children ? 0 : THUMB_PT;
    const along = (x - thumb / 2) / (width - thumb);
    return min + (rtl ? 1 - along : along) * (max - min);
  };
  const more = () => commit(value + step);
  const less = () => commit(value - step);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_START_PT, DRAG_START_PT])
      .onUpdate(({ x }) => move(valueAt(x)))
      .onEnd(({ x }) => commit(valueAt(x))),
    Gesture.Tap()
      .runOnJS(true)
      .onEnd(({ x }) => commit(valueAt(x))),
  );
  const percent = ((value - min) / (max - min)) * 100;

  return (
    <Column
      accessible
      role="slider"
      tabIndex={0}
      radius="md"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      // Phones take whole numbers only.
      aria-valuenow={Math.round(percent)}
      aria-valuetext={valueText ?? String(value)}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === "increment" ? more() : less()
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      {...keyProps({
        ArrowUp: more,
        ArrowDown: less,
        ArrowRight: rtl ? less : more,
        ArrowLeft: rtl ? more : less,
        Home: () => commit(min),
        End: () => commit(max),
      })}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Row
          height={TARGET_PT}
          collapsable={false}
          style={{ cursor: "pointer" }}
        >
          {children ?? (
            <>
              <Column
                flex={percent}
                height={TRACK_PT}
                radius="full"
                fill={intents.brand.fill}
              />
              <Column
                width={THUMB_PT}
                height={THUMB_PT}
                radius="full"
                fill={intents.brand.fill}
              />
              <Column
                flex={100 - percent}
                height={TRACK_PT}
                radius="full"
                fill={colors.outline}
              />
            </>
          )}
        </Row>
      </GestureDetector>
    </Column>
  );
}
