import { observer } from "mobx-react";
import type { ReactNode } from "react";
import { Column } from "../base/Box";
import { openSheets } from "./sheets";
import { toasts } from "./toast";

/** Observable. */
export const countOverlays = (): number => openSheets.length + toasts.length;

/** TalkBack has no notion of a modal view, so what is behind one is hidden. */
export const UnderOverlays = observer(function UnderOverlays({
  children,
}: {
  children: ReactNode;
}) {
  const covered = openSheets.length > 0;
  return (
    <Column
      flex
      collapsable={false}
      importantForAccessibility={covered ? "no-hide-descendants" : "auto"}
    >
      {children}
    </Column>
  );
});
