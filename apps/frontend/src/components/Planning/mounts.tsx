import { usePathname } from "expo-router";
import { observer } from "mobx-react";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { CalendarStarIcon } from "phosphor-react-native/src/icons/CalendarStar";
import { ChartBarHorizontalIcon } from "phosphor-react-native/src/icons/ChartBarHorizontal";
import { NotebookIcon } from "phosphor-react-native/src/icons/Notebook";
import { useProfile } from "../../contexts/profile";
import { t as translate, useTranslation } from "../../i18n";
import { paths } from "../../paths";
import type { Unsent } from "../../stores/outbox/Unsent";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { Badge, Column, Divider, type MenuItem } from "../../ui";
import { SidebarRow } from "../Channels/SidebarRow";
import type { Chat } from "../Chat/Chat.types";
import { openServerEvents } from "../Events/EventList";
import { SharedEvent } from "../Events/SharedEvent";
import type { BodyProps } from "../Message/Body.types";
import { openNote } from "../Notes/NotePage";
import { openPollForm } from "../Polls/PollFormPage";
import { goTo } from "../Shell/goTo";

const CARD_WIDTH_PT = 440;

export function EventPart({ message: { eventId }, onMenu }: BodyProps) {
  if (!eventId) return null;
  return (
    <Column maxWidth={CARD_WIDTH_PT} py={1}>
      <SharedEvent eventId={eventId} onMenu={onMenu} />
    </Column>
  );
}

export function PlanningShortcuts({ server }: { server: JoinedServer }) {
  const { t } = useTranslation("planning");
  const profile = useProfile();
  return (
    <>
      <SidebarRow
        icon={CalendarStarIcon}
        name={t("events.title")}
        onPress={() => openServerEvents(server)}
      />
      <SidebarRow
        icon={NotebookIcon}
        name={t("notes.title")}
        onPress={() => openNote(profile, server)}
      />
      <Column px={2} py={1.5}>
        <Divider />
      </Column>
    </>
  );
}

export const CalendarShortcut = observer(function CalendarShortcut() {
  const { t } = useTranslation("planning");
  const count = useProfile().calendar.unanswered.length;
  return (
    <SidebarRow
      icon={CalendarBlankIcon}
      name={t("calendar.title")}
      selected={usePathname() === paths.calendar}
      onPress={() => goTo(paths.calendar)}
    >
      <Badge count={count} label={t("calendar.invitations", { count })} />
    </SidebarRow>
  );
});

export function pollEntry(chat: Chat): MenuItem {
  return {
    label: translate("planning:poll.title"),
    icon: ChartBarHorizontalIcon,
    onPress: () => openPollForm(chat),
  };
}

/** Words go back into the composer, and a poll back into its form. */
export async function editUnsent(chat: Chat, unsent: Unsent): Promise<void> {
  if (unsent.poll) openPollForm(chat, unsent);
  else await chat.editor.takeBack(unsent);
}
