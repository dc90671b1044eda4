import { Refusal } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { describeError, useTranslation } from "../../i18n";
import type { Unsent } from "../../stores/outbox/Unsent";
import { Button, Column, Icon, Row, Text } from "../../ui";
import type { Chat } from "../Chat/Chat.types";
import { useIsBefore } from "../Chat/useTime";
import { discardUnsent } from "./menus";

/** An ordinary send is over sooner than this, and its row should not grow and shrink meanwhile. */
const QUIET_FOR_MS = 1000;

export const UnsentStatus = observer(function UnsentStatus({
  chat,
  unsent,
}: {
  chat: Chat;
  unsent: Unsent;
}) {
  const { t } = useTranslation(["chat", "common"]);
  const { link, outbox } = chat.profile;
  const { failure } = unsent;
  const isFresh = useIsBefore(Date.parse(unsent.createdAt) + QUIET_FOR_MS);

  if (!failure) {
    if (isFresh && !link.isOffline) return null;
    return (
      <Row gap={1}>
        <Icon glyph={ClockIcon} size={14} tone="muted" />
        <Text variant="caption" tone="muted">
          {t(link.isOffline ? "unsent.waiting" : "unsent.pending")}
        </Text>
      </Row>
    );
  }

  const reason =
    failure.code === "offline"
      ? t("unsent.noAnswer")
      : describeError(Refusal.from(failure));
  const button = { size: "sm", look: "bare", intent: "neutral" } as const;
  return (
    <Column>
      <Row role="alert" gap={1}>
        <Icon glyph={WarningCircleIcon} size={16} tone="danger" />
        <Text variant="small" tone="danger">
          {t("unsent.failed", { reason })}
        </Text>
      </Row>
      <Row wrap style={{ marginStart: -4 }}>
        <Button
          {...button}
          look="tinted"
          label={t("unsent.retry")}
          onPress={() => outbox.retry(unsent)}
        />
        {!!unsent.body && (
          <Button
            {...button}
            label={t("common:edit")}
            onPress={() => chat.editor.takeBack(unsent)}
          />
        )}
        <Button
          {...button}
          label={t("unsent.discard")}
          onPress={() => discardUnsent(chat, unsent)}
        />
      </Row>
    </Column>
  );
});
