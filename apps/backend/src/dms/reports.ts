import {
  CONTENT,
  isSignedEnvelope,
  keysVersionOf,
  readEnvelope,
  type MessageContent,
} from "@bandstand/client/encryption";
import type { CheckedInput, EncryptedEnvelope } from "@bandstand/protocol";
import { v7 as newId } from "uuid";
import { groupBy } from "../collections";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { crypto } from "../keys/crypto";
import { loadKeyList } from "../keys/lists";

export interface DmReport {
  id: string;
  reporter: string | null;
  reason: string;
  reportedAt: number;
  messages: ({ author: string | null } & MessageContent)[];
}

function reveal(envelope: EncryptedEnvelope, key: string): MessageContent {
  return readEnvelope(crypto, envelope, crypto.decode(key), CONTENT.message);
}

/** The reporter brings the envelopes, so deleting or editing a message does not hide it. */
export async function fileReport(
  tx: Tx,
  reporterId: string,
  { reason, messages }: CheckedInput<"reportDm">,
): Promise<string> {
  const reportId = newId();
  for (const { envelope, key } of messages) {
    const { senderId: authorId, messageId } = envelope;
    if (!keysVersionOf(envelope, reporterId)) refuse("not_found");
    const keys = await loadKeyList(
      tx,
      authorId,
      keysVersionOf(envelope, authorId),
    );
    if (!isSignedEnvelope(crypto, envelope, keys)) refuse("unverifiable");
    reveal(envelope, key);

    await tx.db
      .insertInto("reportedMessages")
      .values({
        ...{ reportId, reporterId, reason, reportedAt: tx.now },
        ...{ messageId, authorId, key, envelope: JSON.stringify(envelope) },
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return reportId;
}

/** For the operator, oldest first. People are named by username. */
export async function listDmReports({
  db,
}: Pick<Scope, "db">): Promise<DmReport[]> {
  const rows = await db
    .selectFrom("reportedMessages")
    .innerJoin("users as reporter", "reporter.id", "reporterId")
    .innerJoin("users as author", "author.id", "authorId")
    .select(["reportId", "reason", "reportedAt", "envelope", "key"])
    .select(["reporter.username as reporter", "author.username as author"])
    .orderBy("reportId")
    .orderBy("messageId")
    .execute();
  return [...groupBy(rows, (row) => row.reportId)].map(([id, own]) => {
    const [{ reporter, reason, reportedAt }] = own;
    const messages = own.map(({ author, envelope, key }) => ({
      author,
      ...reveal(JSON.parse(envelope) as EncryptedEnvelope, key),
    }));
    return { id, reporter, reason, reportedAt, messages };
  });
}
