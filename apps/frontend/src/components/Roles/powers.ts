import {
  mayReadAuditLog,
  permissionsOf,
  type Member,
  type Role,
  type RoleHolder,
} from "@bandstand/protocol";
import type { JoinedServer } from "../../stores/servers/JoinedServer";

/** Someone who holds nothing but @everyone. */
export const NEWCOMER: RoleHolder = { userId: "", roleIds: [] };

/** Whether the user has any business in the server's settings. */
export function isStaff({ hierarchy, me }: JoinedServer): boolean {
  return mayReadAuditLog(permissionsOf(hierarchy, me));
}

export function outranks(server: JoinedServer, member: RoleHolder): boolean {
  return server.rankOf(server.me) > server.rankOf(member);
}

export function ranksAbove(server: JoinedServer, role: Role): boolean {
  return server.rankOf(server.me) > role.position;
}

export function isTimedOut({ timeoutUntil }: Member): boolean {
  return timeoutUntil !== null && Date.parse(timeoutUntil) > Date.now();
}
