import type { Channel } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { HashIcon } from "phosphor-react-native/src/icons/Hash";
import { useProfile } from "../../contexts/profile";
import { useOpened } from "../../hooks/useOpened";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  EmptyState,
  ListGroup,
  ListRow,
  openSheet,
  RadioRow,
  type Sheet,
} from "../../ui";
import { ServerPending } from "../Lists/ServerPending";
import { ServerIcon } from "../Servers/ServerIcon";

interface Props {
  value: string | null;
  onChange: (channelId: string | null) => void;
  error?: string;
}

export function channelsToAnnounceIn(server: JoinedServer): Channel[] {
  const rankOf = ({ categoryId }: Channel) =>
    server.categories.findIndex(({ id }) => id === categoryId);
  return server.channels
    .filter((channel) => channel.type === "text" && server.can("send", channel))
    .sort((a, b) => rankOf(a) - rankOf(b));
}

const Channels = observer(function Channels({
  server,
  value,
  onChange,
}: Props & { server: JoinedServer }) {
  const { t } = useTranslation("live");
  useOpened(server);
  const channels = channelsToAnnounceIn(server);

  if (!server.isLoaded) return <ServerPending server={server} rows={3} />;
  if (channels.length === 0)
    return <EmptyState compact icon={HashIcon} title={t("setup.noChannels")} />;
  return (
    <ListGroup role="radiogroup" label={t("setup.announce")}>
      {channels.map(({ id, name }) => (
        <RadioRow
          key={id}
          icon={HashIcon}
          title={name}
          checked={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ListGroup>
  );
});

const Servers = observer(function Servers({
  sheet,
  value,
  onChange,
}: Props & { sheet: Sheet }) {
  const { t } = useTranslation("live");
  const choose = (channelId: string | null) => {
    onChange(channelId);
    sheet.close();
  };
  const enter = (server: JoinedServer) =>
    sheet.push({
      title: server.info.name,
      content: () => (
        <Channels server={server} value={value} onChange={choose} />
      ),
    });
  return (
    <ListGroup>
      <RadioRow
        title={t("setup.nowhere")}
        checked={!value}
        onPress={() => choose(null)}
      />
      {useProfile().servers.all.map((server) => (
        <ListRow
          key={server.id}
          leading={<ServerIcon server={server} size={30} />}
          title={server.info.name}
          onPress={() => enter(server)}
        />
      ))}
    </ListGroup>
  );
});

/** Chooses the channel that gets the stream's card. */
export const AnnounceRow = observer(function AnnounceRow(field: Props) {
  const { t } = useTranslation("live");
  const { servers } = useProfile();
  const channelId = field.value ?? "";
  const server = servers.all.find((one) => one.channelOf(channelId));
  const channel = server?.channelOf(channelId);
  return (
    <ListRow
      title={t("setup.announce")}
      description={server?.info.name}
      value={channel ? `#${channel.name}` : t("setup.nowhere")}
      error={field.error}
      onPress={() =>
        openSheet({
          title: t("setup.announce"),
          content: (sheet) => <Servers sheet={sheet} {...field} />,
        })
      }
    />
  );
});
