import type { CardFace } from "@bandstand/protocol";
import { action, makeObservable, observableRef, observableStruct } from "mobx";
import { findCard, type Lane } from "../../stores/boards/lanes";
import type { LiveBoard } from "../../stores/boards/LiveBoard";
import {
  BoardLayout,
  CARD_GAP_PT,
  LANE_GAP_PT,
  LANE_PADDING_PT,
} from "./BoardLayout";
import { contains, type Frame, type Point } from "./geometry";

const MARK_PT = 4;
/** A hand that has strayed less than this has not moved. */
const STILL_PT = 8;
/** Browsers follow the end of a drag with a click on what was dragged. */
const CLICK_FOLLOWS_MS = 200;
/** A stalled frame must not fling the board. */
const LONGEST_FRAME_MS = 50;

/** A card, or a whole lane when there is no card. */
export interface Held {
  lane: Lane;
  card?: CardFace;
  /** Where it lay, and where it was gripped. */
  frame: Frame;
  grip: Point;
}

interface Target {
  laneId: string;
  position: number;
  /** The line that shows where it will land. */
  mark: Frame;
}

/** Carries a card or a lane from the pointer going down to the move that it ends in. */
export class Drag {
  readonly layout = new BoardLayout();
  held: Held | undefined = undefined;
  pointer: Point = { x: 0, y: 0 };
  /** Absent until what is held has been moved. */
  target: Target | undefined = undefined;
  private touched: Held | undefined;
  private endedAt = 0;
  private nextFrame = 0;

  constructor(private readonly board: LiveBoard) {
    makeObservable(this, {
      held: observableRef,
      pointer: observableStruct,
      target: observableStruct,
      lift: action,
      moveTo: action,
      end: action,
    });
  }

  /** Whether a press now is only the tail of a drag. */
  get swallowsPress(): boolean {
    return !!this.held || Date.now() - this.endedAt < CLICK_FOLLOWS_MS;
  }

  /** A press that starts after a drag is no tail of it, however soon it comes. */
  startPress(): void {
    this.endedAt = 0;
  }

  /** Notes what the pointer went down on, since it has left by the time a drag is recognised. */
  touch({ x, y }: Point): void {
    const { layout } = this;
    const grip = { x, y };
    const lane = layout.nearestLane(this.board.lanes, grip);
    this.touched = undefined;
    this.startPress();
    if (!lane || !contains(layout.laneFrame(lane), grip)) return;

    const body = layout.laneFrame(lane, "body");
    if (y < body.y) {
      this.touched = { lane, grip, frame: layout.laneFrame(lane) };
    } else if (contains(body, grip)) {
      const position = layout.cardsAbove(lane, grip, 1);
      const card = lane.cards[position];
      const frame = card && layout.cardFrame(lane, position);
      if (frame && contains(frame, grip))
        this.touched = { lane, card, grip, frame };
    }
  }

  lift(): void {
    if (!this.touched) return;
    this.held = this.touched;
    this.pointer = this.held.grip;
    this.keepScrolling();
  }

  moveTo({ x, y }: Point): void {
    if (!this.held) return;
    const { grip, card } = this.held;
    this.pointer = { x, y };
    if (!this.target && Math.hypot(x - grip.x, y - grip.y) < STILL_PT) return;

    const lane = this.layout.nearestLane(this.board.lanes, this.pointer);
    if (!lane) this.target = undefined;
    else if (card) this.target = this.aimCard(card, lane);
    else this.target = this.aimLane(this.held.lane, lane);
  }

  /** Makes the move that the mark shows, if it changes anything. */
  async drop(): Promise<void> {
    const { held, target, board } = this;
    if (!held || !target) return;
    const { laneId, position } = target;
    if (!held.card) {
      if (laneId !== held.lane.id)
        await board.moveColumn(held.lane.id, position);
      return;
    }
    const from = findCard(board.lanes, held.card.id);
    if (from?.lane.id !== laneId || from.position !== position) {
      await board.moveCard(held.card.id, laneId, position);
    }
  }

  end(): void {
    if (this.held) this.endedAt = Date.now();
    cancelAnimationFrame(this.nextFrame);
    this.held = undefined;
    this.target = undefined;
  }

  private aimCard(card: CardFace, lane: Lane): Target {
    const { layout } = this;
    const slot = layout.cardsAbove(lane, this.pointer, 0.5);
    const own = lane.cards.findIndex(({ id }) => id === card.id);
    const body = layout.laneFrame(lane, "body");
    const above = slot > 0 ? layout.cardFrame(lane, slot - 1) : undefined;
    const top = above ? above.y + above.height : body.y - CARD_GAP_PT;
    return {
      laneId: lane.id,
      position: own >= 0 && own < slot ? slot - 1 : slot,
      mark: {
        x: body.x + LANE_PADDING_PT,
        y:
          Math.min(Math.max(top, body.y - CARD_GAP_PT), body.y + body.height) +
          (CARD_GAP_PT - MARK_PT) / 2,
        width: body.width - 2 * LANE_PADDING_PT,
        height: MARK_PT,
      },
    };
  }

  private aimLane(held: Lane, lane: Lane): Target {
    const { x, y, width, height } = this.layout.laneFrame(lane);
    const gap = x > this.layout.laneFrame(held).x ? x + width : x - LANE_GAP_PT;
    return {
      laneId: lane.id,
      position: this.board.lanes.findIndex(({ id }) => id === lane.id),
      mark: { x: gap + (LANE_GAP_PT - MARK_PT) / 2, y, width: MARK_PT, height },
    };
  }

  /** Runs every frame, because a pointer that rests at an edge raises no events. */
  private keepScrolling(before?: number): void {
    this.nextFrame = requestAnimationFrame((now) => {
      const { held, target, pointer } = this;
      if (target) {
        const elapsedMs = Math.min(now - (before ?? now), LONGEST_FRAME_MS);
        const lane = this.board.lanes.find(({ id }) => id === target.laneId);
        this.layout.scrollAtEdges(pointer, elapsedMs, held?.card && lane);
        this.moveTo(pointer);
      }
      this.keepScrolling(now);
    });
  }
}
