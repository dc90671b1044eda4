import {
  allows,
  followForm,
  KINDS_BY_PROVIDER,
  permissionsOf,
  type Channel,
  type WorkProvider,
} from "@bandstand/protocol";
import { observer } from "mobx-react";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { HashIcon } from "phosphor-react-native/src/icons/Hash";
import { LockIcon } from "phosphor-react-native/src/icons/Lock";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useOpened } from "../../hooks/useOpened";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  CheckboxRow,
  Chip,
  Field,
  ListGroup,
  Notice,
  Row,
  Select,
  SubmitButton,
  toast,
  useForm,
  type Sheet,
} from "../../ui";
import { isPrivate } from "../Channels/privacy";
import { toggled } from "../Channels/toggled";
import { ServerPending } from "../Lists/ServerPending";
import { PROVIDER_MARKS } from "../Work/looks";

export interface Connection {
  id: string;
  provider: WorkProvider;
}

const Audience = observer(function Audience({
  server,
  channel,
}: {
  server: JoinedServer;
  channel: Channel;
}) {
  const { t } = useTranslation("work");
  const { hierarchy, info } = server;
  const names = { server: info.name, channel: channel.name };
  const isOpen = !isPrivate(hierarchy, channel.overrides);
  const roles = server.roles
    .filter(({ id, kind }) => {
      const holder = { userId: "", roleIds: [id] };
      return (
        kind !== "owner" &&
        allows(permissionsOf(hierarchy, holder, channel.overrides), "view")
      );
    })
    .map(({ name }) => name);
  const who = isOpen
    ? t(
        info.isPublic ? "follow.audiencePublic" : "follow.audienceMembers",
        names,
      )
    : t("follow.audienceRoles", {
        ...names,
        roles: [...roles, t("follow.owner")].join(", "),
      });
  return (
    <Notice
      icon={EyeIcon}
      intent={isOpen && info.isPublic ? "warning" : "info"}
      title={t("follow.audience")}
      text={`${who} ${t("follow.audienceReads")}`}
    />
  );
});

const ChannelField = observer(function ChannelField({
  server,
  ...field
}: {
  server: JoinedServer;
  value: string;
  error: string | undefined;
  onChange: (channelId: string) => void;
}) {
  const { t } = useTranslation("work");
  useOpened(server);
  if (!server.isLoaded) return <ServerPending server={server} rows={1} />;

  const channels = server.channels.filter(
    (channel) =>
      channel.type === "text" &&
      server.can("manageChannels", channel) &&
      server.can("send", channel),
  );
  if (channels.length === 0)
    return <Notice intent="warning" text={t("follow.noChannels")} />;
  const chosen = channels.find(({ id }) => id === field.value);
  return (
    <>
      <Select
        label={t("follow.channel")}
        options={channels.map(({ id, name, overrides }) => ({
          value: id,
          label: name,
          icon: isPrivate(server.hierarchy, overrides) ? LockIcon : HashIcon,
        }))}
        {...field}
      />
      {chosen && <Audience server={server} channel={chosen} />}
    </>
  );
});

/** The second step of following: where the work goes, and which kinds of it. */
export const TargetPage = observer(function TargetPage({
  account,
  projects,
  sheet,
}: {
  account: Connection;
  projects: string[];
  sheet: Sheet;
}) {
  const { t } = useTranslation("work");
  const { api, servers } = useProfile();
  const [serverId, setServerId] = useState(
    (servers.all.find(({ isMine }) => isMine) ?? servers.all[0])?.id,
  );
  const server = servers.get(serverId);
  const offered = KINDS_BY_PROVIDER[account.provider];
  const form = useForm({
    schema: followForm,
    initial: { projects, targetChannelId: "", kinds: offered },
    onSubmit: async (values) => {
      await api.addIntegrations({ accountId: account.id, ...values });
      sheet.close();
      toast.success(t("follow.added"));
    },
  });
  const channel = form.field("targetChannelId");
  const kinds = form.field("kinds");

  if (!server) return <Notice text={t("follow.noServers")} />;
  return (
    <>
      <Field label={t("follow.chosen")} error={form.field("projects").error}>
        <Row wrap gap={1.5}>
          {projects.map((path) => (
            <Chip
              key={path}
              icon={PROVIDER_MARKS[account.provider]}
              label={path}
            />
          ))}
        </Row>
      </Field>
      <Select
        label={t("follow.server")}
        options={servers.all.map(({ id, info }) => ({
          value: id,
          label: info.name,
        }))}
        value={server.id}
        onChange={(id) => {
          setServerId(id);
          channel.onChange("");
        }}
      />
      <ChannelField server={server} {...channel} />
      {offered.length > 1 && (
        <Field label={t("follow.kinds")} error={kinds.error}>
          <ListGroup label={t("follow.kinds")}>
            {offered.map((kind) => (
              <CheckboxRow
                key={kind}
                title={t(`kinds.${kind}`)}
                value={kinds.value.includes(kind)}
                onChange={() => kinds.onChange(toggled(kinds.value, kind))}
              />
            ))}
          </ListGroup>
        </Field>
      )}
      <SubmitButton form={form} label={t("follow.submit")} />
    </>
  );
});
