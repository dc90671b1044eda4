import { observer } from "mobx-react";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { css } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../base/Icon";
import { Tappable } from "../base/Tappable";
import { Text } from "../base/Text";
import { INTENT_GLYPHS } from "../display/Notice";
import { useTheme } from "../theme/useTheme";
import { TopLayer } from "./layers";
import { SwipeAway } from "./SwipeAway";
import { dismissToast, toasts, type Toast } from "./toast";

const ENTER_MS = 180;
const MIN_SHOWN_MS = 3500;
const READING_MS_PER_CHARACTER = 80;
/** Toasts hang below the header, so that its buttons stay in reach. */
const TOP_PT = 60;

const DROP = css.keyframes({
  from: { opacity: 0, transform: [{ translateY: -12 }] },
});
const DRAIN = css.keyframes({ from: { width: "100%" }, to: { width: "0%" } });

function ToastCard({ shown }: { shown: Toast }) {
  const { intents, reducedMotion } = useTheme();
  const { intent, text } = shown;
  const duration = Math.max(
    MIN_SHOWN_MS,
    text.length * READING_MS_PER_CHARACTER,
  );
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(shown), duration);
    return () => clearTimeout(timer);
  }, [shown, duration]);

  return (
    <Animated.View
      role={intent === "danger" ? "alert" : "status"}
      style={{
        maxWidth: 420,
        animationName: DROP,
        animationDuration: reducedMotion ? 0 : ENTER_MS,
      }}
    >
      <Tappable
        row
        gap={2.5}
        px={4}
        py={3.5}
        level="floating"
        radius="lg"
        bordered
        shadow
        clip
        onPress={() => {
          dismissToast(shown);
          return shown.onPress?.();
        }}
      >
        <Icon glyph={INTENT_GLYPHS[intent]} tone={intent} />
        <Text variant="label">{text}</Text>
        {!reducedMotion && (
          <View style={styles.countdown}>
            <Animated.View
              style={{
                width: 0,
                height: 3,
                backgroundColor: intents[intent].fill,
                animationName: DRAIN,
                animationDuration: duration,
                animationTimingFunction: "linear",
              }}
            />
          </View>
        )}
      </Tappable>
    </Animated.View>
  );
}

export const Toasts = observer(function Toasts() {
  const insets = useSafeAreaInsets();
  return (
    <TopLayer>
      <View style={[styles.stack, { top: insets.top + TOP_PT }]}>
        {toasts.map((shown) => (
          <SwipeAway key={shown.id} onAway={() => dismissToast(shown)}>
            <ToastCard shown={shown} />
          </SwipeAway>
        ))}
      </View>
    </TopLayer>
  );
});

const styles = StyleSheet.create({
  stack: {
    position: "absolute",
    start: 16,
    end: 16,
    gap: 8,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  countdown: { position: "absolute", start: 0, end: 0, bottom: 0 },
});
