import { useLayoutEffect, useRef } from "react";
import type { View } from "react-native";
import { useTheme } from "../theme/useTheme";
import type { Exit, ExitProps } from "./useExit";

/** That of a modal, so that whichever came last is in front. */
const LAYER = 9999;

const ENDS: Record<Exit, Keyframe> = {
  fade: { opacity: 0 },
  sink: { translate: "0 100%" },
};

let copied: { count: number; styles: CSSStyleSheet } | undefined;

/** The page only ever gains rules, so a copy holds until their number changes. */
function stylesForPicture(): CSSStyleSheet {
  const lists = [...document.styleSheets].map(({ cssRules }) => cssRules);
  const count = lists.reduce((sum, { length }) => sum + length, 0);
  if (copied?.count === count) return copied.styles;

  const rules = lists.flatMap((list) => [...list].map((rule) => rule.cssText));
  const styles = new CSSStyleSheet();
  styles.replaceSync(`${rules.join("")} * { animation: none !important; }`);
  copied = { count, styles };
  return styles;
}

/** Shows a removed element once more, as a picture: no pointer, focus, screen reader or search finds it. */
function showLeaving(element: HTMLElement, box: DOMRect): HTMLElement {
  const picture = document.createElement("div");
  picture.inert = true;
  picture.style.cssText = `position: fixed; z-index: ${LAYER}; left: ${box.x}px; top: ${box.y}px; width: ${box.width}px; height: ${box.height}px`;
  element.style.cssText +=
    "position: absolute; inset: 0; width: 100%; height: 100%; transform: none";
  const inside = picture.attachShadow({ mode: "closed" });
  inside.adoptedStyleSheets = [stylesForPicture()];
  inside.append(element);
  return document.body.appendChild(picture);
}

/** The view itself goes at once, so that the focus is handed straight back. */
export function useExit(exit: Exit | false, duration: number): ExitProps {
  const { reducedMotion } = useTheme();
  const ref = useRef<View>(null);

  useLayoutEffect(() => {
    const element: unknown = ref.current;
    if (!exit || reducedMotion || !(element instanceof HTMLElement)) return;
    return () => {
      const box = element.getBoundingClientRect();
      const scrolled = [...element.querySelectorAll("div")]
        .map((part) => ({ part, top: part.scrollTop }))
        .filter(({ top }) => top > 0);
      queueMicrotask(() => {
        // It is still here when only its way of leaving has changed.
        if (element.isConnected) return;
        const picture = showLeaving(element, box);
        for (const { part, top } of scrolled) part.scrollTop = top;
        picture
          .animate([ENDS[exit]], { duration, easing: "ease-in" })
          .addEventListener("finish", () => picture.remove());
      });
    };
  }, [exit, duration, reducedMotion]);

  return { ref };
}
