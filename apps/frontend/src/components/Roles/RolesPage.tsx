import type { Role } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { CrownSimpleIcon } from "phosphor-react-native/src/icons/CrownSimple";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { useProfile } from "../../contexts/profile";
import { useAnswer, useServerEvent } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import { Column, Icon, IconButton, ListRow, openMenu, Text } from "../../ui";
import { deletion } from "../Channels/menus";
import { useLiveRefetch } from "../Lists/useLiveRefetch";
import { openItem } from "../ServerSettings/items";
import type { ServerPageProps } from "../ServerSettings/page.types";
import {
  SortableCard,
  SortableRows,
  type Steps,
} from "../ServerSettings/SortableRows";
import { SettingsPage } from "../Settings/SettingsPage";
import { openNewRole } from "./NewRolePage";
import { ranksAbove } from "./powers";
import { RoleDot } from "./RoleDot";
import { RoleEditor } from "./RoleEditor";
import { roleName } from "./roleName";

/** What stands in for the grip of a role that cannot be moved. */
const MARKS = {
  owner: CrownSimpleIcon,
  custom: LockSimpleIcon,
  everyone: UsersThreeIcon,
};

interface CardProps extends ServerPageProps {
  role: Role;
  count: number | undefined;
  /** Given if it can be moved. */
  steps?: Steps;
}

const RoleCard = observer(function RoleCard({
  server,
  role,
  count,
  steps,
}: CardProps) {
  const { t } = useTranslation("community");
  const { api } = useProfile();
  const { id: roleId, kind, color } = role;
  const name = roleName(role);
  const removal = deletion("roles", name, () => api.deleteRole({ roleId }));
  return (
    <SortableCard
      mark={!steps && <Icon glyph={MARKS[kind]} size={16} tone="muted" />}
    >
      <Column flex>
        <ListRow
          px={2}
          pe={steps ? 2 : 4}
          radius="lg"
          leading={<RoleDot color={color} />}
          title={name}
          value={count === undefined ? undefined : t("memberCount", { count })}
          trailing={steps && null}
          onPress={
            ranksAbove(server, role) ? () => openItem("roles", role) : undefined
          }
        />
      </Column>
      {steps && (
        <IconButton
          icon={DotsThreeIcon}
          size="sm"
          label={t("server.menu", { name })}
          onPress={(anchor) =>
            openMenu({ title: name, anchor, groups: [steps, [removal]] })
          }
        />
      )}
    </SortableCard>
  );
});

const Ranking = observer(function Ranking({ server }: ServerPageProps) {
  const { t } = useTranslation("community");
  const { api } = useProfile();
  const counts = useAnswer("countRoleMembers", { serverId: server.id }).data
    ?.counts;
  useServerEvent("server.update", useLiveRefetch("countRoleMembers"));

  const { roles, info } = server;
  const movable = roles.filter(
    (role) => role.kind === "custom" && ranksAbove(server, role),
  );
  const fixed = roles.filter((role) => !movable.includes(role));
  const card = (role: Role, steps?: Steps) => (
    <RoleCard
      key={role.id}
      server={server}
      role={role}
      steps={steps}
      count={
        role.kind === "everyone"
          ? info.memberCount
          : counts && (counts[role.id] ?? 0)
      }
    />
  );
  return (
    <SettingsPage
      scroll={false}
      actions={
        <IconButton
          icon={PlusIcon}
          label={t("roles.create")}
          onPress={() => openNewRole(server)}
        />
      }
    >
      <SortableRows
        server={server}
        items={movable}
        renderRow={card}
        onMove={({ id: roleId }, before) => {
          const above = [...fixed, ...before].findLast(
            ({ kind }) => kind === "custom",
          );
          return api.moveRole({ roleId, afterId: above?.id ?? null });
        }}
        header={
          <>
            <Column pb={1}>
              <Text variant="small" tone="muted">
                {t("roles.hint")}
              </Text>
            </Column>
            {fixed.slice(0, -1).map((role) => card(role))}
          </>
        }
        footer={fixed.slice(-1).map((role) => card(role))}
      />
    </SettingsPage>
  );
});

export const RolesPage = observer(function RolesPage({
  server,
  itemId,
}: ServerPageProps) {
  const role = server.roles.find(({ id }) => id === itemId);
  return role && ranksAbove(server, role) ? (
    <RoleEditor server={server} role={role} />
  ) : (
    <Ranking server={server} />
  );
});
