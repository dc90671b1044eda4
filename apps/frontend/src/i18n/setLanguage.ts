import { locale as setDateLocale } from "dayjs";
import { getLocales } from "expo-localization";
import { applyDirection } from "./direction";
import { i18n } from "./i18n";
import { bestLanguage, ENGLISH } from "./languages";

export function deviceLanguage(): string {
  return bestLanguage(getLocales().map(({ languageTag }) => languageTag)).code;
}

let latest = ENGLISH;

/** Switches words, dates and direction together. Null follows the device. */
export async function setLanguage(code: string | null): Promise<void> {
  const language = bestLanguage([code ?? deviceLanguage()]);
  latest = language;
  const loaded = await language.load?.();
  // A slow download must not undo a later choice.
  if (latest !== language) return;

  for (const [namespace, words] of Object.entries(loaded?.words ?? {})) {
    i18n.addResourceBundle(language.code, namespace, words);
  }
  setDateLocale(loaded?.dates ?? ENGLISH.code);
  applyDirection(language.code, i18n.dir(language.code));
  await i18n.changeLanguage(language.code);
}
