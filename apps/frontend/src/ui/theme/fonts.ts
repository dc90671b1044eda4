import { Rubik_400Regular } from "@expo-google-fonts/rubik/400Regular";
import { Rubik_400Regular_Italic } from "@expo-google-fonts/rubik/400Regular_Italic";
import { Rubik_500Medium } from "@expo-google-fonts/rubik/500Medium";
import { Rubik_600SemiBold } from "@expo-google-fonts/rubik/600SemiBold";
import { Rubik_700Bold } from "@expo-google-fonts/rubik/700Bold";
import { Rubik_700Bold_Italic } from "@expo-google-fonts/rubik/700Bold_Italic";
import { Platform } from "react-native";

export const FONT_FILES = {
  Rubik_400Regular,
  Rubik_400Regular_Italic,
  Rubik_500Medium,
  Rubik_600SemiBold,
  Rubik_700Bold,
  Rubik_700Bold_Italic,
};

// Phones neither embolden nor slant a bundled font, so each face is a family.
const FACES = {
  regular: ["Rubik_400Regular", "Rubik_400Regular_Italic"],
  medium: ["Rubik_500Medium", "Rubik_400Regular_Italic"],
  semibold: ["Rubik_600SemiBold", "Rubik_700Bold_Italic"],
  bold: ["Rubik_700Bold", "Rubik_700Bold_Italic"],
} as const;
export type Weight = keyof typeof FACES;

const OTHER_SCRIPTS = Platform.select({
  // On Linux, only a font that is named is found in bold. Emoji go first, to keep their colour.
  web: ", system-ui, sans-serif, Noto Color Emoji, Noto Sans CJK JP, Noto Sans Devanagari",
  default: "",
});

/** For the scripts that Rubik lacks, a browser needs the weight as well as the face. */
export const FALLBACK_WEIGHTS = Platform.select({
  web: { regular: "400", medium: "500", semibold: "600", bold: "700" } as const,
});

export const MONO_FONT = Platform.select({
  ios: "Menlo",
  web: "ui-monospace, Menlo, Consolas, monospace",
  default: "monospace",
});

export function fontFor(weight: Weight, italic = false): string {
  return FACES[weight][italic ? 1 : 0] + OTHER_SCRIPTS;
}
