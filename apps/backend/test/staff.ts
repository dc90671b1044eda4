import type { MemoryBackendOptions, ScriptedUser } from "@bandstand/dev-host";
import { permissionBits, type Permission } from "@bandstand/protocol";
import { expect } from "vitest";
import { expectRefusal, startCommunity } from "./helpers";
import { everyRow } from "./rows";

/** Ada's server, where Mia holds Mods with these permissions and Ben holds no role. */
export async function startWithModerator(
  permissions: Permission[],
  options?: MemoryBackendOptions,
) {
  const community = await startCommunity(options);
  const { host, ada, server, serverId } = community;
  const mia = await host.person("Mia");
  await mia.api.joinServer({ serverId });

  async function addRole(name: string, ...granted: Permission[]) {
    const permissions = permissionBits(...granted);
    return (await ada.api.createRole({ serverId, name, permissions })).id;
  }
  async function addChannel(name: string, more = {}) {
    const input = { serverId, type: "text", name, ...more } as const;
    return (await ada.api.createChannel(input)).id;
  }
  function setRole({ id: userId }: ScriptedUser, roleId: string, held = true) {
    return ada.api.setMemberRole({ serverId, userId, roleId, held });
  }
  async function expectNoEffect(call: () => Promise<unknown>, code: string) {
    const before = await everyRow(host);
    await expectRefusal(call(), code);
    expect(await everyRow(host)).toEqual(before);
  }

  const mods = await addRole("Mods", ...permissions);
  await setRole(mia, mods);
  const roleOfKind = (kind: string) =>
    server.roles.find((role) => role.kind === kind).id;
  return {
    ...community,
    mia,
    mods,
    everyone: roleOfKind("everyone"),
    ownerRole: roleOfKind("owner"),
    addRole,
    addChannel,
    setRole,
    expectNoEffect,
  };
}

export function namesInOrder(items: { name: string; position: number }[]) {
  return items
    .toSorted((a, b) => a.position - b.position)
    .map(({ name }) => name);
}
