import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { confirmDiscard } from "../overlays/confirm";

/** While this is mounted, its route asks before it is closed or replaced. */
export function LeaveGuard() {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data }) => {
    void confirmDiscard().then((discard) => {
      if (discard) navigation.dispatch(data.action);
    });
  });
  return null;
}
