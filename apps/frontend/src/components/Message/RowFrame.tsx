import { Keyboard } from "react-native";
import { useTranslation } from "../../i18n";
import { Tappable } from "../../ui";
import type { RowFrameProps } from "./RowFrame.types";

/** Opens a message's menu on a long press. */
export function RowFrame({ onMenu, children }: RowFrameProps) {
  const { t } = useTranslation("chat");
  return (
    <Tappable
      role="article"
      accessible={false}
      onPress={() => Keyboard.dismiss()}
      onMenu={onMenu}
    >
      {children}
      {/* A screen reader steps through the row's parts, so it needs a stop that opens the menu. */}
      <Tappable
        label={t("actions.more")}
        width={16}
        style={{ position: "absolute", top: 0, bottom: 0, end: 0 }}
        onPress={onMenu}
      />
    </Tappable>
  );
}
