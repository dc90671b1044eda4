import { observer } from "mobx-react";
import { CompassIcon } from "phosphor-react-native/src/icons/Compass";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  Badge,
  Button,
  Card,
  Column,
  Dot,
  ListGroup,
  ListRow,
  Row,
  Screen,
  SkeletonRows,
  Text,
  useIsWide,
} from "../../ui";
import { Bunting } from "../Auth/Bunting";
import { openJoin } from "../Invites/openJoin";
import { openCreateServer } from "../Servers/openCreateServer";
import { ServerIcon } from "../Servers/ServerIcon";
import { goTo } from "../Shell/goTo";
import { FirstServer } from "./FirstServer";

const QUIET = { look: "tinted", intent: "neutral", size: "sm" } as const;

const ServerRow = observer(function ServerRow({
  server,
}: {
  server: JoinedServer;
}) {
  const { t } = useTranslation("shell");
  const { count, mentions } = useProfile().unreads.badgeFor(server.id);
  const dot = count > 0 ? <Dot label={t("rail.unread")} /> : undefined;
  return (
    <ListRow
      role="link"
      leading={<ServerIcon server={server} size={40} />}
      title={server.info.name}
      description={t("memberCount", { count: server.info.memberCount })}
      trailing={
        mentions > 0 ? (
          <Badge count={mentions} label={t("mentions", { count: mentions })} />
        ) : (
          dot
        )
      }
      onPress={() => goTo(paths.server(server.id))}
    />
  );
});

const Welcome = observer(function Welcome() {
  const { t } = useTranslation("shell");
  const { servers, unreads, user } = useProfile();
  const lively = servers.all.filter(({ id }) => {
    const { count, mentions } = unreads.badgeFor(id);
    return count + mentions > 0;
  });
  const quiet = servers.all.filter((server) => !lively.includes(server));
  const rows = (list: JoinedServer[]) =>
    list.map((server) => <ServerRow key={server.id} server={server} />);
  return (
    <>
      <Card radius="xl" clip p={0} gap={0}>
        <Bunting />
        <Column p={6} gap={2}>
          <Text role="heading" variant="display" align="center">
            {t("home.greeting", { name: user.displayName })}
          </Text>
          <Text tone="muted" align="center">
            {lively.length > 0
              ? t("home.news", { count: lively.length })
              : t("home.noNews")}
          </Text>
          <Row wrap justify="center" pt={2}>
            <Button
              {...QUIET}
              icon={CompassIcon}
              label={t("areas.discover")}
              onPress={() => goTo(paths.discover)}
            />
            <Button
              {...QUIET}
              icon={PlusIcon}
              label={t("create.title")}
              onPress={openCreateServer}
            />
            <Button
              {...QUIET}
              icon={LinkIcon}
              label={t("join.title")}
              onPress={openJoin}
            />
          </Row>
        </Column>
      </Card>
      <ListGroup title={t("home.lively")}>{rows(lively)}</ListGroup>
      <ListGroup title={t("home.quiet")}>{rows(quiet)}</ListGroup>
    </>
  );
});

/** Home's centre. On phones the list panel is all of Home. */
export const HomeScreen = observer(function HomeScreen() {
  const { servers, link } = useProfile();
  if (!useIsWide()) return null;
  const empty =
    link.state === "starting" ? <SkeletonRows count={3} /> : <FirstServer />;
  return (
    <Screen scroll center edges={["bottom"]}>
      {servers.all.length > 0 ? <Welcome /> : empty}
    </Screen>
  );
});
