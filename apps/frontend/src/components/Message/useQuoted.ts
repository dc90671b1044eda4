import { useEffect } from "react";
import type { ShownMessage } from "../../stores/conversations/Courier";
import type { Chat } from "../Chat/Chat.types";

/** A message of this conversation, fetched if it is not in memory. Call it in an observer. */
export function useQuoted(
  { profile, conversation }: Chat,
  messageId: string | undefined,
): ShownMessage | undefined {
  const held = messageId ? conversation.history.get(messageId) : undefined;
  const canFetch =
    !!messageId &&
    !held &&
    conversation.isLoaded &&
    profile.link.state === "ready";
  useEffect(() => {
    if (canFetch)
      profile.lifetime.inBackground(conversation.loadQuoted(messageId));
  }, [profile, conversation, messageId, canFetch]);
  return held?.shown;
}
