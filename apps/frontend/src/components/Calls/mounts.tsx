import { observer } from "mobx-react";
import { useEffect } from "react";
import { useDevice } from "../../contexts/device";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import { toast } from "../../ui";
import { CallCompanion } from "./CallCompanion";
import { CallStrip } from "./CallStrip";
import { DmCall } from "./DmCall";
import { Ringing } from "./Ringing";

/** Above the panels: rings for any of the device's profiles, and the way back to a call. */
export const CallLayer = observer(function CallLayer() {
  const device = useDevice();
  const { session } = useProfile().calls;
  useEffect(
    () => () => {
      const parting = session?.parting ?? "left";
      if (parting !== "left") toast.info(t(`calls:parting.${parting}`));
    },
    [session],
  );

  const called = device.profiles.find(({ calls }) => calls.incoming);
  const call = called?.calls.incoming;
  return (
    <>
      {call && <Ringing key={call.id} profile={called} call={call} />}
      {session && <CallCompanion session={session} />}
    </>
  );
});

export const DockCall = observer(function DockCall() {
  const { session } = useProfile().calls;
  return session ? <CallStrip session={session} /> : null;
});

export const CallInDm = observer(function CallInDm({
  roomId,
}: {
  roomId: string;
}) {
  const { calls } = useProfile();
  const call = calls.sessionIn(roomId)?.call ?? calls.in(roomId);
  return call ? <DmCall call={call} /> : null;
});
