import {
  landingPosition,
  type BoardChange,
  type BoardColumn,
  type CardFace,
  type CardTarget,
} from "@bandstand/protocol";

/** A column together with its cards, in order. */
export interface Lane extends BoardColumn {
  cards: CardFace[];
}

export function lanesOf(board: {
  columns: BoardColumn[];
  cards: (CardFace & { column: string })[];
}): Lane[] {
  return board.columns.map((column) => ({
    ...column,
    cards: board.cards.filter((card) => card.column === column.id),
  }));
}

export interface CardPlace {
  lane: Lane;
  card: CardFace;
  position: number;
}

export function findCard(lanes: Lane[], cardId: string): CardPlace | undefined {
  for (const lane of lanes) {
    const position = lane.cards.findIndex(({ id }) => id === cardId);
    const card = lane.cards[position];
    if (card) return { lane, card, position };
  }
  return undefined;
}

export function without<T extends { id: string }>(items: T[], id: string): T[] {
  return items.filter((item) => item.id !== id);
}

function insertAt<T>(items: T[], position: number, item: T): T[] {
  return [...items.slice(0, position), item, ...items.slice(position)];
}

function changeCards(
  lanes: Lane[],
  laneId: string | null | undefined,
  change: (cards: CardFace[]) => CardFace[],
): Lane[] {
  return lanes.map((lane) =>
    lane.id === laneId ? { ...lane, cards: change(lane.cards) } : lane,
  );
}

function removeCard(lanes: Lane[], cardId: string): Lane[] {
  return changeCards(lanes, findCard(lanes, cardId)?.lane.id, (cards) =>
    without(cards, cardId),
  );
}

function placeCard(lanes: Lane[], card: CardFace, target: CardTarget): Lane[] {
  if (!lanes.some(({ id }) => id === target.column)) return lanes;
  return changeCards(removeCard(lanes, card.id), target.column, (cards) =>
    insertAt(cards, landingPosition(cards, target), card),
  );
}

/**
 * Lanes and cards that a change leaves alone keep their identity, so they are
 * not drawn again. An unconfirmed move of something that has gone does nothing.
 */
export function applyChange(lanes: Lane[], change: BoardChange): Lane[] {
  switch (change.kind) {
    case "columnAdded":
      return [...lanes, { ...change.column, cards: [] }];
    case "columnRenamed":
      return lanes.map((lane) =>
        lane.id === change.column.id ? { ...lane, ...change.column } : lane,
      );
    case "columnMoved": {
      const lane = lanes.find(({ id }) => id === change.columnId);
      if (!lane) return lanes;
      return insertAt(without(lanes, lane.id), change.position, lane);
    }
    case "columnDeleted": {
      const lane = lanes.find(({ id }) => id === change.columnId);
      if (!lane) return lanes;
      return changeCards(without(lanes, lane.id), change.heirId, (cards) =>
        cards.concat(lane.cards),
      );
    }
    case "cardAdded":
      return placeCard(lanes, change.card, change);
    case "cardEdited": {
      const { card } = change;
      return changeCards(lanes, findCard(lanes, card.id)?.lane.id, (cards) =>
        cards.map((old) => (old.id === card.id ? card : old)),
      );
    }
    case "cardMoved": {
      const card = findCard(lanes, change.cardId)?.card;
      return card ? placeCard(lanes, card, change) : lanes;
    }
    case "cardDeleted":
      return removeCard(lanes, change.cardId);
  }
}
