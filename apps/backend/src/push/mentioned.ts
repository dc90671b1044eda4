import { EVERYONE, type Channel } from "@bandstand/protocol";
import { canView, loadMembers, type Structure } from "../access";
import type { Scope } from "../db/Tx";
import { PEOPLE_PER_PAGE } from "./notify";

type Pages = AsyncGenerator<string[]>;

const idsOf = (rows: { userId: string }[]): string[] =>
  rows.map(({ userId }) => userId);

async function* everyMember({ db }: Scope, serverId: string): Pages {
  let last: { sortName: string; userId: string } | undefined = {
    sortName: "",
    userId: "",
  };
  while (last) {
    const { sortName, userId } = last;
    const page: (typeof last & object)[] = await db
      .selectFrom("members")
      .select(["sortName", "userId"])
      .where("serverId", "=", serverId)
      .where((eb) =>
        eb(eb.refTuple("sortName", "userId"), ">", eb.tuple(sortName, userId)),
      )
      .orderBy("sortName")
      .orderBy("userId")
      .limit(PEOPLE_PER_PAGE)
      .execute();
    yield idsOf(page);
    last = page[PEOPLE_PER_PAGE - 1];
  }
}

async function* holders({ db }: Scope, roleId: string): Pages {
  let last: string | undefined = "";
  while (last !== undefined) {
    const page: string[] = await db
      .selectFrom("memberRoles")
      .select("userId")
      .where("roleId", "=", roleId)
      .where("userId", ">", last)
      .orderBy("userId")
      .limit(PEOPLE_PER_PAGE)
      .execute()
      .then(idsOf);
    yield page;
    last = page[PEOPLE_PER_PAGE - 1];
  }
}

async function* named(
  scope: Scope,
  server: Structure,
  mentions: string[],
): Pages {
  if (mentions.includes(EVERYONE)) {
    yield* everyMember(scope, server.id);
    return;
  }
  const isRole = (target: string) =>
    server.roles.some(({ id }) => id === target);
  yield mentions.filter((target) => !isRole(target));
  for (const roleId of mentions.filter(isRole)) yield* holders(scope, roleId);
}

async function whoMuted(
  { db }: Scope,
  userIds: string[],
  channel: Channel,
): Promise<Set<string>> {
  const choices = await db
    .selectFrom("attention")
    .select(["userId", "targetId", "level"])
    .where("userId", "in", userIds)
    .where("targetId", "in", [channel.serverId, channel.id])
    .execute();
  const levels = new Map<string, string>();
  for (const { userId, targetId, level } of choices) {
    if (targetId === channel.id || !levels.has(userId))
      levels.set(userId, level);
  }
  return new Set(userIds.filter((userId) => levels.get(userId) === "nothing"));
}

/** A page at a time: the members who are meant, can view the channel and have not muted it, each once. */
export async function* mentioned(
  scope: Scope,
  server: Structure,
  channel: Channel,
  mentions: string[],
): Pages {
  const seen = new Set<string>();
  for await (const page of named(scope, server, mentions)) {
    const fresh = page.filter((userId) => !seen.has(userId));
    for (const userId of fresh) seen.add(userId);
    const muted = await whoMuted(scope, fresh, channel);
    const members = await loadMembers(scope, server.id, fresh);
    yield idsOf(
      members.filter(
        (member) =>
          !muted.has(member.userId) && canView(server, member, channel),
      ),
    );
  }
}
