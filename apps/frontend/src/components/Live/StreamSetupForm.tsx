import {
  isForStreaming,
  streamSetupSchema,
  type LinkedAccount,
  type StreamPlatform,
  type StreamSetup,
} from "@bandstand/protocol";
import { router } from "expo-router";
import { observer } from "mobx-react";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { PlugsIcon } from "phosphor-react-native/src/icons/Plugs";
import { useEffect, useState, type ReactNode } from "react";
import { useProfile } from "../../contexts/profile";
import { useAnswer } from "../../hooks/useApi";
import { t, useTranslation } from "../../i18n";
import { paths } from "../../paths";
import type { Profile } from "../../stores/Profile";
import {
  Button,
  CheckboxRow,
  closeOverlays,
  Column,
  EmptyState,
  Field,
  ListGroup,
  ListRow,
  Notice,
  OfflineState,
  SubmitButton,
  SwitchRow,
  TextField,
  useForm,
} from "../../ui";
import { useLinkedAccounts } from "../Integrations/useLinkedAccounts";
import { Unloaded } from "../Lists/Unloaded";
import { AnnounceRow, channelsToAnnounceIn } from "./AnnounceRow";
import { PLATFORM_ICONS } from "./platforms";

type Account = LinkedAccount & { provider: StreamPlatform };

interface Props {
  onStart: (setup: StreamSetup) => unknown;
  /** Blocks the start, as when there is no picture to send. */
  disabled?: boolean;
  /** Arranges the form, for a screen that keeps the button in view. */
  layout?: (fields: ReactNode, button?: ReactNode) => ReactNode;
}

const stacked: NonNullable<Props["layout"]> = (fields, button) => (
  <Column gap={4}>
    {fields}
    {button}
  </Column>
);

export function openIntegrations(): void {
  closeOverlays();
  router.navigate(paths.settings("integrations"));
}

/** The last set-up, without whatever has gone since. */
function startingValues(
  { live, servers }: Profile,
  accounts: Account[],
): StreamSetup {
  const { draft } = live;
  const usable = accounts
    .filter(({ status }) => status === "ok")
    .map(({ id }) => id);
  const kept = draft.accountIds.filter((id) => usable.includes(id));
  const channel = servers.all
    .flatMap(channelsToAnnounceIn)
    .find(({ id }) => id === draft.announceIn);
  return {
    ...draft,
    accountIds: kept.length > 0 ? kept : usable.slice(0, 1),
    announceIn: channel?.id ?? null,
    coverText: t("live:cover.text"),
  };
}

function Platforms({
  accounts,
  value,
  onChange,
  error,
}: {
  accounts: Account[];
  value: string[];
  onChange: (accountIds: string[]) => void;
  error?: string;
}) {
  const { t } = useTranslation("live");
  return (
    <Field label={t("setup.platforms")} error={error}>
      <ListGroup label={t("setup.platforms")}>
        {accounts.map(({ id, provider, name, status }) =>
          status === "ok" ? (
            <CheckboxRow
              key={id}
              icon={PLATFORM_ICONS[provider]}
              title={name}
              description={t(`platforms.${provider}`)}
              value={value.includes(id)}
              onChange={(isOn) =>
                onChange(
                  isOn ? [...value, id] : value.filter((one) => one !== id),
                )
              }
            />
          ) : (
            <ListRow
              key={id}
              icon={PLATFORM_ICONS[provider]}
              title={name}
              error={t("integrations.expired")}
              value={t("reconnect")}
              onPress={openIntegrations}
            />
          ),
        )}
        <ListRow
          icon={PlugsIcon}
          title={t("setup.manage")}
          onPress={openIntegrations}
        />
      </ListGroup>
    </Field>
  );
}

function Filled({
  accounts,
  onStart,
  disabled,
  layout = stacked,
}: Props & { accounts: Account[] }) {
  const { t } = useTranslation(["live", "errors", "common"]);
  const profile = useProfile();
  const support = useAnswer("getStreamSupport", {});
  const lacksFfmpeg = support.data?.hasFfmpeg === false;
  const [initial] = useState(() => startingValues(profile, accounts));
  const form = useForm({
    schema: streamSetupSchema.required(),
    initial,
    onSubmit: onStart,
    keepsDraft: true,
  });
  useEffect(() => profile.live.keepDraft(form.values), [profile, form.values]);

  return layout(
    <>
      {lacksFfmpeg && (
        <Notice
          intent="warning"
          text={t("errors:ffmpeg_missing")}
          action={{
            label: t("common:retry"),
            onPress: () => support.refetch(),
          }}
        />
      )}
      <TextField label={t("setup.title")} {...form.field("title")} />
      <Platforms accounts={accounts} {...form.field("accountIds")} />
      <ListGroup>
        <SwitchRow
          title={t("setup.overlay")}
          description={t("setup.overlayHint")}
          {...form.field("overlay")}
        />
        {form.values.overlay && (
          <SwitchRow
            title={t("setup.overlayChat")}
            description={t("setup.overlayChatHint")}
            {...form.field("overlayChat")}
          />
        )}
        {profile.servers.all.length > 0 && (
          <AnnounceRow {...form.field("announceIn")} />
        )}
      </ListGroup>
    </>,
    <SubmitButton
      form={form}
      size="lg"
      icon={BroadcastIcon}
      label={t("setup.start")}
      disabled={lacksFfmpeg || disabled}
    />,
  );
}

/** Where to stream, under what title and with which overlay. */
export const StreamSetupForm = observer(function StreamSetupForm(props: Props) {
  const { t } = useTranslation("live");
  const { link } = useProfile();
  const { data, error, refetch } = useLinkedAccounts();
  const { layout = stacked } = props;
  const accounts = data?.accounts.filter(isForStreaming);

  if (link.isOffline)
    return layout(<OfflineState description={t("setup.offline")} />);
  if (!accounts) {
    return layout(<Unloaded query={{ error, refetch }} />);
  }
  if (accounts.length === 0) {
    return layout(
      <EmptyState
        compact
        icon={PlugsIcon}
        title={t("setup.none")}
        description={t("setup.noneHint")}
      >
        <Button label={t("setup.connect")} onPress={openIntegrations} />
      </EmptyState>,
    );
  }
  const edition = accounts.map(({ id, status }) => id + status).join();
  return <Filled key={edition} accounts={accounts} {...props} />;
});
