import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { ListPending, type Looks } from "./ListPending";

/** Stands in for what needs a server's channels and roles. */
export const ServerPending = observer(function ServerPending({
  server,
  ...looks
}: Looks & { server: JoinedServer | undefined }) {
  const { servers } = useProfile();
  const refresh = async () => server && servers.load(server);
  return (
    <ListPending list={{ error: server?.loadError, refresh }} {...looks} />
  );
});
