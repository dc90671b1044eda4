import { landingPosition, type CardTarget } from "@bandstand/protocol";
import type { Scope, Tx } from "../db/Tx";

/** Twenty cards fit between two neighbours before those below must shift. */
export const KEY_STEP = 2 ** 20;

export function loadOrder(
  { db }: Scope,
  columnId: string,
): Promise<{ id: string; sortKey: number }[]> {
  return db
    .selectFrom("boardCards")
    .select(["id", "sortKey"])
    .where("columnId", "=", columnId)
    .orderBy("sortKey")
    .execute();
}

/** Where a card will lie in a column, and a free sort key for that place. */
export async function makeRoom(
  tx: Tx,
  cardId: string,
  target: CardTarget,
): Promise<{ position: number; sortKey: number }> {
  const cards = await loadOrder(tx, target.column);
  const others = cards.filter(({ id }) => id !== cardId);
  const position = landingPosition(others, target);
  const above = others[position - 1]?.sortKey;
  const below = others[position]?.sortKey;

  if (below === undefined)
    return { position, sortKey: (above ?? 0) + KEY_STEP };
  if (above === undefined) return { position, sortKey: below - KEY_STEP };
  if (below - above > 1)
    return { position, sortKey: Math.floor((above + below) / 2) };

  await tx.db
    .updateTable("boardCards")
    .set((eb) => ({ sortKey: eb("sortKey", "+", 2 * KEY_STEP) }))
    .where("columnId", "=", target.column)
    .where("sortKey", ">=", below)
    .execute();
  return { position, sortKey: above + KEY_STEP };
}
