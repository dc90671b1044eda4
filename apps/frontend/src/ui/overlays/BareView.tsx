import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { EXIT_MS } from "../theme/metrics";
import { ModalLayer } from "./layers";
import { Part } from "./PageBody";
import type { OpenSheet } from "./sheets";
import { useExit } from "./useExit";

/** A sheet with no panel, such as a picture viewer. */
export function BareView({
  sheet,
  frontmost,
}: {
  sheet: OpenSheet;
  frontmost: boolean;
}) {
  const { title, label, content } = sheet.first;
  const exit = useExit("fade", EXIT_MS);
  return (
    <ModalLayer
      label={title ?? label}
      frontmost={frontmost}
      onBack={sheet.close}
      onPressOutside={sheet.close}
    >
      <Animated.View {...exit} style={StyleSheet.absoluteFill}>
        <Part draw={content} sheet={sheet} />
      </Animated.View>
    </ModalLayer>
  );
}
