import type { People } from "@bandstand/protocol";
import { loadMembers } from "../access";
import { loadUsers } from "../accounts/users";
import { byId, unique } from "../collections";
import type { Scope } from "../db/Tx";

/** Who these ids are, in the order given. The caller has checked their own access to the server. */
export async function loadPeople(
  scope: Scope,
  userIds: Iterable<string>,
  serverId?: string | null,
): Promise<People> {
  const ids = unique(userIds);
  const users = byId(await loadUsers(scope, ids));
  const found = serverId ? await loadMembers(scope, serverId, ids) : [];
  const members = new Map(found.map((member) => [member.userId, member]));
  return {
    users: ids.flatMap((id) => users.get(id) ?? []),
    members: ids.flatMap((id) => members.get(id) ?? []),
  };
}
