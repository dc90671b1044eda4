import { discoverCategory, type DiscoverCategory } from "@bandstand/protocol";
import { CpuIcon } from "phosphor-react-native/src/icons/Cpu";
import { FilmSlateIcon } from "phosphor-react-native/src/icons/FilmSlate";
import { ForkKnifeIcon } from "phosphor-react-native/src/icons/ForkKnife";
import { GameControllerIcon } from "phosphor-react-native/src/icons/GameController";
import { GraduationCapIcon } from "phosphor-react-native/src/icons/GraduationCap";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { MountainsIcon } from "phosphor-react-native/src/icons/Mountains";
import { MusicNotesIcon } from "phosphor-react-native/src/icons/MusicNotes";
import { PaletteIcon } from "phosphor-react-native/src/icons/Palette";
import type { Glyph } from "../../ui";

export const CATEGORY_ICONS: Record<DiscoverCategory, Glyph> = {
  gaming: GameControllerIcon,
  music: MusicNotesIcon,
  art: PaletteIcon,
  technology: CpuIcon,
  learning: GraduationCapIcon,
  outdoors: MountainsIcon,
  food: ForkKnifeIcon,
  entertainment: FilmSlateIcon,
  local: MapPinIcon,
};

/** A newer host may have categories that this app has no name for. */
export function knownCategory(
  category: string | null,
): DiscoverCategory | undefined {
  return discoverCategory.safeParse(category).data;
}
