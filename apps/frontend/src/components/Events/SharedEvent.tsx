import { observer } from "mobx-react";
import { useTranslation } from "../../i18n";
import { Notice, openSheet, type PressHandler } from "../../ui";
import { Unloaded } from "../Lists/Unloaded";
import { EventCard } from "./EventCard";
import { eventPage } from "./EventPage";
import { EventSkeleton } from "./EventSkeleton";
import { useEvent } from "./useEvents";

/** The card in a message. */
export const SharedEvent = observer(function SharedEvent({
  eventId,
  onMenu,
}: {
  eventId: string;
  onMenu: PressHandler | undefined;
}) {
  const { t } = useTranslation("planning");
  const { event, isGone, query } = useEvent(eventId);
  if (event)
    return (
      <EventCard
        event={event}
        onMenu={onMenu}
        onOpen={() => openSheet(eventPage(eventId))}
      />
    );
  if (isGone) return <Notice intent="neutral" text={t("event.gone")} />;
  return (
    <Unloaded compact query={query}>
      <EventSkeleton />
    </Unloaded>
  );
});
