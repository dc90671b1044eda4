import { useKeepAwake } from "expo-keep-awake";
import { when } from "mobx";
import { observer } from "mobx-react";
import { useEffect } from "react";
import { useProfile } from "../../contexts/profile";
import { useLatest } from "../../hooks/useLatest";
import { BroadcastPicker } from "../../platform/broadcast";
import type { CallSession } from "../../stores/calls/CallSession";
import { Column, useIsWide } from "../../ui";
import { useShell } from "../Shell/useShell";
import { CallBar } from "./CallStrip";
import { isFloorShown } from "./Floor";
import { MiniPlayer } from "./MiniPlayer";
import { openCallScreen } from "./openCallScreen";

function KeepAwake() {
  useKeepAwake();
  return null;
}

/** Mounted for as long as a call lasts, whatever else is on screen. */
export const CallCompanion = observer(function CallCompanion({
  session,
}: {
  session: CallSession;
}) {
  const profile = useProfile();
  const wide = useIsWide();
  const isWide = useLatest(wide);
  const { isCentreVisible, isSideVisible } = useShell();

  useEffect(
    () =>
      when(
        () => session.own !== undefined,
        () => isWide.current || openCallScreen(session),
      ),
    [session, isWide],
  );

  const isDockAway = !wide && (isCentreVisible || isSideVisible);
  return (
    <>
      <BroadcastPicker />
      {profile.services.calls.isPhone && session.hasPictures && <KeepAwake />}
      {isDockAway && (
        <Column level="page" px={2} py={0.5}>
          <CallBar session={session} />
        </Column>
      )}
      {!isFloorShown() && (
        <MiniPlayer session={session} isAboveDock={!isDockAway} />
      )}
    </>
  );
});
