import { observer } from "mobx-react";
import { MotionSetting } from "../theme/MotionSetting";
import { BareView } from "./BareView";
import { openSheets } from "./sheets";
import { SheetView } from "./SheetView";
import { Toasts } from "./Toasts";

/**
 * Draws the open sheets and toasts. Mount it once, after the navigator and
 * inside the providers that sheets need.
 */
export const Overlays = observer(function Overlays() {
  return (
    <>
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
      <MotionSetting />
    </>
  );
});
