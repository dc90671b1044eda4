import { useIsFocused } from "expo-router";
import { Platform } from "react-native";
import { formatNumber, useTranslation } from "../../i18n";

interface Props {
  /** From the particular to the general. */
  parts: (string | undefined)[];
  /** How many messages are waiting for the user. */
  count?: number;
}

/** Names the tab or window on PC, while its screen is in front. */
export function DocumentTitle({ parts, count = 0 }: Props) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  if (Platform.OS !== "web" || !isFocused) return null;
  const name = [...parts, t("appName")].filter(Boolean).join(" · ");
  return <title>{count > 0 ? `(${formatNumber(count)}) ${name}` : name}</title>;
}
