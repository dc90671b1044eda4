import { shownOccurrence } from "@bandstand/protocol/schedule";
import { observer } from "mobx-react";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { CalendarXIcon } from "phosphor-react-native/src/icons/CalendarX";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import { useProfile } from "../../contexts/profile";
import { t as translate, useTranslation } from "../../i18n";
import {
  EmptyState,
  ListGroup,
  ListRow,
  type PageOptions,
  type Sheet,
} from "../../ui";
import { Unloaded } from "../Lists/Unloaded";
import { Markdown } from "../Markdown/Markdown";
import { eventActions } from "./eventActions";
import { EventButtons } from "./EventButtons";
import { describeReminder } from "./EventFormPage";
import { EventSkeleton } from "./EventSkeleton";
import { EventSummary, Fact } from "./EventSummary";
import { Guests } from "./Guests";
import { useEvent, useMinute } from "./useEvents";

const EventPage = observer(function EventPage({
  eventId,
  from,
  sheet,
}: {
  eventId: string;
  from: number | undefined;
  sheet: Sheet;
}) {
  const { t } = useTranslation(["planning", "common"]);
  const profile = useProfile();
  const { event, isGone, query } = useEvent(eventId);
  const now = useMinute();
  if (!event) {
    return isGone ? (
      <EmptyState compact icon={CalendarXIcon} title={t("event.gone")} />
    ) : (
      <Unloaded compact query={query}>
        <EventSkeleton />
      </Unloaded>
    );
  }

  const when = shownOccurrence(event, from ?? now);
  const server = profile.servers.get(event.serverId ?? undefined);
  const name = profile.people.get(event.creatorId, server?.id)?.name;
  return (
    <>
      <EventSummary event={event} when={when}>
        {event.reminderMinutes !== null && !event.cancelledAt && (
          <Fact
            icon={BellIcon}
            text={t("common:labelled", {
              label: t("reminder.title"),
              value: describeReminder(event.reminderMinutes),
            })}
          />
        )}
        {!!name && (
          <Fact
            icon={UserIcon}
            text={
              server
                ? t("event.byIn", { name, server: server.info.name })
                : t("event.by", { name })
            }
          />
        )}
      </EventSummary>
      {!!event.description && (
        <Markdown body={event.description} serverId={server?.id} />
      )}
      <EventButtons event={event} when={when} />
      <Guests event={event} />
      <ListGroup>
        {eventActions(profile, event, when.start, sheet).map((action) => (
          <ListRow key={action.title} {...action} />
        ))}
      </ListGroup>
    </>
  );
});

/** Shows the first occurrence that has not ended by `from`, or by now. */
export function eventPage(eventId: string, from?: number): PageOptions {
  return {
    title: translate("planning:event.title"),
    content: (sheet) => (
      <EventPage eventId={eventId} from={from} sheet={sheet} />
    ),
  };
}
