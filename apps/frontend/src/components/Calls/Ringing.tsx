import type { Call } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { PhoneDisconnectIcon } from "phosphor-react-native/src/icons/PhoneDisconnect";
import { useEffect, useState, type ComponentProps } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import Animated from "react-native-reanimated";
import { useDevice } from "../../contexts/device";
import { ProfileContext, useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { Profile } from "../../stores/Profile";
import {
  Avatar,
  Column,
  Notice,
  openSheet,
  RADII,
  Row,
  Text,
  useTheme,
} from "../../ui";
import { RoundControl } from "../Rtc/RoundControls";
import { goTo } from "../Shell/goTo";
import { nameOf, pathOf } from "./place";
import { useWho } from "./useWho";

const CARD_WIDTH_PT = 360;
const AVATAR_PT = 112;
const BUTTON_PT = 60;
const RIPPLE_MS = 2400;
const RIPPLE_DELAYS_MS = [0, 800, 1600];
const RIPPLE = {
  from: { opacity: 0.7, transform: [{ scale: 1 }] },
  to: { opacity: 0, transform: [{ scale: 1.5 }] },
};

function Ripples() {
  const { intents, reducedMotion } = useTheme();
  if (reducedMotion) return null;
  return RIPPLE_DELAYS_MS.map((animationDelay) => (
    <Animated.View
      key={animationDelay}
      style={[
        StyleSheet.absoluteFill,
        {
          opacity: 0,
          borderWidth: 2,
          borderRadius: RADII.full,
          borderColor: intents.success.fill,
          animationName: RIPPLE,
          animationDelay,
          animationDuration: RIPPLE_MS,
          animationIterationCount: "infinite",
          animationTimingFunction: "ease-out",
        },
      ]}
    />
  ));
}

const Caller = observer(function Caller({ call }: { call: Call }) {
  const profile = useProfile();
  const isActive = useDevice().active === profile;
  const who = useWho(call.starterId);
  const size = Math.min(AVATAR_PT, useWindowDimensions().height / 7);
  const isGroup = profile.dms.get(call.roomId)?.isGroup;
  return (
    <Column gap={1}>
      <Column self="center" style={{ marginVertical: size / 4 }}>
        <Ripples />
        <Avatar {...who} size={size} />
      </Column>
      <Text variant="heading" role="heading" align="center">
        {who.name}
      </Text>
      <Text tone="secondary" align="center">
        {isGroup
          ? t("calls:ring.group", { name: nameOf(profile, call) })
          : t("calls:ring.pair")}
      </Text>
      {!isActive && (
        <Text variant="small" tone="muted" align="center">
          {t("calls:ring.otherAccount", { username: profile.user.username })}
        </Text>
      )}
      {profile.keys.status === "unlinked" && (
        <Column pt={3}>
          <Notice text={t("calls:ring.unlinked")} />
        </Column>
      )}
    </Column>
  );
});

function Reply(props: ComponentProps<typeof RoundControl>) {
  return (
    <Column align="center" gap={2}>
      <RoundControl {...props} width={BUTTON_PT} height={BUTTON_PT} />
      <Text aria-hidden variant="label" align="center">
        {props.label}
      </Text>
    </Column>
  );
}

interface Props {
  profile: Profile;
  call: Call;
}

const Replies = observer(function Replies({ profile, call }: Props) {
  const device = useDevice();
  async function accept(): Promise<void> {
    if (device.active !== profile) await device.activate(profile);
    await profile.calls.join({ roomId: call.roomId, callId: call.id });
    goTo(pathOf(call));
  }
  return (
    <Row grow wrap justify="evenly" gap={4} pb={2}>
      <Reply
        icon={PhoneDisconnectIcon}
        lit="danger"
        label={t("calls:ring.decline")}
        onPress={() => profile.calls.decline(call)}
      />
      <Reply
        icon={PhoneIcon}
        lit="success"
        label={t("calls:ring.accept")}
        disabled={profile.keys.status === "unlinked"}
        onPress={accept}
      />
    </Row>
  );
});

/** Keeps the incoming-call card up while it is mounted. Dismissing it silences this device alone. */
export function Ringing({ profile, call: latest }: Props) {
  const [call] = useState(latest);
  useEffect(() => {
    let isRinging = true;
    profile.lifetime.inBackground(profile.calls.prepare());
    const sheet = openSheet({
      label: t("calls:ring.title"),
      centered: true,
      width: CARD_WIDTH_PT,
      content: () => (
        <ProfileContext value={profile}>
          <Caller call={call} />
        </ProfileContext>
      ),
      footer: () => <Replies profile={profile} call={call} />,
      onClose: () => isRinging && profile.calls.hush(call),
    });
    return () => {
      isRinging = false;
      sheet.close();
    };
  }, [profile, call]);
  return null;
}
