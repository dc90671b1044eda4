import { createApi } from "@bandstand/client";
import { nodeTransport } from "@bandstand/dev-host";
import { expect, test } from "vitest";
import {
  caughtUp,
  expectRefusal,
  HOUR_MS,
  ManualClock,
  startHost,
} from "./helpers";

const login = { email: "ada@example.test", password: "correct horse" };

function apiWith(host, { accessToken }) {
  return createApi(host.url, nodeTransport, (call) => call(accessToken));
}

test("sign-up takes two steps, and the second needs a free username", async () => {
  const host = await startHost();
  const { username: taken } = (await host.person("Ben")).login;
  const api = apiWith(host, await host.stranger.register(login));

  expect(await api.getAccount()).toMatchObject({ username: "", plan: "free" });
  for (const username of [` @${taken.toUpperCase()}`, "Everyone"]) {
    expect(await api.checkUsername({ username })).toEqual({ available: false });
    await expectRefusal(api.updateAccount({ username }), "username_taken", {
      field: "username",
    });
  }
  expect(
    await api.updateAccount({ username: "Ada", textScale: 1.15 }),
  ).toMatchObject({
    username: "ada",
    displayName: "ada",
    textScale: 1.15,
  });
  expect((await api.updateAccount({ username: "ada", bio: "Hi" })).bio).toBe(
    "Hi",
  );
});

test("an email has one account, however it is typed and however close the race", async () => {
  const { stranger } = await startHost();
  const results = await Promise.allSettled([
    stranger.register(login),
    stranger.register({ ...login, email: " ADA@Example.test " }),
  ]);
  expect(results.map((result) => result.reason?.code).sort()).toEqual([
    "email_taken",
    undefined,
  ]);
});

test("neither passwords nor tokens are stored", async () => {
  const host = await startHost();
  const first = await host.stranger.register(login);
  const second = await host.stranger.refresh(first);
  const stored = JSON.stringify([
    await host.db.selectFrom("users").selectAll().execute(),
    await host.db.selectFrom("sessions").selectAll().execute(),
  ]);
  expect(stored).toContain("$argon2id$");
  for (const secret of [
    login.password,
    first.refreshToken,
    second.accessToken,
    second.refreshToken,
  ]) {
    expect(stored).not.toContain(secret);
  }
});

test("ten wrong passwords a minute stop further guesses, and right ones cost nothing", async () => {
  const clock = new ManualClock();
  const { stranger } = await startHost({
    clock,
    settings: { RATE_LIMIT_FACTOR: "1" },
  });
  await stranger.register(login);
  await stranger.login(login);

  const guesses = await Promise.allSettled(
    Array.from({ length: 12 }, () =>
      stranger.login({ ...login, password: "wrong" }),
    ),
  );
  const checked = guesses.filter(
    ({ reason }) => reason.code === "wrong_credentials",
  );
  expect(checked).toHaveLength(10);
  await expectRefusal(stranger.login(login), "rate_limited", {
    retryAfterMs: 6000,
  });
  await expectRefusal(
    stranger.login({ ...login, email: "no@example.test" }),
    "wrong_credentials",
  );

  clock.advance(6000);
  await stranger.login(login);
});

test("an address gets sixty sign-ups an hour, times the operator's factor", async () => {
  const clock = new ManualClock();
  const { stranger } = await startHost({
    clock,
    settings: { RATE_LIMIT_FACTOR: "0.05" },
  });
  const signUp = (name) =>
    stranger.register({ ...login, email: `${name}@example.test` });
  await Promise.all(["ada", "ben", "cleo"].map(signUp));

  await expectRefusal(signUp("dara"), "rate_limited", {
    retryAfterMs: HOUR_MS / 3,
  });
  await clock.advance(HOUR_MS / 3);
  expect(await signUp("dara")).toHaveProperty("accessToken");
});

test("a refresh can be repeated until its answer is used", async () => {
  const clock = new ManualClock();
  const host = await startHost({ clock });
  const first = await host.stranger.register(login);
  clock.advance(HOUR_MS);
  await expectRefusal(apiWith(host, first).getAccount(), "unauthorized");

  const lost = await host.stranger.refresh(first);
  await host.restart();
  const second = await host.stranger.refresh(first);
  expect(second).toEqual(lost);
  expect(second.deviceId).toBe(first.deviceId);
  expect(second.refreshToken).not.toBe(first.refreshToken);

  await apiWith(host, second).getAccount();
  await expectRefusal(host.stranger.refresh(first), "unauthorized");
  await host.stranger.refresh(second);
});

test("signing out ends that device's tokens and socket, and no other's", async () => {
  const host = await startHost();
  const phone = await host.person("Ada");
  const laptop = await host.anotherDevice(phone);

  await phone.api.logout();
  await expectRefusal(
    caughtUp(phone),
    expect.stringMatching(/unauthorized|offline/),
  );
  await expectRefusal(phone.api.getAccount(), "unauthorized");
  await laptop.api.updateAccount({ theme: "dusk" });
  expect((await laptop.hears("account.update")).account.theme).toBe("dusk");
});

test("an eleventh device replaces the one used longest ago", async () => {
  const clock = new ManualClock();
  const { stranger } = await startHost({ clock });
  const sessions = [await stranger.register(login)];
  while (sessions.length < 10) sessions.push(await stranger.login(login));
  clock.advance(1000);
  const oldestButInUse = await stranger.refresh(sessions[0]);

  await stranger.login(login);
  await expectRefusal(stranger.refresh(sessions[1]), "unauthorized");
  await stranger.refresh(oldestButInUse);
  await stranger.refresh(sessions[2]);
});
