import { expect, test } from "vitest";
import { createUser } from "../src/accounts/users";
import { addMember } from "../src/members/membership";
import { eraseServer } from "../src/servers/erase";
import { expectRefusal, HOUR_MS, ManualClock, startCommunity } from "./helpers";
import { everyRow } from "./rows";

const CROWD = 600;

/** Deletes a crowded server, and holds back the jobs that are to erase it, as a crash would. */
async function deleteACrowdedServer() {
  const clock = new ManualClock();
  const community = await startCommunity({ clock });
  const { host, ada, ben, serverId, general } = community;
  const invite = await ada.api.createInvite({ serverId });
  const { id: eventId } = await ada.api.createEvent({
    serverId,
    title: "Game night",
    timeZone: "Europe/London",
    startsAt: new Date(clock.now() + HOUR_MS).toISOString(),
    endsAt: new Date(clock.now() + 2 * HOUR_MS).toISOString(),
  });
  await ben.api.answerEvent({ eventId, answer: "going" });
  await host.app.write(async (tx) => {
    for (let count = 0; count < CROWD; count++) {
      const userId = await createUser(tx, { email: null, passwordHash: null });
      await addMember(tx, serverId, userId);
      await tx.db
        .insertInto("reads")
        .values({ userId, conversationId: general, seq: 0 })
        .execute();
    }
  });

  await host.app.write(async (tx) => {
    await eraseServer(tx, serverId);
    await tx.db
      .updateTable("jobs")
      .set({ runAt: tx.now + 1000 })
      .execute();
  });
  return { ...community, clock, invite };
}

test("a crowded server is gone for everyone while its members' rows still wait to be erased", async () => {
  const { host, ada, ben, serverId, general, invite } =
    await deleteACrowdedServer();
  const cleo = await host.person("Cleo");
  await ben.hears("server.remove");
  const { members, reads } = await everyRow(host);
  expect(members.length).toBeGreaterThan(CROWD / 2);
  expect(reads).toHaveLength(CROWD);
  // Whichever rows the first step took, these two are among those that wait.
  await host.app.write(({ db }) =>
    db
      .insertInto("members")
      .values([ada, ben].map(({ id }) => ({ ...members[0], userId: id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );

  expect((await ben.connect()).servers).toEqual([]);
  for (const call of [
    () => ben.api.getServer({ serverId }),
    () => ben.api.listMembers({ serverId }),
    () => ben.say(general, "Hello?"),
    () => ada.api.updateServer({ serverId, isPublic: true }),
    () => cleo.api.joinServer({ serverId }),
  ])
    await expectRefusal(call(), "not_found");
  await expectRefusal(cleo.api.acceptInvite(invite), "invite_unknown");
  expect((await cleo.api.discoverServers({})).servers).toEqual([]);
  expect((await ben.api.getCalendar()).events).toEqual([]);
  expect(await ben.api.getProfile({ userId: ada.id })).toMatchObject({
    mutualServerIds: [],
  });
  await ada.api.deleteAccount({ password: ada.login.password });
});

test("its rows are erased after a restart", async () => {
  const { host, clock, serverId, general } = await deleteACrowdedServer();
  await host.restart(() => clock.advance(1000));
  await expect
    .poll(async () => JSON.stringify(await everyRow(host)))
    .not.toMatch(RegExp(`${serverId}|${general}`));
});
