import { usePathname } from "expo-router";
import { observer } from "mobx-react";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { CalendarStarIcon } from "phosphor-react-native/src/icons/CalendarStar";
import { ChartBarHorizontalIcon } from "phosphor-react-native/src/icons/ChartBarHorizontal";
import { NotebookIcon } from "phosphor-react-native/src/icons/Notebook";
import { lazy, Suspense } from "react";
import { useProfile } from "../../contexts/profile";
import { t as translate, useTranslation } from "../../i18n";
import { paths } from "../../paths";
import type { Unsent } from "../../stores/outbox/Unsent";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { Badge, Column, Divider, SkeletonRows, type MenuItem } from "../../ui";
import { SidebarRow } from "../Channels/SidebarRow";
import type { Chat } from "../Chat/Chat.types";
import { EventSkeleton } from "../Events/EventSkeleton";
import type { BodyProps } from "../Message/Body.types";
import { goTo } from "../Shell/goTo";

const CARD_WIDTH_PT = 440;

/** One chunk holds these screens with their date, recurrence and difference libraries. */
const loadScreens = () => import("./screens");

const Calendar = lazy(async () => ({
  default: (await loadScreens()).CalendarScreen,
}));
const SharedEvent = lazy(async () => ({
  default: (await loadScreens()).SharedEvent,
}));

export function CalendarRoute() {
  return (
    <Suspense fallback={<SkeletonRows />}>
      <Calendar />
    </Suspense>
  );
}

export function EventPart({ message: { eventId }, onMenu }: BodyProps) {
  if (!eventId) return null;
  return (
    <Column maxWidth={CARD_WIDTH_PT} py={1}>
      <Suspense fallback={<EventSkeleton />}>
        <SharedEvent eventId={eventId} onMenu={onMenu} />
      </Suspense>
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
        onPress={async () => (await loadScreens()).openServerEvents(server)}
      />
      <SidebarRow
        icon={NotebookIcon}
        name={t("notes.title")}
        onPress={async () => (await loadScreens()).openNote(profile, server)}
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
    onPress: async () => (await loadScreens()).openPollForm(chat),
  };
}

/** Words go back into the composer, and a poll back into its form. */
export async function editUnsent(chat: Chat, unsent: Unsent): Promise<void> {
  if (unsent.poll) (await loadScreens()).openPollForm(chat, unsent);
  else await chat.editor.takeBack(unsent);
}
