import { useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import {
  BackHandler,
  Platform,
  StyleSheet,
  useWindowDimensions,
} from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useLatest } from "../../hooks/useLatest";
import { useTheme } from "../../ui";
import { DockedList } from "./DockedList";
import { Pane } from "./Pane";
import { PANELS, type PanelName } from "./place";
import { SwipeArea } from "./SwipeArea";
import { useSwipe } from "./useSwipe";

interface Props extends Record<PanelName | "rail" | "dock", ReactNode> {
  panel: PanelName;
  last: PanelName;
  onSlide: (panel: PanelName) => void;
}

/** Android's Back goes from the side to the centre to the list, and then leaves the app. */
function useBackThroughPanels({ panel, onSlide }: Props): void {
  const goBack = useLatest(() => {
    const previous = PANELS[PANELS.indexOf(panel) - 1];
    if (previous) onSlide(previous);
    else BackHandler.exitApp();
    return true;
  });
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return;
      const listener = BackHandler.addEventListener("hardwareBackPress", () =>
        goBack.current(),
      );
      return () => listener.remove();
    }, [goBack]),
  );
}

/** The phone's frame: the centre slides with the finger, and uncovers a panel that stays still. */
export function SwipeFrame(props: Props) {
  const { panel, last, onSlide, rail, list, dock, centre, side } = props;
  const { colors, rtl, shadow } = useTheme();
  const { width } = useWindowDimensions();
  const stride = rtl ? width : -width;
  const { gesture, position, motion } = useSwipe({
    panel,
    last,
    stride,
    onSlide,
  });
  useBackThroughPanels(props);

  // The side is mounted only when needed, and what was closed stays until it is covered.
  const [shownSide, setShownSide] = useState<ReactNode>();
  const leavingSide = motion === "settling" ? shownSide : undefined;
  const dueSide =
    panel === "side" || motion === "dragging" ? side : leavingSide;
  if (dueSide !== shownSide) setShownSide(dueSide);

  const sideStyle = useAnimatedStyle(() => ({
    opacity: position.get() > 1 ? 1 : 0,
  }));
  const centreStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - 1) * stride }],
  }));
  const layer = (name: PanelName) => [
    StyleSheet.absoluteFill,
    { pointerEvents: name === panel ? "auto" : "none" } as const,
    name !== "list" && { backgroundColor: colors.surface },
  ];
  const pane = (name: PanelName) => ({
    isActive: name === panel,
    isCovered: name !== panel && motion === "resting",
  });

  return (
    <SwipeArea gesture={gesture}>
      <Animated.View style={layer("list")}>
        <Pane {...pane("list")}>
          <DockedList rail={rail} list={list} dock={dock} away={position} />
        </Pane>
      </Animated.View>
      <Animated.View style={[layer("side"), sideStyle]}>
        <Pane {...pane("side")}>{shownSide}</Pane>
      </Animated.View>
      <Animated.View
        style={[
          layer("centre"),
          motion !== "resting" && { boxShadow: shadow },
          centreStyle,
        ]}
      >
        <Pane {...pane("centre")}>{centre}</Pane>
      </Animated.View>
    </SwipeArea>
  );
}
