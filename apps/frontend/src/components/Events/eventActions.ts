import { newId } from "@bandstand/client";
import { isUpcoming, type PlannedEvent } from "@bandstand/protocol";
import { CalendarXIcon } from "phosphor-react-native/src/icons/CalendarX";
import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { ShareFatIcon } from "phosphor-react-native/src/icons/ShareFat";
import { t } from "../../i18n";
import { saveFile, shareFile } from "../../platform/saveFile";
import type { Profile } from "../../stores/Profile";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  confirm,
  openChoices,
  toast,
  type ListRowProps,
  type Sheet,
} from "../../ui";
import { channelIcon } from "../Channels/channelIcons";
import { formatShortDay } from "../Planning/when";
import { eventFormPage } from "./EventFormPage";

const FILE_NAME_LENGTH = 60;

/** On a phone this is the share sheet, which offers both the calendar apps and the files. */
async function download(
  { api, id, services }: Profile,
  event: PlannedEvent,
): Promise<void> {
  const { ics } = await api.exportEvent({ eventId: event.id });
  const words = event.title
    .slice(0, FILE_NAME_LENGTH)
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  const mime = "text/calendar";
  const { uri } = await services.files.scratch.write(
    `${id}/events/${newId(services.randomBytes)}`,
    [new TextEncoder().encode(ics)],
    mime,
  );
  await (shareFile ?? saveFile)(
    { name: `${words?.join("-") ?? "event"}.ics`, mime, kind: "file" },
    uri,
  );
}

function shareAction(
  { link, services }: Profile,
  server: JoinedServer,
  eventId: string,
): ListRowProps | false {
  const channels = server.channels.filter(
    (channel) => channel.type === "text" && server.can("send", channel),
  );
  const title = t("planning:event.share");
  return (
    channels.length > 0 && {
      title,
      icon: ShareFatIcon,
      onPress: (anchor) =>
        openChoices({
          anchor,
          label: title,
          value: undefined,
          options: channels.map((value) => ({
            value: value.id,
            label: value.name,
            icon: channelIcon(value),
          })),
          onChange: async (conversationId) => {
            const id = newId(services.randomBytes);
            await link.request({
              type: "message.send",
              id,
              conversationId,
              body: "",
              eventId,
            });
            toast.success(
              t("planning:event.shared", {
                channel: server.channelOf(conversationId)?.name,
              }),
            );
          },
        }),
    }
  );
}

/** With a start, cancels just that date of a series. */
function cancelAction(
  { api }: Profile,
  event: PlannedEvent,
  start?: number,
): ListRowProps {
  const title = start
    ? t("planning:event.cancelDate", { day: formatShortDay(start) })
    : t("planning:event.cancel");
  return {
    title,
    icon: start ? CalendarXIcon : ProhibitIcon,
    danger: true,
    onPress: async () => {
      const isSure = await confirm({
        title: t("planning:event.cancelQuestion", { title: event.title }),
        message: t(
          `planning:event.${start ? "cancelDateWarning" : "cancelWarning"}`,
        ),
        confirmLabel: title,
        cancelLabel: t("planning:event.keep"),
        danger: true,
      });
      const startsAt = start ? new Date(start).toISOString() : undefined;
      if (isSure) await api.cancelEvent({ eventId: event.id, startsAt });
    },
  };
}

/** What the user may do with an event, shown at the occurrence with this start. */
export function eventActions(
  profile: Profile,
  event: PlannedEvent,
  start: number,
  sheet: Sheet,
): ListRowProps[] {
  const server = profile.servers.get(event.serverId ?? undefined);
  const isOn = isUpcoming(event, profile.services.clock.now());
  const organises =
    !event.cancelledAt &&
    (event.creatorId === profile.userId || !!server?.can("manageChannels"));
  return [
    isOn && !!server && shareAction(profile, server, event.id),
    {
      title: t("planning:event.download"),
      icon: DownloadSimpleIcon,
      onPress: () => download(profile, event),
    },
    organises && {
      title: t("planning:event.edit"),
      icon: PencilSimpleIcon,
      onPress: () => sheet.push(eventFormPage(event.serverId, event)),
    },
    organises && !!event.repeat && cancelAction(profile, event, start),
    organises && isOn && cancelAction(profile, event),
  ].filter((action) => action !== false);
}
