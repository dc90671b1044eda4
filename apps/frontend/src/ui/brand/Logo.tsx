import { useTranslation } from "react-i18next";
import { Path, Svg } from "react-native-svg";
import { Row } from "../base/Box";
import { Text } from "../base/Text";
import { useTheme } from "../theme/useTheme";
import { MARK_PATH, MARK_SIDE } from "./mark";

export function Logo({
  size = 48,
  color,
  wordmark,
}: {
  size?: number;
  color?: string;
  wordmark?: boolean;
}) {
  const { t } = useTranslation();
  const { intents, textScale } = useTheme();
  return (
    <Row accessible role="img" aria-label={t("appName")} gap={size / 16}>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIDE} ${MARK_SIDE}`}>
        <Path d={MARK_PATH} fill={color ?? intents.brand.fill} />
      </Svg>
      {wordmark && (
        <Text
          variant="heading"
          size={(size * 0.62) / textScale}
          allowFontScaling={false}
        >
          {t("appName")}
        </Text>
      )}
    </Row>
  );
}
