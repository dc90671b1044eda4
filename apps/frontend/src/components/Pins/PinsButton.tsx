import { isRefusal, LIMITS } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { PushPinIcon } from "phosphor-react-native/src/icons/PushPin";
import { PushPinSlashIcon } from "phosphor-react-native/src/icons/PushPinSlash";
import { useProfile } from "../../contexts/profile";
import { useAnswer, useServerEvent } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import {
  Column,
  EmptyState,
  ErrorState,
  IconButton,
  OfflineState,
  openSheet,
  SkeletonRows,
  Text,
  type Sheet,
} from "../../ui";
import { MessagePreview } from "../Message/MessagePreview";
import { goTo } from "../Shell/goTo";

interface Props {
  conversationId: string;
  /** Absent in direct conversations. */
  serverId?: string;
  mayPin: boolean;
}

const PinsPage = observer(function PinsPage({
  conversationId,
  serverId,
  mayPin,
  sheet,
}: Props & { sheet: Sheet }) {
  const { t } = useTranslation("chat");
  const { api, conversations } = useProfile();
  const { data, error, refetch, isFetchedAfterMount } = useAnswer("listPins", {
    conversationId,
  });
  useServerEvent(
    "message.update",
    ({ message }) => message.conversationId === conversationId && refetch(),
  );

  useServerEvent(
    "poll.update",
    ({ messageId }) =>
      data?.messages.some(({ id }) => id === messageId) && refetch(),
  );

  // An earlier answer may hold words that have since been deleted.
  if (!isFetchedAfterMount) return <SkeletonRows count={3} avatar={36} />;
  if (isRefusal(error, "offline")) return <OfflineState compact />;
  if (error || !data)
    return <ErrorState compact error={error} onRetry={refetch} />;
  if (data.messages.length === 0) {
    return (
      <EmptyState
        compact
        icon={PushPinIcon}
        title={t("pins.empty")}
        description={t(mayPin ? "pins.howTo" : "pins.whoCan")}
      />
    );
  }
  return (
    <Column gap={2}>
      {data.messages.map((message) => (
        <Column key={message.id} level="card" radius="lg" bordered>
          <MessagePreview
            message={conversations.courierFor({ serverId }).open(message)}
            onPress={() => {
              sheet.close();
              goTo(paths.message(message));
            }}
            actions={
              mayPin && (
                <IconButton
                  size="sm"
                  icon={PushPinSlashIcon}
                  label={t("actions.unpin")}
                  onPress={() =>
                    api.setPinned({ messageId: message.id, pinned: false })
                  }
                />
              )
            }
          />
        </Column>
      ))}
      <Text variant="caption" tone="muted" align="center">
        {t("pins.used", {
          used: data.messages.length,
          limit: LIMITS.pinsPerChannel,
        })}
      </Text>
    </Column>
  );
});

export function PinsButton(props: Props) {
  const { t } = useTranslation("chat");
  return (
    <IconButton
      icon={PushPinIcon}
      label={t("pins.title")}
      onPress={(anchor) =>
        openSheet({
          anchor,
          size: "tall",
          title: t("pins.title"),
          content: (sheet) => <PinsPage {...props} sheet={sheet} />,
        })
      }
    />
  );
}
