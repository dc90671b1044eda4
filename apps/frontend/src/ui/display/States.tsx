import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "../../i18n";
import { Column, Row } from "../base/Box";
import { Icon, type Glyph } from "../base/Icon";
import { Text } from "../base/Text";
import { Button } from "../controls/Button";
import { withAlpha } from "../theme/contrast";
import type { Intent } from "../theme/theme";
import { useTheme } from "../theme/useTheme";

const LAMP_PT = 76;
const HALO_ALPHA = 0.06;

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  description?: string;
  intent?: Intent;
  /** A small icon and quiet words, for sheets and side panels. */
  compact?: boolean;
  /** Buttons that lead somewhere. */
  children?: ReactNode;
}

/** The icon glows like a lamp. */
function Lamp({ icon, intent }: { icon: Glyph; intent: Intent }) {
  const { intents } = useTheme();
  return (
    <Column
      p={3}
      radius="full"
      fill={withAlpha(intents[intent].fill, HALO_ALPHA)}
      style={{ marginBottom: 8 }}
    >
      <Column
        center
        width={LAMP_PT}
        height={LAMP_PT}
        tint={intent}
        radius="full"
      >
        <Icon glyph={icon} size={36} tone={intent} />
      </Column>
    </Column>
  );
}

export function EmptyState({
  icon,
  title,
  description,
  intent = "brand",
  compact,
  children,
}: EmptyStateProps) {
  return (
    <Column grow center px={compact ? 4 : 6} py={compact ? 6 : 10}>
      <Column align="center" gap={2} width="100%" maxWidth={400}>
        {compact ? (
          <Icon glyph={icon} size={28} tone="muted" />
        ) : (
          <Lamp icon={icon} intent={intent} />
        )}
        <Text
          role="heading"
          aria-level={2}
          variant={compact ? "label" : "title"}
          tone={compact ? "secondary" : "text"}
          align="center"
        >
          {title}
        </Text>
        {!!description && (
          <Text variant="small" tone="muted" align="center">
            {description}
          </Text>
        )}
        {!!children && (
          <Row wrap justify="center" gap={2} pt={3} width="100%">
            {children}
          </Row>
        )}
      </Column>
    </Column>
  );
}

export function ErrorState({
  error,
  title,
  onRetry,
  compact,
}: {
  error: unknown;
  title?: string;
  onRetry?: () => unknown;
  compact?: boolean;
}) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={WarningIcon}
      intent="danger"
      title={title ?? t("loadFailed")}
      description={describeError(error)}
      compact={compact}
    >
      {onRetry && (
        <Button
          look="tinted"
          intent="neutral"
          icon={ArrowClockwiseIcon}
          label={t("retry")}
          onPress={() => onRetry()}
        />
      )}
    </EmptyState>
  );
}

export function OfflineState({
  description,
  compact,
}: {
  description?: string;
  compact?: boolean;
}) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={WifiSlashIcon}
      intent="neutral"
      title={t("offline")}
      description={description ?? t("offlineHint")}
      compact={compact}
    />
  );
}
