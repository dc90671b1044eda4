import { useState, type ReactNode } from "react";
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column, RADII, Row, Surface, useTheme } from "../../ui";
import { useReanimatedKeyboardAnimation } from "../../ui/dragged";

const DOCK_WIDTH_PT = 420;

interface Props extends Record<"rail" | "list" | "dock", ReactNode> {
  /** Rises from 0 to 1 as the centre covers this panel. */
  away?: SharedValue<number>;
}

/** The rail and the list, with the dock floating across the foot of both. */
export function DockedList({ rail, list, dock, away }: Props) {
  const { wide, colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { progress: keyboard } = useReanimatedKeyboardAnimation();
  const [dockHeight, setDockHeight] = useState(0);
  const sinking = useAnimatedStyle(() => {
    const gone = Math.min(1, Math.max(away?.get() ?? 0, keyboard.get()));
    return {
      opacity: 1 - gone,
      transform: [{ translateY: gone * dockHeight }],
    };
  });
  const clearOfDock = { paddingBottom: dockHeight };
  const edge = { borderStartWidth: 1, borderColor: colors.border };
  const corner = { borderTopWidth: 1, borderTopStartRadius: RADII.lg };

  return (
    <Row flex align="stretch" level="page">
      <Column style={clearOfDock}>{rail}</Column>
      <Surface flex clip style={[clearOfDock, edge, !wide && corner]}>
        {list}
      </Surface>
      <Animated.View
        onLayout={({ nativeEvent }) => setDockHeight(nativeEvent.layout.height)}
        style={[{ position: "absolute", bottom: 0, width: "100%" }, sinking]}
      >
        <Column
          align="center"
          px={wide ? 2 : 4}
          style={{ paddingBottom: Math.max(bottom, wide ? 8 : 12) }}
        >
          <Column
            level="floating"
            radius={wide ? "lg" : "xl"}
            bordered
            shadow={!wide}
            width="100%"
            maxWidth={wide ? undefined : DOCK_WIDTH_PT}
          >
            {dock}
          </Column>
        </Column>
      </Animated.View>
    </Row>
  );
}
