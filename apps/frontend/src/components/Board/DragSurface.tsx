import { observer } from "mobx-react";
import { useCallback, useEffect, useMemo, type ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import {
  Gesture,
  GestureDetector,
  PointerType,
} from "react-native-gesture-handler";
import { attempt, Column, feel, useTheme } from "../../ui";
import { useBoard } from "./boardContext";
import { openCardMenu, openLaneMenu } from "./boardMenus";
import { CardSummary } from "./CardTile";
import { dragGesture, guardSurface } from "./dragGesture";
import type { Point } from "./geometry";
import { LaneTitle } from "./LaneView";

const HOLD_MS = 300;
const TILT = "2deg";

/** Frames are measured from the left in every language, so they are placed by translation. */
function placedAt({ x, y }: Point, rotate = "0deg"): ViewStyle {
  return {
    position: "absolute",
    transform: [{ translateX: x }, { translateY: y }, { rotate }],
  };
}

/** What is being carried, and the line where it will land. Only this draws as the pointer moves. */
const Carried = observer(function Carried() {
  const { intents, rtl, reducedMotion } = useTheme();
  const { held, pointer, target } = useBoard().drag;
  if (!held) return null;

  const { frame, grip, card, lane } = held;
  const corner = {
    x: frame.x + pointer.x - grip.x,
    y: frame.y + pointer.y - grip.y,
  };
  return (
    <Column
      aria-hidden
      clip
      align={rtl ? "end" : "start"}
      style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}
    >
      {target && (
        <Column
          radius="full"
          fill={intents.brand.fill}
          width={target.mark.width}
          height={target.mark.height}
          style={placedAt(target.mark)}
        />
      )}
      <Column
        testID="carried"
        level="floating"
        radius="lg"
        bordered
        shadow
        width={frame.width}
        style={[
          placedAt(corner, reducedMotion ? undefined : TILT),
          { borderColor: intents.brand.fill, opacity: 0.92 },
        ]}
      >
        {card ? <CardSummary card={card} /> : <LaneTitle lane={lane} />}
      </Column>
    </Column>
  );
});

/**
 * One gesture serves the whole board. A card's own would end when its row is
 * recycled, which happens as soon as a drag scrolls the lane.
 */
export function DragSurface({ children }: { children: ReactNode }) {
  const { board, drag, editable } = useBoard();

  const gesture = useMemo(() => {
    const makePan = () =>
      Gesture.Pan()
        .runOnJS(true)
        .enabled(editable)
        .maxPointers(1)
        .onBegin((point) => drag.touch(point))
        .onStart(() => {
          drag.lift();
          if (drag.held) feel("hold");
        })
        .onUpdate((point) => drag.moveTo(point))
        .onEnd(({ absoluteX: x, absoluteY: y, pointerType }, released) => {
          const { held, target } = drag;
          if (released && target) void attempt(() => drag.drop());
          drag.end();
          // Held and let go on the spot: that was a long press.
          if (!released || !held || target) return;
          if (pointerType === PointerType.MOUSE) return;
          if (held.card) openCardMenu(board, held.card.id, { x, y });
          else openLaneMenu(board, held.lane, { x, y });
        });
    return dragGesture(makePan, HOLD_MS, drag);
  }, [board, drag, editable]);

  const holdSurface = useCallback(
    (view: View | null) => {
      drag.layout.holdSurface(view);
      if (view) guardSurface(view, drag);
    },
    [drag],
  );
  useEffect(() => () => drag.end(), [drag, editable]);

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View ref={holdSurface} collapsable={false} style={{ flex: 1 }}>
        {children}
        <Carried />
      </View>
    </GestureDetector>
  );
}
