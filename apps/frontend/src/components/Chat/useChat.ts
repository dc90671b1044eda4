import { compareStructural, observable, runInAction } from "mobx";
import { useEffect, useLayoutEffect, useState } from "react";
import { useProfile } from "../../contexts/profile";
import type { ConversationRef } from "../../stores/conversations/Conversation";
import { Editor } from "../Composer/Editor";
import { Bookmark } from "./Bookmark";
import type { Chat, ChatRules } from "./Chat.types";
import { Pace } from "./Pace";
import { Viewport } from "./Viewport";

/** Opens a conversation for as long as the component lives. The result never changes identity. */
export function useChat(
  ref: ConversationRef,
  rules: ChatRules,
  isOnScreen: boolean,
): Chat {
  const profile = useProfile();
  const [currentRules] = useState(() =>
    observable.box(rules, { deep: false, equals: compareStructural }),
  );
  const [chat] = useState((): Chat => {
    const conversation = profile.conversations.get(ref);
    const viewport = new Viewport(profile, conversation);
    const bookmark = new Bookmark(profile, conversation, viewport);
    const editor = new Editor(profile, conversation, () => {
      bookmark.clear();
      profile.lifetime.inBackground(viewport.showPresent());
    });
    return {
      profile,
      conversation,
      pace: new Pace(conversation.history, profile.services.clock),
      viewport,
      bookmark,
      editor,
      get rules() {
        return currentRules.get();
      },
    };
  });

  useLayoutEffect(() => runInAction(() => currentRules.set(rules)));
  useEffect(() => chat.bookmark.setOnScreen(isOnScreen), [chat, isOnScreen]);
  useEffect(() => {
    const { conversation, pace, viewport, bookmark } = chat;
    const stops = [
      profile.conversations.show(conversation),
      pace.follow(),
      viewport.keepTrimmed(),
      bookmark.follow(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [chat, profile]);
  return chat;
}
