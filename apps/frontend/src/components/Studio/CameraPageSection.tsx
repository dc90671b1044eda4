import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useAnswer } from "../../hooks/useApi";
import { formatDateTime, useTranslation } from "../../i18n";
import { paths } from "../../paths";
import {
  Button,
  Card,
  confirm,
  Notice,
  Row,
  Section,
  Text,
  toast,
} from "../../ui";
import { Unloaded } from "../Lists/Unloaded";
import { Discreet } from "../Live/Discreet";
import { copyText } from "../Markdown/copyText";

/** The address that brings the phone's camera into OBS. The host keeps only its hash, so it is shown once. */
export function CameraPageSection() {
  const { t } = useTranslation(["studio", "common"]);
  const { api, host, services } = useProfile();
  const { data, error, refetch } = useAnswer("getCameraPage", {});
  const [address, setAddress] = useState<string>();

  const create = async () => {
    const { token } = await api.createCameraPage();
    setAddress(host + paths.obsCamera(token));
    await refetch();
  };
  const revoke = async () => {
    const isSure = await confirm({
      title: t("cameraPage.revokeQuestion"),
      message: t("cameraPage.revokeWarning"),
      confirmLabel: t("cameraPage.revoke"),
      danger: true,
    });
    if (!isSure) return;
    await api.revokeCameraPage();
    setAddress(undefined);
    await refetch();
  };
  const allowCable = async () => {
    services.rtc.release(await services.rtc.openMicrophone());
    toast.success(t("cameraPage.cableAllowed"));
  };

  return (
    <Section title={t("cameraPage.title")} description={t("cameraPage.hint")}>
      {!data && <Unloaded compact rows={1} query={{ error, refetch }} />}
      {data?.createdAt === null && (
        <Button
          self="start"
          look="tinted"
          label={t("cameraPage.create")}
          onPress={create}
        />
      )}
      {!!data?.createdAt && (
        <Card>
          {!!address && (
            <Discreet>
              <Text variant="code" selectable>
                {address}
              </Text>
            </Discreet>
          )}
          <Text variant="small" tone="muted">
            {address
              ? t("cameraPage.shownOnce")
              : t("cameraPage.made", { time: formatDateTime(data.createdAt) })}
          </Text>
          <Row wrap gap={2}>
            {!!address && (
              <Button
                size="sm"
                label={t("common:copy")}
                onPress={() => copyText(address)}
              />
            )}
            <Button
              size="sm"
              look="tinted"
              intent="danger"
              label={t("cameraPage.revoke")}
              onPress={revoke}
            />
          </Row>
        </Card>
      )}
      <Notice
        intent="neutral"
        text={t("cameraPage.allowCableHint")}
        action={{ label: t("cameraPage.allowCable"), onPress: allowCable }}
      />
    </Section>
  );
}
