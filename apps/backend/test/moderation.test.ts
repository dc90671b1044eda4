import { expect, test } from "vitest";
import { caughtUp, expectRefusal, ManualClock } from "./helpers";
import { everyRow } from "./rows";
import { startWithModerator } from "./staff";

test("someone kicked hears no more, and may join again", async () => {
  const { ada, ben, mia, serverId, general } = await startWithModerator([
    "kick",
  ]);
  await mia.api.kickMember({ serverId, userId: ben.id });
  await ben.hears("server.remove");
  await ada.say(general, "Quiet at last");
  await caughtUp(ben);
  expect(ben.heard("message.new")).toEqual([]);
  await ben.api.joinServer({ serverId });
});

test("a ban closes every way in until it is lifted", async () => {
  const { host, ada, ben, mia, serverId } = await startWithModerator(["kick"]);
  const member = { serverId, userId: ben.id };
  const { code } = await ada.api.createInvite({ serverId });
  const own = await ben.api.createInvite({ serverId });
  await ben.api.leaveServer({ serverId });
  await mia.api.banMember({ ...member, reason: "Scam links" });

  await expectRefusal(ben.api.joinServer({ serverId }), "banned");
  await expectRefusal(ben.api.acceptInvite({ code }), "banned");
  await expectRefusal(
    host.stranger.previewInvite({ code: own.code }),
    "invite_unknown",
  );
  const search = async (q) => (await mia.api.listBans({ serverId, q })).bans;
  expect(await search(" @BEN")).toMatchObject([
    { userId: ben.id, reason: "Scam links" },
  ]);
  expect(await search("%")).toEqual([]);

  await mia.api.unbanMember(member);
  await ben.api.acceptInvite({ code });
});

test("a ban removes a flood of recent messages, and no others", async () => {
  const clock = new ManualClock();
  const { ada, ben, serverId, general } = await startWithModerator([], {
    clock,
  });
  const { id: messageId } = await ben.say(general, "Earlier");
  clock.advance(5000);
  const elsewhere = (await ben.api.createServer({ name: "Chess" })).channels[0]
    .id;
  await ben.say(elsewhere, "Elsewhere");
  const thread = await ben.api.openThread({ messageId });
  await ben.say(thread.id, "Spam");
  await Promise.all(
    Array.from({ length: 250 }, () => ben.say(general, "Spam")),
  );
  await ada.say(general, "Stop that");

  await ada.api.banMember({ serverId, userId: ben.id, removeSec: 2 });
  const bodies = async ({ api }, conversationId) =>
    (await api.listMessages({ conversationId })).messages.map(
      ({ body }) => body,
    );
  await expect
    .poll(() => bodies(ada, general))
    .toEqual(["Earlier", "Stop that"]);
  expect(await bodies(ada, thread.id)).toEqual([]);
  expect(await bodies(ben, elsewhere)).toEqual(["Elsewhere"]);
});

test("a timeout outlasts leaving and joining again, then ends by itself", async () => {
  const clock = new ManualClock();
  const { ben, mia, serverId, general } = await startWithModerator(["kick"], {
    clock,
  });
  await mia.api.timeOutMember({ serverId, userId: ben.id, seconds: 5 });
  await expectRefusal(ben.say(general, "But"), "timed_out");

  await ben.api.leaveServer({ serverId });
  const { me } = await ben.api.joinServer({ serverId });
  expect(me.timeoutUntil).not.toBeNull();
  await expectRefusal(ben.say(general, "But"), "timed_out");
  clock.advance(5000);
  await ben.say(general, "Sorry");
});

test("a timeout suspends a moderator's powers, until someone above ends it", async () => {
  const { ada, ben, mia, serverId, expectNoEffect } = await startWithModerator([
    "kick",
  ]);
  const timeOut = ({ api }, seconds) =>
    api.timeOutMember({ serverId, userId: mia.id, seconds });
  const kickBen = () => mia.api.kickMember({ serverId, userId: ben.id });
  await timeOut(ada, 600);
  await expectNoEffect(kickBen, "timed_out");
  await expectNoEffect(() => timeOut(mia, 0), "timed_out");
  await timeOut(ada, 0);
  await kickBen();
});

test("a timed-out moderator cannot pin or remove what others wrote, only their own", async () => {
  const { ada, ben, mia, serverId, general, addChannel, expectNoEffect } =
    await startWithModerator(["kick", "pin"]);
  const { id: messageId } = await ben.say(general, "Mine");
  const own = await mia.say(general, "Regrettable");
  const { id: threadId } = await ben.api.createPost({
    channelId: await addChannel("help", { type: "forum" }),
    title: "Which boots?",
    body: "Mine leak.",
  });
  await ada.api.timeOutMember({ serverId, userId: mia.id, seconds: 600 });
  for (const call of [
    () => mia.api.setPinned({ messageId, pinned: true }),
    () => mia.api.deleteMessage({ messageId }),
    () => mia.api.deletePost({ threadId }),
  ])
    await expectNoEffect(call, "timed_out");
  await mia.api.deleteMessage({ messageId: own.id });
});

test("slow mode holds members back, and not moderators", async () => {
  const { ada, ben, mia, general } = await startWithModerator(["kick"]);
  await ada.api.updateChannel({ channelId: general, slowModeSec: 600 });
  await ben.say(general, "One");
  await expectRefusal(ben.say(general, "Two"), "slow_mode");
  for (const body of ["One", "Two"]) await mia.say(general, body);
  await ada.api.updateChannel({ channelId: general, slowModeSec: 0 });
  await ben.say(general, "Two");
});

test("pausing joins stops invites too, and uses none up", async () => {
  const { host, mia, serverId, expectNoEffect } = await startWithModerator([
    "kick",
  ]);
  const { api } = await host.person("Cleo");
  const { code } = await mia.api.createInvite({ serverId, maxUses: 1 });
  await mia.api.setJoinsPaused({ serverId, paused: true });
  await expectNoEffect(() => api.joinServer({ serverId }), "joins_paused");
  await expectNoEffect(() => api.acceptInvite({ code }), "joins_paused");
  await mia.api.setJoinsPaused({ serverId, paused: false });
  await api.acceptInvite({ code });
});

test("blocked words stop messages and nicknames at once", async () => {
  const { ben, mia, serverId, general } = await startWithModerator(["kick"]);
  const words = ["Spoiler", " spoiler ", "free  coins"];
  await mia.api.setBlockedWords({ serverId, words });
  expect(await mia.api.listBlockedWords({ serverId })).toEqual({
    words: ["free coins", "spoiler"],
  });
  await expectRefusal(ben.say(general, "FREE coins here"), "blocked_word");
  await expectRefusal(
    ben.api.setNickname({ serverId, userId: ben.id, nickname: "Mr Spoiler" }),
    "blocked_word",
    { field: "nickname" },
  );
  await mia.api.setBlockedWords({ serverId, words: [] });
  await ben.say(general, "FREE coins here");
});

test("reports gather under their message, and an edit hides nothing", async () => {
  const { host, ada, ben, mia, serverId, general } = await startWithModerator([
    "kick",
  ]);
  const { id: messageId } = await ben.say(general, "blue heron");
  await expectRefusal(
    ben.api.reportMessage({ messageId, kind: "spam" }),
    "report_own_message",
  );
  await ada.api.reportMessage({ messageId, kind: "other" });
  await mia.hears("reports.update");
  await ada.api.reportMessage({ messageId, kind: "spam", note: "Again" });
  await ben.request({ type: "message.edit", id: messageId, body: "Hello" });
  await mia.api.reportMessage({ messageId, kind: "other" });

  const { reports, total } = await mia.api.listReports({ serverId });
  expect(total).toBe(1);
  expect(reports).toMatchObject([{ message: { body: "Hello" }, count: 2 }]);
  expect(reports[0].complaints).toContainEqual({
    reporterId: ada.id,
    kind: "spam",
    note: "Again",
    earlierBody: "blue heron",
  });
  expect(ben.heard("reports.update")).toEqual([]);

  await mia.api.deleteMessage({ messageId });
  expect((await mia.api.listReports({ serverId })).total).toBe(0);
  expect(JSON.stringify(await everyRow(host))).not.toContain("heron");
});

test("the queue keeps hidden channels, and reports of oneself, from a moderator", async () => {
  const { ada, ben, mia, serverId, general, addRole, addChannel, setRole } =
    await startWithModerator(["kick"]);
  const roleIds = [await addRole("Insiders")];
  await setRole(ben, roleIds[0]);
  const hidden = await ada.say(
    await addChannel("war-room", { isPrivate: true, roleIds }),
    "Secret",
  );
  const hers = await mia.say(general, "Rude");
  for (const { id: messageId } of [hidden, hers]) {
    await ben.api.reportMessage({ messageId, kind: "harassment" });
  }
  expect(await mia.api.listReports({ serverId })).toMatchObject({
    total: 0,
    reports: [],
  });
  await expectRefusal(
    mia.api.dismissReports({ messageId: hidden.id }),
    "not_found",
  );
  await expectRefusal(
    mia.api.dismissReports({ messageId: hers.id }),
    "forbidden",
  );

  await ada.api.dismissReports({ messageId: hidden.id });
  const { reports } = await ada.api.listReports({ serverId });
  expect(reports).toMatchObject([{ message: { id: hers.id } }]);
});

test("the queue and the log page without a gap or a repeat", async () => {
  const { ada, ben, serverId, general } = await startWithModerator([]);
  const ids = [];
  for (let count = 0; count < 60; count++) {
    const { id: messageId } = await ben.say(general, `Spam ${count}`);
    await ada.api.reportMessage({ messageId, kind: "spam" });
    ids.push(messageId);
  }
  async function twoPages(list) {
    const first = await list({ serverId });
    const second = await list({ serverId, cursor: first.nextCursor });
    expect(second.nextCursor).toBeNull();
    return [first, second];
  }

  const queue = (await twoPages(ada.api.listReports)).flatMap(
    (page) => page.reports,
  );
  expect(queue.map(({ message }) => message.id)).toEqual(ids);
  for (const messageId of ids) await ada.api.deleteMessage({ messageId });
  const log = (await twoPages(ada.api.listAuditLog)).flatMap(
    (page) => page.entries,
  );
  expect(log.filter(({ action }) => action === "messageDeleted")).toHaveLength(
    60,
  );
});
