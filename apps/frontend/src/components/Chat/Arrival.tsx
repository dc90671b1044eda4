import { router, useGlobalSearchParams, usePathname } from "expo-router";
import { observer } from "mobx-react";
import { useEffect, useRef } from "react";
import { attempt } from "../../ui";
import type { Chat } from "./Chat.types";

/** Takes the reader to the message that the address names, or on opening to the present. */
export const Arrival = observer(function Arrival({ chat }: { chat: Chat }) {
  const { profile, conversation, viewport } = chat;
  const { message } = useGlobalSearchParams<{ message?: string }>();
  // A channel can be on screen beside the thread that the address is for.
  const messageId = usePathname().endsWith(conversation.id)
    ? message
    : undefined;
  const { isLoaded } = conversation;
  const hasArrived = useRef(false);

  useEffect(() => {
    if (!isLoaded) return;
    if (messageId) {
      void attempt(() => viewport.showMessage(messageId));
      // Otherwise following the same link again would change nothing.
      router.setParams({ message: undefined });
    } else if (!hasArrived.current && conversation.history.hasNewer) {
      profile.lifetime.inBackground(viewport.showPresent());
    }
    hasArrived.current = true;
  }, [profile, conversation, viewport, isLoaded, messageId]);
  return null;
});
