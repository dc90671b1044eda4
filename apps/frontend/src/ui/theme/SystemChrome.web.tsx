import { withAlpha } from "./contrast";
import { useTheme } from "./useTheme";

/** Carries the theme to what the browser draws: scrollbars, focus, selection. */
export function SystemChrome() {
  const { colors, intents, dark, largeText } = useTheme();
  return (
    <>
      <meta name="theme-color" content={colors.page} />
      <style>{`
        html, body { background: ${colors.page}; overscroll-behavior: none; }
        html {
          color-scheme: ${dark ? "dark" : "light"};
          scrollbar-color: ${withAlpha(colors.text, 0.25)} transparent;
          hyphens: ${largeText ? "auto" : "manual"};
          hyphenate-limit-chars: 12 4 4;
          font-synthesis-weight: none;
          -webkit-font-smoothing: antialiased;
        }
        html:lang(ko) { word-break: keep-all; }
        html:lang(ja) { word-break: auto-phrase; line-break: strict; }
        * { scrollbar-width: thin; }
        ::selection { background: ${withAlpha(intents.brand.fill, 0.35)}; }
        :focus-visible { outline: 2px solid ${colors.text}; outline-offset: -2px; }
        button:focus-visible::after {
          content: ""; position: absolute; inset: 0; border-radius: inherit; pointer-events: none;
          box-shadow: inset 0 0 0 2px ${colors.text}, inset 0 0 0 4px ${colors.surface};
        }
        :is(input, textarea, [contenteditable], [tabindex="-1"]:not([role])):focus-visible { outline: none; }
        input { text-overflow: ellipsis; }
        input:autofill { background-clip: text; -webkit-text-fill-color: ${colors.text}; }
      `}</style>
    </>
  );
}
