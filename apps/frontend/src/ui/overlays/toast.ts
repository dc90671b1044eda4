import { action, observable } from "mobx";
import { AccessibilityInfo } from "react-native";
import { describeError } from "../../i18n";
import { feel } from "../base/feel";
import type { Intent } from "../theme/theme";

const MAX_TOASTS = 3;

export interface Toast {
  id: number;
  intent: Intent;
  text: string;
  onPress?: () => unknown;
}

export const toasts = observable.array<Toast>([], { deep: false });
let lastId = 0;

export const dismissToast = action((shown: Toast): void => {
  toasts.remove(shown);
});

const raise = (intent: Intent) =>
  action((text: string, options?: Pick<Toast, "onPress">): void => {
    // A repeat takes the place of the first, which restarts its time.
    const others = toasts.filter((shown) => shown.text !== text);
    toasts.replace(
      [...others, { id: ++lastId, intent, text, ...options }].slice(
        -MAX_TOASTS,
      ),
    );
    AccessibilityInfo.announceForAccessibility(text);
    if (intent === "success") feel("success");
    if (intent === "danger") feel("failure");
  });

export const toast = {
  success: raise("success"),
  info: raise("info"),
  error: raise("danger"),
  /** Says what went wrong with anything thrown: `.catch(toast.failure)`. */
  failure: (error: unknown): void => toast.error(describeError(error)),
};

/** Runs what the user asked for, and tells them if it fails. */
export async function attempt(work: () => unknown): Promise<void> {
  try {
    await work();
  } catch (error) {
    toast.failure(error);
  }
}
