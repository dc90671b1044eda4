import {
  allows,
  overrideFor,
  PERMISSIONS,
  permissionsOf,
  type Hierarchy,
  type Override,
} from "@bandstand/protocol";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { NEWCOMER } from "../Roles/powers";

const { view } = PERMISSIONS;

/** Whether a member with no roles is kept out. */
export function isPrivate(server: Hierarchy, overrides: Override[]): boolean {
  return !allows(permissionsOf(server, NEWCOMER, overrides), "view");
}

/** The role that keeps the user in a channel that they hide. The owner needs none. */
export function ownWayIn({ isMine, roles, me }: JoinedServer): string[] {
  const highest = roles.find(({ id }) => me.roleIds.includes(id));
  return highest && !isMine ? [highest.id] : [];
}

export function letView({ roleId, allow, deny }: Override): Override {
  return { roleId, allow: allow | view, deny: deny & ~view };
}

/** The changes that hide a channel from @everyone, or show it again. */
export function setPrivacy(
  server: JoinedServer,
  overrides: Override[],
  hidden: boolean,
): Override[] {
  const kept = hidden ? ownWayIn(server) : [];
  return server.roles.flatMap(({ id: roleId, kind, permissions }) => {
    const override = overrideFor(overrides, roleId);
    if (kind !== "everyone")
      return kept.includes(roleId) ? letView(override) : [];
    if (!hidden && !allows(permissions, "view")) return letView(override);
    const { allow, deny } = override;
    return {
      roleId,
      allow: allow & ~view,
      deny: hidden ? deny | view : deny & ~view,
    };
  });
}
