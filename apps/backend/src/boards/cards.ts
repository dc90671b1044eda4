import {
  BOARD_LIMITS,
  type BoardChange,
  type CardFace,
  type CardFields,
  type CardTarget,
} from "@bandstand/protocol";
import { enterChannel, findServerAccess } from "../access";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { refuseBlockedWords } from "../messages/house-rules";
import { loadWorkLinks } from "../work/link-queries";
import { CARD_FACE, type OpenBoard } from "./board";
import { columnsWith } from "./columns";
import { makeRoom } from "./order";

interface OneCard {
  cardId: string;
}

export function findCard(
  { db }: Tx,
  { channel }: OpenBoard,
  cardId: string,
): Promise<CardFace | undefined> {
  return db
    .selectFrom("boardCards")
    .select(CARD_FACE)
    .where("id", "=", cardId)
    .where("channelId", "=", channel.id)
    .executeTakeFirst();
}

async function checkFields(
  tx: Tx,
  { server, channel }: OpenBoard,
  { title = "", description = "", assigneeId }: Partial<CardFields>,
): Promise<void> {
  refuseBlockedWords(server, title, "title");
  refuseBlockedWords(server, description, "description");
  if (!assigneeId) return;
  const assignee = await findServerAccess(tx, assigneeId, server.id);
  if (!assignee || !enterChannel(assignee, channel.id))
    refuse("assignee_unknown", "assigneeId");
}

export async function addCard(
  tx: Tx,
  board: OpenBoard,
  { id, column, title, description, assigneeId }: CardFace & { column: string },
): Promise<BoardChange> {
  const card = { id, title, description, assigneeId };
  // The answer was lost, and the form may have changed before the second try.
  if (await findCard(tx, board, id))
    return editCard(tx, board, { ...card, cardId: id });

  const channelId = board.channel.id;
  await columnsWith(tx, board, column);
  await checkFields(tx, board, card);
  const { count } = await tx.db
    .selectFrom("boardCards")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where("channelId", "=", channelId)
    .executeTakeFirstOrThrow();
  if (count >= BOARD_LIMITS.cards) refuse("card_limit");

  const { position, sortKey } = await makeRoom(tx, id, { column });
  const added = await tx.db
    .insertInto("boardCards")
    .values({ ...card, channelId, columnId: column, sortKey })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!added) refuse("board_id_taken");
  return { kind: "cardAdded", card, column, position };
}

export async function editCard(
  tx: Tx,
  board: OpenBoard,
  { cardId: id, ...changes }: OneCard & Partial<CardFields>,
): Promise<BoardChange> {
  const before = (await findCard(tx, board, id)) ?? refuse("card_gone");
  await checkFields(tx, board, changes);
  const {
    title = before.title,
    description = before.description,
    assigneeId = before.assigneeId,
  } = changes;
  const card = await tx.db
    .updateTable("boardCards")
    .set({ title, description, assigneeId })
    .where("id", "=", id)
    .returning(CARD_FACE)
    .executeTakeFirstOrThrow();
  const work = (await loadWorkLinks(tx, "id", id)).get(id);
  return { kind: "cardEdited", card: { ...card, work } };
}

export async function moveCard(
  tx: Tx,
  board: OpenBoard,
  { cardId, ...target }: OneCard & CardTarget,
): Promise<BoardChange> {
  const { column } = target;
  if (!(await findCard(tx, board, cardId))) refuse("card_gone");
  await columnsWith(tx, board, column);
  const { position, sortKey } = await makeRoom(tx, cardId, target);
  await tx.db
    .updateTable("boardCards")
    .set({ columnId: column, sortKey })
    .where("id", "=", cardId)
    .execute();
  return { kind: "cardMoved", cardId, column, position };
}

export async function deleteCard(
  tx: Tx,
  board: OpenBoard,
  { cardId }: OneCard,
): Promise<BoardChange> {
  if (!(await findCard(tx, board, cardId))) refuse("card_gone");
  await tx.db.deleteFrom("boardCards").where("id", "=", cardId).execute();
  return { kind: "cardDeleted", cardId };
}
