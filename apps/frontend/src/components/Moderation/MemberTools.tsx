import { mayRenameOthers, permissionsOf } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { GavelIcon } from "phosphor-react-native/src/icons/Gavel";
import { HourglassMediumIcon } from "phosphor-react-native/src/icons/HourglassMedium";
import { IdentificationBadgeIcon } from "phosphor-react-native/src/icons/IdentificationBadge";
import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import { UserMinusIcon } from "phosphor-react-native/src/icons/UserMinus";
import { useProfile } from "../../contexts/profile";
import { formatDate, formatMessageTime, t } from "../../i18n";
import type { Person } from "../../stores/people/PeopleStore";
import {
  Column,
  ListGroup,
  ListRow,
  openSheet,
  Row,
  Text,
  type Glyph,
} from "../../ui";
import { openMemberRoles } from "../Roles/MemberRolesPage";
import { openNickname } from "../Roles/NicknamePage";
import { isTimedOut, NEWCOMER, outranks } from "../Roles/powers";
import { RoleChips } from "../Roles/RoleChips";
import { openSanction, type SanctionKind } from "./SanctionPage";

interface Props {
  serverId: string;
  userId: string;
  /** They were kicked or banned from here. */
  onRemoved?: () => void;
}

/** Someone's roles in a server, and whatever the user may do to them there. */
export const MemberTools = observer(function MemberTools({
  serverId,
  userId,
  onRemoved,
}: Props) {
  const { api, people, servers } = useProfile();
  const server = servers.get(serverId);
  const person = people.get(userId, serverId);
  if (!server || !person) return null;

  const { member } = person;
  const isMe = userId === server.me.userId;
  const isBelow = outranks(server, member ?? NEWCOMER);
  const moderates = isBelow && server.can("kick");
  const renames =
    isMe ||
    (isBelow && mayRenameOthers(permissionsOf(server.hierarchy, server.me)));
  const timedOutUntil = member && isTimedOut(member) && member.timeoutUntil;
  const sanction = (kind: SanctionKind, icon: Glyph, onDone?: () => void) => (
    <ListRow
      danger
      icon={icon}
      title={t(`community:${kind}.action`)}
      onPress={() => openSanction({ kind, serverId, person, onDone })}
    />
  );

  return (
    <Column gap={4}>
      <Column gap={2}>
        <Text variant="small" tone="muted">
          {member
            ? t("community:members.joined", {
                name: server.info.name,
                date: formatDate(member.joinedAt),
              })
            : t("community:members.gone", { name: server.info.name })}
        </Text>
        {!!member?.roleIds.length && (
          <Row
            wrap
            gap={1.5}
            role="group"
            aria-label={t("community:pages.roles")}
          >
            <RoleChips server={server} member={member} />
          </Row>
        )}
      </Column>
      {member && (
        <ListGroup>
          {(isMe || isBelow) && server.can("manageRoles") && (
            <ListRow
              icon={TagIcon}
              title={t("community:roles.assign")}
              onPress={() => openMemberRoles(server, person)}
            />
          )}
          {renames && (
            <ListRow
              icon={IdentificationBadgeIcon}
              title={t("community:nickname.change")}
              value={member.nickname ?? undefined}
              onPress={() => openNickname(member)}
            />
          )}
        </ListGroup>
      )}
      {moderates && (
        <ListGroup>
          {timedOutUntil ? (
            <ListRow
              icon={HourglassMediumIcon}
              title={t("community:timeout.end")}
              description={t("community:timeout.until", {
                time: formatMessageTime(timedOutUntil),
              })}
              trailing={null}
              onPress={() =>
                api.timeOutMember({ serverId, userId, seconds: 0 })
              }
            />
          ) : (
            member && sanction("timeout", HourglassMediumIcon)
          )}
          {member && sanction("kick", UserMinusIcon, onRemoved)}
          {sanction("ban", GavelIcon, onRemoved)}
        </ListGroup>
      )}
    </Column>
  );
});

export function openMemberTools(serverId: string, { user }: Person) {
  openSheet({
    title: user.displayName,
    subtitle: `@${user.username}`,
    content: (sheet) => (
      <MemberTools
        serverId={serverId}
        userId={user.id}
        onRemoved={sheet.close}
      />
    ),
  });
}
