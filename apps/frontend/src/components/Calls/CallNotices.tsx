import type { Participant } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { HeadphonesIcon } from "phosphor-react-native/src/icons/Headphones";
import { KeyboardIcon } from "phosphor-react-native/src/icons/Keyboard";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { Children } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { CallSession } from "../../stores/calls/CallSession";
import { Column, Notice } from "../../ui";
import { CapturePrompt } from "../Rtc/CapturePrompt";
import { keyName } from "./openCallOptions";

const WIDTH_PT = 560;

function restrictionOf({ silenced, maySpeak, mayStream }: Participant) {
  if (silenced) return "silenced";
  if (!maySpeak) return "listening";
  return mayStream ? undefined : "voiceOnly";
}

/** What keeps the user from being heard or seen, and what they can do about it. */
export const CallNotices = observer(function CallNotices({
  session: { media, own },
}: {
  session: CallSession;
}) {
  const { t } = useTranslation(["calls", "common"]);
  const { link, calls } = useProfile();
  const { pushToTalk, talkKey } = calls.preferences.chosen;
  const restriction = own && restrictionOf(own);

  const notices = Children.toArray([
    link.isOffline && (
      <Notice
        key="offline"
        intent="warning"
        icon={WifiSlashIcon}
        title={t("common:offline")}
        text={t("notice.offline")}
      />
    ),
    restriction && (
      <Notice
        key="restriction"
        intent="neutral"
        icon={HeadphonesIcon}
        text={t(`notice.${restriction}`)}
      />
    ),
    pushToTalk && media.shown.audio && (
      <Notice
        key="talk"
        intent={media.isTransmitting ? "success" : "neutral"}
        icon={KeyboardIcon}
        text={t("notice.holdToTalk", { key: keyName(talkKey) })}
      />
    ),
    ...Array.from(media.failures, ([device, error]) => (
      <CapturePrompt
        key={device}
        error={error}
        outcome={t(`notice.without.${device}`)}
        onRetry={() => media.retry(device)}
        onDismiss={
          device === "microphone" ? undefined : () => media.dismiss(device)
        }
      />
    )),
  ]);
  if (notices.length === 0) return null;
  return (
    <Column self="center" width="100%" maxWidth={WIDTH_PT} gap={2} pt={2}>
      {notices}
    </Column>
  );
});
