import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Column } from "../base/Box";
import type { Intent } from "../theme/theme";
import { useTheme } from "../theme/useTheme";

export function Spinner({
  size = "small",
  color,
  label,
}: {
  size?: "small" | "large";
  color?: string;
  label?: string;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      size={size}
      color={color ?? colors.brand}
      aria-label={label ?? t("loading")}
    />
  );
}

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  intent?: Intent;
  height?: number;
}

export function ProgressBar({
  label,
  value,
  intent = "brand",
  height = 6,
}: ProgressBarProps) {
  const { colors, intents } = useTheme();
  const percent = value > 0 ? Math.min(value, 1) * 100 : 0;
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      self="stretch"
      radius="full"
      clip
      fill={colors.skeleton}
    >
      <Column
        width={`${percent}%`}
        minWidth={percent > 0 ? height : 0}
        height={height}
        radius="full"
        fill={intents[intent].fill}
      />
    </Column>
  );
}
