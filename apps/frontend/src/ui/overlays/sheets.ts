import { action, observable, runInAction } from "mobx";
import { createContext, use, useEffect, type ReactNode } from "react";
import { Keyboard, Platform } from "react-native";
import type { Anchor } from "../base/anchor";
import { useUnloadQuestion } from "./leaving";
import { toasts } from "./toast";

export interface Sheet {
  /** Slides another page in. The pages behind keep their state. */
  push: (page: PageOptions) => void;
  /** Goes back a page, or closes on the first. */
  pop: () => void;
  /** Closes at once, without asking about unsaved work. */
  close: () => void;
}

export interface PageOptions {
  /** Draws a header with a close button. */
  title?: string;
  subtitle?: string;
  /** Spoken name of a page that has no title. */
  label?: string;
  size?: "fit" | "tall" | "full";
  /** Of the dialog or popover on wide screens, in points. */
  width?: number;
  /** False when the content is a list that scrolls itself. */
  scroll?: boolean;
  /** Scrolling content has padding and gaps of 16, unless this is false. */
  padded?: boolean;
  /** The content starts at the very top, under the grip. */
  banner?: boolean;
  /** As a popover, drops the header and draws its rows as a plain menu. */
  dense?: boolean;
  content: (sheet: Sheet) => ReactNode;
  /** Buttons in the header. */
  actions?: (sheet: Sheet) => ReactNode;
  /** Stays in view below the content. */
  footer?: (sheet: Sheet) => ReactNode;
}

export interface SheetOptions extends PageOptions {
  /** On wide screens, opens as a popover beside this. */
  anchor?: Anchor;
  /** A dialog on phones too. */
  centered?: boolean;
  /** The content fills the window and paints everything itself. */
  bare?: boolean;
  onClose?: () => void;
}

export interface Page extends PageOptions {
  id: number;
  /** One entry for each form on the page that holds unsaved work. */
  unsaved: Set<symbol>;
}

export const openSheets = observable.array<OpenSheet>([], { deep: false });
let lastId = 0;

const pageOf = (options: PageOptions): Page => ({
  ...options,
  id: ++lastId,
  unsaved: new Set(),
});

export class OpenSheet implements Sheet {
  readonly first: Page;
  readonly pushed = observable.array<Page>([], { deep: false });

  constructor(readonly options: SheetOptions) {
    this.first = pageOf(options);
  }

  get pages(): Page[] {
    return [this.first, ...this.pushed];
  }

  get front(): Page {
    return this.pages.pop() ?? this.first;
  }

  push = action((page: PageOptions): void => {
    this.pushed.push(pageOf(page));
  });

  pop = action((): void => {
    if (!this.pushed.pop()) this.close();
  });

  close = action((): void => {
    if (openSheets.remove(this)) this.options.onClose?.();
  });
}

/** A bottom sheet on phones; a dialog, or a popover if anchored, on wide screens. */
export function openSheet(options: SheetOptions): Sheet {
  // In a browser this would drop the focus that is to be given back.
  if (Platform.OS !== "web") Keyboard.dismiss();
  const sheet = new OpenSheet(options);
  runInAction(() => openSheets.push(sheet));
  return sheet;
}

/** Clears every sheet, dialog and toast, so that none outlives its profile. */
export const closeOverlays = action((): void => {
  for (const sheet of [...openSheets].reverse()) sheet.close();
  toasts.clear();
});

export const EnclosingPage = createContext<Page | null>(null);

/** While true, the enclosing sheet asks before the user dismisses it. */
export function useUnsavedWork(unsaved: boolean): void {
  const page = use(EnclosingPage);
  useUnloadQuestion(!!page && unsaved);
  useEffect(() => {
    if (!page || !unsaved) return;
    const work = Symbol();
    page.unsaved.add(work);
    return () => void page.unsaved.delete(work);
  }, [page, unsaved]);
}
