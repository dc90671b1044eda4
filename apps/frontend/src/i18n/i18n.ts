import "./plurals";
import { ERRORS, type ErrorCode } from "@bandstand/protocol";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { ENGLISH } from "./languages";
import { en } from "./locales/en";

// The protocol already says each refusal in English.
const errors = Object.fromEntries(
  Object.entries(ERRORS).map(([code, { message }]) => [code, message]),
) as Record<ErrorCode, string>;

const english = { ...en, errors };

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: ENGLISH.code,
  fallbackLng: ENGLISH.code,
  defaultNS: "common",
  resources: { [ENGLISH.code]: english },
  initAsync: false,
  // React draws these strings as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

/** For code outside components. Components use the hook, which follows a change of language. */
export const { t } = i18n;
