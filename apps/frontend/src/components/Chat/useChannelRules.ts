import {
  mayDeleteOthersMessages,
  permissionsOf,
  type Channel,
} from "@bandstand/protocol";
import { formatDateTime, useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import type { ChatRules } from "./Chat.types";
import { useIsBefore } from "./useTime";

/** What the reader may do in a channel and its threads. Call it in an observer. */
export function useChannelRules(
  server: JoinedServer,
  channel: Channel,
): ChatRules {
  const { t } = useTranslation("chat");
  const { timeoutUntil } = server.me;
  const freeAt = timeoutUntil ? Date.parse(timeoutUntil) : 0;
  const isTimedOut = useIsBefore(freeAt);
  const manages = server.can("manageChannels", channel);
  const pin = server.can("pin", channel);
  const deleteOthers = mayDeleteOthersMessages(
    permissionsOf(server.hierarchy, server.me, channel.overrides),
  );

  let lockedReason;
  if (!server.can("send", channel)) {
    lockedReason = t("composer.noPermission");
  } else if (isTimedOut) {
    lockedReason = t("composer.timedOut", { until: formatDateTime(freeAt) });
  }
  return {
    lockedReason,
    slowModeSec: manages || deleteOthers ? 0 : channel.slowModeSec,
    may: {
      pin: pin && !isTimedOut,
      deleteOthers: deleteOthers && !isTimedOut,
      startThreads: !lockedReason,
      mentionEveryone: manages,
    },
  };
}
