import type { Device } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useAnswer, useServerEvent } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import { ListGroup, Notice } from "../../ui";
import { Unloaded } from "../Lists/Unloaded";
import { DeviceRow, type Removal } from "./DeviceRow";
import { LinkRequests } from "./KeyNotice";
import { KeysPending } from "./KeysPending";
import { LinkThisDevice } from "./LinkThisDevice";

export const LinkedDevices = observer(function LinkedDevices() {
  const { t } = useTranslation("keys");
  const { keys } = useProfile();
  const { data, error, refetch } = useAnswer("listDevices", {});
  const [lastRemoval, setLastRemoval] = useState<Removal>();
  useServerEvent("devices.update", () => refetch());

  const own = keys.current?.own;
  if (!own?.list) return <KeysPending />;
  if (!data) {
    return <Unloaded rows={3} query={{ error, refetch }} />;
  }

  // The signed list says who can read. The host only puts names to it.
  const linked = own.list.devices.map(({ id: keyId }) => ({
    ...data.devices.find((device) => device.keyId === keyId),
    keyId,
    current: keyId === own.keyring.device.keys.id,
  }));
  const unlinked = data.devices.filter(({ keyId }) => !keyId);
  const rows = (devices: Partial<Device>[]) =>
    [...devices]
      .sort((a, b) => Number(b.current) - Number(a.current))
      .map((device) => (
        <DeviceRow
          key={device.keyId ?? device.sessionId}
          device={device}
          onRemoved={(how) => {
            setLastRemoval(how);
            return refetch();
          }}
        />
      ));

  return (
    <>
      {keys.status === "unlinked" && <LinkThisDevice />}
      <LinkRequests />
      {lastRemoval === "lost" && (
        <Notice intent="warning" text={t("devices.lostDone")} />
      )}
      <ListGroup
        title={t("devices.linked")}
        footer={keys.status === "linked" ? t("devices.linkedHint") : undefined}
      >
        {rows(linked)}
      </ListGroup>
      <ListGroup
        title={t("devices.unlinked")}
        footer={t("devices.unlinkedHint")}
      >
        {rows(unlinked)}
      </ListGroup>
    </>
  );
});
