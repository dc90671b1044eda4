import { router, useFocusEffect } from "expo-router";
import { observer } from "mobx-react";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import { useCallback } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Button, Column, Divider, Header, Notice, Screen } from "../../ui";
import { useWhereabouts } from "../Shell/useWhereabouts";
import { cameraRigOf } from "./cameraRigOf";
import { Greenroom } from "./Greenroom";
import { Stage } from "./Stage";
import { askToStop } from "./StageControls";
import { StreamChat } from "./StreamChat";
import { StreamStatus } from "./StreamStatus";
import { StreamTrouble } from "./StreamTrouble";

const MONITOR_WIDTH_PT = 720;

/** A second screen for a stream that another device, or the studio, is sending. */
const Monitor = observer(function Monitor({
  onLeave,
}: {
  onLeave: () => void;
}) {
  const { t } = useTranslation("live");
  const { live } = useProfile();
  return (
    <Screen
      maxWidth={MONITOR_WIDTH_PT}
      header={
        <Header
          title={t("title")}
          subtitle={live.stream?.title}
          onBack={onLeave}
        />
      }
      footer={
        <Column p={4}>
          <Button
            intent="danger"
            icon={StopIcon}
            label={t("stop.label")}
            onPress={() => askToStop(live)}
          />
        </Column>
      }
    >
      <Column p={4} gap={3}>
        <Notice text={t(live.isSending ? "fromStudio" : "fromElsewhere")} />
        <StreamStatus />
        <StreamTrouble />
      </Column>
      <Divider />
      <StreamChat />
    </Screen>
  );
});

export const GoLiveScreen = observer(function GoLiveScreen() {
  const profile = useProfile();
  const whereabouts = useWhereabouts();
  const rig = cameraRigOf(profile);
  const { stream, isSending } = profile.live;
  // A stream in error can be taken up by any device.
  const isOurs =
    !stream || (isSending ? rig.isOnAir : stream.state === "error");
  useFocusEffect(
    useCallback(() => (isOurs ? rig.watch() : undefined), [rig, isOurs]),
  );

  const leave = () => router.dismissTo(whereabouts.last.path ?? paths.home);
  if (!isOurs) return <Monitor onLeave={leave} />;
  return stream ? (
    <Stage rig={rig} onLeave={leave} />
  ) : (
    <Greenroom rig={rig} onLeave={leave} />
  );
});
