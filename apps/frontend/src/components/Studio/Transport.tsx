import { observer } from "mobx-react";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { RecordIcon } from "phosphor-react-native/src/icons/Record";
import { ScissorsIcon } from "phosphor-react-native/src/icons/Scissors";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { Production } from "../../stores/studio/desktop/Production";
import { Button, openSheet, Row, toast } from "../../ui";
import { RecordingTime } from "../Remote/RecordingTime";
import { useLent } from "./lent";

/** Going live, recording and clips. */
export const Transport = observer(function Transport({
  production,
  isLive,
}: {
  production: Production;
  isLive: boolean;
}) {
  const { t } = useTranslation("studio");
  const { live, services } = useProfile();
  const { askToStop, StreamSetupForm } = useLent();
  const { isBuffering, recordingSince, program } = production;
  const isRecording = recordingSince !== null;
  const goLive = () =>
    openSheet({
      title: t("action.goLive"),
      content: (sheet) => (
        <StreamSetupForm
          onStart={(setup) => live.start(setup, program).then(sheet.close)}
        />
      ),
    });
  const saveClip = async () => {
    await production.perform({ kind: "clip" });
    toast.success(t("takes.clipSaved"));
  };
  return (
    <Row wrap gap={2} justify="between">
      <Row wrap shrink gap={2}>
        <Button
          size="sm"
          icon={isLive ? StopIcon : BroadcastIcon}
          intent={isLive ? "danger" : "brand"}
          label={t(isLive ? "action.endStream" : "action.goLive")}
          onPress={isLive ? () => askToStop(live) : goLive}
        />
        <Button
          size="sm"
          look={isRecording ? "filled" : "tinted"}
          intent="danger"
          icon={isRecording ? StopIcon : RecordIcon}
          label={t(isRecording ? "action.stopRecording" : "action.record")}
          onPress={() =>
            production.perform({ kind: "record", on: !isRecording })
          }
        />
        {isRecording && (
          <RecordingTime
            since={recordingSince}
            now={services.clock.now}
            variant="label"
            tone="danger"
          />
        )}
      </Row>
      <Row wrap shrink gap={2}>
        <Button
          size="sm"
          look="tinted"
          intent={isBuffering ? "success" : "neutral"}
          icon={ClockCounterClockwiseIcon}
          label={t(isBuffering ? "action.stopBuffer" : "action.startBuffer")}
          onPress={() =>
            production.perform({ kind: "buffer", on: !isBuffering })
          }
        />
        <Button
          size="sm"
          look="tinted"
          intent="neutral"
          icon={ScissorsIcon}
          label={t("action.clip")}
          onPress={saveClip}
        />
      </Row>
    </Row>
  );
});
