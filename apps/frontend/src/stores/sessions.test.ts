import { ManualClock, nodeTransport } from "@bandstand/dev-host";
import { expect, test } from "vitest";
import { startChat, storedBodies } from "../../test/chat";
import { connected } from "../../test/device";

const PAST_TOKEN_LIFE_MS = 25 * 60 * 60 * 1000;

async function startWithExpiringTokens() {
  const hostClock = new ManualClock();
  const refreshes = { count: 0, loseAnswers: false };
  const fetch = async (url, init) => {
    const response = await nodeTransport.fetch(url, init);
    if (!url.endsWith("/auth/refresh")) return response;
    refreshes.count++;
    if (refreshes.loseAnswers) throw new Error("Timed out");
    return response;
  };
  const chat = await startChat({ fetch }, { clock: hostClock });
  for (const user of [chat.ada, chat.ben]) user.disconnect();
  return {
    ...chat,
    refreshes,
    expire: () => hostClock.advance(PAST_TOKEN_LIFE_MS),
  };
}

test("requests refused together, in two tabs, share one refresh and all succeed", async () => {
  const { device, profile, refreshes, expire } =
    await startWithExpiringTokens();
  const otherTab = await connected((await device.launch()).active);
  expire();

  const answers = await Promise.all(
    [profile, otherTab].flatMap(({ api }) =>
      Array.from({ length: 5 }, () => api.getAccount()),
    ),
  );

  expect(answers.map(({ id }) => id)).toEqual(Array(10).fill(profile.userId));
  expect(refreshes.count).toBe(1);
});

test("a refresh whose answer is lost signs nobody out, and can be repeated", async () => {
  const { device, profile, refreshes, expire } =
    await startWithExpiringTokens();
  const secretsBefore = new Map(device.secrets.values);
  refreshes.loseAnswers = true;
  expire();

  await expect(profile.api.getAccount()).rejects.toMatchObject({
    code: "offline",
  });
  expect(device.app.active).toBe(profile);
  expect([...device.secrets.values]).toEqual(
    expect.arrayContaining([...secretsBefore]),
  );

  refreshes.loseAnswers = false;
  await expect
    .poll(() => profile.api.getAccount())
    .toMatchObject({ id: profile.userId });
});

test("an ended session signs out that profile only, and keeps its unsent messages", async () => {
  const { ada, ben, device, wire, profile, ref } = await startChat();
  const other = await device.signIn(ada);
  wire.outbound = (frame, pass) =>
    frame.includes("message.send") || pass(frame);
  await profile.outbox.add(ref, { body: "written before" });

  await profile.api.logout();
  await expect
    .poll(() => device.app.profiles.map(({ id }) => id))
    .toEqual([other.id]);

  wire.mend();
  await device.signIn(ben);
  await expect
    .poll(() => storedBodies(ada, ref.id))
    .toEqual(["written before"]);
});

test("signing out ends the session and leaves nothing of the profile on the device", async () => {
  const { host, ada, device, profile, ref } = await startChat();
  await ada.say(ref.id, "hello");
  await expect.poll(() => device.storage.values.size).toBeGreaterThan(1);
  const { refreshToken } = JSON.parse(
    device.secrets.values.get(`tokens.${profile.id}`),
  );

  await device.app.signOut(profile);

  expect([...device.storage.values, ...device.secrets.values]).toEqual([]);
  expect((await device.launch()).profiles).toEqual([]);
  await expect(host.stranger.refresh({ refreshToken })).rejects.toMatchObject({
    code: "unauthorized",
  });
});
