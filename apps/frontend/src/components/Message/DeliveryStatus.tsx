import { Refusal, type RefusalData } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useState } from "react";
import { describeError, useTranslation } from "../../i18n";
import type { Unsent } from "../../stores/outbox/Unsent";
import { Button, Column, Icon, Row, Text, type Glyph } from "../../ui";
import type { Chat } from "../Chat/Chat.types";
import { editUnsent } from "../Planning/mounts";
import { useIsBefore } from "../Chat/useTime";
import { discardUnsent } from "./menus";

/** An ordinary send is over sooner than this, and its row should not grow and shrink meanwhile. */
const QUIET_FOR_MS = 1000;

function Mark({ glyph, text }: { glyph: Glyph; text: string }) {
  return (
    <Row gap={1}>
      <Icon glyph={glyph} size={14} tone="muted" />
      <Text variant="caption" tone="muted">
        {text}
      </Text>
    </Row>
  );
}

function Failure({
  chat,
  unsent,
  failure,
}: {
  chat: Chat;
  unsent: Unsent;
  failure: RefusalData;
}) {
  const { t } = useTranslation(["chat", "common"]);
  const { outbox } = chat.profile;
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
            onPress={() => editUnsent(chat, unsent)}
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
}

/** Says that a message is pending or has failed. One that had to wait then says that it was sent. */
export const DeliveryStatus = observer(function DeliveryStatus({
  chat,
  unsent,
}: {
  chat: Chat;
  unsent: Unsent | undefined;
}) {
  const { t } = useTranslation("chat");
  const { isOffline } = chat.profile.link;
  const isFresh = useIsBefore(
    unsent ? Date.parse(unsent.createdAt) + QUIET_FOR_MS : 0,
  );
  const [hasWaited, setWaited] = useState(false);
  if (unsent && !hasWaited && (isOffline || !isFresh)) setWaited(true);

  if (unsent?.failure)
    return <Failure chat={chat} unsent={unsent} failure={unsent.failure} />;
  if (!hasWaited) return null;
  if (!unsent) return <Mark glyph={CheckIcon} text={t("unsent.sent")} />;
  return (
    <Mark
      glyph={ClockIcon}
      text={t(isOffline ? "unsent.waiting" : "unsent.pending")}
    />
  );
});
