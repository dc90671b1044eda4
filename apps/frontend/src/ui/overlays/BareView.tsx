import { StyleSheet, View } from "react-native";
import { ModalLayer } from "./layers";
import { Part } from "./PageBody";
import type { OpenSheet } from "./sheets";

/** A sheet with no panel, such as a picture viewer. */
export function BareView({
  sheet,
  frontmost,
}: {
  sheet: OpenSheet;
  frontmost: boolean;
}) {
  const { title, label, content } = sheet.first;
  return (
    <ModalLayer
      label={title ?? label}
      frontmost={frontmost}
      onBack={sheet.close}
      onPressOutside={sheet.close}
    >
      <View style={StyleSheet.absoluteFill}>
        <Part draw={content} sheet={sheet} />
      </View>
    </ModalLayer>
  );
}
