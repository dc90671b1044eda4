import { observer } from "mobx-react";
import type { ReactNode } from "react";
import { Column } from "../base/Box";
import { BareView } from "./BareView";
import { openSheets } from "./sheets";
import { SheetView } from "./SheetView";
import { Toasts } from "./Toasts";

/**
 * Draws the open sheets and toasts. Mount it once, around the navigator and
 * inside the providers that sheets need.
 */
export const Overlays = observer(function Overlays({
  children,
}: {
  children?: ReactNode;
}) {
  const covered = openSheets.length > 0;
  return (
    <>
      {children !== undefined && (
        // TalkBack has no notion of a modal view, so what is behind one is hidden.
        <Column
          flex
          collapsable={false}
          importantForAccessibility={covered ? "no-hide-descendants" : "auto"}
        >
          {children}
        </Column>
      )}
      {openSheets.map((sheet, index) => {
        const Frame = sheet.options.bare ? BareView : SheetView;
        return (
          <Frame
            key={sheet.first.id}
            sheet={sheet}
            frontmost={index === openSheets.length - 1}
          />
        );
      })}
      <Toasts />
    </>
  );
});
