import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { compareShallow, computed, untracked } from "mobx";
import { observer } from "mobx-react";
import { useCallback, useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "../../i18n";
import { useTheme } from "../../ui";
import { MessageRow } from "../Message/MessageRow";
import type { Chat } from "./Chat.types";
import { LIST_PROPS } from "./listProps";
import { PagingEdge } from "./PagingEdge";
import { estimateRowPt, layOut, type Entry, type TimelineNotice } from "./rows";
import { useToday } from "./useTime";
import { LANDING_SHARE } from "./Viewport";

const PAGE_WITHIN_SCREENS = 1;
const FOLLOW_WITHIN_SCREENS = 0.07;
const ABOVE_COMPOSER = { paddingBottom: 8 };

const ANCHORING = {
  data: true,
  size: true,
  shouldRestorePosition: (entry: Entry) =>
    entry.kind === "message" && "seq" in entry.source,
};

const keyOf = (entry: Entry) => entry.id;
const typeOf = (entry: Entry) =>
  entry.kind === "message" && entry.startsGroup ? "first" : entry.kind;

export interface TimelineProps {
  chat: Chat;
  intro: ReactNode;
  notices?: readonly TimelineNotice[];
}

export const TimelineRows = observer(function TimelineRows({
  chat,
  intro,
  notices,
  list,
  onPlaced,
}: TimelineProps & { list: Ref<LegendListRef>; onPlaced: () => void }) {
  const { profile, conversation, pace, viewport, bookmark } = chat;
  const { textScale, wide } = useTheme();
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

  const [rowPt] = useState(() => untracked(() => estimateRowPt(entries, wide)));
  const [landing] = useState(() => {
    const index = entries.findIndex(
      ({ id }) => id === viewport.start.messageId,
    );
    return index < 0 ? undefined : { index, viewPosition: LANDING_SHARE };
  });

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
      contentContainerStyle={ABOVE_COMPOSER}
      alignItemsAtEnd
      initialScrollAtEnd={!landing}
      initialScrollIndex={landing}
      maintainScrollAtEnd={!pace.shown.hasNewer}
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
      onReady={onPlaced}
      {...LIST_PROPS}
    />
  );
});
