import { observer } from "mobx-react";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { SpeakerSlashIcon } from "phosphor-react-native/src/icons/SpeakerSlash";
import { usePolled } from "../../hooks/usePolled";
import { formatPercent, useTranslation } from "../../i18n";
import { keyOf } from "../../stores/studio/desktop/Feeds";
import {
  MICROPHONE,
  PHONE,
  type Mixer,
} from "../../stores/studio/desktop/Mixer";
import type { Setup } from "../../stores/studio/desktop/Setup";
import { Column, IconButton, ProgressBar, Row, Text, useTheme } from "../../ui";
import { CapturePrompt } from "../Rtc/CapturePrompt";
import { useLent } from "./lent";
import { Panel } from "./Panel";

const METER_EVERY_MS = 80;
const METER_RANGE_DB = 60;
const LOUD_DB = -12;
const CLIPPING_DB = -1;
const NAME_PT = 150;

function Meter({
  mixer,
  input,
  label,
}: {
  mixer: Mixer;
  input: string;
  label: string;
}) {
  const decibels = usePolled(
    () =>
      Math.max(
        -METER_RANGE_DB,
        Math.round(20 * Math.log10(mixer.peakOf(input))),
      ),
    METER_EVERY_MS,
  );
  const unclipped = decibels >= LOUD_DB ? "warning" : "success";
  return (
    <ProgressBar
      label={label}
      value={1 + decibels / METER_RANGE_DB}
      intent={decibels >= CLIPPING_DB ? "danger" : unclipped}
    />
  );
}

export const MixerPanel = observer(function MixerPanel({
  setup,
  mixer,
}: {
  setup: Setup;
  mixer: Mixer;
}) {
  const { t } = useTranslation("studio");
  const { Slider } = useLent();
  const { textScale } = useTheme();
  const names = new Map([
    ...setup.allSources.map((source) => [keyOf(source), source.name] as const),
    [MICROPHONE, t("mixer.microphone")],
    [PHONE, t("mixer.phone")],
  ]);
  return (
    <Panel title={t("mixer.title")}>
      {!!mixer.microphoneError && (
        <CapturePrompt
          error={mixer.microphoneError}
          outcome={t("mixer.noMicrophone")}
          onRetry={mixer.openMicrophone}
        />
      )}
      {[...mixer.inputs].sort().map((input) => {
        const name = names.get(input) ?? "";
        const { volume, isMuted } = setup.faderOf(input);
        return (
          <Row key={input} gap={4} ps={2}>
            <Column width={NAME_PT * textScale} shrink gap={1.5}>
              <Text variant="label" lines={1}>
                {name}
              </Text>
              <Meter
                mixer={mixer}
                input={input}
                label={t("mixer.level", { name })}
              />
            </Column>
            <Column flex>
              <Slider
                label={t("mixer.volume", { name })}
                min={0}
                max={1}
                step={0.02}
                value={volume}
                valueText={formatPercent(volume)}
                onChange={(next) => setup.setFader(input, { volume: next })}
              />
            </Column>
            <IconButton
              icon={isMuted ? SpeakerSlashIcon : SpeakerHighIcon}
              label={t(isMuted ? "mixer.unmute" : "mixer.mute", { name })}
              {...(isMuted && { look: "tinted", intent: "danger" })}
              onPress={() => setup.setFader(input, { isMuted: !isMuted })}
            />
          </Row>
        );
      })}
    </Panel>
  );
});
