import type { Role } from "@bandstand/protocol";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { Button, Column, IconButton, openSheet, SearchField } from "../../ui";
import { chooseMember } from "../ServerSettings/chooseMember";
import { MemberResults } from "../ServerSettings/MemberResults";

function RoleHoldersPage({
  server,
  roleId,
}: {
  server: JoinedServer;
  roleId: string;
}) {
  const { api } = useProfile();
  const [search, setSearch] = useState("");
  const set = (userId: string, held: boolean) =>
    api.setMemberRole({ serverId: server.id, userId, roleId, held });
  const add = t("community:roles.addHolder");
  return (
    <>
      <Column px={4} py={2} gap={3}>
        <SearchField
          label={t("community:members.search")}
          maxLength={100}
          value={search}
          onChange={setSearch}
        />
        <Button
          look="tinted"
          icon={UserPlusIcon}
          label={add}
          onPress={() =>
            chooseMember(add, server.id, (userId) => set(userId, true))
          }
        />
      </Column>
      <MemberResults
        server={server}
        search={search}
        roleId={roleId}
        action={({ name, user }) => (
          <IconButton
            icon={XIcon}
            size="sm"
            label={t("removeNamed", { name })}
            onPress={() => set(user.id, false)}
          />
        )}
      />
    </>
  );
}

export function openRoleHolders(server: JoinedServer, role: Role) {
  openSheet({
    title: t("community:roles.holders"),
    subtitle: role.name,
    size: "tall",
    scroll: false,
    content: () => <RoleHoldersPage server={server} roleId={role.id} />,
  });
}
