import type { WorkLink } from "@bandstand/protocol";
import type { Scope } from "../db/Tx";

/** By card id: the link of one card, or those of a whole board. */
export async function loadWorkLinks(
  { db }: Scope,
  by: "id" | "channelId",
  value: string,
): Promise<Map<string, WorkLink>> {
  const rows = await db
    .selectFrom("boardCards as card")
    .innerJoin("workLinks", "cardId", "card.id")
    .innerJoin("workItems as item", "item.id", "itemId")
    .select(["cardId", "item.id", "kind", "reference", "state", "doneColumn"])
    .where(`card.${by}`, "=", value)
    .execute();
  return new Map(rows.map(({ cardId, ...link }) => [cardId, link]));
}
