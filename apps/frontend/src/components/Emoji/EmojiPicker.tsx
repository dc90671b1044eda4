import { observer } from "mobx-react";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import {
  Column,
  EmptyState,
  ErrorState,
  OfflineState,
  Row,
  SearchField,
  Skeleton,
  SkeletonPulse,
  Tappable,
  TARGET_PT,
  useIsWide,
} from "../../ui";
import { searchEmoji, type EmojiSection } from "./catalogue";
import { Emoji } from "./Emoji";
import { EmojiGrid } from "./EmojiGrid";
import { habitsOf } from "./EmojiHabits";
import { useEmojiSections } from "./useEmojiSections";

const TONES = [
  { name: "none", hand: "✋" },
  { name: "light", hand: "✋🏻" },
  { name: "mediumLight", hand: "✋🏼" },
  { name: "medium", hand: "✋🏽" },
  { name: "mediumDark", hand: "✋🏾" },
  { name: "dark", hand: "✋🏿" },
] as const;

/** The shape of any sheet that holds the picker. */
export const PICKER_PAGE = { size: "tall", scroll: false, width: 464 } as const;

function Loading() {
  return (
    <SkeletonPulse>
      <Row wrap justify="center" gap={3} p={4}>
        {Array.from({ length: 40 }, (_, index) => (
          <Skeleton key={index} width={32} height={32} radius="full" />
        ))}
      </Row>
    </SkeletonPulse>
  );
}

export const EmojiPicker = observer(function EmojiPicker({
  serverId,
  onPick,
}: {
  serverId: string | undefined;
  onPick: (emoji: string) => void;
}) {
  const { t } = useTranslation("chat");
  const profile = useProfile();
  const habits = habitsOf(profile);
  const wide = useIsWide();
  const { sections, error, retry } = useEmojiSections(serverId);
  const [query, setQuery] = useState("");
  const [isChoosingTone, setChoosingTone] = useState(false);

  const arrange = (all: EmojiSection[]): EmojiSection[] => {
    if (query.trim()) {
      const emoji = searchEmoji(all, query);
      return [
        {
          id: "results",
          title: t("picker.results"),
          icon: MagnifyingGlassIcon,
          emoji,
        },
      ];
    }
    const known = new Map(
      all.flatMap(({ emoji }) => emoji).map((choice) => [choice.text, choice]),
    );
    const emoji = habits.recents.flatMap((text) => known.get(text) ?? []);
    return [
      { id: "recent", title: t("picker.recent"), icon: ClockIcon, emoji },
      ...all,
    ];
  };
  const shown =
    sections && arrange(sections).filter(({ emoji }) => emoji.length > 0);

  const pick = (emoji: string | undefined) => {
    if (!emoji) return;
    habits.remember(emoji);
    onPick(emoji);
  };

  let body = <Loading />;
  if (shown?.length)
    body = <EmojiGrid key={shown[0]?.id} sections={shown} onPick={pick} />;
  else if (shown)
    body = (
      <EmptyState
        compact
        icon={MagnifyingGlassIcon}
        title={t("picker.nothingFound")}
      />
    );
  else if (error && profile.link.isOffline) body = <OfflineState compact />;
  else if (error) body = <ErrorState compact error={error} onRetry={retry} />;

  return (
    <Column flex>
      <Row gap={2} px={3} pt={3}>
        {isChoosingTone ? (
          TONES.map(({ name, hand }, tone) => (
            <Tappable
              key={name}
              flex
              center
              minHeight={TARGET_PT}
              radius="md"
              label={t(`picker.tones.${name}`)}
              selected={tone === habits.tone}
              onPress={() => {
                habits.chooseTone(tone);
                setChoosingTone(false);
              }}
            >
              <Emoji emoji={hand} size={22} />
            </Tappable>
          ))
        ) : (
          <>
            <Column flex>
              <SearchField
                label={t("picker.search")}
                autoFocus={wide}
                value={query}
                onChange={setQuery}
                onSubmitEditing={() =>
                  pick(query && shown?.[0]?.emoji[0]?.text)
                }
              />
            </Column>
            <Tappable
              center
              minWidth={TARGET_PT}
              minHeight={TARGET_PT}
              radius="md"
              label={t("picker.skinTone")}
              tooltip={t("picker.skinTone")}
              onPress={() => setChoosingTone(true)}
            >
              <Emoji emoji={(TONES[habits.tone] ?? TONES[0]).hand} size={22} />
            </Tappable>
          </>
        )}
      </Row>
      {body}
    </Column>
  );
});
