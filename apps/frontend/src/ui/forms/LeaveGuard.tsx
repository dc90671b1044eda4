import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { observer } from "mobx-react";
import { confirmDiscard } from "../overlays/confirm";
import { useBrowserBack, useUnloadQuestion } from "../overlays/leaving";
import { openSheets } from "../overlays/sheets";

function askThen(leave: () => void): void {
  void confirmDiscard().then((discard) => {
    if (discard) leave();
  });
}

/** While this is mounted, its route asks before it is closed or replaced. */
export const LeaveGuard = observer(function LeaveGuard() {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data }) =>
    askThen(() => navigation.dispatch(data.action)),
  );
  // The router follows the browser's history without asking its routes.
  useBrowserBack(openSheets.length === 0, askThen);
  useUnloadQuestion(true);
  return null;
});
