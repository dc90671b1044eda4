import { randomUUID } from "node:crypto";
import { PERMISSIONS } from "@bandstand/protocol";
import { updateMember } from "../src/members/membership";
import { insertChannel } from "../src/servers/channels";
import { restructure } from "../src/servers/restructure";

// These shape a server through the backend's own primitives, below any route's checks.

export function reshape({ host, serverId }, change) {
  return host.app.write(async (tx) => {
    const result = await change(tx);
    await restructure(tx, serverId);
    return result;
  });
}

export function changeMember({ host, serverId }, user, changes) {
  return host.app.write((tx) => updateMember(tx, serverId, user.id, changes));
}

/** Adds #staff, hidden from @everyone, and a Trail Leads role that can view it. */
export function addHiddenChannel(community) {
  const { serverId, server } = community;
  const everyone = server.roles.find(({ kind }) => kind === "everyone");
  return reshape(community, async (tx) => {
    const roleId = randomUUID();
    const channelId = await insertChannel(tx, {
      serverId,
      type: "text",
      name: "staff",
      position: 1,
    });
    await tx.db
      .insertInto("roles")
      .values({
        id: roleId,
        serverId,
        kind: "custom",
        name: "Trail Leads",
        color: "",
        position: 1,
        permissions: 0,
      })
      .execute();
    await tx.db
      .insertInto("overrides")
      .values([
        { channelId, roleId: everyone.id, allow: 0, deny: PERMISSIONS.view },
        { channelId, roleId, allow: PERMISSIONS.view, deny: 0 },
      ])
      .execute();
    return { staff: channelId, roleId };
  });
}
