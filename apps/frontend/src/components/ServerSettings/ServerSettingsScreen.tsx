import { Redirect, router, useLocalSearchParams } from "expo-router";
import { observer } from "mobx-react";
import { CrownSimpleIcon } from "phosphor-react-native/src/icons/CrownSimple";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useProfile } from "../../contexts/profile";
import { useOpened } from "../../hooks/useOpened";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { EmptyState, Header, Screen } from "../../ui";
import { ServerPending } from "../Lists/ServerPending";
import { IdentityCard } from "../Settings/IdentityCard";
import { SettingsFrame } from "../Settings/SettingsFrame";
import { openDeleteServer } from "./DeleteServerPage";
import { PAGE_GROUPS, SERVER_PAGES } from "./serverPages";
import { openTransfer } from "./openTransfer";

/** Why there are no settings to show. */
const Unavailable = observer(function Unavailable({
  server,
}: {
  server: JoinedServer | undefined;
}) {
  const { t } = useTranslation("community");
  if (server?.isLoaded) {
    return (
      <EmptyState
        icon={LockSimpleIcon}
        intent="neutral"
        title={t("settings.locked")}
        description={t("settings.lockedHint")}
      />
    );
  }
  return <ServerPending server={server} compact={false} />;
});

export const ServerSettingsScreen = observer(function ServerSettingsScreen() {
  const { t } = useTranslation("community");
  const { serverId, page, itemId } = useLocalSearchParams<{
    serverId: string;
    page?: string;
    itemId?: string;
  }>();
  const profile = useProfile();
  const { servers, link } = profile;
  const server = servers.get(serverId);
  useOpened(server);

  if (!server && link.state === "ready") return <Redirect href={paths.home} />;
  const pages = Object.values(SERVER_PAGES).flat();
  if (!server?.isLoaded || !pages.some(({ isFor }) => isFor(server))) {
    const close = () => router.dismissTo(paths.server(serverId));
    return (
      <Screen
        scroll
        header={<Header title={t("settings.title")} onClose={close} />}
      >
        <Unavailable server={server} />
      </Screen>
    );
  }

  const groups = PAGE_GROUPS.map((group) => ({
    title: t(`settings.groups.${group}`),
    entries: SERVER_PAGES[group].map(
      ({ id, title, icon, isFor, Page }) =>
        isFor(server) && {
          id,
          icon,
          title: title(),
          render: () => <Page server={server} itemId={itemId} />,
        },
    ),
  }));
  const ownerActions = [
    {
      id: "transfer",
      title: t("transfer.title"),
      icon: CrownSimpleIcon,
      onPress: () => openTransfer(profile, server),
    },
    {
      id: "delete",
      title: t("deleteServer.title"),
      icon: TrashIcon,
      danger: true,
      onPress: () => openDeleteServer(server.info),
    },
  ];
  const { name, iconUrl, memberCount } = server.info;
  return (
    <SettingsFrame
      title={t("settings.title")}
      groups={[...groups, { entries: server.isMine ? ownerActions : [] }]}
      pageId={page}
      pathOf={(id) => paths.serverSettings(serverId, id)}
      summary={
        <IdentityCard
          shape="square"
          id={serverId}
          name={name}
          uri={profile.addressOf(iconUrl)}
          detail={t("memberCount", { count: memberCount })}
        />
      }
    />
  );
});
