import type { PlannedEvent } from "@bandstand/protocol";
import { shownOccurrence } from "@bandstand/protocol/schedule";
import { observer } from "mobx-react";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { Column, Tappable, Text, type PressHandler } from "../../ui";
import { EventButtons } from "./EventButtons";
import { EventSummary, Fact } from "./EventSummary";
import { useMinute } from "./useEvents";

const WhoIsGoing = observer(function WhoIsGoing({
  event,
}: {
  event: PlannedEvent;
}) {
  const { t } = useTranslation("planning");
  const { people } = useProfile();
  const known = event.goingIds.flatMap(
    (id) => people.get(id, event.serverId ?? undefined)?.name ?? [],
  );
  if (known.length === 0 || event.cancelledAt) return null;
  const names = known.join(t("rsvp.betweenNames"));
  const count = event.counts.going - known.length;
  return (
    <Fact
      icon={UsersIcon}
      text={count > 0 ? t("rsvp.andMore", { names, count }) : names}
    />
  );
});

export function EventCard({
  event,
  onOpen,
  onMenu,
}: {
  event: PlannedEvent;
  onOpen: PressHandler;
  onMenu?: PressHandler;
}) {
  const when = shownOccurrence(event, useMinute());
  return (
    <Column
      level="card"
      radius="lg"
      bordered
      clip
      role="group"
      aria-label={event.title}
    >
      <Tappable p={3} gap={2} onPress={onOpen} onMenu={onMenu}>
        <EventSummary event={event} when={when}>
          <WhoIsGoing event={event} />
        </EventSummary>
        {!!event.description && (
          <Text variant="small" tone="muted" lines={2}>
            {event.description}
          </Text>
        )}
      </Tappable>
      <EventButtons isCard event={event} when={when} />
    </Column>
  );
}
