import { observer } from "mobx-react";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { VideoView } from "../../platform/VideoView";
import type { CallSession } from "../../stores/calls/CallSession";
import { Column, IconButton, Tappable, useTheme } from "../../ui";
import { Floating } from "./Floating";
import { returnToCall } from "./openCallScreen";
import { nameOf } from "./place";
import { NameTag } from "./Tile";
import { useWho } from "./useWho";

const SIZE = { width: 176, height: 99 };

interface Picture {
  userId: string;
  source: "screen" | "camera";
  track: MediaStreamTrack;
}

/** Someone else's picture: the one that was enlarged, or else a screen before a camera. */
function mainPicture(session: CallSession): Picture | undefined {
  const { others, focus } = session;
  const pictures = (["screen", "camera"] as const).flatMap((source) =>
    others.flatMap(({ seatId, userId }) => {
      const track = session.pictureOf({ seatId, source });
      return track ? { seatId, userId, source, track } : [];
    }),
  );
  const enlarged = pictures.find(
    ({ seatId, source }) => seatId === focus?.seatId && source === focus.source,
  );
  return enlarged ?? pictures[0];
}

const Player = observer(function Player({
  session,
  picture: { userId, source, track },
  wasDragged,
  onClose,
}: {
  session: CallSession;
  picture: Picture;
  wasDragged: () => boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation(["calls", "common"]);
  const { colors, wide } = useTheme();
  const { name } = useWho(userId, session.serverId);
  const label = t(`tile.other.${source}`, { name });
  return (
    <Column
      role="region"
      aria-label={label}
      flex
      clip
      bordered
      shadow
      radius="lg"
      fill={colors.media}
    >
      <Tappable
        flex
        ink={colors.onMedia}
        label={t("returnTo", { name: nameOf(useProfile(), session) })}
        onPress={() => wasDragged() || returnToCall(session, wide)}
      >
        <VideoView
          track={track}
          label={label}
          fit={source === "screen" ? "contain" : "cover"}
        />
        <NameTag name={name} atFoot />
      </Tappable>
      <IconButton
        onMedia
        size="sm"
        icon={XIcon}
        label={t("common:close")}
        style={{ position: "absolute", top: 0, end: 0 }}
        onPress={() => wasDragged() || onClose()}
      />
    </Column>
  );
});

/** Keeps a call's picture in view while the user is elsewhere in the app. */
export const MiniPlayer = observer(function MiniPlayer({
  session,
  isAboveDock,
}: {
  session: CallSession;
  isAboveDock: boolean;
}) {
  const [isClosed, setClosed] = useState(false);
  const picture = mainPicture(session);
  if (!picture || isClosed) return null;
  return (
    <Floating size={SIZE} isAboveDock={isAboveDock}>
      {(wasDragged) => (
        <Player
          session={session}
          picture={picture}
          wasDragged={wasDragged}
          onClose={() => setClosed(true)}
        />
      )}
    </Floating>
  );
});
