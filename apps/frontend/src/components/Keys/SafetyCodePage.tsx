import { observer } from "mobx-react";
import { HourglassIcon } from "phosphor-react-native/src/icons/Hourglass";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { Person } from "../../stores/people/PeopleStore";
import {
  Button,
  Chip,
  Column,
  EmptyState,
  Notice,
  QrCode,
  Text,
} from "../../ui";
import { QrScanner } from "../Scanner/QrScanner";
import { CodeGrid } from "./CodeGrid";
import { TRUST_LOOKS } from "./trustLooks";

export const SafetyCodePage = observer(function SafetyCodePage({
  person: { user, name },
}: {
  person: Person;
}) {
  const { t } = useTranslation(["keys", "common", "errors"]);
  const directory = useProfile().keys.current?.directory;
  const [scan, setScan] = useState<"running" | "mismatch">();
  const code = directory?.safetyCodeWith(user.id);
  if (!directory || !code) {
    return (
      <EmptyState
        compact
        icon={HourglassIcon}
        title={t("errors:keys_missing")}
      />
    );
  }

  const trust = directory.trustIn(user.id);
  const verify = async () => {
    await directory.markVerified(user.id, code);
    setScan(undefined);
  };
  if (scan === "running") {
    return (
      <>
        <QrScanner
          onScan={(text) =>
            text === code.qrText ? verify() : setScan("mismatch")
          }
        />
        <Button
          look="tinted"
          intent="neutral"
          label={t("common:cancel")}
          onPress={() => setScan(undefined)}
        />
      </>
    );
  }
  return (
    <>
      {scan === "mismatch" && (
        <Notice intent="danger" text={t("safety.mismatch")} />
      )}
      {trust === "changed" && (
        <Notice intent="warning" text={t("safety.changedHint")} />
      )}
      <Column center gap={3}>
        <QrCode
          value={code.qrText}
          label={t("safety.qr", { name })}
          size={180}
        />
        <Chip {...TRUST_LOOKS[trust]} label={t(`safety.trust.${trust}`)} />
      </Column>
      <CodeGrid label={t("safety.digits")} groups={code.groups} />
      <Text variant="small" tone="muted" align="center">
        {t("safety.explain", { name })}
      </Text>
      <Column gap={2}>
        {trust !== "verified" && (
          <>
            <Button label={t("safety.mark")} onPress={verify} />
            <Button
              look="tinted"
              icon={QrCodeIcon}
              label={t("safety.scan")}
              onPress={() => setScan("running")}
            />
          </>
        )}
        {trust !== "unverified" && (
          <Button
            look="bare"
            intent="neutral"
            label={t("safety.clear")}
            onPress={() => directory.clearVerified(user.id)}
          />
        )}
      </Column>
    </>
  );
});
