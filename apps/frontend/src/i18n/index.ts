export { useTranslation } from "react-i18next";
export { describeError, describeIssue } from "./describeError";
export * from "./format";
export { i18n, t } from "./i18n";
export { LANGUAGES } from "./languages";
export { formatAs, ownLocale, ownZone } from "./region";
export { deviceLanguage, setLanguage } from "./setLanguage";
