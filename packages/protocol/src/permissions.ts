export const PERMISSIONS = {
  view: 1 << 0,
  send: 1 << 1,
  manageChannels: 1 << 2,
  manageRoles: 1 << 3,
  pin: 1 << 4,
  kick: 1 << 5,
  speak: 1 << 6,
  stream: 1 << 7,
} as const;
export type Permission = keyof typeof PERMISSIONS;

export function permissionBits(...names: Permission[]): number {
  return names.reduce((bits, name) => bits | PERMISSIONS[name], 0);
}

export const PERMISSION_NAMES = Object.keys(PERMISSIONS) as Permission[];
export const ALL_PERMISSIONS = permissionBits(...PERMISSION_NAMES);

/** What @everyone may do in a new server. */
export const DEFAULT_PERMISSIONS = permissionBits(
  "view",
  "send",
  "speak",
  "stream",
);

export function allows(bits: number, name: Permission): boolean {
  return (bits & PERMISSIONS[name]) !== 0;
}

export interface Hierarchy {
  ownerId: string;
  roles: readonly {
    id: string;
    kind: "everyone" | "owner" | "custom";
    position: number;
    permissions: number;
  }[];
}

export interface RoleHolder {
  userId: string;
  /** Leaves out @everyone, which every member holds. */
  roleIds: readonly string[];
}

function heldRoles(server: Hierarchy, member: RoleHolder): Hierarchy["roles"] {
  return server.roles.filter(
    (role) => role.kind === "everyone" || member.roleIds.includes(role.id),
  );
}

/**
 * The one permission rule: the union of the member's roles, less the channel's
 * denies, plus the channel's allows. Without overrides, it is server-wide.
 */
export function permissionsOf(
  server: Hierarchy,
  member: RoleHolder,
  overrides: readonly { roleId: string; allow: number; deny: number }[] = [],
): number {
  if (member.userId === server.ownerId) return ALL_PERMISSIONS;

  let granted = 0;
  let denied = 0;
  let allowed = 0;
  for (const role of heldRoles(server, member)) {
    granted |= role.permissions;
    for (const override of overrides) {
      if (override.roleId !== role.id) continue;
      denied |= override.deny;
      allowed |= override.allow;
    }
  }
  return (granted & ~denied) | allowed;
}

/** The position of a member's highest role. One acts only on lower ranks. */
export function rankOf(server: Hierarchy, member: RoleHolder): number {
  if (member.userId === server.ownerId) return Infinity;
  return Math.max(0, ...heldRoles(server, member).map((role) => role.position));
}

export function mayDeleteOthersMessages(bits: number): boolean {
  return allows(bits, "kick") || allows(bits, "pin");
}
