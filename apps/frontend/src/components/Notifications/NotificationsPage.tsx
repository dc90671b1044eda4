import { PUSH_KINDS, type PushSwitch } from "@bandstand/protocol";
import { useMutation } from "@tanstack/react-query";
import { observer } from "mobx-react";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { Platform } from "react-native";
import { useDevice } from "../../contexts/device";
import { useProfile } from "../../contexts/profile";
import { useAnswer } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import { ListGroup, Notice, SwitchRow } from "../../ui";
import { Unloaded } from "../Lists/Unloaded";
import { SettingsPage } from "../Settings/SettingsPage";

/** Whether this device shows notifications, and for how long it can. */
const ThisDevice = observer(function ThisDevice({
  hasRelay,
}: {
  hasRelay: boolean;
}) {
  const { t } = useTranslation("account");
  const { notifications, services } = useDevice();
  const { permission, choices, hasRelayFailed } = notifications;
  const { openSettings, stayConnected } = services.push;

  if (permission === "unasked") {
    return (
      <Notice
        icon={BellSlashIcon}
        text={t("notifications.off")}
        action={{
          label: t("notifications.turnOn"),
          onPress: () => notifications.askPermission(),
        }}
      />
    );
  }
  if (permission === "denied") {
    return (
      <Notice
        intent="warning"
        icon={BellSlashIcon}
        text={t(
          openSettings
            ? "notifications.blocked"
            : "notifications.blockedInBrowser",
        )}
        action={
          openSettings && {
            label: t("notifications.openSettings"),
            onPress: openSettings,
          }
        }
      />
    );
  }
  const byRelay = hasRelayFailed ? "relayFailed" : "byRelay";
  const inBrowser = hasRelay ? byRelay : "whileOpen";
  return (
    <>
      <Notice
        intent="success"
        icon={BellIcon}
        title={t("notifications.on")}
        text={t(
          `notifications.${Platform.OS === "web" ? inBrowser : "whileRunning"}`,
        )}
      />
      {stayConnected && (
        <ListGroup>
          <SwitchRow
            title={t("notifications.stayConnected")}
            description={t("notifications.stayConnectedHint")}
            value={choices.staysConnected}
            onChange={(staysConnected) =>
              notifications.choose({ staysConnected })
            }
          />
        </ListGroup>
      )}
    </>
  );
});

const Chime = observer(function Chime() {
  const { t } = useTranslation("account");
  const { notifications } = useDevice();
  // A notification brings the system's own sound.
  if (notifications.permission === "granted") return null;
  return (
    <ListGroup>
      <SwitchRow
        title={t("notifications.chime")}
        value={notifications.choices.chimes}
        onChange={(chimes) => notifications.choose({ chimes })}
      />
    </ListGroup>
  );
});

interface ChoiceProps {
  name: PushSwitch;
  saved: boolean;
  onSaved: () => Promise<unknown>;
}

function Choice({ name, saved, onSaved }: ChoiceProps) {
  const { t } = useTranslation("account");
  const { api } = useProfile();
  const change = useMutation({
    mutationFn: (on: boolean) => api.setPushSwitch({ name, on }).then(onSaved),
    scope: { id: "push-switches" },
  });
  return (
    <SwitchRow
      title={t(`notifications.switches.${name}`)}
      value={change.isPending ? change.variables : saved}
      onChange={(on) => change.mutateAsync(on)}
    />
  );
}

export function NotificationsPage() {
  const { t } = useTranslation("account");
  const { data, error, refetch } = useAnswer("getPushSettings", {});

  function choices() {
    if (data) {
      const row = (name: PushSwitch) => (
        <Choice
          key={name}
          name={name}
          saved={data.switches[name]}
          onSaved={() => refetch()}
        />
      );
      return (
        <>
          <ListGroup
            title={t("notifications.about")}
            footer={t("notifications.aboutHint")}
          >
            {PUSH_KINDS.map(row)}
          </ListGroup>
          <ListGroup footer={t("notifications.previewHint")}>
            {row("preview")}
          </ListGroup>
        </>
      );
    }
    return <Unloaded compact query={{ error, refetch }} />;
  }

  return (
    <SettingsPage>
      <ThisDevice hasRelay={!!data?.relayKey} />
      <Chime />
      {choices()}
    </SettingsPage>
  );
}
