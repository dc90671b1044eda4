import { connectWorkTool } from "@bandstand/dev-host";
import { describe, expect, test, vi } from "vitest";
import { expectRefusal, HOUR_MS } from "../helpers";
import { MINUTE_MS, startTeam } from "./helpers";

const KINDS = {
  github: ["pr", "issue"],
  gitlab: ["pr", "issue"],
  jira: ["task"],
};
const LIVES = {
  pr: ["draft", "open", "closed", "open", "merged"],
  issue: ["open", "done", "open"],
  task: ["open", "done", "open"],
};

describe.each(["github", "gitlab", "jira"] as const)("%s", (provider) => {
  const kinds = KINDS[provider];
  const [kind] = kinds;

  test("lists every project, and a first sync reads every page and posts nothing", async () => {
    const { ada, tool, put, follow, feed, cards } = await startTeam(provider);
    for (let n = 0; n < 120; n++) tool.addProject(`more/p${n}`);
    for (let n = 0; n < 230; n++) put({ kind: kinds[n % kinds.length] });
    const details = {
      title: "Mend the stile",
      description: "It wobbles.\nBadly.",
      author: "cleo",
      assignees: ["ben"],
      labels: ["bug", "paths"],
    };
    put({ kind, ...details });

    const { accountId } = await follow();
    expect(
      (await ada.api.listWorkProjects({ accountId })).projects,
    ).toHaveLength(121);
    expect(await feed()).toHaveLength(231);
    expect(await cards()).toEqual([]);
    const [{ id: itemId }] = await feed({ q: "stile" });
    expect(await ada.api.getWorkItem({ itemId })).toMatchObject({
      ...details,
      provider,
      kind,
      url: expect.stringMatching(/^http.*231$/),
    });
  });

  test.each(["polling", "webhook"])(
    "one card follows an item's whole life by %s",
    async (way) => {
      const { ada, general, clock, put, follow, deliver, pass } =
        await startTeam(provider);
      const { hook } = await follow();
      for (const [index, kind] of kinds.entries()) {
        for (const state of LIVES[kind]) {
          clock.advance(1000);
          const item = put({ number: index + 1, kind, state });
          if (way === "polling") await pass();
          else expect((await deliver(hook, item)).status).toBe(204);
          const { messages } = await ada.api.listMessages({
            conversationId: general,
          });
          expect(messages).toHaveLength(index + 1);
          expect(messages[index].work).toMatchObject({
            kind,
            state,
            updatedAt: new Date(item.updatedAt).toISOString(),
          });
        }
      }
    },
  );

  test("a delivery with the wrong secret is refused by name, and its owner can see that", async () => {
    const { ada, put, follow, deliver, feed } = await startTeam(provider);
    const { hook, accountId } = await follow();
    const answer = await deliver({ ...hook, secret: "guess" }, put({ kind }));
    expect(answer.status).toBe(401);
    expect(await answer.json()).toMatchObject({
      error: { code: "work_bad_signature" },
    });
    expect(await feed()).toEqual([]);
    expect(
      (await ada.api.getWorkWebhook({ accountId })).lastDelivery.isSigned,
    ).toBe(false);
  });

  test("a rate limit silences the whole connection until it resets", async () => {
    const {
      ada,
      tool,
      clock,
      put,
      follow,
      pass,
      integration,
      cards,
      addChannel,
    } = await startTeam(provider);
    const { integrationId } = await follow();
    await follow(await addChannel("second"));
    tool.limitedUntil = clock.now() + 11 * MINUTE_MS;
    const calls = (tool.intercept = vi.fn());
    put({ kind });

    await pass();
    expect((await integration()).problem).toBe("work_rate_limited");
    await expectRefusal(
      ada.api.syncIntegration({ integrationId }),
      "work_rate_limited",
    );
    await pass(9 * MINUTE_MS);
    expect(calls).toHaveBeenCalledTimes(1);

    await pass();
    expect(await cards()).toHaveLength(1);
    expect((await integration()).problem).toBeNull();
  });

  test("a revoked token expires the connection, tells its owner, and catches up on reconnecting", async () => {
    const { ada, tool, put, follow, deliver, pass, integration, cards } =
      await startTeam(provider);
    const { accountId, hook } = await follow();
    ada.events = [];
    tool.token = tool.refreshToken = "another";
    await pass();
    await ada.hears("linked.update");
    expect(await integration()).toMatchObject({
      status: "expired",
      problem: "linked_account_expired",
    });
    expect((await deliver(hook, put({ kind }))).status).toBe(409);

    await pass(HOUR_MS);
    expect(await connectWorkTool(ada, tool, provider)).toBe(accountId);
    await pass();
    expect(await integration()).toMatchObject({ status: "ok", problem: null });
    expect(await cards()).toHaveLength(1);
  });

  test("a scope that is taken away is named", async () => {
    const { ada, tool, follow, pass, integration } = await startTeam(provider);
    const { accountId } = await follow();
    tool.hasScope = false;
    await pass();
    expect(await integration()).toMatchObject({
      status: "ok",
      problem: "work_scope_missing",
    });
    await expectRefusal(
      ada.api.listWorkProjects({ accountId }),
      "work_scope_missing",
    );
  });
});

test("Jira's rotating tokens are refreshed as they run out", async () => {
  const { tool, put, follow, pass, cards } = await startTeam("jira");
  await follow();
  const tokens = new Set([tool.token]);
  for (let hour = 0; hour < 2; hour++) {
    put({ kind: "task" });
    await pass(HOUR_MS);
    tokens.add(tool.token);
  }
  expect(tokens.size).toBe(3);
  expect(await cards()).toEqual(["HUT-1 open", "HUT-2 open"]);
});

test("GitLab's confidential issues stay out, and its webhooks keep a known author", async () => {
  const { clock, put, follow, deliver, pass, feed } = await startTeam("gitlab");
  put({ author: "cleo" });
  const { hook } = await follow();
  await deliver(hook, put({ isConfidential: true }));
  await pass();
  clock.advance(1000);
  await deliver(hook, put({ number: 1, state: "done" }));
  expect(await feed()).toMatchObject([
    { reference: "#1", state: "done", author: "cleo" },
  ]);
});

test("a GitHub issue that was not planned is closed, not done", async () => {
  const { put, follow, feed } = await startTeam();
  put({ state: "closed" });
  await follow();
  expect(await feed()).toMatchObject([{ state: "closed" }]);
});
