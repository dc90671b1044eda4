import { ENTITLEMENTS } from "@bandstand/protocol";
import { useQuery } from "@tanstack/react-query";
import { observer } from "mobx-react";
import { useEffect, useState } from "react";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { CallSession } from "../../stores/calls/CallSession";
import {
  ErrorState,
  ListGroup,
  ListRow,
  RadioRow,
  Select,
  SwitchRow,
  type Anchor,
} from "../../ui";
import { openDuring } from "./openDuring";

const WIDTH_PT = 380;
const KINDS = ["microphone", "speaker", "camera"] as const;

/** "KeyV" reads "V", and "ShiftRight" reads "Shift Right". */
export const keyName = (code: string): string =>
  code.replace(/^(?:Key|Digit)/, "").replace(/([a-z])([A-Z\d])/g, "$1 $2");

const DeviceChoices = observer(function DeviceChoices() {
  const { services, calls } = useProfile();
  const { rtc } = services;
  const { data, error, refetch } = useQuery({
    queryKey: ["mediaDevices"],
    queryFn: rtc.listDevices,
  });
  useEffect(() => rtc.watchDevices(() => void refetch()), [rtc, refetch]);
  if (error) return <ErrorState compact error={error} onRetry={refetch} />;

  return KINDS.map((kind) => {
    const devices = data?.filter((device) => device.kind === kind) ?? [];
    const chosen = calls.preferences.chosen[kind];
    return (
      <Select
        key={kind}
        label={t(`calls:options.${kind}`)}
        placeholder={t("calls:options.noChoice")}
        disabled={devices.length === 0}
        options={devices.map(({ id, label }) => ({ value: id, label }))}
        value={(devices.find(({ id }) => id === chosen) ?? devices[0])?.id}
        onChange={(id) => calls.preferences.choose({ [kind]: id })}
      />
    );
  });
});

const Routes = observer(function Routes({ session }: { session: CallSession }) {
  const { surroundings } = session;
  const { loudspeaker, hasHeadset } = surroundings;
  return (
    <ListGroup role="radiogroup" title={t("calls:options.route")}>
      <RadioRow
        title={t("calls:options.loudspeaker")}
        checked={loudspeaker}
        disabled={hasHeadset}
        onPress={() => surroundings.setLoudspeaker(true)}
      />
      <RadioRow
        title={t(`calls:options.${hasHeadset ? "headset" : "earpiece"}`)}
        checked={!loudspeaker}
        onPress={() => surroundings.setLoudspeaker(false)}
      />
    </ListGroup>
  );
});

const PushToTalk = observer(function PushToTalk() {
  const { services, calls } = useProfile();
  const { preferences } = calls;
  const { pushToTalk, talkKey } = preferences.chosen;
  const { watchKeys } = services.calls;
  const [isListening, setIsListening] = useState(false);
  useEffect(() => {
    if (!isListening) return;
    return watchKeys?.(({ code, isDown }) => {
      if (isDown) return;
      preferences.choose({ talkKey: code });
      setIsListening(false);
    });
  }, [isListening, preferences, watchKeys]);

  if (!watchKeys && !pushToTalk) return null;
  return (
    <ListGroup>
      <SwitchRow
        title={t("calls:options.pushToTalk")}
        description={t("calls:options.pushToTalkHint")}
        value={pushToTalk}
        onChange={(isOn) => preferences.choose({ pushToTalk: isOn })}
      />
      {pushToTalk && (
        <ListRow
          title={t("calls:options.talkKey")}
          value={isListening ? t("calls:options.pressKey") : keyName(talkKey)}
          onPress={() => setIsListening(!isListening)}
        />
      )}
    </ListGroup>
  );
});

const Options = observer(function Options({
  session,
}: {
  session: CallSession;
}) {
  const { services, account, calls } = useProfile();
  const plan = account?.plan ?? "free";
  return (
    <>
      {services.calls.isPhone ? (
        <Routes session={session} />
      ) : (
        <DeviceChoices />
      )}
      <PushToTalk />
      <ListGroup>
        <SwitchRow
          title={t("calls:options.cues")}
          description={t("calls:options.cuesHint")}
          value={calls.preferences.chosen.playsCues}
          onChange={(playsCues) => calls.preferences.choose({ playsCues })}
        />
      </ListGroup>
      {services.rtc.openScreen && (
        <ListGroup
          footer={
            plan === "free"
              ? t("calls:options.paidQuality", ENTITLEMENTS.paid.screenShare)
              : undefined
          }
        >
          <ListRow
            title={t("calls:options.screenQuality")}
            value={t("calls:options.quality", ENTITLEMENTS[plan].screenShare)}
          />
        </ListGroup>
      )}
    </>
  );
});

export function openCallOptions(session: CallSession, anchor?: Anchor): void {
  openDuring(session, {
    anchor,
    width: WIDTH_PT,
    title: t("calls:options.title"),
    content: () => <Options session={session} />,
  });
}
