import fc from "fast-check";
import { expect, it } from "vitest";
import { ALL_PERMISSIONS, PERMISSION_NAMES, allows, permissionsOf } from ".";

const SEEDED = { seed: 2027, numRuns: 500 };
const ROLE_IDS = ["everyone", "a", "b", "c", "d"];
const bits = fc.integer({ min: 0, max: ALL_PERMISSIONS });

const situation = fc.record({
  roles: fc.tuple(
    ...ROLE_IDS.map((id, position) =>
      bits.map((permissions) => ({
        id,
        kind: position === 0 ? "everyone" : "custom",
        position,
        permissions,
      })),
    ),
  ),
  roleIds: fc.shuffledSubarray(ROLE_IDS.slice(1)),
  overrides: fc.uniqueArray(
    fc.record({
      roleId: fc.constantFrom(...ROLE_IDS),
      allow: bits,
      deny: bits,
    }),
    { selector: (override) => override.roleId },
  ),
});

it("takes the union of roles, then channel denies, then channel allows", () => {
  fc.assert(
    fc.property(situation, ({ roles, roleIds, overrides }) => {
      const held = ["everyone", ...roleIds];
      const applying = overrides.filter(({ roleId }) => held.includes(roleId));
      const actual = permissionsOf(
        { ownerId: "owner", roles },
        { userId: "member", roleIds },
        overrides,
      );

      for (const name of PERMISSION_NAMES) {
        let expected = roles.some(
          (role) => held.includes(role.id) && allows(role.permissions, name),
        );
        if (applying.some(({ deny }) => allows(deny, name))) expected = false;
        if (applying.some(({ allow }) => allows(allow, name))) expected = true;
        expect(allows(actual, name)).toBe(expected);
      }
    }),
    SEEDED,
  );
});

it("gives the owner everything, whatever is denied", () => {
  fc.assert(
    fc.property(situation, ({ roles, roleIds, overrides }) => {
      const owner = { userId: "owner", roleIds };
      expect(permissionsOf({ ownerId: "owner", roles }, owner, overrides)).toBe(
        ALL_PERMISSIONS,
      );
    }),
    SEEDED,
  );
});
