import { useTranslation } from "../../i18n";
import { Column, Row, Text, useTheme } from "../../ui";

const STEPS = ["account", "profile"] as const;

export function Steps({ current }: { current: (typeof STEPS)[number] }) {
  const { t } = useTranslation("auth");
  const { colors, intents } = useTheme();
  const reached = STEPS.indexOf(current);
  return (
    <Row
      accessible
      role="img"
      aria-label={t("steps.progress", {
        step: reached + 1,
        steps: STEPS.length,
      })}
      align="start"
      gap={2}
    >
      {STEPS.map((step, index) => (
        <Column key={step} flex gap={1.5}>
          <Text
            variant="caption"
            align="center"
            weight={step === current ? "semibold" : "regular"}
            tone={step === current ? "text" : "muted"}
          >
            {t(`steps.${step}`)}
          </Text>
          <Column
            height={3}
            radius="full"
            fill={index <= reached ? intents.brand.fill : colors.skeleton}
          />
        </Column>
      ))}
    </Row>
  );
}
