import { useEffect, useId, useState } from "react";
import type { Chat } from "../Chat/Chat.types";
import { useKnownEmoji } from "../Emoji/useKnownEmoji";
import { findCompletion } from "./completion";
import { useSuggestions, type Suggestion } from "./useSuggestions";

export interface Autocomplete {
  suggestions: Suggestion[];
  activeIndex: number;
  /** The element id of the active suggestion. */
  activeId: string | undefined;
  take: (suggestion: Suggestion) => void;
  dismiss: () => void;
  /** Answers whether the key was used. */
  pressKey: (key: string) => boolean;
}

/** Call it in an observer. */
export function useAutocomplete(chat: Chat): Autocomplete {
  const { editor } = chat;
  const { text } = editor;
  // A name that is typed out in full needs no suggestion.
  const knownEmoji = useKnownEmoji(chat.conversation.serverId, text);
  useEffect(() => editor.learnEmoji(knownEmoji), [editor, knownEmoji]);

  const id = useId();
  // What the keys chose holds only for the text that they chose it in.
  const [choice, setChoice] = useState({ text, index: 0, isDismissed: true });
  if (choice.text !== text) setChoice({ text, index: 0, isDismissed: false });

  const completion = choice.isDismissed
    ? undefined
    : findCompletion(text, editor.selection);
  const suggestions = useSuggestions(chat, completion);
  const activeIndex = Math.min(choice.index, suggestions.length - 1);
  const active = suggestions[activeIndex];

  const take = (suggestion: Suggestion) => {
    if (completion) editor.replace(completion, `${suggestion.text} `);
    suggestion.onTaken?.();
  };
  const dismiss = () => setChoice({ ...choice, isDismissed: true });
  const move = (step: number) =>
    setChoice({
      ...choice,
      index: (activeIndex + step + suggestions.length) % suggestions.length,
    });

  const pressKey = (key: string) => {
    if (!active) return false;
    if (key === "Enter" || key === "Tab") take(active);
    else if (key === "ArrowDown") move(1);
    else if (key === "ArrowUp") move(-1);
    else if (key === "Escape") dismiss();
    else return false;
    return true;
  };
  return {
    suggestions,
    activeIndex,
    activeId: active && id,
    take,
    dismiss,
    pressKey,
  };
}
