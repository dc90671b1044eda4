import { observer } from "mobx-react";
import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { Person } from "../../stores/people/PeopleStore";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { CheckboxRow, EmptyState, ListGroup, openSheet } from "../../ui";
import { ranksAbove } from "./powers";
import { RoleDot } from "./RoleDot";

const MemberRolesPage = observer(function MemberRolesPage({
  server,
  userId,
}: {
  server: JoinedServer;
  userId: string;
}) {
  const { api, people } = useProfile();
  const serverId = server.id;
  const member = people.get(userId, serverId)?.member;
  const roles = server.roles.filter(({ kind }) => kind === "custom");
  if (roles.length === 0) {
    return (
      <EmptyState
        compact
        icon={TagIcon}
        title={t("community:roles.none")}
        description={t("community:roles.noneHint")}
      />
    );
  }
  return (
    <ListGroup label={t("community:pages.roles")}>
      {roles.map((role) => (
        <CheckboxRow
          key={role.id}
          leading={<RoleDot color={role.color} />}
          title={role.name}
          disabled={!ranksAbove(server, role)}
          value={member?.roleIds.includes(role.id)}
          onChange={(held) =>
            api.setMemberRole({ serverId, userId, roleId: role.id, held })
          }
        />
      ))}
    </ListGroup>
  );
});

export function openMemberRoles(server: JoinedServer, { name, user }: Person) {
  openSheet({
    title: t("community:roles.assign"),
    subtitle: name,
    content: () => <MemberRolesPage server={server} userId={user.id} />,
  });
}
