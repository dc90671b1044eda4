import type { CardFace } from "@bandstand/protocol";
import type { FlashListRef } from "@shopify/flash-list";
import { createRef } from "react";
import type { View } from "react-native";
import type { ScrollView } from "react-native-gesture-handler";
import type { Lane } from "../../stores/boards/lanes";
import { countWhile, edgeSpeed, type Frame, type Point } from "./geometry";

export const CARD_GAP_PT = 8;
export const LANE_GAP_PT = 12;
export const LANE_PADDING_PT = 8;

const NOWHERE: Frame = { x: Infinity, y: Infinity, width: 0, height: 0 };

interface LaneViews {
  whole: View | null;
  /** The window through which its cards scroll. */
  body: View | null;
  list: FlashListRef<CardFace> | null;
}

/**
 * Where lanes and cards are just now, measured from the board's corner. Cards
 * are placed from the list's layout, so those that are not drawn count too.
 */
export class BoardLayout {
  readonly scroller = createRef<ScrollView>();
  private surface: View | null = null;
  private scrollX = 0;
  private readonly lanes = new Map<string, Partial<LaneViews>>();

  readonly holdSurface = (view: View | null): void => {
    this.surface = view;
  };

  holdLane(laneId: string, views: Partial<LaneViews>): void {
    this.lanes.set(laneId, { ...this.lanes.get(laneId), ...views });
  }

  noteScroll(x: number): void {
    this.scrollX = x;
  }

  laneFrame(lane: Lane, part: "whole" | "body" = "whole"): Frame {
    return this.measure(this.lanes.get(lane.id)?.[part]);
  }

  cardFrame(lane: Lane, position: number): Frame {
    const list = this.lanes.get(lane.id)?.list;
    const row = list?.getLayout(position);
    if (!list || !row) return NOWHERE;
    const body = this.laneFrame(lane, "body");
    return {
      x: body.x + LANE_PADDING_PT,
      y: body.y + row.y - list.getAbsoluteLastScrollOffset(),
      width: body.width - 2 * LANE_PADDING_PT,
      height: row.height - CARD_GAP_PT,
    };
  }

  nearestLane(lanes: Lane[], { x }: Point): Lane | undefined {
    const distances = lanes.map((lane) => {
      const frame = this.laneFrame(lane);
      return Math.abs(frame.x + frame.width / 2 - x);
    });
    return lanes[distances.indexOf(Math.min(...distances))];
  }

  /** How many of a lane's cards have `share` of their height above a point. */
  cardsAbove(lane: Lane, point: Point, share: number): number {
    const body = this.laneFrame(lane, "body");
    const y = Math.min(Math.max(point.y, body.y), body.y + body.height);
    return countWhile(lane.cards.length, (position) => {
      const frame = this.cardFrame(lane, position);
      return frame.y + frame.height * share < y;
    });
  }

  /** Scrolls the board, and a lane, as far as a pointer near their edges pulls in that time. */
  scrollAtEdges(point: Point, elapsedMs: number, lane?: Lane): void {
    const { width } = this.measure(this.surface);
    const across = Math.round(edgeSpeed(point.x, 0, width) * elapsedMs);
    if (across !== 0) {
      this.scroller.current?.scrollTo({
        x: this.scrollX + across,
        animated: false,
      });
    }

    const list = lane && this.lanes.get(lane.id)?.list;
    if (!list) return;
    const { y, height } = this.laneFrame(lane, "body");
    const down = Math.round(edgeSpeed(point.y, y, height) * elapsedMs);
    if (down !== 0) {
      const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + down);
      list.scrollToOffset({ offset, animated: false });
    }
  }

  private measure(view: View | null | undefined): Frame {
    if (!view || !this.surface) return NOWHERE;
    const corner = this.surface.getBoundingClientRect();
    const { x, y, width, height } = view.getBoundingClientRect();
    return { x: x - corner.x, y: y - corner.y, width, height };
  }
}
