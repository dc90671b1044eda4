import {
  artAsAttachment,
  OPAQUE_MIME,
  type Attachment,
} from "@bandstand/protocol";
import { findArt, requireSendable } from "../art/library";
import { byId, chunksOf, groupBy } from "../collections";
import { toFlag } from "../db/database";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import type { MessagePart } from "../messages/parts";
import { describeFile, settleDeleted } from "./files";

const MESSAGES_PER_DELETE = 500;

function removed(id: string, ownerId: string): Attachment {
  return {
    id,
    ownerId,
    kind: "file",
    name: "file",
    url: "",
    bytes: 0,
    mime: OPAQUE_MIME,
    removed: true,
  };
}

/** An upload goes into one message, by its owner: sealed in a DM, and readable in a channel. */
async function claimFile(
  tx: Tx,
  fileId: string,
  messageId: string,
  authorId: string,
  isDirect: boolean,
): Promise<boolean> {
  const claimed = await tx.db
    .updateTable("files")
    .set({ messageId })
    .where("id", "=", fileId)
    .where("ownerId", "=", authorId)
    .where("messageId", "is", null)
    .where("sealed", "=", toFlag(isDirect))
    .returning("id")
    .executeTakeFirst();
  return claimed !== undefined;
}

export const attachmentsPart: MessagePart = {
  name: "attachments",
  carriedBy: ({ attachmentIds = [] }) => attachmentIds.length > 0,

  async attach(tx, { id: messageId, attachmentIds = [] }, access, authorId) {
    const isDirect = !access.server;
    for (const [position, itemId] of attachmentIds.entries()) {
      if (!(await claimFile(tx, itemId, messageId, authorId, isDirect))) {
        if (isDirect) refuse("attachment_unknown");
        await requireSendable(tx, authorId, itemId);
      }
      await tx.db
        .insertInto("attachments")
        .values({ messageId, position, itemId })
        .execute();
    }
  },

  async load(scope, messages) {
    const links = await scope.db
      .selectFrom("attachments")
      .selectAll()
      .where(
        "messageId",
        "in",
        messages.map(({ id }) => id),
      )
      .orderBy("position")
      .execute();
    const itemIds = links.map(({ itemId }) => itemId);
    const files = byId(
      await scope.db
        .selectFrom("files")
        .selectAll()
        .where("id", "in", itemIds)
        .execute(),
    );
    const art = byId(await findArt(scope, itemIds));
    const linksOf = groupBy(links, ({ messageId }) => messageId);

    return new Map(
      messages.map(({ id, authorId }) => {
        const attachments = (linksOf.get(id) ?? []).map(({ itemId }) => {
          // Clients choose ids, so a new upload may have taken a deleted one's.
          const file = files.get(itemId);
          if (file?.messageId === id) return describeFile(file);
          const piece = art.get(itemId);
          return piece
            ? artAsAttachment(piece, authorId)
            : removed(itemId, authorId);
        });
        return [id, { attachments }];
      }),
    );
  },

  async remove(tx, messageIds) {
    for (const ids of chunksOf(messageIds, MESSAGES_PER_DELETE)) {
      const deleted = await tx.db
        .deleteFrom("files")
        .where("messageId", "in", ids)
        .returning("ownerId")
        .execute();
      await settleDeleted(tx, deleted);
    }
  },
};
