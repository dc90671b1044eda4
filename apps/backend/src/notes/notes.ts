import type { CheckedInput, Note, RouteAnswer } from "@bandstand/protocol";
import { accessServer } from "../access";
import { PAGE_SIZE, toPage } from "../community/pages";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { loadPeople } from "../members/people";
import { refuseBlockedWords } from "../messages/house-rules";
import { toInstant } from "../services/clock";

const UNWRITTEN = { version: 0, body: "", updatedBy: null, updatedAt: null };

function versionsOf(
  { db }: Scope,
  serverId: string,
  upTo = Number.MAX_SAFE_INTEGER,
) {
  return db
    .selectFrom("noteVersions")
    .select(["version", "updatedBy", "updatedAt"])
    .where("serverId", "=", serverId)
    .where("version", "<=", upTo)
    .orderBy("version", "desc");
}

async function loadNote(
  scope: Scope,
  serverId: string,
  upTo?: number,
): Promise<Note> {
  const [row = UNWRITTEN] = await versionsOf(scope, serverId, upTo)
    .select("body")
    .limit(1)
    .execute();
  return {
    ...row,
    id: serverId,
    serverId,
    updatedAt: toInstant(row.updatedAt),
  };
}

export async function getNote(
  scope: Scope,
  userId: string,
  { serverId, version }: CheckedInput<"getNote">,
): Promise<Note> {
  await accessServer(scope, userId, serverId);
  const note = await loadNote(scope, serverId, version);
  if (version !== undefined && version !== note.version) refuse("not_found");
  return note;
}

export async function saveNote(
  tx: Tx,
  userId: string,
  { serverId, body, knownVersion }: CheckedInput<"saveNote">,
): Promise<Note> {
  const { server, audience } = await accessServer(tx, userId, serverId, "send");
  const before = await loadNote(tx, serverId);
  if (body === before.body) return before;
  if (knownVersion !== undefined && knownVersion < before.version)
    refuse("note_changed");
  refuseBlockedWords(server, body);

  const saved = { serverId, version: before.version + 1, updatedBy: userId };
  await tx.db
    .insertInto("noteVersions")
    .values({ ...saved, body, updatedAt: tx.now })
    .execute();
  const updatedAt = toInstant(tx.now);
  tx.announce(audience, { type: "note.update", ...saved, updatedAt });
  return { ...before, ...saved, body, updatedAt };
}

export async function listNoteVersions(
  scope: Scope,
  userId: string,
  { serverId, cursor }: CheckedInput<"listNoteVersions">,
): Promise<RouteAnswer<"listNoteVersions">> {
  await accessServer(scope, userId, serverId);
  const fetched = await versionsOf(
    scope,
    serverId,
    cursor ? Number(cursor) : undefined,
  )
    .limit(PAGE_SIZE + 1)
    .execute();
  const { rows, nextCursor } = toPage(fetched, ({ version }) =>
    String(version - 1),
  );
  const editorIds = rows.flatMap(({ updatedBy }) => updatedBy ?? []);
  return {
    ...(await loadPeople(scope, editorIds, serverId)),
    versions: rows.map((row) => ({
      ...row,
      updatedAt: toInstant(row.updatedAt),
    })),
    nextCursor,
  };
}
