import {
  BOARD_LIMITS,
  heirOf,
  type BoardChange,
  type BoardColumn,
} from "@bandstand/protocol";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { refuseBlockedWords } from "../messages/house-rules";
import { loadColumns, type OpenBoard } from "./board";
import { KEY_STEP, loadOrder } from "./order";

/** The board's columns, provided that this is one of them. */
export async function columnsWith(
  tx: Tx,
  board: OpenBoard,
  columnId: string,
): Promise<BoardColumn[]> {
  const columns = await loadColumns(tx, board);
  if (!columns.some(({ id }) => id === columnId))
    refuse("column_gone", "column");
  return columns;
}

async function numberColumns({ db }: Tx, ids: string[]): Promise<void> {
  for (const [position, id] of ids.entries()) {
    await db
      .updateTable("boardColumns")
      .set({ position })
      .where("id", "=", id)
      .execute();
  }
}

function idsWithout(columns: BoardColumn[], columnId: string): string[] {
  return columns.map(({ id }) => id).filter((id) => id !== columnId);
}

export async function addColumn(
  tx: Tx,
  board: OpenBoard,
  { id, name }: BoardColumn,
): Promise<BoardChange> {
  const columns = await loadColumns(tx, board);
  if (columns.some((column) => column.id === id))
    return renameColumn(tx, board, { columnId: id, name });
  if (columns.length >= BOARD_LIMITS.columns) refuse("column_limit");
  refuseBlockedWords(board.server, name, "name");

  const added = await tx.db
    .insertInto("boardColumns")
    .values({ id, name, channelId: board.channel.id, position: columns.length })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!added) refuse("board_id_taken");
  return { kind: "columnAdded", column: { id, name } };
}

export async function renameColumn(
  tx: Tx,
  board: OpenBoard,
  { columnId: id, name }: { columnId: string; name: string },
): Promise<BoardChange> {
  await columnsWith(tx, board, id);
  refuseBlockedWords(board.server, name, "name");
  await tx.db
    .updateTable("boardColumns")
    .set({ name })
    .where("id", "=", id)
    .execute();
  return { kind: "columnRenamed", column: { id, name } };
}

export async function moveColumn(
  tx: Tx,
  board: OpenBoard,
  { columnId, position }: { columnId: string; position: number },
): Promise<BoardChange> {
  const ids = idsWithout(await columnsWith(tx, board, columnId), columnId);
  ids.splice(position, 0, columnId);
  await numberColumns(tx, ids);
  return { kind: "columnMoved", columnId, position: ids.indexOf(columnId) };
}

export async function deleteColumn(
  tx: Tx,
  board: OpenBoard,
  { columnId }: { columnId: string },
): Promise<BoardChange> {
  const columns = await columnsWith(tx, board, columnId);
  const heirId = heirOf(columns, columnId)?.id ?? null;
  const [first] = await loadOrder(tx, columnId);
  if (first) {
    if (!heirId) refuse("column_last");
    const end = (await loadOrder(tx, heirId)).at(-1)?.sortKey ?? 0;
    const shift = end + KEY_STEP - first.sortKey;
    await tx.db
      .updateTable("boardCards")
      .set((eb) => ({ columnId: heirId, sortKey: eb("sortKey", "+", shift) }))
      .where("columnId", "=", columnId)
      .execute();
  }
  await tx.db.deleteFrom("boardColumns").where("id", "=", columnId).execute();
  await numberColumns(tx, idsWithout(columns, columnId));
  return { kind: "columnDeleted", columnId, heirId };
}
