import { observer } from "mobx-react";
import { WaveformIcon } from "phosphor-react-native/src/icons/Waveform";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { CallSession } from "../../stores/calls/CallSession";
import {
  Column,
  Divider,
  Icon,
  Row,
  Tappable,
  TARGET_PT,
  Text,
  useIsWide,
} from "../../ui";
import { RoundControl } from "../Rtc/RoundControls";
import { returnToCall } from "./openCallScreen";
import { nameOf } from "./place";
import { useControls } from "./useControls";
import { useStatus } from "./useStatus";

interface Props {
  session: CallSession;
}

const WayBack = observer(function WayBack({ session }: Props) {
  const { t } = useTranslation("calls");
  const wide = useIsWide();
  const name = nameOf(useProfile(), session);
  const { text, intent } = useStatus(session);
  return (
    <Tappable
      row
      flex
      gap={2.5}
      px={1}
      minHeight={TARGET_PT}
      radius="md"
      label={t("returnTo", { name })}
      onPress={() => returnToCall(session, wide)}
    >
      <Column center width={40} height={36} radius="lg" tint={intent}>
        <Icon glyph={WaveformIcon} size={20} weight="bold" tone={intent} />
      </Column>
      {/* One line each: a strip must leave room for what is being read, and the call screen has both in full. */}
      <Column flex>
        <Text variant="label" weight="semibold" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" tone={intent} numberOfLines={1}>
          {text}
        </Text>
      </Column>
    </Tappable>
  );
});

/** In the dock. On a PC it has room for a second row. */
export const CallStrip = observer(function CallStrip({ session }: Props) {
  const { t } = useTranslation("calls");
  const wide = useIsWide();
  const { mute, deafen, camera, screen, leave } = useControls(session);
  if (!wide) {
    return (
      <>
        <CallBar session={session} />
        <Divider />
      </>
    );
  }
  const keys = [mute, deafen, camera, screen].filter((key) => !!key);
  return (
    <Column role="region" aria-label={t("current")} gap={1}>
      <Row>
        <WayBack session={session} />
        <RoundControl {...leave} size="sm" />
      </Row>
      <Row>
        {keys.map((key, index) => (
          <RoundControl key={index} {...key} grow size="sm" radius="md" />
        ))}
      </Row>
      <Divider />
    </Column>
  );
});

export const CallBar = observer(function CallBar({ session }: Props) {
  const { t } = useTranslation("calls");
  const { mute, camera, screen, leave } = useControls(session);
  return (
    <Row role="region" aria-label={t("current")}>
      <WayBack session={session} />
      {/* What others can see is never out of sight. */}
      {screen?.lit && <RoundControl {...screen} size="sm" />}
      {camera.lit && <RoundControl {...camera} size="sm" />}
      <RoundControl {...mute} size="sm" />
      <RoundControl {...leave} size="sm" />
    </Row>
  );
});
