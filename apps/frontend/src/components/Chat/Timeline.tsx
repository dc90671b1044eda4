import type { LegendListRef } from "@legendapp/list/react-native";
import { observer } from "mobx-react";
import { useEffect, useLayoutEffect, useReducer, useRef } from "react";
import { JumpToPresent, UnreadBar } from "./JumpControls";
import { TimelineRows, type TimelineProps } from "./TimelineRows";

/** More changes than this at once are a catch-up. */
const LEAP_REVS = 5;

/** The rows, and the ways through them once they are placed. Mount it afresh for each `viewport.start`. */
export const Timeline = observer(function Timeline(props: TimelineProps) {
  const { chat } = props;
  const { pace, viewport } = chat;
  const list = useRef<LegendListRef>(null);
  const [isPlaced, notePlaced] = useReducer(() => true, false);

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

  return (
    <>
      <TimelineRows {...props} list={list} onPlaced={notePlaced} />
      {isPlaced && <UnreadBar chat={chat} />}
      {isPlaced && <JumpToPresent chat={chat} />}
    </>
  );
});
