import { action, observable } from "mobx";
import { observer } from "mobx-react";
import { SlidersHorizontalIcon } from "phosphor-react-native/src/icons/SlidersHorizontal";
import { useLayoutEffect, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { useTranslation } from "../../i18n";
import type { CallSession } from "../../stores/calls/CallSession";
import { Column, Row } from "../../ui";
import { RoundControl, RoundControls } from "../Rtc/RoundControls";
import { CallNotices } from "./CallNotices";
import { ConnectionLine } from "./ConnectionLine";
import { openCallOptions } from "./openCallOptions";
import { Tiles } from "./Tiles";
import { useControls } from "./useControls";

const floors = observable.box(0);
const countFloor = action((step: number) => floors.set(floors.get() + step));

/** For an observer. */
export const isFloorShown = (): boolean => floors.get() > 0;

const Controls = observer(function Controls({
  session,
}: {
  session: CallSession;
}) {
  const { t } = useTranslation("calls");
  const { mute, deafen, camera, screen, leave } = useControls(session);
  return (
    <RoundControls label={t("controls.label")}>
      <RoundControl {...mute} />
      <RoundControl {...deafen} />
      <RoundControl {...camera} />
      {screen && <RoundControl {...screen} />}
      <RoundControl
        icon={SlidersHorizontalIcon}
        label={t("options.title")}
        onPress={(anchor) => openCallOptions(session, anchor)}
      />
      <RoundControl {...leave} />
    </RoundControls>
  );
});

/** A call's tiles and controls, wherever it is shown. */
export function Floor({
  session,
  corner,
}: {
  session: CallSession;
  corner?: ReactNode;
}) {
  const { t } = useTranslation("calls");
  useLayoutEffect(() => {
    countFloor(1);
    return () => countFloor(-1);
  }, []);
  return (
    <Column role="region" aria-label={t("call")} flex px={2} pb={3}>
      <Row justify="between">
        <ConnectionLine session={session} />
        {corner}
      </Row>
      <Tiles session={session} />
      {/* However much there is to say, the controls stay on screen. */}
      <Column maxHeight="40%" pb={3}>
        <ScrollView>
          <CallNotices session={session} />
        </ScrollView>
      </Column>
      <Controls session={session} />
    </Column>
  );
}
