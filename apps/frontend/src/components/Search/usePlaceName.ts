import type { Message } from "@bandstand/protocol";
import { useProfile } from "../../contexts/profile";
import { useAnswer } from "../../hooks/useApi";
import { useOpened } from "../../hooks/useOpened";
import { useTranslation } from "../../i18n";

/** "#general", or "#general › Saturday" in a thread. Absent until the channel is known. For an observer. */
export function usePlaceName({
  serverId,
  channelId,
  conversationId,
}: Message): string | undefined {
  const { t } = useTranslation("boards");
  const { servers } = useProfile();
  const server = servers.get(serverId);
  useOpened(server);

  const known = server?.threads.get(conversationId);
  const { data: thread = known } = useAnswer(
    "getThread",
    { threadId: conversationId },
    { enabled: channelId !== undefined && !known },
  );

  const channel = server?.channelOf(channelId ?? conversationId);
  if (!channel) return undefined;
  const outer = `#${channel.name}`;
  if (!channelId) return outer;
  const title = thread?.title ?? "";
  return t("within", { outer, inner: title || t("thread") });
}
