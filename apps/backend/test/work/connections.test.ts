import { connectWorkTool, freePort } from "@bandstand/dev-host";
import { expect, test, vi } from "vitest";
import { projectSegments, siteCandidates } from "../../src/work/addresses";
import { expectRefusal } from "../helpers";
import { everyRow } from "../rows";
import { startTeam, startTool } from "./helpers";

/** On loopback, but outside what the tests' backend allows. */
const FORBIDDEN_HOST = "127.0.0.2";

test("each way that connecting can fail names its cause and its field", async () => {
  const { ada, tool } = await startTeam();
  const fails = (changes, code: string, field: string) =>
    expectRefusal(
      ada.api.connectWorkTool({
        provider: "github",
        address: tool.url,
        token: tool.token,
        ...changes,
      }),
      code,
      { field },
    );

  await fails({ token: "wrong" }, "work_token_rejected", "token");
  await fails({ token: "two\nlines" }, "work_token_invalid", "token");
  await fails({ address: "not an address" }, "work_address_invalid", "address");
  await fails(
    { address: `http://127.0.0.1:${await freePort()}` },
    "address_unreachable",
    "address",
  );
  await fails({ provider: "gitea" }, "work_wrong_tool", "address");
  tool.hasScope = false;
  await fails({}, "work_scope_missing", "token");
  expect((await ada.api.listLinkedAccounts({})).accounts).toEqual([]);
});

test("no address, redirect or paging link leads to a host that is not allowed", async () => {
  const { ada, tool, follow, pass, integration } = await startTeam();
  const inside = await startTool(undefined, FORBIDDEN_HOST);
  const reached = (inside.intercept = vi.fn());
  const target = `${inside.url}/api/v3/user`;
  await expectRefusal(connectWorkTool(ada, inside), "address_not_allowed");

  await follow();
  tool.intercept = () => ({ status: 302, headers: { location: target } });
  await pass();
  expect((await integration()).problem).toBe("address_not_allowed");
  tool.intercept = () => ({
    body: [],
    headers: { link: `<${target}>; rel="next"` },
  });
  await pass();
  expect((await integration()).problem).toBe("work_link_elsewhere");
  expect(reached).not.toHaveBeenCalled();
});

test("neither the database nor any answer holds the token", async () => {
  const { host, ada, ben, tool, follow } = await startTeam();
  const { hook } = await follow();
  const stored = JSON.stringify(await everyRow(host));
  const told = [
    ada.events,
    await ada.api.listLinkedAccounts({}),
    await ada.api.listIntegrations({}),
  ];
  expect(stored + JSON.stringify(told)).not.toContain(tool.token);
  expect(stored).not.toContain(hook.secret);

  const { integrations } = await ben.api.listIntegrations({});
  expect(integrations).toMatchObject([{ scopes: [], mayRemove: false }]);
  expect(integrations[0].accountId).toBeUndefined();
});

test.each([
  [
    "github",
    [
      "crew/map",
      " Crew/Map.git ",
      "URL/crew/map",
      "URL/crew/map.git",
      "URL/crew/map/pull/3?w=1",
      "git@127.0.0.1:crew/map.git",
    ],
  ],
  ["gitlab", ["URL/crew/map.git", "URL/crew/map/", "URL/crew/map/-/issues/4"]],
  [
    "jira",
    ["hut", "URL/browse/HUT-12", "URL/jira/software/projects/HUT/boards/1"],
  ],
] as const)(
  "%s takes a project however it is pasted",
  async (provider, forms) => {
    const { ada, tool, project, general } = await startTeam(provider);
    const accountId = await connectWorkTool(ada, tool, provider);
    const add = (typed: string) =>
      ada.api.addIntegrations({
        accountId,
        projects: [typed.replace("URL", tool.url)],
        targetChannelId: general,
        kinds: ["issue", "task"],
      });
    for (const typed of forms) {
      const [added] = (await add(typed)).integrations;
      expect(added.project).toBe(project.path);
      await expectRefusal(add(project.path), "work_already_followed");
      await ada.api.removeIntegration({ integrationId: added.id });
    }
    await expectRefusal(add("crew/none"), "work_project_not_found", {
      field: "projects",
    });
    await expectRefusal(add("../user"), "work_project_not_found");
    await expectRefusal(
      add(`http://${FORBIDDEN_HOST}/crew/map`),
      "work_project_elsewhere",
    );
  },
);

test("a tool may be installed under a folder", () => {
  const site = "https://example.test/git";
  expect(siteCandidates("Example.test/git/api/v1/")[0]).toBe(site);
  expect(siteCandidates(`${site}/crew/map.git`)).toContain(site);
  expect(projectSegments(`${site}/crew/map.git`, site)).toEqual([
    "crew",
    "map",
  ]);
});

test("an integration pauses while whoever connected it may not manage the channel", async () => {
  const {
    mia,
    mods,
    general,
    setRole,
    put,
    follow,
    deliver,
    pass,
    cards,
    integration,
  } = await startTeam();
  const { hook } = await follow(general, mia);
  await setRole(mia, mods, false);
  await deliver(hook, put({}));
  await pass();
  expect(await cards()).toEqual([]);
  expect(await integration()).toMatchObject({
    problem: "work_not_permitted",
    mayRemove: true,
  });

  await setRole(mia, mods);
  await pass();
  expect(await cards()).toEqual(["#1 open"]);
});

test("a kind that is dropped leaves the feed, and one that is added fills it quietly", async () => {
  const { ada, put, follow, pass, feed, cards } = await startTeam();
  put({ kind: "pr" });
  put({ kind: "issue" });
  const { integrationId } = await follow();
  await ada.api.updateIntegration({ integrationId, kinds: ["pr"] });
  put({ kind: "issue" });
  await pass();
  expect(await feed()).toMatchObject([{ kind: "pr" }]);

  await ada.api.updateIntegration({ integrationId, kinds: ["pr", "issue"] });
  await pass(0);
  expect(await feed()).toHaveLength(3);
  expect(await cards()).toEqual([]);
});

test("disconnecting empties the feed and ends the polling, and leaves the cards", async () => {
  const { host, ada, put, follow, pass, feed, cards } = await startTeam();
  const { accountId } = await follow();
  put({});
  await pass();
  await ada.api.removeLinkedAccount({ accountId });
  expect(await feed()).toEqual([]);
  expect(await cards()).toEqual(["#1 open"]);
  expect(JSON.stringify(await everyRow(host))).not.toContain(accountId);
});

test("only a channel's manager can follow work in it, and only in a text channel", async () => {
  const { ben, general, follow, addChannel } = await startTeam();
  await expectRefusal(follow(general, ben), "forbidden");
  await expectRefusal(
    follow(await addChannel("plans", { type: "board" })),
    "work_choose_channel",
  );
});
