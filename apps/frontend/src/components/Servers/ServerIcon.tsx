import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { Avatar } from "../../ui";

interface Props {
  server: JoinedServer;
  size: number;
}

export const ServerIcon = observer(function ServerIcon({
  server,
  size,
}: Props) {
  const { id, name, iconUrl } = server.info;
  const uri = useProfile().addressOf(iconUrl);
  return <Avatar shape="square" id={id} name={name} uri={uri} size={size} />;
});
