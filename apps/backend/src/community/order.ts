import type { Tx } from "../db/Tx";
import { pick } from "./authority";

interface Placed {
  id: string;
  position: number;
}

/** The list with one item put first, or after another. The rest keep their order. */
export function placeAfter<T extends Placed>(
  items: readonly T[],
  moved: T,
  afterId: string | null,
): T[] {
  const others = items.filter(({ id }) => id !== moved.id);
  const at = afterId === null ? 0 : others.indexOf(pick(others, afterId)) + 1;
  return others.toSpliced(at, 0, moved);
}

/** Numbers the items from one, writing only those that have moved. */
export async function renumber(
  { db }: Tx,
  table: "channels" | "categories" | "roles",
  items: readonly Placed[],
): Promise<void> {
  for (const [index, item] of items.entries()) {
    const position = index + 1;
    if (item.position === position) continue;
    await db
      .updateTable(table)
      .set({ position })
      .where("id", "=", item.id)
      .execute();
  }
}

export function positionAfter(items: readonly Placed[]): number {
  return (items.at(-1)?.position ?? 0) + 1;
}
