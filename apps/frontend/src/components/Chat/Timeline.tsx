import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { compareShallow, computed } from "mobx";
import { observer } from "mobx-react";
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { useTranslation } from "../../i18n";
import { useTheme } from "../../ui";
import { MessageRow } from "../Message/MessageRow";
import type { Chat } from "./Chat.types";
import { JumpToPresent, UnreadBar } from "./JumpControls";
import { LIST_PROPS } from "./listProps";
import { PagingEdge } from "./PagingEdge";
import { layOut, type Entry, type TimelineNotice } from "./rows";
import { useToday } from "./useTime";
import { LANDING_SHARE } from "./Viewport";

const TYPICAL_ROW_PT = { first: 84, other: 36 };
const ROWS_IN_ESTIMATE = 12;
const PAGE_WITHIN_SCREENS = 1;
const FOLLOW_WITHIN_SCREENS = 0.07;
/** More changes than this at once are a catch-up. */
const LEAP_REVS = 5;

const ANCHORING = {
  data: true,
  size: true,
  shouldRestorePosition: (entry: Entry) =>
    entry.kind === "message" && "seq" in entry.source,
};

const keyOf = (entry: Entry) => entry.id;
const typeOf = (entry: Entry) =>
  entry.kind === "message" && entry.startsGroup ? "first" : entry.kind;

/** A good guess lets the list fill the screen in one pass, and draw nothing beyond it. */
function estimateRowPt(entries: Entry[]): number {
  const sizes = entries
    .slice(-ROWS_IN_ESTIMATE)
    .map(
      (entry) => TYPICAL_ROW_PT[typeOf(entry) === "first" ? "first" : "other"],
    );
  return sizes.reduce((sum, size) => sum + size) / sizes.length;
}

/** Mount it afresh for each `viewport.start`. */
export const Timeline = observer(function Timeline({
  chat,
  intro,
  notices,
}: {
  chat: Chat;
  intro: ReactNode;
  notices?: readonly TimelineNotice[];
}) {
  const { profile, conversation, pace, viewport, bookmark } = chat;
  const { textScale } = useTheme();
  // Rows follow neither the language nor the date themselves. At midnight every "Today" becomes "Yesterday".
  const wording = `${useTranslation().i18n.language} ${useToday()}`;
  const entries = layOut(pace.shown, {
    intro,
    notices,
    unsent: computed(() => profile.outbox.shownIn(conversation.id), {
      equals: compareShallow,
    }).get(),
    readerId: profile.userId,
    firstUnreadId: bookmark.firstUnreadId,
  });

  const list = useRef<LegendListRef>(null);
  const [isPlaced, setPlaced] = useState(false);
  const [rowPt] = useState(() => estimateRowPt(entries));
  const [landing] = useState(() => {
    const index = entries.findIndex(
      ({ id }) => id === viewport.start.messageId,
    );
    return index < 0 ? undefined : { index, viewPosition: LANDING_SHARE };
  });

  useLayoutEffect(() => {
    const state = isPlaced && list.current?.getState();
    if (!state) return;
    viewport.attach(list.current);
    viewport.setAtListEnd(state.isWithinMaintainScrollAtEndThreshold);
    const stop = state.listen(
      "isWithinMaintainScrollAtEndThreshold",
      viewport.setAtListEnd,
    );
    return () => {
      stop();
      viewport.attach(null);
    };
  }, [isPlaced, viewport]);

  // The list does not follow rows that arrive while it is still finding its first position.
  const { messages, hasNewer } = pace.shown;
  const presentSeq = hasNewer ? undefined : messages.at(-1)?.seq;
  const followedSeq = useRef(presentSeq);
  useEffect(() => {
    if (!isPlaced) return;
    const leap = (presentSeq ?? 0) - (followedSeq.current ?? Infinity);
    followedSeq.current = presentSeq;
    if (leap > LEAP_REVS && viewport.isAtPresent) void viewport.showPresent();
  }, [isPlaced, presentSeq, viewport]);

  const renderItem = useCallback(
    ({ item }: { item: Entry }) => {
      if (item.kind === "message")
        return <MessageRow key={wording} chat={chat} {...item} />;
      if (item.kind === "notice") return <>{item.content}</>;
      return <PagingEdge chat={chat} edge={item.kind} />;
    },
    [chat, wording],
  );

  return (
    <>
      <LegendList
        ref={list}
        data={entries}
        extraData={wording}
        itemsAreEqual={compareShallow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        estimatedItemSize={rowPt * textScale}
        recycleItems={false}
        renderItem={renderItem}
        alignItemsAtEnd
        initialScrollAtEnd={!landing}
        initialScrollIndex={landing}
        maintainScrollAtEnd={!hasNewer}
        maintainScrollAtEndThreshold={FOLLOW_WITHIN_SCREENS}
        maintainVisibleContentPosition={ANCHORING}
        onStartReached={() => void viewport.page("older")}
        onStartReachedThreshold={PAGE_WITHIN_SCREENS}
        onEndReached={() => void viewport.page("newer")}
        onEndReachedThreshold={PAGE_WITHIN_SCREENS}
        onViewableItemsChanged={({ viewableItems }) =>
          bookmark.setVisibleRows(viewableItems.map(({ key }) => key))
        }
        onUserScroll={() => bookmark.passLine()}
        onReady={() => setPlaced(true)}
        {...LIST_PROPS}
      />
      {isPlaced && <UnreadBar chat={chat} />}
      {isPlaced && <JumpToPresent chat={chat} />}
    </>
  );
});
