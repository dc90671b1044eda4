import type { Message, Thread } from "@bandstand/protocol";
import { useQueryClient } from "@tanstack/react-query";
import { useProfile } from "../../contexts/profile";
import { useAnswer, useServerEvent } from "../../hooks/useApi";

/** The message that a thread grew from, kept current. A forum post has none. Call it in an observer. */
export function useThreadParent({
  parentMessageId,
  serverId,
  channelId,
}: Thread): Message | undefined {
  const { conversations } = useProfile();
  const queries = useQueryClient();
  const input = { messageId: parentMessageId ?? "" };
  const { data, isFetchedAfterMount } = useAnswer("getMessage", input, {
    enabled: parentMessageId !== null,
  });
  useServerEvent("message.update", ({ message }) => {
    if (message.id === parentMessageId)
      queries.setQueryData(["getMessage", input], message);
  });
  if (!parentMessageId) return undefined;
  // The channel's own copy serves offline, until the answer is in, and if an event overtook that.
  const held = conversations
    .get({ id: channelId, serverId })
    .history.get(parentMessageId);
  const isNewer =
    isFetchedAfterMount && data && data.rev >= (held?.shown.rev ?? 0);
  return isNewer ? data : held?.shown;
}
