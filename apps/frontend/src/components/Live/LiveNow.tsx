import type { StreamCard } from "@bandstand/protocol";
import { router } from "expo-router";
import { observer } from "mobx-react";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { ScrollView } from "react-native";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import {
  Avatar,
  Column,
  EmptyState,
  openSheet,
  Row,
  Tappable,
  Text,
  useTheme,
} from "../../ui";
import { SidebarRow } from "../Channels/SidebarRow";
import { LiveMark } from "./LiveMark";
import { StreamSummary } from "./StreamSummary";

const AVATAR_PT = 48;
const TILE_PT = 76;

const Details = observer(function Details({ userId }: { userId: string }) {
  const { t } = useTranslation("live");
  const card = useProfile().live.friends.find((one) => one.userId === userId);
  return card ? (
    <StreamSummary card={card} />
  ) : (
    <EmptyState compact icon={BroadcastIcon} title={t("now.over")} />
  );
});

const Friend = observer(function Friend({
  card: { userId, title },
}: {
  card: StreamCard;
}) {
  const { t } = useTranslation("live");
  const { intents, textScale } = useTheme();
  const { name = "", avatarUri } = useProfile().people.get(userId) ?? {};
  return (
    <Tappable
      align="center"
      p={1}
      width={TILE_PT * textScale}
      radius="lg"
      label={t("now.friend", { name, title })}
      tooltip={title}
      onPress={(anchor) =>
        openSheet({
          title: name,
          anchor,
          content: () => <Details userId={userId} />,
        })
      }
    >
      <Column
        p={0.5}
        radius="full"
        style={{
          borderWidth: 2,
          borderColor: intents.danger.fill,
          marginBottom: -12,
        }}
      >
        <Avatar id={userId} name={name} uri={avatarUri} size={AVATAR_PT} />
      </Column>
      <LiveMark state="live" />
      <Column pt={1} maxWidth="100%">
        <Text variant="caption" tone="secondary" lines={1}>
          {name}
        </Text>
      </Column>
    </Tappable>
  );
});

export function GoLiveRow() {
  const { t } = useTranslation("live");
  return (
    <Column px={2}>
      <SidebarRow
        name={t("title")}
        icon={BroadcastIcon}
        onPress={() => router.navigate(paths.goLive)}
      />
    </Column>
  );
}

/** The strip of friends who are streaming. */
export const LiveNow = observer(function LiveNow() {
  const { t } = useTranslation("live");
  const { friends } = useProfile().live;
  if (friends.length === 0) return null;
  return (
    <Column role="group" aria-label={t("now.title")} pt={3} gap={1}>
      <Column px={4}>
        <Text variant="overline" tone="muted" role="heading" aria-level={2}>
          {t("now.title")}
        </Text>
      </Column>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row px={2} align="start">
          {friends.map((card) => (
            <Friend key={card.userId} card={card} />
          ))}
        </Row>
      </ScrollView>
    </Column>
  );
});
