import { expect, test } from "vitest";
import { callAs } from "../../src/linked/call";
import { expectRefusal, HOUR_MS, startHost } from "../helpers";
import { everyRow } from "../rows";
import { consent, link, startStreaming } from "./helpers";

test("OAuth comes back to the phone or the PC, and its tokens are stored encrypted", async () => {
  const { host, ada, twitch } = await startStreaming();
  const { back, answer } = await consent(ada, "twitch", "phone");
  expect(back.href).toMatch(/^bandstand:\/\/settings\/integrations\?/);
  expect((await consent(ada, "twitch")).back.href).toContain(
    `${host.url}/settings/integrations?`,
  );

  const account = await ada.api.finishAuthorization(answer);
  expect(account).toMatchObject({
    provider: "twitch",
    name: "demo_streamer",
    status: "ok",
  });
  await ada.hears("linked.update");
  const stored = JSON.stringify([await everyRow(host), account]);
  const secrets = [...twitch.tokens.keys(), ...twitch.refreshTokens];
  expect(secrets.map((secret) => stored.includes(secret))).toEqual([
    false,
    false,
  ]);
});

test("a provider's answer works once, and only for the user who asked", async () => {
  const { ada, ben } = await startStreaming();
  const { answer } = await consent(ada, "youtube");
  await expectRefusal(
    ben.api.finishAuthorization(answer),
    "authorization_failed",
  );
  const { id } = await ada.api.finishAuthorization(answer);
  await expectRefusal(
    ada.api.finishAuthorization(answer),
    "authorization_failed",
  );

  await expectRefusal(
    ben.api.removeLinkedAccount({ accountId: id }),
    "not_found",
  );
  await ada.api.removeLinkedAccount({ accountId: id });
  expect((await ada.api.listLinkedAccounts()).accounts).toEqual([]);
});

test("a host without client credentials offers no OAuth", async () => {
  const ada = await (await startHost()).person("Ada");
  expect((await ada.api.listLinkedAccounts()).oauthProviders).toEqual([]);
  await expectRefusal(consent(ada, "twitch"), "provider_not_set_up");
});

test.each(["twitch", "youtube"])(
  "calls that find a %s token stale share one refresh, each time",
  async (name) => {
    const world = await startStreaming();
    const { host, ada, clock } = world;
    const platform = world[name];
    const { id } = await link(ada, name);
    const send = async (token) =>
      new Response(null, { status: platform.tokens.has(token) ? 200 : 401 });
    const fiveAtOnce = async () => {
      const answers = await Promise.all(
        [1, 2, 3, 4, 5].map(() =>
          callAs(host.app, { id, userId: ada.id }, send),
        ),
      );
      expect(answers.every(({ ok }) => ok)).toBe(true);
      return platform.callsTo("POST /oauth2/token").length;
    };

    expect(await fiveAtOnce()).toBe(1);
    platform.tokens.clear();
    expect(await fiveAtOnce()).toBe(2);
    clock.advance(HOUR_MS);
    expect(await fiveAtOnce()).toBe(3);
  },
);

test("a revoked link shows as expired, and linking again renews the same account", async () => {
  const { ada, youtube, start, reaches } = await startStreaming();
  const account = await link(ada, "youtube");
  youtube.revoke();
  await start([account]);
  await reaches({ destinations: [{ problem: "linked_account_expired" }] });
  expect((await ada.api.listLinkedAccounts()).accounts).toEqual([
    { ...account, status: "expired" },
  ]);
  expect(await link(ada, "youtube")).toEqual(account);
});

test("a provider that is down does not expire the link", async () => {
  const { host, ada, youtube, clock } = await startStreaming();
  const { id } = await link(ada, "youtube");
  youtube.stop();
  clock.advance(HOUR_MS);
  await expectRefusal(
    callAs(host.app, { id, userId: ada.id }, expect.unreachable),
    "address_unreachable",
  );
  expect((await ada.api.listLinkedAccounts()).accounts[0].status).toBe("ok");
});
