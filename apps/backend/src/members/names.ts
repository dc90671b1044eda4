import { foldForSearch } from "@bandstand/protocol";
import { unique } from "../collections";
import type { Tx } from "../db/Tx";

/** Enough to sort by, and short enough for a cursor. */
const SORT_NAME_LENGTH = 64;

/** Files someone under their present names, in one server or in all of theirs. Gives those servers. */
export async function fileNames(
  { db }: Tx,
  userId: string,
  onlyServerId?: string,
): Promise<string[]> {
  let query = db
    .selectFrom("members")
    .innerJoin("users", "users.id", "members.userId")
    .select(["serverId", "nickname", "displayName", "username"])
    .where("userId", "=", userId);
  if (onlyServerId) query = query.where("serverId", "=", onlyServerId);
  const rows = await query.execute();

  for (const { serverId, nickname, displayName, username } of rows) {
    const member = { serverId, userId };
    const shown = foldForSearch(nickname ?? displayName);
    const sortName = Array.from(shown).slice(0, SORT_NAME_LENGTH).join("");
    const names = unique([
      shown,
      foldForSearch(displayName),
      username ?? shown,
    ]);
    await db
      .updateTable("members")
      .set({ sortName })
      .where((eb) => eb.and(member))
      .execute();
    await db
      .deleteFrom("memberNames")
      .where((eb) => eb.and(member))
      .execute();
    await db
      .insertInto("memberNames")
      .values(names.map((name) => ({ ...member, name })))
      .execute();
  }
  return rows.map(({ serverId }) => serverId);
}
