import type { Participant } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { CameraRotateIcon } from "phosphor-react-native/src/icons/CameraRotate";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { MonitorIcon } from "phosphor-react-native/src/icons/Monitor";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  type CSSTransitionProperties,
} from "react-native-reanimated";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { VideoView } from "../../platform/VideoView";
import type { CallSession } from "../../stores/calls/CallSession";
import {
  type Anchor,
  Arriving,
  Avatar,
  Column,
  Icon,
  IconButton,
  identityColor,
  Row,
  Tappable,
  Text,
  useTheme,
  withAlpha,
} from "../../ui";
import type { Size } from "./layout";
import { MARK, SoundMarks } from "./Marks";
import { openParticipant } from "./openParticipant";
import { QualityMark } from "./QualityMark";
import { useWho } from "./useWho";

const RING_PT = 3;
const LARGEST_AVATAR_PT = 160;
/** Below this height a tile is a thumbnail, with no room for buttons or notes. */
const ROOMY_FROM_PT = 110;
/** In a lower tile, a centred avatar would run under the name. */
const CLEAR_OF_TAG_FROM_PT = 150;
const RESIZING: CSSTransitionProperties = {
  transitionProperty: ["width", "height"],
  transitionDuration: 220,
};
const OVERLAY = [StyleSheet.absoluteFill, { pointerEvents: "none" }] as const;

interface PortraitProps {
  who: ReturnType<typeof useWho>;
  size: Size;
  /** Why they cannot be seen or heard yet. */
  note?: string;
}

function Portrait({ who, size: { width, height }, note }: PortraitProps) {
  const side = Math.min(LARGEST_AVATAR_PT, Math.min(width, height) * 0.36);
  return (
    <Column
      flex
      center
      gap={2}
      p={2}
      pt={height < CLEAR_OF_TAG_FROM_PT ? 8 : 2}
      fill={withAlpha(identityColor(who.id), 0.45)}
    >
      <Column style={!!note && { opacity: 0.6 }}>
        <Avatar {...who} size={Math.round(side)} />
      </Column>
      {!!note && height >= ROOMY_FROM_PT && (
        <Text variant="caption" tone="onMedia" align="center">
          {note}
        </Text>
      )}
    </Column>
  );
}

export function NameTag({
  name,
  atFoot,
  children,
}: {
  name: string;
  atFoot?: boolean;
  children?: ReactNode;
}) {
  const { colors } = useTheme();
  return (
    <Column
      p={2}
      align="start"
      justify={atFoot ? "end" : undefined}
      style={[...OVERLAY]}
    >
      <Row
        gap={1}
        px={2}
        py={0.5}
        radius="md"
        maxWidth="100%"
        fill={colors.mediaScrim}
      >
        {children}
        <Column shrink>
          <Text
            variant="caption"
            weight="medium"
            tone="onMedia"
            numberOfLines={1}
          >
            {name}
          </Text>
        </Column>
      </Row>
    </Column>
  );
}

function Frame({
  label,
  size,
  children,
}: {
  label: string;
  size: Size;
  children: ReactNode;
}) {
  const { colors, reducedMotion } = useTheme();
  return (
    <Arriving>
      <Animated.View style={[size, !reducedMotion && RESIZING]}>
        <Column
          role="group"
          aria-label={label}
          flex
          clip
          radius="xl"
          fill={colors.media}
        >
          {children}
        </Column>
      </Animated.View>
    </Arriving>
  );
}

/** Someone whose devices are ringing. */
export const AwaitedTile = observer(function AwaitedTile({
  userId,
  size,
}: {
  userId: string;
  size: Size;
}) {
  const { t } = useTranslation("calls");
  const who = useWho(userId);
  return (
    <Frame label={who.name} size={size}>
      <Portrait who={who} size={size} note={t("tile.ringing")} />
      <NameTag name={who.name} />
    </Frame>
  );
});

interface TileProps {
  session: CallSession;
  participant: Participant;
  source: "camera" | "screen";
  size: Size;
  isFocused: boolean;
}

export const Tile = observer(function Tile(props: TileProps) {
  const { session, participant, source, size, isFocused } = props;
  const { t } = useTranslation("calls");
  const { colors, intents, wide } = useTheme();
  const { userId, services } = useProfile();
  const { roomId, serverId, media } = session;
  const who = useWho(participant.userId, serverId);

  const isOwn = participant.userId === userId;
  const isPerson = source === "camera";
  const feed = { seatId: participant.seatId, source };
  const reach = session.reachOf(participant);
  const isReached = isOwn || reach === "connected";
  const track = isReached ? session.pictureOf(feed) : undefined;
  const whose = isOwn ? "own" : "other";
  const picture = t(`tile.${whose}.${source}`, { name: who.name });
  const person = isOwn ? t("tile.you") : who.name;
  const name = isPerson ? person : picture;
  const trouble = participant.away ? "away" : reach;
  const note =
    isReached || trouble === "connected" ? undefined : t(`tile.${trouble}`);

  const showMore = (anchor: Anchor) => openParticipant({ roomId, who, anchor });
  const flips = isPerson && track && (services.calls.isPhone || !wide);
  const corner = {
    onMedia: true,
    size: "sm",
    style: { position: "absolute", end: 2, bottom: 2 },
  } as const;

  return (
    <Frame label={name} size={size}>
      <Tappable
        flex
        ink={colors.onMedia}
        label={t(isFocused ? "tile.unfocus" : "tile.focus", { name })}
        onPress={() => session.setFocus(isFocused ? undefined : feed)}
        onMenu={showMore}
      >
        {track ? (
          <VideoView
            track={track}
            label={picture}
            fit={isPerson && !isFocused ? "cover" : "contain"}
            mirror={isOwn && isPerson && media.wishes.facing === "user"}
          />
        ) : (
          <Portrait who={who} size={size} note={note} />
        )}
      </Tappable>
      <NameTag name={name}>
        {isPerson ? (
          <SoundMarks participant={participant} tone="onMedia" />
        ) : (
          <Icon {...MARK} glyph={MonitorIcon} tone="onMedia" />
        )}
        {!isOwn && <QualityMark session={session} participant={participant} />}
      </NameTag>
      {isPerson && session.isSpeaking(participant) && (
        <Column
          role="img"
          aria-label={t("marks.speaking")}
          radius="xl"
          style={[
            ...OVERLAY,
            { borderWidth: RING_PT, borderColor: intents.success.fill },
          ]}
        />
      )}
      {size.height >= ROOMY_FROM_PT && !isOwn && (
        <IconButton
          {...corner}
          icon={DotsThreeIcon}
          weight="bold"
          label={t("tile.more", { name: who.name })}
          onPress={showMore}
        />
      )}
      {size.height >= ROOMY_FROM_PT && isOwn && flips && (
        <IconButton
          {...corner}
          icon={CameraRotateIcon}
          label={t("controls.flip")}
          onPress={() => media.flipCamera()}
        />
      )}
    </Frame>
  );
});
