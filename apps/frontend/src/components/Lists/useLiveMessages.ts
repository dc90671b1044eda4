import type { MessageList, RouteName } from "@bandstand/protocol";
import { useServerEvent } from "../../hooks/useApi";
import { useLiveRefetch } from "./useLiveRefetch";

/** Fetches a route's messages again when one of them is changed, deleted or hidden from the user. */
export function useLiveMessages(
  name: RouteName,
  pages: MessageList[] = [],
): () => void {
  const refetch = useLiveRefetch(name);
  const shown = pages.flatMap((page) => page.messages);
  useServerEvent("message.update", ({ message }) => {
    if (shown.some(({ id }) => id === message.id)) refetch();
  });
  useServerEvent("poll.update", ({ messageId }) => {
    if (shown.some(({ id }) => id === messageId)) refetch();
  });
  useServerEvent("post.remove", ({ threadId }) => {
    if (shown.some(({ conversationId }) => conversationId === threadId))
      refetch();
  });
  useServerEvent("server.update", ({ server }) => {
    if (shown.some(({ serverId }) => serverId === server.id)) refetch();
  });
  useServerEvent("server.remove", refetch);
  return refetch;
}
