import { signInForm, type RouteInput } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useDevice } from "../../contexts/device";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import { paths } from "../../paths";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  Avatar,
  Button,
  confirm,
  Icon,
  ListGroup,
  ListRow,
  Notice,
  openSheet,
  Row,
  Section,
  SubmitButton,
  Text,
  TextField,
  toast,
  useForm,
} from "../../ui";
import { ProviderButton } from "../Auth/ProviderButton";
import { useHostInfo } from "../Auth/useHostInfo";
import { openDeleteServer } from "../ServerSettings/DeleteServerPage";
import { openTransfer } from "../ServerSettings/openTransfer";

const CONSEQUENCES = [
  ["now", SignOutIcon],
  ["purge", TrashIcon],
  ["dms", ChatsCircleIcon],
] as const;

function useDeleteAccount() {
  const device = useDevice();
  const profile = useProfile();
  return async (proof: RouteInput<"deleteAccount">) => {
    await device.deleteAccount(profile, proof);
    toast.success(t("account:deletion.done"));
  };
}

function ConfirmPage() {
  const form = useForm({
    schema: signInForm.pick({ password: true }),
    initial: { password: "" },
    onSubmit: useDeleteAccount(),
  });
  return (
    <>
      <Notice intent="warning" text={t("account:deletion.warning")} />
      <TextField
        secret
        autoFocus
        label={t("account:login.currentPassword")}
        autoComplete="current-password"
        {...form.field("password")}
      />
      <SubmitButton
        form={form}
        intent="danger"
        label={t("account:deletion.confirm")}
      />
    </>
  );
}

/** Asks for the password, or else for a fresh sign-in with the provider. */
const DeleteButton = observer(function DeleteButton() {
  const { providerTrip } = useDevice();
  const { id, host, account, user } = useProfile();
  const provider = useHostInfo(host)?.provider ?? t("account:provider.unnamed");
  const deleteAccount = useDeleteAccount();
  const title = t("account:deletion.question", { name: user.username });
  const hasPassword = account?.email !== null;

  async function ask() {
    if (hasPassword) {
      openSheet({ title, content: () => <ConfirmPage /> });
      return;
    }
    const isSure = await confirm({
      title,
      message: t("account:deletion.warning"),
      confirmLabel: t("account:deletion.confirm"),
      danger: true,
    });
    if (isSure)
      await deleteAccount({ providerToken: providerTrip.takeProof() });
  }

  return hasPassword || providerTrip.proof?.profileId === id ? (
    <Button
      intent="danger"
      self="start"
      label={t("account:deletion.start")}
      onPress={ask}
    />
  ) : (
    <ProviderButton
      label={t("account:deletion.prove", { provider })}
      trip={{ host, confirms: id, next: paths.settings("data") }}
    />
  );
});

const OwnedServer = observer(function OwnedServer({
  server,
}: {
  server: JoinedServer;
}) {
  const profile = useProfile();
  const { id, name, iconUrl, memberCount } = server.info;
  return (
    <ListRow
      title={name}
      leading={
        <Avatar
          id={id}
          name={name}
          uri={profile.addressOf(iconUrl)}
          shape="square"
          size={32}
        />
      }
      actions={
        <>
          {memberCount > 1 && (
            <Button
              size="sm"
              look="bare"
              label={t("account:deletion.handOver")}
              onPress={() => openTransfer(profile, server, { stays: true })}
            />
          )}
          <Button
            size="sm"
            look="bare"
            intent="danger"
            label={t("delete")}
            onPress={() => openDeleteServer(server.info)}
          />
        </>
      }
    />
  );
});

export const Deletion = observer(function Deletion() {
  const { servers } = useProfile();
  const owned = servers.all.filter(({ isMine }) => isMine);
  return (
    <Section title={t("account:deletion.title")}>
      {CONSEQUENCES.map(([name, glyph]) => (
        <Row key={name} align="start" gap={3}>
          <Icon glyph={glyph} tone="muted" />
          <Text flex variant="small" tone="secondary">
            {t(`account:deletion.${name}`)}
          </Text>
        </Row>
      ))}
      {owned.length === 0 ? (
        <DeleteButton />
      ) : (
        <>
          <Notice intent="warning" text={t("errors:owns_servers")} />
          <ListGroup>
            {owned.map((server) => (
              <OwnedServer key={server.id} server={server} />
            ))}
          </ListGroup>
        </>
      )}
    </Section>
  );
});
