import { EVERYONE } from "@bandstand/protocol";
import { roleHandle } from "@bandstand/protocol/markdown";
import type { Profile } from "../../stores/Profile";
import { roleName } from "../Roles/roleName";

/** Whom a body's handles can stand for. Any other handle is plain text. */
export interface Audience {
  serverId?: string;
  /** User ids, role ids and "everyone". */
  mentions?: readonly string[];
}

interface Mentioned {
  name: string;
  color?: string;
  userId?: string;
}

export function findMentioned(
  { people, servers }: Profile,
  { serverId, mentions = [] }: Audience,
  handle: string,
): Mentioned | undefined {
  const roles = servers.get(serverId)?.roles ?? [];
  for (const id of mentions) {
    const role = roles.find((candidate) => candidate.id === id);
    if (id === EVERYONE) {
      if (handle === EVERYONE) return { name: EVERYONE };
    } else if (role) {
      if (roleHandle(role.name) === handle)
        return { name: roleName(role), color: role.color };
    } else {
      const person = people.get(id, serverId);
      if (person?.user.username === handle) {
        return { name: person.name, userId: id };
      }
    }
  }
  return undefined;
}
