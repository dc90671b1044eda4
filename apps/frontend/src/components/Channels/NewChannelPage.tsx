import { newChannelForm, type Category } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  CheckboxRow,
  ListGroup,
  openSheet,
  RadioRow,
  SubmitButton,
  SwitchRow,
  TextField,
  toast,
  useForm,
  useTheme,
  type Sheet,
} from "../../ui";
import { RoleDot } from "../Roles/RoleDot";
import { channelIcon } from "./channelIcons";
import { ownWayIn } from "./privacy";
import { toggled } from "./toggled";

interface Props {
  server: JoinedServer;
  categoryId?: string;
  sheet: Sheet;
}

const NewChannelPage = observer(function NewChannelPage({
  server,
  categoryId,
  sheet,
}: Props) {
  const { api } = useProfile();
  const { wide } = useTheme();
  const roles = server.roles.filter(({ kind }) => kind === "custom");
  const form = useForm({
    schema: newChannelForm,
    initial: {
      type: "text",
      name: "",
      isPrivate: false,
      roleIds: ownWayIn(server),
    },
    onSubmit: async (values) => {
      await api.createChannel({ ...values, serverId: server.id, categoryId });
      sheet.close();
      toast.success(t("community:channel.created", { name: values.name }));
    },
  });
  const { type, isPrivate, roleIds = [] } = form.values;

  return (
    <>
      <TextField
        autoFocus
        autoCapitalize="none"
        icon={channelIcon({ type })}
        label={t("community:channel.name")}
        // On a phone this key only puts away the keyboard, which hides the types.
        onSubmitEditing={wide ? form.submit : undefined}
        {...form.field("name")}
      />
      <ListGroup role="radiogroup" label={t("community:channel.type")}>
        {newChannelForm.shape.type.options.map((option) => (
          <RadioRow
            key={option}
            icon={channelIcon({ type: option })}
            title={t(`community:types.${option}.name`)}
            description={t(`community:types.${option}.hint`)}
            checked={option === type}
            onPress={() => form.field("type").onChange(option)}
          />
        ))}
      </ListGroup>
      <ListGroup
        footer={
          isPrivate && roleIds.length === 0
            ? t("community:channel.ownerOnly")
            : undefined
        }
      >
        <SwitchRow
          icon={LockSimpleIcon}
          title={t("community:channel.private")}
          description={t("community:channel.privateHint")}
          {...form.field("isPrivate")}
        />
        {isPrivate &&
          roles.map((role) => (
            <CheckboxRow
              key={role.id}
              leading={<RoleDot color={role.color} />}
              title={role.name}
              value={roleIds.includes(role.id)}
              onChange={() =>
                form.field("roleIds").onChange(toggled(roleIds, role.id))
              }
            />
          ))}
      </ListGroup>
      <SubmitButton form={form} label={t("create")} />
    </>
  );
});

export function openNewChannel(server: JoinedServer, category?: Category) {
  openSheet({
    title: t("community:channel.create"),
    subtitle: category && t("community:channel.in", { name: category.name }),
    content: (sheet) => (
      <NewChannelPage server={server} categoryId={category?.id} sheet={sheet} />
    ),
  });
}
