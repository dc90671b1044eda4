import type { Status } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { CrownSimpleIcon } from "phosphor-react-native/src/icons/CrownSimple";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { Avatar, Column, Icon, Row, Tappable, Text, useTheme } from "../../ui";
import { openProfile } from "../Profile/openProfile";
import { roleName } from "../Roles/roleName";

const OFFLINE_OPACITY = 0.5;

interface Props {
  server: JoinedServer;
  userId: string;
  /** Their status when the list was fetched, until the socket says more. */
  listedAs: Status;
}

export const MemberRow = observer(function MemberRow({
  server,
  userId,
  listedAs,
}: Props) {
  const { t } = useTranslation("shell");
  const { readable } = useTheme();
  const { people, presence } = useProfile();
  const person = people.get(userId, server.id);
  if (!person) return null;

  const { name, color, avatarUri, member } = person;
  const status = presence.of(userId) ?? listedAs;
  const isAway = status === "offline";
  const highestRole = server.roles.find(({ id }) =>
    member?.roleIds.includes(id),
  );
  return (
    <Tappable
      row
      gap={3}
      px={2}
      py={1}
      minHeight={48}
      radius="md"
      onPress={(anchor) => openProfile(userId, { serverId: server.id, anchor })}
    >
      <Column style={isAway && { opacity: OFFLINE_OPACITY }}>
        <Avatar id={userId} name={name} uri={avatarUri} presence={status} />
      </Column>
      <Column flex>
        <Row gap={1.5}>
          <Text
            variant="label"
            lines={1}
            tone={isAway ? "muted" : "text"}
            color={color && readable(color)}
          >
            {name}
          </Text>
          {userId === server.info.ownerId && (
            <Icon
              glyph={CrownSimpleIcon}
              size={14}
              tone="warning"
              label={t("members.owner")}
            />
          )}
        </Row>
        {highestRole && (
          <Text variant="caption" tone="muted" lines={1}>
            {roleName(highestRole)}
          </Text>
        )}
      </Column>
    </Tappable>
  );
});
