import type { BoardUpdate, CheckedInput, WorkState } from "@bandstand/protocol";
import {
  accessBoard,
  changeBoard,
  loadBoard,
  type OpenBoard,
} from "../boards/board";
import { editCard, findCard, moveCard } from "../boards/cards";
import { columnsWith } from "../boards/columns";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { getItem } from "./feed";
import type { IntegrationRow, WorkItemRow } from "./tables";

const FINISHED: WorkState[] = ["merged", "done"];

function linkedCards({ db }: Tx) {
  return db
    .selectFrom("workLinks")
    .innerJoin("boardCards as card", "card.id", "cardId")
    .innerJoin("workItems as item", "item.id", "itemId")
    .select(["cardId", "channelId", "columnId", "doneColumn", "state"]);
}

/** Announces a card with its link as it now is, and moves it if the work is finished. */
async function refreshCard(
  tx: Tx,
  board: OpenBoard,
  cardId: string,
): Promise<BoardUpdate> {
  const update = await changeBoard(tx, board, editCard, { cardId });
  const link = await linkedCards(tx)
    .where("cardId", "=", cardId)
    .executeTakeFirst();
  if (
    link?.doneColumn &&
    link.doneColumn !== link.columnId &&
    FINISHED.includes(link.state)
  ) {
    const target = { cardId, column: link.doneColumn, position: 0 };
    await changeBoard(tx, board, moveCard, target);
  }
  return update;
}

export async function linkCard(
  tx: Tx,
  userId: string,
  { channelId, cardId, itemId, doneColumn }: CheckedInput<"linkCard">,
): Promise<BoardUpdate> {
  const board = await accessBoard(tx, userId, channelId, "send");
  if (!(await findCard(tx, board, cardId))) refuse("card_gone");
  await tx.db.deleteFrom("workLinks").where("cardId", "=", cardId).execute();
  if (itemId) {
    const { serverId } = await getItem(tx, userId, itemId);
    if (serverId !== board.server.id) refuse("not_found");
    if (doneColumn) await columnsWith(tx, board, doneColumn);
    await tx.db
      .insertInto("workLinks")
      .values({ cardId, itemId, doneColumn })
      .execute();
  }
  return refreshCard(tx, board, cardId);
}

/** Runs only when an item's state changes, so a card that someone moves back stays there. */
export async function followOnBoards(
  tx: Tx,
  serverId: string,
  itemId: string,
): Promise<void> {
  const cards = await linkedCards(tx).where("itemId", "=", itemId).execute();
  for (const { cardId, channelId } of cards) {
    await refreshCard(tx, await loadBoard(tx, serverId, channelId), cardId);
  }
}

/** Takes items out of the feed and off the boards. Their cards stay in the channel, as they last were. */
export async function dropItems(
  tx: Tx,
  { id, serverId }: IntegrationRow,
  kinds: WorkItemRow["kind"][],
): Promise<void> {
  if (kinds.length === 0) return;
  const cards = await linkedCards(tx)
    .where("integrationId", "=", id)
    .where("kind", "in", kinds)
    .execute();
  await tx.db
    .deleteFrom("workItems")
    .where("integrationId", "=", id)
    .where("kind", "in", kinds)
    .execute();
  for (const { cardId, channelId } of cards) {
    await refreshCard(tx, await loadBoard(tx, serverId, channelId), cardId);
  }
}
