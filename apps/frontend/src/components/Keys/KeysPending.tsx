import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { ListPending } from "../Lists/ListPending";

/** Until this device knows whether it is linked. */
export const KeysPending = observer(function KeysPending() {
  const { keys } = useProfile();
  return (
    <ListPending list={{ error: keys.error, refresh: () => keys.sync() }} />
  );
});
