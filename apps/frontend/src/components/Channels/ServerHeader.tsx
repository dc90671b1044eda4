import { observer } from "mobx-react";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  Divider,
  Icon,
  IconButton,
  Row,
  Tappable,
  TARGET_PT,
  Text,
} from "../../ui";
import { openInvites } from "../Invites/openInvites";
import { openServerMenu } from "./serverMenu";

export const ServerHeader = observer(function ServerHeader({
  server,
}: {
  server: JoinedServer;
}) {
  const { t } = useTranslation(["community", "shell"]);
  const profile = useProfile();
  const { name, memberCount } = server.info;
  return (
    <>
      <Row px={2} py={1} minHeight={53}>
        <Tappable
          flex
          justify="center"
          px={2.5}
          minHeight={TARGET_PT}
          radius="md"
          label={t("server.menu", { name })}
          aria-haspopup="menu"
          onPress={(anchor) => openServerMenu(profile, server, anchor)}
        >
          <Row gap={1.5}>
            <Text role="heading" variant="title" size={16} lines={1}>
              {name}
            </Text>
            <Icon glyph={CaretDownIcon} size={13} />
          </Row>
          <Text variant="caption" tone="muted">
            {t("memberCount", { count: memberCount })}
          </Text>
        </Tappable>
        <IconButton
          icon={UserPlusIcon}
          size="sm"
          look="tinted"
          label={t("shell:invites.title")}
          onPress={() => openInvites(server)}
        />
      </Row>
      <Divider />
    </>
  );
});
