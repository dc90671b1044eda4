import { isForStreaming, isRefusal } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { CameraRotateIcon } from "phosphor-react-native/src/icons/CameraRotate";
import { useEffect, useRef, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { CameraRig } from "../../stores/live/CameraRig";
import { Column, Header, IconButton, Screen, Tabs } from "../../ui";
import { useLinkedAccounts } from "../Integrations/useLinkedAccounts";
import { CapturePrompt } from "../Rtc/CapturePrompt";
import { MicrophoneLine } from "./MicrophoneLine";
import { Preview } from "./Preview";
import { openIntegrations, StreamSetupForm } from "./StreamSetupForm";

const WIDE_PT = 1180;
const FORM_PT = 380;
const ORIENTATIONS = ["portrait", "landscape"] as const;

/** With no platform linked, leads on to Integrations, once. A denied camera is dealt with first. */
function useDetour({ isReady, error }: CameraRig): void {
  const { data, isFetching } = useLinkedAccounts();
  const isDenied = isRefusal(
    error,
    "camera_not_allowed",
    "microphone_not_allowed",
  );
  const isSettled =
    !!data && !isFetching && (isReady || (!!error && !isDenied));
  const hasPlatform = data?.accounts.some(isForStreaming);
  const hasDecided = useRef(false);
  useEffect(() => {
    if (!isSettled || hasDecided.current) return;
    hasDecided.current = true;
    if (!hasPlatform) openIntegrations();
  }, [isSettled, hasPlatform]);
}

/** The camera and the set-up form, before anyone can see. */
export const Greenroom = observer(function Greenroom({
  rig,
  onLeave,
}: {
  rig: CameraRig;
  onLeave: () => void;
}) {
  const { t } = useTranslation("live");
  const { live } = useProfile();
  const { width, height } = useWindowDimensions();
  const isBeside = width > height;
  const isTall = !isBeside && rig.orientation === "portrait";
  useDetour(rig);

  const camera = (
    <Column gap={3} flex={isBeside}>
      {!!rig.error && (
        <CapturePrompt
          error={rig.error}
          outcome={t("setup.blocked")}
          onRetry={rig.refresh}
        />
      )}
      <Column
        level="page"
        radius="xl"
        style={{ aspectRatio: isTall ? 5 / 4 : 16 / 9 }}
      >
        <Preview rig={rig}>
          {rig.canFlip && (
            <IconButton
              onMedia
              self="end"
              icon={CameraRotateIcon}
              label={t("controls.flip")}
              onPress={rig.flip}
            />
          )}
        </Preview>
      </Column>
      <Tabs
        look="segmented"
        label={t("orientation.label")}
        options={ORIENTATIONS.map((value) => ({
          value,
          label: t(`orientation.${value}`),
        }))}
        value={rig.orientation}
        onChange={rig.turn}
      />
      <MicrophoneLine rig={rig} />
    </Column>
  );

  const layout = (fields: ReactNode, button?: ReactNode) => (
    <Screen
      scroll
      center={isBeside}
      maxWidth={WIDE_PT}
      header={<Header title={t("title")} onBack={onLeave} />}
      footer={
        !isBeside &&
        !!button && (
          <Column px={4} py={3}>
            {button}
          </Column>
        )
      }
    >
      <Column row={isBeside} align="stretch" gap={isBeside ? 6 : 4}>
        {camera}
        <Column gap={4} {...(isBeside && { width: FORM_PT, maxWidth: "50%" })}>
          {fields}
          {isBeside && button}
        </Column>
      </Column>
    </Screen>
  );

  return (
    <StreamSetupForm
      layout={layout}
      disabled={!rig.isReady}
      onStart={(setup) =>
        live.start({ ...setup, orientation: rig.orientation }, rig)
      }
    />
  );
});
