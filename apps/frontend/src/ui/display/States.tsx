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
import type { Intent } from "../theme/theme";
import { useTheme } from "../theme/useTheme";

const ARCH_PT = 84;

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

/** The icon stands in one of the pavilion's arches. */
function Arch({ icon, intent }: { icon: Glyph; intent: Intent }) {
  const { intents } = useTheme();
  return (
    <Column align="center" gap={1} pb={2}>
      <Column
        center
        pt={2}
        width={ARCH_PT}
        height={ARCH_PT + 4}
        tint={intent}
        radius="sm"
        style={{
          borderTopLeftRadius: ARCH_PT / 2,
          borderTopRightRadius: ARCH_PT / 2,
        }}
      >
        <Icon glyph={icon} size={38} tone={intent} />
      </Column>
      <Column
        width={ARCH_PT + 20}
        height={4}
        radius="full"
        fill={intents[intent].fill}
      />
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
          <Arch icon={icon} intent={intent} />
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
