import {
  ENTITLEMENTS,
  isRefusal,
  type RouteAnswer,
  type RouteInput,
} from "@bandstand/protocol";
import { router } from "expo-router";
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import { SparkleIcon } from "phosphor-react-native/src/icons/Sparkle";
import type { ReactNode } from "react";
import { useProfile } from "../../contexts/profile";
import { useAnswer } from "../../hooks/useApi";
import { describeError, useTranslation } from "../../i18n";
import { paths } from "../../paths";
import type { Profile } from "../../stores/Profile";
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  Icon,
  OfflineState,
  Row,
  Skeleton,
  SkeletonPulse,
  Text,
  type Sheet,
} from "../../ui";

const LINE_WIDTHS = ["92%", "100%", "60%"] as const;

export function mayUseAi({ account }: Profile): boolean {
  return ENTITLEMENTS[account?.plan ?? "free"].ai;
}

type Question = "translateMessage" | "summarise";

interface Props<Name extends Question> {
  ask: Name;
  input: RouteInput<Name>;
  sheet: Sheet;
  children: (answer: RouteAnswer<Name>) => ReactNode;
}

/** Asks the host's AI service, and draws every state but the answer itself. */
export function AiAnswer<Name extends Question>({
  ask,
  input,
  sheet,
  children,
}: Props<Name>) {
  const { t } = useTranslation("account");
  const enabled = mayUseAi(useProfile());
  const { data, error, refetch, isFetching } = useAnswer(ask, input, {
    enabled,
  });

  if (!enabled || isRefusal(error, "ai_needs_paid_plan")) {
    return (
      <EmptyState
        icon={LockKeyIcon}
        title={t("ai.locked")}
        description={t("ai.lockedHint")}
      >
        <Button
          look="tinted"
          label={t("ai.seePlans")}
          onPress={() => {
            sheet.close();
            router.navigate(paths.settings("plan"));
          }}
        />
      </EmptyState>
    );
  }
  // An earlier answer may rest on words that have since been edited or deleted.
  if (isFetching) {
    return (
      <SkeletonPulse>
        <Column gap={3} py={2}>
          {LINE_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} height={14} />
          ))}
        </Column>
      </SkeletonPulse>
    );
  }
  if (isRefusal(error, "offline")) return <OfflineState compact />;
  if (isRefusal(error, "ai_not_set_up", "ai_nothing_to_read"))
    return (
      <EmptyState compact icon={SparkleIcon} title={describeError(error)} />
    );
  if (error || !data)
    return <ErrorState compact error={error} onRetry={refetch} />;
  return (
    <>
      {children(data)}
      <Row gap={1.5}>
        <Icon glyph={SparkleIcon} size={14} tone="muted" />
        <Text flex variant="caption" tone="muted">
          {t("ai.caveat")}
        </Text>
      </Row>
    </>
  );
}
