import { createElement, useEffect } from "react";
import { t } from "../../i18n";
import { openSheet, type Sheet } from "../../ui";
import { QuickSwitcher } from "./QuickSwitcher";

/** On a layout with no Latin letters, the key in K's place stands for it. */
function isShortcut({
  key,
  code,
  ctrlKey,
  metaKey,
  altKey,
  shiftKey,
}: KeyboardEvent): boolean {
  if (!(ctrlKey || metaKey) || altKey || shiftKey) return false;
  return /^[a-z]$/i.test(key) ? key.toLowerCase() === "k" : code === "KeyK";
}

/** Ctrl+K or Cmd+K opens the quick switcher. It is not loaded lazily, or the first letters typed would be lost. */
export function useQuickSwitcher(openServerId: string | undefined): void {
  useEffect(() => {
    let open: Sheet | undefined;
    const toggle = (event: KeyboardEvent) => {
      if (!isShortcut(event)) return;
      event.preventDefault();
      if (event.repeat) return;
      if (open) {
        open.close();
        return;
      }
      open = openSheet({
        label: t("boards:switcher.title"),
        centered: true,
        width: 560,
        content: (sheet) =>
          createElement(QuickSwitcher, { sheet, openServerId }),
        onClose: () => (open = undefined),
      });
    };
    // Text fields keep their keys from bubbling.
    window.addEventListener("keydown", toggle, { capture: true });
    return () =>
      window.removeEventListener("keydown", toggle, { capture: true });
  }, [openServerId]);
}
