import {
  channelSchema,
  mergeOverrides,
  overrideFor,
  PERMISSION_NAMES,
  type Channel,
  type Override,
  type Permission,
} from "@bandstand/protocol";
import { observer } from "mobx-react";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  Button,
  Chip,
  ListGroup,
  openChoices,
  Section,
  SwitchRow,
  UnsavedBar,
  type Anchor,
} from "../../ui";
import { isPrivate, letView, setPrivacy } from "../Channels/privacy";
import { ChipGroup } from "../Lists/ChipRow";
import { closeItem } from "../ServerSettings/items";
import { useLiveForm } from "../ServerSettings/useLiveForm";
import { SettingsPage } from "../Settings/SettingsPage";
import { Outcome } from "./Outcome";
import { OverrideRow } from "./OverrideRow";
import { ranksAbove } from "./powers";
import { RoleDot } from "./RoleDot";

const VOICE_ONLY: Permission[] = ["speak", "stream"];
const schema = channelSchema.pick({ overrides: true });

/** In one order, so that undoing an edit leaves nothing to save. */
const inOrder = (overrides: Override[]) =>
  [...overrides].sort((a, b) => a.roleId.localeCompare(b.roleId));

export const OverridesPage = observer(function OverridesPage({
  server,
  channel,
}: {
  server: JoinedServer;
  channel: Channel;
}) {
  const { t } = useTranslation("community");
  const { api } = useProfile();
  const roles = server.roles.filter(({ kind }) => kind !== "owner");
  // Only these are sent, so that saving undoes nobody else's change to another role.
  const [editedIds] = useState(() => new Set<string>());
  const form = useLiveForm({
    schema,
    initial: { overrides: inOrder(channel.overrides) },
    onSubmit: (draft) =>
      api.setOverrides({
        channelId: channel.id,
        overrides: roles
          .filter(({ id }) => editedIds.has(id))
          .map(({ id }) => overrideFor(draft.overrides, id)),
      }),
  });
  const { value: overrides, onChange } = form.field("overrides");
  const change = (...changes: Override[]) => {
    if (!form.dirty) editedIds.clear();
    for (const override of changes) editedIds.add(override.roleId);
    onChange(inOrder(mergeOverrides(overrides, changes)));
  };

  const [roleId, setRoleId] = useState<string>();
  const role = roles.find(({ id }) => id === roleId) ?? roles.at(-1);
  if (!role) return null;

  const hidden = isPrivate(server.hierarchy, overrides);
  const hasOverride = (id: string) =>
    overrides.some((override) => override.roleId === id);
  const listed = roles.filter(
    ({ id, kind }) => kind === "everyone" || id === role.id || hasOverride(id),
  );
  const addable = roles.filter(
    (other) => !listed.includes(other) && ranksAbove(server, other),
  );
  const addRole = (anchor: Anchor) =>
    openChoices({
      anchor,
      label: t("overrides.addRole"),
      options: addable.map(({ id, name, color }) => ({
        value: id,
        label: name,
        leading: <RoleDot color={color} />,
      })),
      value: undefined,
      onChange: (id) => {
        setRoleId(id);
        if (hidden) change(letView(overrideFor(overrides, id)));
      },
    });
  const editable = ranksAbove(server, role);
  const permissions = PERMISSION_NAMES.filter(
    (name) => channel.type === "voice" || !VOICE_ONLY.includes(name),
  );

  return (
    <SettingsPage
      title={channel.name}
      subtitle={t("overrides.title")}
      onBack={() => closeItem("channels", server.id)}
      footer={<UnsavedBar form={form} />}
    >
      <ListGroup>
        <SwitchRow
          icon={LockSimpleIcon}
          title={t("channel.private")}
          description={t("channel.privateHint")}
          value={hidden}
          onChange={(value) => change(...setPrivacy(server, overrides, value))}
        />
      </ListGroup>
      <Section title={t("overrides.byRole")} description={t("overrides.hint")}>
        <ChipGroup label={t("overrides.byRole")}>
          {listed.reverse().map(({ id, name, color }) => (
            <Chip
              key={id}
              label={name}
              leading={<RoleDot color={color} size={10} />}
              selected={id === role.id}
              onPress={() => setRoleId(id)}
            />
          ))}
          {addable.length > 0 && (
            <Chip
              icon={PlusIcon}
              label={t("overrides.addRole")}
              onPress={addRole}
            />
          )}
        </ChipGroup>
      </Section>
      <Outcome
        server={server}
        role={role}
        overrides={overrides}
        permissions={permissions}
      />
      <ListGroup
        label={role.name}
        footer={
          server.isMine
            ? undefined
            : t(editable ? "roles.onlyHeld" : "overrides.outranked")
        }
      >
        {permissions.map((permission) => (
          <OverrideRow
            key={permission}
            permission={permission}
            override={overrideFor(overrides, role.id)}
            disabled={!editable || !server.can(permission, channel)}
            onChange={change}
          />
        ))}
      </ListGroup>
      {editable && hasOverride(role.id) && (
        <Button
          look="bare"
          intent="danger"
          label={t("overrides.clear", { name: role.name })}
          onPress={() => change({ roleId: role.id, allow: 0, deny: 0 })}
        />
      )}
    </SettingsPage>
  );
});
