import { fromAbsolute, toCalendarDate } from "@internationalized/date";
import { router, useLocalSearchParams } from "expo-router";
import { observer } from "mobx-react";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { ConfettiIcon } from "phosphor-react-native/src/icons/Confetti";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useEffect, useState } from "react";
import { useProfile } from "../../contexts/profile";
import { ownZone, useTranslation } from "../../i18n";
import {
  Button,
  Fab,
  Header,
  IconButton,
  Notice,
  openSheet,
  Screen,
  Tabs,
  useIsWide,
} from "../../ui";
import { openFriendEvents } from "../Events/EventList";
import { eventPage } from "../Events/EventPage";
import { useMinute } from "../Events/useEvents";
import { ListPending } from "../Lists/ListPending";
import { useShell } from "../Shell/useShell";
import { AgendaView } from "./AgendaView";
import { openEntryForm } from "./EntryFormPage";
import { openFeed } from "./FeedPage";
import { MonthView } from "./MonthView";

/** A notification leads here with its event in the address. */
function useNamedEvent(): void {
  const { event } = useLocalSearchParams<{ event?: string }>();
  useEffect(() => {
    if (!event) return;
    openSheet(eventPage(event));
    router.setParams({ event: undefined });
  }, [event]);
}

export const CalendarScreen = observer(function CalendarScreen() {
  const { t } = useTranslation("planning");
  const { calendar } = useProfile();
  const { showList } = useShell();
  const wide = useIsWide();
  const today = toCalendarDate(fromAbsolute(useMinute(), ownZone()));
  const [chosen, setChosen] = useState(today);
  const [view, setView] = useState<"month" | "agenda">("month");
  const invitations = calendar.unanswered.length;
  useNamedEvent();

  const FriendsButton = wide ? Button : IconButton;
  const views = {
    month: <MonthView chosen={chosen} today={today} onChoose={setChosen} />,
    agenda: <AgendaView today={today} />,
  };
  return (
    <Screen
      edges={["bottom"]}
      header={
        <Header
          title={t("calendar.title")}
          icon={CalendarBlankIcon}
          onBack={wide ? undefined : showList}
          actions={
            <>
              <FriendsButton
                look="bare"
                intent="neutral"
                icon={ConfettiIcon}
                label={t("events.withFriends")}
                onPress={openFriendEvents}
              />
              <IconButton
                icon={ExportIcon}
                label={t("feed.title")}
                onPress={openFeed}
              />
            </>
          }
        />
      }
    >
      {invitations > 0 && (
        <Notice
          banner
          intent="brand"
          icon={ConfettiIcon}
          text={t("calendar.invitations", { count: invitations })}
          action={{ label: t("calendar.answer"), onPress: openFriendEvents }}
        />
      )}
      <Tabs
        label={t("calendar.title")}
        value={view}
        onChange={setView}
        options={[
          { value: "month", label: t("calendar.month") },
          { value: "agenda", label: t("calendar.agenda") },
        ]}
      />
      {calendar.list.isLoaded ? (
        views[view]
      ) : (
        <ListPending list={calendar.list} />
      )}
      <Fab
        icon={PlusIcon}
        label={t("entry.new")}
        onPress={() => openEntryForm(view === "month" ? chosen : today)}
      />
    </Screen>
  );
});
