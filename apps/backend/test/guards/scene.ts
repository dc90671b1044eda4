import { ALL_PERMISSIONS } from "@bandstand/protocol";
import type { startHost } from "../helpers";
import type { Guard } from "./guard";

export const SECRETS = ["war-room", "blue heron"];

export const entries = Object.values(
  import.meta.glob<Record<string, Guard>>("./entries/*.ts", {
    eager: true,
    import: "guards",
  }),
).flatMap((area) => Object.entries(area));

export type Host = Awaited<ReturnType<typeof startHost>>;

export async function setScene(host: Host) {
  const [owner, author, member, outsider] = await Promise.all(
    ["Ada", "Ben", "Cleo", "Dev"].map(host.person),
  );
  const { api } = owner;
  const server = await api.createServer({ name: "Hiking Crew" });
  const serverId = server.id;
  const { code } = await api.createInvite({ serverId });
  for (const { api } of [author, member]) await api.acceptInvite({ code });

  const channelId = server.channels[0].id;
  await api.updateChannel({ channelId, name: SECRETS[0] });
  const { id: messageId } = await author.say(channelId, SECRETS[1]);
  const top = await api.createRole({ serverId, name: "Top" });
  const { id: roleId } = await api.createRole({ serverId, name: "Low" });

  /** Leaves the member with the top rank, and every permission but these. */
  async function withhold(bits: number) {
    const everyone = server.roles.find(({ kind }) => kind === "everyone");
    await api.updateRole({
      roleId: everyone.id,
      permissions: everyone.permissions & ~bits,
    });
    await api.updateRole({
      roleId: top.id,
      permissions: ALL_PERMISSIONS & ~bits,
    });
    const userId = member.id;
    await api.setMemberRole({ serverId, userId, roleId: top.id, held: true });
  }

  const scene = { owner, author, serverId, channelId, messageId, roleId };
  return { scene, member, outsider, withhold };
}
