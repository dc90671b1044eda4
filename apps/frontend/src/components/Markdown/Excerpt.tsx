import { shorten } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { ShownMessage } from "../../stores/conversations/Courier";
import type { Profile } from "../../stores/Profile";
import { Text, type TextProps } from "../../ui";
import { findMentioned, type Audience } from "./mentions";
import { parseBody } from "./parse";
import { plainTextOf } from "./reading";

const MOST_CHARACTERS = 240;

type Excerpted = Audience &
  Pick<
    ShownMessage,
    "body" | "deleted" | "unreadable" | "stream" | "work" | "eventId"
  >;

/** A message in a few plain words, with its spoilers still hidden. */
export function excerptOf(profile: Profile, message: Excerpted): string {
  if (message.deleted) return t("chat:message.deleted");
  if (message.unreadable) return t(`dms:unreadable.${message.unreadable}`);
  if (message.stream) return message.stream.title;
  if (message.work) return message.work.title;
  if (!message.body)
    return t(
      message.eventId ? "planning:event.title" : "chat:message.attachment",
    );
  const text = plainTextOf(parseBody(message.body), {
    spoiler: t("chat:markdown.hiddenSpoiler"),
    nameOf: (handle) => findMentioned(profile, message, handle)?.name,
  });
  return shorten(text, MOST_CHARACTERS);
}

export const Excerpt = observer(function Excerpt({
  message,
  ...rest
}: TextProps & { message: Excerpted }) {
  const profile = useProfile();
  return (
    <Text
      variant="small"
      tone="muted"
      lines={1}
      italic={!message.body}
      {...rest}
    >
      {excerptOf(profile, message)}
    </Text>
  );
});
