import { allows, permissionBits } from "../permissions";
import type { Override } from "../servers";

export function mayReadAuditLog(bits: number): boolean {
  return (bits & permissionBits("kick", "manageChannels", "manageRoles")) !== 0;
}

export function mayRenameOthers(bits: number): boolean {
  return allows(bits, "manageRoles") || allows(bits, "kick");
}

export function overrideFor(overrides: Override[], roleId: string): Override {
  const own = overrides.find((override) => override.roleId === roleId);
  return own ?? { roleId, allow: 0, deny: 0 };
}

/** Lays changes over a channel's overrides, and drops those left with nothing to say. */
export function mergeOverrides(
  current: Override[],
  changes: Override[],
): Override[] {
  const byRole = new Map([...current, ...changes].map((o) => [o.roleId, o]));
  return [...byRole.values()].filter(({ allow, deny }) => allow | deny);
}
