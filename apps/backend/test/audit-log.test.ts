import { PERMISSIONS } from "@bandstand/protocol";
import { expect, test } from "vitest";
import { startWithModerator } from "./staff";

test("the log says who did what to whom, newest first", async () => {
  const { ada, ben, mia, serverId, general } = await startWithModerator([
    "kick",
  ]);
  const member = { serverId, userId: ben.id };
  for (const author of [mia, ben]) {
    const { id: messageId } = await author.say(general, "blue heron");
    await mia.api.deleteMessage({ messageId });
  }
  await mia.api.timeOutMember({ ...member, seconds: 60, reason: "Cool off" });
  await mia.api.banMember(member);

  const { entries, users } = await ada.api.listAuditLog({ serverId });
  const miaToBen = { actorId: mia.id, targetId: ben.id };
  expect(entries).toMatchObject([
    { action: "memberBanned", ...miaToBen },
    {
      action: "timeoutSet",
      ...miaToBen,
      details: { seconds: 60, reason: "Cool off" },
    },
    { action: "messageDeleted", ...miaToBen, details: { name: "general" } },
    { action: "roleGiven", actorId: ada.id, targetId: mia.id },
    {
      action: "roleCreated",
      details: { role: "Mods", granted: PERMISSIONS.kick },
    },
  ]);
  expect(JSON.stringify(entries)).not.toContain("heron");
  expect(users).toHaveLength(3);
  const adas = await mia.api.listAuditLog({ serverId, actorId: ada.id });
  expect(adas.entries).toEqual(entries.slice(3));
});

test("a hidden channel's name stays out of the log, even once it is deleted", async () => {
  const { ada, mia, mods, everyone, serverId, addChannel } =
    await startWithModerator(["kick"]);
  const logOf = async ({ api }) =>
    JSON.stringify((await api.listAuditLog({ serverId })).entries);
  const channelId = await addChannel("war-room");
  const shared = await addChannel("mod-chat", {
    isPrivate: true,
    roleIds: [mods],
  });
  expect(await logOf(mia)).toContain("war-room");

  const overrides = [{ roleId: everyone, allow: 0, deny: PERMISSIONS.view }];
  await ada.api.setOverrides({ channelId, overrides });
  await ada.api.updateChannel({
    channelId,
    name: "war-plans",
    topic: "war-games",
  });
  expect(await logOf(mia)).not.toContain("war-");

  await ada.api.deleteChannel({ channelId });
  await ada.api.deleteChannel({ channelId: shared });
  expect(await logOf(mia)).not.toContain("war-");
  expect(await logOf(mia)).toContain("mod-chat");
  expect(await logOf(ada)).toContain("war-plans");
});
