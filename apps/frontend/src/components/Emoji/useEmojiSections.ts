import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { AirplaneTiltIcon } from "phosphor-react-native/src/icons/AirplaneTilt";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { HamburgerIcon } from "phosphor-react-native/src/icons/Hamburger";
import { HandWavingIcon } from "phosphor-react-native/src/icons/HandWaving";
import { HeartIcon } from "phosphor-react-native/src/icons/Heart";
import { LeafIcon } from "phosphor-react-native/src/icons/Leaf";
import { LightbulbIcon } from "phosphor-react-native/src/icons/Lightbulb";
import { SmileyIcon } from "phosphor-react-native/src/icons/Smiley";
import { SoccerBallIcon } from "phosphor-react-native/src/icons/SoccerBall";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { useServerEmoji } from "../Art/useServerEmoji";
import type { EmojiSection } from "./catalogue";
import { habitsOf } from "./EmojiHabits";
import { loadLocalNames } from "./localNames";

/** Unicode's groups. The one left out holds parts of emoji, such as hair. */
const GROUPS = [
  { group: 0, id: "smileys", icon: SmileyIcon },
  { group: 1, id: "people", icon: HandWavingIcon },
  { group: 3, id: "nature", icon: LeafIcon },
  { group: 4, id: "food", icon: HamburgerIcon },
  { group: 5, id: "travel", icon: AirplaneTiltIcon },
  { group: 6, id: "activities", icon: SoccerBallIcon },
  { group: 7, id: "objects", icon: LightbulbIcon },
  { group: 8, id: "symbols", icon: HeartIcon },
  { group: 9, id: "flags", icon: FlagIcon },
] as const;

interface Sections {
  /** Absent until they have loaded. */
  sections: EmojiSection[] | undefined;
  error: unknown;
  retry: () => unknown;
}

/** Every emoji that can be picked, in the user's skin tone. Call it in an observer. */
export function useEmojiSections(
  serverId: string | undefined,
  { enabled = true } = {},
): Sections {
  const { t, i18n } = useTranslation("chat");
  const { tone } = habitsOf(useProfile());
  const own = useServerEmoji(serverId);
  const { data, error, refetch } = useQuery({
    queryKey: ["unicodeEmoji", tone, i18n.language],
    queryFn: async () => {
      const [{ emojiOfGroup }, localNames] = await Promise.all([
        import("./unicodeEmoji"),
        loadLocalNames(i18n.language),
      ]);
      return GROUPS.map(({ group, ...rest }) => ({
        ...rest,
        emoji: emojiOfGroup(group, tone, localNames),
      }));
    },
    enabled,
    staleTime: "static",
    placeholderData: keepPreviousData,
  });
  const unicode = data?.map((group) => ({
    ...group,
    title: t(`picker.groups.${group.id}`),
  }));
  return { sections: unicode && [...own, ...unicode], error, retry: refetch };
}
