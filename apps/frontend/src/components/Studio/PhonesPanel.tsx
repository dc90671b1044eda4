import { PAIRING_CODE_LIFE_MS, PAIRING_QR_PREFIX } from "@bandstand/protocol";
import { useMutation } from "@tanstack/react-query";
import { observer } from "mobx-react";
import { HourglassLowIcon } from "phosphor-react-native/src/icons/HourglassLow";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { useEffect } from "react";
import { useProfile } from "../../contexts/profile";
import { useServerEvent } from "../../hooks/useApi";
import { formatDuration, useTranslation } from "../../i18n";
import type { Studio } from "../../stores/studio/desktop/Studio";
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  ListGroup,
  openSheet,
  QrCode,
  SkeletonRows,
  Text,
  toast,
  type Sheet,
} from "../../ui";
import { useSecondsUntil } from "../Chat/useTime";
import { Discreet } from "../Live/Discreet";
import { LinkRow } from "../Remote/LinkRow";
import { Panel, PanelHint } from "./Panel";
import { SOURCE_ICONS } from "./sourceMenus";

function PairingCodePage({ sheet }: { sheet: Sheet }) {
  const { t } = useTranslation("studio");
  const { api } = useProfile();
  const {
    mutate: renew,
    data,
    error,
    submittedAt,
  } = useMutation({ mutationFn: () => api.createPairingCode() });
  useEffect(() => renew(), [renew]);
  // Counted on this computer's clock, which need not agree with the host's.
  const secondsLeft = useSecondsUntil(submittedAt + PAIRING_CODE_LIFE_MS);
  useServerEvent("desktop.paired", () => {
    toast.success(t("pair.done"));
    sheet.close();
  });

  if (error)
    return <ErrorState compact error={error} onRetry={() => renew()} />;
  if (!data) return <SkeletonRows count={5} />;
  if (secondsLeft === 0) {
    return (
      <EmptyState compact icon={HourglassLowIcon} title={t("pair.expired")}>
        <Button label={t("pair.renew")} onPress={() => renew()} />
      </EmptyState>
    );
  }
  const { code } = data;
  return (
    <>
      <Text tone="secondary" align="center">
        {t("pair.desktopHint")}
      </Text>
      <Discreet>
        <Column align="center" gap={3}>
          <QrCode value={PAIRING_QR_PREFIX + code} label={t("pair.qr")} />
          <Column role="group" aria-label={t("pair.code")}>
            <Text variant="display" style={{ letterSpacing: 4 }}>
              {/* A no-break space keeps the halves in order in right-to-left text. */}
              {`${code.slice(0, 3)}\u00A0${code.slice(3)}`}
            </Text>
          </Column>
        </Column>
      </Discreet>
      <Text variant="small" tone="muted" align="center">
        {t("pair.validFor", { time: formatDuration(secondsLeft) })}
      </Text>
    </>
  );
}

export const PhonesPanel = observer(function PhonesPanel({
  studio,
}: {
  studio: Studio;
}) {
  const { t } = useTranslation("studio");
  const { api, link } = useProfile();
  const { phones } = studio.desk;
  const { downlink, production, setup } = studio;
  // The scene may be on air, so the camera never joins it by itself.
  const isCameraUnseen =
    !!downlink.camera &&
    !!production &&
    !setup.scene?.sources.some(({ content }) => content.kind === "phone");
  const title = t("pair.aPhone");
  const pair = () =>
    openSheet({ title, content: (sheet) => <PairingCodePage sheet={sheet} /> });
  if (link.isOffline) {
    return (
      <Panel title={t("link.phones")}>
        <PanelHint>{t("link.offline")}</PanelHint>
      </Panel>
    );
  }
  return (
    <Panel title={t("link.phones")}>
      {!phones && <SkeletonRows count={1} />}
      {phones?.length === 0 && <PanelHint>{t("link.noPhones")}</PanelHint>}
      <Column px={2} pb={2} gap={2}>
        {!!phones?.length && (
          <ListGroup>
            {phones.map((phone) => (
              <LinkRow
                key={phone.id}
                link={phone}
                {...(phone.id === downlink.camera?.linkId && {
                  description: t("link.sendingCamera"),
                })}
                onUnpair={() => api.unpairDesktop({ linkId: phone.id })}
              />
            ))}
          </ListGroup>
        )}
        {isCameraUnseen && (
          <Button
            size="sm"
            icon={SOURCE_ICONS.phone}
            label={t("link.showCamera")}
            onPress={() =>
              setup.addSource(t("sources.kind.phone"), { kind: "phone" })
            }
          />
        )}
        <Button
          size="sm"
          look="tinted"
          icon={QrCodeIcon}
          label={title}
          onPress={pair}
        />
      </Column>
    </Panel>
  );
});
