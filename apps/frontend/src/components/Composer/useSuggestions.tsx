import { EVERYONE, foldForSearch } from "@bandstand/protocol";
import { roleHandle } from "@bandstand/protocol/markdown";
import { AtIcon } from "phosphor-react-native/src/icons/At";
import { MegaphoneIcon } from "phosphor-react-native/src/icons/Megaphone";
import type { ReactNode } from "react";
import { useAnswer } from "../../hooks/useApi";
import { useDebounced } from "../../hooks/useDebounced";
import { useTranslation } from "../../i18n";
import { Icon, useTheme } from "../../ui";
import type { Chat } from "../Chat/Chat.types";
import { searchEmoji } from "../Emoji/catalogue";
import { Emoji } from "../Emoji/Emoji";
import { habitsOf } from "../Emoji/EmojiHabits";
import { useEmojiSections } from "../Emoji/useEmojiSections";
import { AuthorAvatar } from "../Message/Author";
import { roleName } from "../Roles/roleName";
import type { Completion } from "./completion";

const MOST_OF_A_KIND = 8;
const ASK_AFTER_MS = 120;

export interface Suggestion {
  /** What takes the place of the typed word. */
  text: string;
  title: string;
  detail?: string;
  picture: ReactNode;
  onTaken?: () => void;
}

/** Those who spoke lately come first, and need no network. */
function useCandidateIds(
  { conversation, rules }: Chat,
  query: string | undefined,
): string[] {
  const { serverId = "", history } = conversation;
  const q = useDebounced(query, ASK_AFTER_MS);
  const { data } = useAnswer(
    "listMembers",
    { serverId, q, limit: MOST_OF_A_KIND },
    { enabled: serverId !== "" && q !== undefined, keepPrevious: true },
  );
  if (query === undefined) return [];
  return [
    ...new Set(
      rules.memberIds ?? [
        ...history.messages.map(({ authorId }) => authorId).reverse(),
        ...(data?.users.map(({ id }) => id) ?? []),
      ],
    ),
  ];
}

function useMentions(chat: Chat, query: string | undefined): Suggestion[] {
  const { t } = useTranslation("chat");
  const { readable } = useTheme();
  const candidateIds = useCandidateIds(chat, query);
  if (query === undefined) return [];

  const { people, servers } = chat.profile;
  const { serverId } = chat.conversation;
  const wanted = foldForSearch(query);
  const best = (suggestions: Suggestion[]) =>
    suggestions
      .filter(({ text, title }) =>
        foldForSearch(` ${text.slice(1)} ${title}`).includes(` ${wanted}`),
      )
      .slice(0, MOST_OF_A_KIND);

  const members = candidateIds
    .flatMap((userId) => people.get(userId, serverId) ?? [])
    .filter(({ member }) => !serverId || member)
    .map(({ user, name }) => ({
      text: `@${user.username}`,
      title: name,
      detail: `@${user.username}`,
      picture: <AuthorAvatar userId={user.id} serverId={serverId} size={24} />,
    }));
  const roles = (servers.get(serverId)?.roles ?? [])
    .filter(({ kind, name }) => kind !== "everyone" && roleHandle(name))
    .map((role) => ({
      text: `@${roleHandle(role.name)}`,
      title: roleName(role),
      detail: t("suggestions.role"),
      picture: (
        <Icon
          glyph={AtIcon}
          color={role.color ? readable(role.color) : undefined}
        />
      ),
    }));
  const everyone = {
    text: `@${EVERYONE}`,
    title: `@${EVERYONE}`,
    detail: t("suggestions.everyone"),
    picture: <Icon glyph={MegaphoneIcon} />,
  };
  return [
    members,
    roles,
    chat.rules.may?.mentionEveryone ? [everyone] : [],
  ].flatMap(best);
}

function useEmoji(
  { profile, conversation }: Chat,
  query: string | undefined,
): Suggestion[] {
  const { sections } = useEmojiSections(conversation.serverId, {
    enabled: query !== undefined,
  });
  if (query === undefined || !sections) return [];
  return searchEmoji(sections, query)
    .slice(0, MOST_OF_A_KIND)
    .map(({ text, shortcode }) => ({
      text,
      title: `:${shortcode}:`,
      picture: <Emoji emoji={text} size={20} />,
      onTaken: () => habitsOf(profile).remember(text),
    }));
}

export function useSuggestions(
  chat: Chat,
  completion: Completion | undefined,
): Suggestion[] {
  const after = (trigger: string) =>
    completion?.trigger === trigger ? completion.query : undefined;
  return [...useMentions(chat, after("@")), ...useEmoji(chat, after(":"))];
}
