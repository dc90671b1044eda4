import { setStringAsync } from "expo-clipboard";
import { observer } from "mobx-react";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { KeyIcon } from "phosphor-react-native/src/icons/Key";
import { useProfile } from "../../contexts/profile";
import { formatDate, useTranslation } from "../../i18n";
import {
  Button,
  Column,
  EmptyState,
  Notice,
  openSheet,
  Text,
  toast,
} from "../../ui";
import { Discreet } from "../Live/Discreet";
import { CodeGrid } from "./CodeGrid";
import { KeysPending } from "./KeysPending";
import { LinkThisDevice } from "./LinkThisDevice";

interface NewKeyProps {
  recoveryKey: string;
  replaces: boolean;
  onSaved: () => Promise<void>;
}

function NewKeyPage({ recoveryKey, replaces, onSaved }: NewKeyProps) {
  const { t } = useTranslation(["keys", "common"]);
  const copy = async () => {
    await setStringAsync(recoveryKey);
    toast.success(t("common:copied"));
  };
  return (
    <>
      <Text tone="secondary">{t("recovery.keepSafe")}</Text>
      <Discreet>
        <CodeGrid label={t("recovery.label")} groups={recoveryKey.split("-")} />
      </Discreet>
      {replaces && <Notice intent="warning" text={t("recovery.replaces")} />}
      <Column gap={2}>
        <Button
          look="tinted"
          icon={CopyIcon}
          label={t("common:copy")}
          onPress={copy}
        />
        <Button label={t("recovery.confirm")} onPress={onSaved} />
      </Column>
    </>
  );
}

export const RecoveryKeySettings = observer(function RecoveryKeySettings() {
  const { t } = useTranslation("keys");
  const { keys } = useProfile();
  const madeAt = keys.recoveryKeyMadeAt;
  if (keys.status === "unknown") return <KeysPending />;
  if (keys.status === "unlinked") return <LinkThisDevice />;

  async function propose() {
    const { own } = await keys.ready();
    const recoveryKey = own.proposeRecoveryKey();
    openSheet({
      title: t("recovery.title"),
      content: (sheet) => (
        <NewKeyPage
          recoveryKey={recoveryKey}
          replaces={!!madeAt}
          onSaved={async () => {
            await own.setRecoveryKey(recoveryKey);
            toast.success(t("recovery.done"));
            sheet.close();
          }}
        />
      ),
    });
  }

  return madeAt ? (
    <EmptyState
      icon={KeyIcon}
      intent="success"
      title={t("recovery.saved")}
      description={t("recovery.savedHint", { date: formatDate(madeAt) })}
    >
      <Button look="tinted" label={t("recovery.replace")} onPress={propose} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={KeyIcon}
      title={t("recovery.none")}
      description={t("recovery.noneHint")}
    >
      <Button label={t("recovery.create")} onPress={propose} />
    </EmptyState>
  );
});
