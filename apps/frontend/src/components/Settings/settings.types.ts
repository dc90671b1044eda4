import type { ReactNode } from "react";
import type { Glyph } from "../../ui";

/** A page, which draws itself in a `SettingsPage`, or an action such as signing out. */
export type SettingsEntry = {
  /** The last part of a page's address. */
  id: string;
  title: string;
  icon: Glyph;
  /** The current choice, shown in the phone's index. */
  value?: string;
  danger?: boolean;
} & ({ render: () => ReactNode } | { onPress: () => unknown });

export interface SettingsGroup {
  title?: string;
  /** Falsy entries are left out: `canKick && { ... }`. */
  entries: (SettingsEntry | false | undefined)[];
}
