import { BOARD_LIMITS, type Channel } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useEffect, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { useProfile } from "../../contexts/profile";
import { describeError, useTranslation } from "../../i18n";
import { LiveBoard } from "../../stores/boards/LiveBoard";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  ErrorState,
  IconButton,
  Notice,
  OfflineState,
  useTheme,
} from "../../ui";
import { useChannelRules } from "../Chat/useChannelRules";
import { ChannelScreen } from "../Lists/ChannelScreen";
import { BoardContext, useBoard } from "./boardContext";
import { LANE_GAP_PT } from "./BoardLayout";
import { BoardSkeleton, NoColumns } from "./BoardStates";
import { openColumnForm } from "./ColumnFormPage";
import { Drag } from "./Drag";
import { DragSurface } from "./DragSurface";
import { LaneView } from "./LaneView";

const LANE_PT = 276;
/** On a phone the next lane always peeks in, to show that there is one. */
const PEEK_PT = 64;

const Lanes = observer(function Lanes() {
  const { t } = useTranslation("boards");
  const { link } = useProfile();
  const { board, drag, editable } = useBoard();
  const { textScale } = useTheme();
  const window = useWindowDimensions();
  const width = Math.min(
    (LANE_PT * (1 + Math.max(1, textScale))) / 2,
    window.width - PEEK_PT,
  );

  if (!board.isLoaded) {
    if (link.isOffline) return <OfflineState />;
    if (board.loadError === undefined)
      return <BoardSkeleton laneWidth={width} />;
    return <ErrorState error={board.loadError} onRetry={() => board.load()} />;
  }
  if (board.lanes.length === 0) return <NoColumns />;

  const { scroller } = drag.layout;
  return (
    <DragSurface>
      <ScrollView
        ref={scroller}
        horizontal
        scrollEventThrottle={1}
        onScroll={(event) =>
          drag.layout.noteScroll(event.nativeEvent.contentOffset.x)
        }
        contentContainerStyle={{ padding: LANE_GAP_PT, gap: LANE_GAP_PT }}
      >
        {board.lanes.map((lane) => (
          <LaneView key={lane.id} lane={lane} width={width} />
        ))}
        {editable && board.lanes.length < BOARD_LIMITS.columns && (
          <IconButton
            size="lg"
            look="tinted"
            radius="xl"
            icon={PlusIcon}
            label={t("column.add")}
            onPress={() => openColumnForm(board)}
          />
        )}
      </ScrollView>
    </DragSurface>
  );
});

export const BoardView = observer(function BoardView({
  server,
  channel,
}: {
  server: JoinedServer;
  channel: Channel;
}) {
  const { t } = useTranslation(["boards", "common"]);
  const profile = useProfile();
  const { id, serverId } = channel;
  const parts = useMemo(() => {
    const board = new LiveBoard(profile, { id, serverId });
    return { board, drag: new Drag(board) };
  }, [profile, id, serverId]);
  const { board } = parts;
  useEffect(() => board.open(), [board]);

  const maySend = !useChannelRules(server, channel).lockedReason;
  const { isOffline } = profile.link;
  const editable = maySend && !isOffline;
  const scope = useMemo(() => ({ ...parts, editable }), [parts, editable]);
  const isStale = board.isLoaded && board.loadError !== undefined && !isOffline;

  return (
    <ChannelScreen
      server={server}
      channel={channel}
      readOnlyText={t("board.readOnly")}
    >
      {isStale && (
        <Notice
          banner
          intent="danger"
          text={describeError(board.loadError)}
          action={{ label: t("common:retry"), onPress: () => board.load() }}
        />
      )}
      <BoardContext value={scope}>
        <Lanes />
      </BoardContext>
    </ChannelScreen>
  );
});
