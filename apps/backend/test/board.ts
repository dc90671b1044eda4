import { randomUUID } from "node:crypto";
import { startWithModerator } from "./staff";

/** A board with these columns and cards. `ids` has each one's id under its name. */
export async function startBoard(layout: Record<string, string[]>) {
  const community = await startWithModerator([]);
  const { ada, addChannel } = community;
  const channelId = await addChannel("plans", { type: "board" });
  const ids: Record<string, string> = {};
  for (const [name, titles] of Object.entries(layout)) {
    const column = (ids[name] = randomUUID());
    await ada.api.addColumn({ channelId, id: column, name });
    for (const title of titles) {
      ids[title] = randomUUID();
      await ada.api.addCard({ channelId, id: ids[title], column, title });
    }
  }

  /** The board as the host has it, such as "Todo: a b | Done: c". */
  async function stored() {
    const { columns, cards } = await ada.api.getBoard({ channelId });
    return sketch(
      columns.map(({ id, name }) => ({
        name,
        cards: cards.filter(({ column }) => column === id),
      })),
    );
  }
  return { ...community, channelId, ids, stored };
}

export function sketch(lanes: { name: string; cards: { title: string }[] }[]) {
  return lanes
    .map(({ name, cards }) =>
      [`${name}:`, ...cards.map(({ title }) => title)].join(" "),
    )
    .join(" | ");
}
