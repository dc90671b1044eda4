import { observer } from "mobx-react";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import Animated, { cubicBezier } from "react-native-reanimated";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { CallSession } from "../../stores/calls/CallSession";
import { Header, IconButton, Screen, useTheme, type Sheet } from "../../ui";
import { goTo } from "../Shell/goTo";
import { ChatButton } from "./ChatButton";
import { Floor } from "./Floor";
import { openDuring } from "./openDuring";
import { nameOf, pathOf } from "./place";
import { useStatus } from "./useStatus";

const RISE = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: 120 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: 420,
  animationTimingFunction: cubicBezier(0.16, 1, 0.3, 1),
};

interface Props {
  session: CallSession;
  sheet: Sheet;
}

const Heading = observer(function Heading({ session, sheet }: Props) {
  const { wide } = useTheme();
  const { roomId, serverId } = session;
  return (
    <Header
      plain
      title={nameOf(useProfile(), session)}
      subtitle={useStatus(session).text}
      actions={
        <>
          {!wide && <ChatButton {...{ roomId, serverId, sheet }} />}
          <IconButton
            icon={CaretDownIcon}
            size="sm"
            look="tinted"
            label={t("calls:minimise")}
            onPress={sheet.close}
          />
        </>
      }
    />
  );
});

function CallScreen(props: Props) {
  const { reducedMotion } = useTheme();
  return (
    <Animated.View style={[{ flex: 1 }, !reducedMotion && RISE]}>
      <Screen level="page" header={<Heading {...props} />}>
        <Floor session={props.session} />
      </Screen>
    </Animated.View>
  );
}

/** The call, filling the window. Closing it does not leave the call. */
export function openCallScreen(session: CallSession): void {
  openDuring(session, {
    bare: true,
    label: t("calls:call"),
    content: (sheet) => <CallScreen session={session} sheet={sheet} />,
  });
}

/** On a wide screen the call is shown in its room or conversation. */
export function returnToCall(session: CallSession, wide: boolean): void {
  if (wide) goTo(pathOf(session));
  else openCallScreen(session);
}
