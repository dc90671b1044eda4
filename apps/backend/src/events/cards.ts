import { refuse } from "../failures";
import type { MessagePart } from "../messages/parts";
import { findEventRow } from "./queries";

/** A card holds only its event's id, so it never goes stale. */
export const eventCardPart: MessagePart = {
  name: "event",
  carriedBy: ({ eventId }) => eventId !== undefined,
  async attach(tx, { id: messageId, eventId = "" }, { server }) {
    const event = await findEventRow(tx, eventId);
    // Everyone who reads the channel must be able to open it.
    if (!server || event?.serverId !== server.id)
      refuse("not_found", "eventId");
    await tx.db
      .insertInto("eventCards")
      .values({ messageId, eventId })
      .execute();
  },
  async load({ db }, messages) {
    const cards = await db
      .selectFrom("eventCards")
      .selectAll()
      .where(
        "messageId",
        "in",
        messages.map(({ id }) => id),
      )
      .execute();
    return new Map(
      cards.map(({ messageId, eventId }) => [messageId, { eventId }]),
    );
  },
  remove: ({ db }, ids) =>
    db.deleteFrom("eventCards").where("messageId", "in", ids).execute(),
};
