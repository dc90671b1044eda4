import type { Channel } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ReactNode } from "react";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { Notice, Screen } from "../../ui";
import { ChannelHeader } from "../Chat/ChannelHeader";
import { useChannelRules } from "../Chat/useChannelRules";

/** The frame of a forum or a board: its header, and why it cannot be changed if it cannot. */
export const ChannelScreen = observer(function ChannelScreen({
  server,
  channel,
  readOnlyText,
  children,
}: {
  server: JoinedServer;
  channel: Channel;
  /** For a member without the permission to send. */
  readOnlyText: string;
  children: ReactNode;
}) {
  const { lockedReason } = useChannelRules(server, channel);
  const notice = server.can("send", channel) ? lockedReason : readOnlyText;

  const header = <ChannelHeader server={server} channel={channel} />;
  return (
    <Screen edges={["bottom"]} header={header}>
      {!!notice && (
        <Notice banner intent="neutral" icon={LockSimpleIcon} text={notice} />
      )}
      {children}
    </Screen>
  );
});
