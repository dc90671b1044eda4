import { z } from "zod";
import type { Rate } from "../limits";
import { peopleSchema } from "../members";
import { route } from "../route";
import { line, paragraph } from "../text";
import { title } from "../threads";
import { id } from "../values";
import { workLinkSchema } from "../work/items";

export const BOARD_LIMITS = {
  cards: 2000,
  columns: 20,
  columnNameLength: { min: 1, max: 50 },
  descriptionLength: { min: 0, max: 2000 },
} as const;

export const BOARD_CHANGE_RATE: Rate = { count: 10, periodMs: 1000, burst: 50 };

/** Counts from zero, with no gaps. */
const position = z.int().nonnegative();

const columnSchema = z.object({ id, name: z.string() });
export type BoardColumn = z.infer<typeof columnSchema>;

/** What a card says, wherever it lies. */
export const cardFaceSchema = z.object({
  id,
  title: z.string(),
  description: z.string(),
  assigneeId: id.nullable(),
  work: workLinkSchema.optional(),
});
export type CardFace = z.infer<typeof cardFaceSchema>;

export const boardSchema = z.object({
  /** Moves by one with every change. */
  rev: z.int(),
  /** In order. */
  columns: z.array(columnSchema),
  /** In order within each column. */
  cards: z.array(
    cardFaceSchema.extend({ channelId: id, column: id, position }),
  ),
});

const cardTarget = z.object({
  column: id,
  /** The end of the column, if left out. */
  position: position.optional(),
  /** The card to follow. While it is in that column, it wins over `position`. */
  afterId: id.optional(),
});
export type CardTarget = z.infer<typeof cardTarget>;

/**
 * Where a moved card lands among the others of its new column. Naming a
 * neighbour keeps the mover's intent when someone else's move got there first.
 */
export function landingPosition(
  others: readonly { id: string }[],
  { afterId, position = Infinity }: CardTarget,
): number {
  const neighbour = others.findIndex((card) => card.id === afterId);
  return neighbour >= 0 ? neighbour + 1 : Math.min(position, others.length);
}

/** The column that takes a deleted one's cards: the one before it, or else the one after. */
export function heirOf<T extends { id: string }>(
  columns: readonly T[],
  columnId: string,
): T | undefined {
  const index = columns.findIndex((column) => column.id === columnId);
  return columns[index - 1] ?? columns[index + 1];
}

const kind = z.literal;
const boardChangeSchema = z.discriminatedUnion("kind", [
  z.object({ kind: kind("columnAdded"), column: columnSchema }),
  z.object({ kind: kind("columnRenamed"), column: columnSchema }),
  z.object({ kind: kind("columnMoved"), columnId: id, position }),
  /** Its cards go to the end of the heir. */
  z.object({
    kind: kind("columnDeleted"),
    columnId: id,
    heirId: id.nullable(),
  }),
  z.object({
    kind: kind("cardAdded"),
    card: cardFaceSchema,
    column: id,
    position,
  }),
  z.object({ kind: kind("cardEdited"), card: cardFaceSchema }),
  z.object({ kind: kind("cardMoved"), cardId: id, ...cardTarget.shape }),
  z.object({ kind: kind("cardDeleted"), cardId: id }),
]);
export type BoardChange = z.infer<typeof boardChangeSchema>;

/** The answer to every change, and also its event. It applies to the board at `rev - 1`. */
const boardUpdateSchema = z.object({
  channelId: id,
  rev: z.int(),
  change: boardChangeSchema,
});
export type BoardUpdate = z.infer<typeof boardUpdateSchema>;

export const columnForm = z.object({
  name: line(BOARD_LIMITS.columnNameLength, "column_name_length"),
});

export const cardForm = z.object({
  title,
  description: paragraph(
    BOARD_LIMITS.descriptionLength,
    "card_description_length",
  ),
  assigneeId: id.nullable(),
});
export type CardFields = z.infer<typeof cardForm>;

const cardLinkSchema = z.object({
  itemId: id.nullable(),
  doneColumn: id.nullable().default(null),
});
export type CardLink = z.infer<typeof cardLinkSchema>;

const onBoard = z.object({ channelId: id });
const oneColumn = onBoard.extend({ columnId: id });
const oneCard = onBoard.extend({ cardId: id });

export const cardRoutes = {
  getBoard: route({
    method: "GET",
    path: "/channels/:channelId/board",
    summary: "A board's columns and cards, with their assignees",
    input: onBoard,
    answer: boardSchema.extend(peopleSchema.shape),
  }),
  addColumn: route({
    method: "POST",
    path: "/channels/:channelId/columns",
    summary: "Add a column at the end; the same id again adds no second one",
    input: onBoard.extend({ ...columnForm.shape, id }),
    answer: boardUpdateSchema,
  }),
  renameColumn: route({
    method: "PATCH",
    path: "/channels/:channelId/columns/:columnId",
    summary: "Rename a column",
    input: oneColumn.extend(columnForm.shape),
    answer: boardUpdateSchema,
  }),
  moveColumn: route({
    method: "PUT",
    path: "/channels/:channelId/columns/:columnId/position",
    summary: "Move a column",
    input: oneColumn.extend({ position }),
    answer: boardUpdateSchema,
  }),
  deleteColumn: route({
    method: "DELETE",
    path: "/channels/:channelId/columns/:columnId",
    summary: "Delete a column, handing its cards to its neighbour",
    input: oneColumn,
    answer: boardUpdateSchema,
  }),
  addCard: route({
    method: "POST",
    path: "/channels/:channelId/cards",
    summary:
      "Add a card at the end of a column; the same id again adds no second one",
    input: onBoard.extend({
      id,
      column: id,
      title,
      description: cardForm.shape.description.default(""),
      assigneeId: cardForm.shape.assigneeId.default(null),
    }),
    answer: boardUpdateSchema,
  }),
  editCard: route({
    method: "PATCH",
    path: "/channels/:channelId/cards/:cardId",
    summary: "Change a card's title, description or assignee",
    input: oneCard.extend(cardForm.partial().shape),
    answer: boardUpdateSchema,
  }),
  moveCard: route({
    method: "PUT",
    path: "/channels/:channelId/cards/:cardId/position",
    summary: "Move a card within its column, or to another",
    input: oneCard.extend(cardTarget.shape),
    answer: boardUpdateSchema,
  }),
  linkCard: route({
    method: "PUT",
    path: "/channels/:channelId/cards/:cardId/work",
    summary: "Link a card to a work item of the same server, or to none",
    input: oneCard.extend(cardLinkSchema.shape),
    answer: boardUpdateSchema,
  }),
  deleteCard: route({
    method: "DELETE",
    path: "/channels/:channelId/cards/:cardId",
    summary: "Delete a card",
    input: oneCard,
    answer: boardUpdateSchema,
  }),
};

export const cardEvents = [
  boardUpdateSchema.extend({ type: z.literal("board.update") }),
] as const;
