import {
  allows,
  permissionsOf,
  type Hierarchy,
  type Override,
} from "@bandstand/protocol";

/** Whether a member with no roles is kept out. */
export function isPrivate(server: Hierarchy, overrides: Override[]): boolean {
  const newcomer = { userId: "", roleIds: [] };
  return !allows(permissionsOf(server, newcomer, overrides), "view");
}
