import type { LinkTransport } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { UsbIcon } from "phosphor-react-native/src/icons/Usb";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { WifiHighIcon } from "phosphor-react-native/src/icons/WifiHigh";
import { useState } from "react";
import { Platform } from "react-native";
import { useProfile } from "../../contexts/profile";
import { formatNumber, useTranslation } from "../../i18n";
import type { Remote } from "../../stores/studio/phone/Remote";
import { Button, Card, ListGroup, RadioRow, Row, Text } from "../../ui";

export const TRANSPORT_ICONS = { wifi: WifiHighIcon, usb: UsbIcon };

export function CableSteps() {
  const { t } = useTranslation("studio");
  const steps = [
    t("cable.steps.plug"),
    Platform.OS !== "ios" && t("cable.steps.android"),
    Platform.OS !== "android" && t("cable.steps.ios"),
    t("cable.steps.allow"),
  ].filter((step) => step !== false);
  return (
    <Card role="list" aria-label={t("cable.steps.title")}>
      {steps.map((step, index) => (
        <Row key={step} role="listitem" gap={3} align="start">
          <Text
            variant="small"
            weight="bold"
            tone="brand"
            style={{ fontVariant: ["tabular-nums"] }}
          >
            {formatNumber(index + 1)}
          </Text>
          <Text flex variant="small">
            {step}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

interface Props {
  remote: Remote;
  onStart: (choice: { linkId: string; transport: LinkTransport }) => void;
}

export const CameraSetup = observer(function CameraSetup({
  remote,
  onStart,
}: Props) {
  const { t } = useTranslation("studio");
  const { api, lifetime } = useProfile();
  const [picked, pick] = useState<LinkTransport>();
  const { desktop, state } = remote;
  const transport = picked ?? desktop?.transport ?? "wifi";
  const start = () => {
    if (!desktop) return;
    const choice = { linkId: desktop.id, transport };
    lifetime.inBackground(api.updateDesktopLink(choice).then(remote.load));
    onStart(choice);
  };
  return (
    <>
      <ListGroup role="radiogroup" title={t("camera.connectBy")}>
        {(["wifi", "usb"] as const).map((each) => (
          <RadioRow
            key={each}
            icon={TRANSPORT_ICONS[each]}
            title={t(`transport.${each}`)}
            description={t(`transport.${each}Hint`)}
            checked={each === transport}
            onPress={() => pick(each)}
          />
        ))}
      </ListGroup>
      {transport === "usb" && <CableSteps />}
      <Button
        size="lg"
        icon={VideoCameraIcon}
        label={t("camera.start")}
        disabled={state !== "connected"}
        onPress={start}
      />
    </>
  );
});
