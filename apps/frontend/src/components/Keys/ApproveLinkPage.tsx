import type { LinkRequest } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { HourglassIcon } from "phosphor-react-native/src/icons/Hourglass";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import {
  Button,
  Column,
  EmptyState,
  Notice,
  toast,
  type Sheet,
} from "../../ui";
import { QrScanner } from "../Scanner/QrScanner";
import { CompareCode, Waiting } from "./CompareCode";

interface Props {
  asked: LinkRequest;
  sheet: Sheet;
}

/** On a linked device: lets a new one in. */
export const ApproveLinkPage = observer(function ApproveLinkPage({
  asked,
  sheet,
}: Props) {
  const { t } = useTranslation("keys");
  const { keys } = useProfile();
  const [way, setWay] = useState<"scan" | "compare">();
  const linking = keys.current?.linking;
  const request = keys.links.find(asked);
  const name = asked.name ?? t("unnamedDevice");
  if (!request || !linking) {
    return (
      <EmptyState compact icon={HourglassIcon} title={t("approve.ended")} />
    );
  }

  const finish = () => {
    toast.success(t("approve.done", { name }));
    sheet.close();
  };
  const refuse = async (advice: string) => {
    await keys.links.end(request);
    toast.info(advice);
    sheet.close();
  };

  const compareButton = (
    <Button
      look="tinted"
      label={t("approve.compare")}
      onPress={() => linking.challenge(request).then(() => setWay("compare"))}
    />
  );

  if (way === "scan") {
    return (
      <>
        <QrScanner
          onScan={(text) => linking.approveScanned(text).then(finish)}
        />
        {compareButton}
      </>
    );
  }
  if (way === "compare") {
    const code = linking.codeFor(request);
    if (!code) return <Waiting text={t("approve.waiting")} />;
    return (
      <CompareCode
        code={code}
        onMatch={() => linking.approve(request).then(finish)}
        onDiffer={() => refuse(t("code.differWarning"))}
      />
    );
  }
  return (
    <>
      <Notice intent="warning" text={t("approve.warning", { name })} />
      <Column gap={2}>
        <Button
          icon={QrCodeIcon}
          label={t("approve.scan")}
          onPress={() => setWay("scan")}
        />
        {compareButton}
        <Button
          look="bare"
          intent="danger"
          label={t("approve.refuse")}
          onPress={() => refuse(t("approve.refused"))}
        />
      </Column>
    </>
  );
});
