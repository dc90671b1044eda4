import {
  allows,
  PERMISSION_NAMES,
  PERMISSIONS,
  permissionsOf,
  roleForm,
  type Permission,
  type Role,
} from "@bandstand/protocol";
import { observer } from "mobx-react";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  ListGroup,
  ListRow,
  Notice,
  SwitchRow,
  TextField,
  UnsavedBar,
} from "../../ui";
import { closeItem } from "../ServerSettings/items";
import { useLiveForm } from "../ServerSettings/useLiveForm";
import { SettingsPage } from "../Settings/SettingsPage";
import { ColorField } from "./ColorField";
import { NEWCOMER } from "./powers";
import { openRoleHolders } from "./RoleHoldersPage";
import { roleName } from "./roleName";

export const RoleEditor = observer(function RoleEditor({
  server,
  role,
}: {
  server: JoinedServer;
  role: Role;
}) {
  const { t } = useTranslation("community");
  const { api } = useProfile();
  const { id: roleId, kind, name, color, permissions } = role;
  const form = useLiveForm({
    schema: roleForm,
    initial: { name, color, permissions },
    onSubmit: (values) => api.updateRole({ roleId, ...values }),
  });
  const bits = form.field("permissions");
  const inherited =
    kind === "custom" ? permissionsOf(server.hierarchy, NEWCOMER) : 0;
  const isInherited = (permission: Permission) =>
    allows(inherited & ~bits.value, permission);
  return (
    <SettingsPage
      title={roleName(role)}
      subtitle={t("roles.editor")}
      onBack={() => closeItem("roles", server.id)}
      footer={<UnsavedBar form={form} />}
    >
      {kind !== "custom" && <Notice intent="info" text={t(`roles.${kind}`)} />}
      {kind !== "everyone" && (
        <>
          <TextField label={t("roles.name")} {...form.field("name")} />
          <ColorField {...form.field("color")} />
        </>
      )}
      <ListGroup>
        {kind === "custom" && (
          <ListRow
            icon={UsersIcon}
            title={t("roles.holders")}
            onPress={() => openRoleHolders(server, role)}
          />
        )}
      </ListGroup>
      <ListGroup
        title={t("overrides.title")}
        footer={server.isMine ? undefined : t("roles.onlyHeld")}
      >
        {kind !== "owner" &&
          PERMISSION_NAMES.map((permission) => (
            <SwitchRow
              key={permission}
              title={t(`permissions.${permission}.name`)}
              description={t(
                isInherited(permission)
                  ? "roles.fromEveryone"
                  : `permissions.${permission}.hint`,
              )}
              disabled={!server.can(permission)}
              value={allows(bits.value, permission)}
              onChange={() =>
                bits.onChange(bits.value ^ PERMISSIONS[permission])
              }
            />
          ))}
      </ListGroup>
    </SettingsPage>
  );
});
