import { isUpcoming, type PlannedEvent } from "@bandstand/protocol";
import { shownOccurrence } from "@bandstand/protocol/schedule";
import { FlashList } from "@shopify/flash-list";
import { observer } from "mobx-react";
import { CalendarStarIcon } from "phosphor-react-native/src/icons/CalendarStar";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useProfile } from "../../contexts/profile";
import { t as translate, useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  Button,
  Column,
  EmptyState,
  openSheet,
  Text,
  type Sheet,
} from "../../ui";
import { ListPending } from "../Lists/ListPending";
import { Unloaded } from "../Lists/Unloaded";
import { EventCard } from "./EventCard";
import { eventFormPage } from "./EventFormPage";
import { eventPage } from "./EventPage";
import { EventSkeleton } from "./EventSkeleton";
import { useMinute, useServerEvents } from "./useEvents";

function EventList({
  events,
  emptyHint,
  sheet,
}: {
  events: PlannedEvent[];
  emptyHint: string;
  sheet: Sheet;
}) {
  const { t } = useTranslation("planning");
  const now = useMinute();
  const soonestFirst = events
    .filter((event) => isUpcoming(event, now))
    .map((event) => ({ event, ...shownOccurrence(event, now) }))
    .sort((a, b) => a.start - b.start || (a.event.id < b.event.id ? -1 : 1));
  if (soonestFirst.length === 0) {
    return (
      <EmptyState
        icon={CalendarStarIcon}
        title={t("events.empty")}
        description={emptyHint}
      />
    );
  }
  return (
    <FlashList
      data={soonestFirst}
      keyExtractor={({ event }) => event.id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: { event } }) => (
        <Column px={4} py={1.5}>
          <EventCard
            event={event}
            onOpen={() => sheet.push(eventPage(event.id))}
          />
        </Column>
      )}
    />
  );
}

function ServerEvents({ serverId, sheet }: { serverId: string; sheet: Sheet }) {
  const { t } = useTranslation("planning");
  const query = useServerEvents(serverId);
  if (query.data)
    return (
      <EventList
        events={query.data.events}
        emptyHint={t("events.emptyHint")}
        sheet={sheet}
      />
    );
  return (
    <Unloaded compact query={query}>
      <Column px={4} gap={3}>
        <EventSkeleton />
        <EventSkeleton />
      </Column>
    </Unloaded>
  );
}

const FriendEvents = observer(function FriendEvents({
  sheet,
}: {
  sheet: Sheet;
}) {
  const { t } = useTranslation("planning");
  const { calendar } = useProfile();
  if (!calendar.list.isLoaded) return <ListPending list={calendar.list} />;
  return (
    <EventList
      events={calendar.withFriends}
      emptyHint={t("events.friendsHint")}
      sheet={sheet}
    />
  );
});

function CreateButton({
  serverId,
  sheet,
}: {
  serverId: string | null;
  sheet: Sheet;
}) {
  const { t } = useTranslation("planning");
  return (
    <Button
      icon={PlusIcon}
      label={t("event.create")}
      onPress={() => sheet.push(eventFormPage(serverId))}
    />
  );
}

export function openServerEvents(server: JoinedServer): void {
  openSheet({
    title: translate("planning:events.title"),
    subtitle: server.info.name,
    size: "tall",
    scroll: false,
    content: (sheet) => <ServerEvents serverId={server.id} sheet={sheet} />,
    footer: (sheet) =>
      server.can("send") ? (
        <CreateButton serverId={server.id} sheet={sheet} />
      ) : (
        <Text variant="small" tone="muted" align="center">
          {translate("planning:events.readOnly")}
        </Text>
      ),
  });
}

export function openFriendEvents(): void {
  openSheet({
    title: translate("planning:events.withFriends"),
    size: "tall",
    scroll: false,
    content: (sheet) => <FriendEvents sheet={sheet} />,
    footer: (sheet) => <CreateButton serverId={null} sheet={sheet} />,
  });
}
