import { WorkTool } from "@bandstand/dev-host";
import { expect, gather, test } from "../support/fixtures";
import { button } from "../support/shell";
import {
  cardsIn,
  followInGeneral,
  linkCard,
  makeRoadmap,
  readWebhook,
  submitToken,
  workTile,
} from "../support/work";

const PULL = "Route around closed paths";
const ISSUE = "@everyone <b>the map</b> is upside down";

let tool: WorkTool;
test.beforeEach(async () => {
  tool = await WorkTool.start();
});
test.afterEach(() => tool.stop());
test.use({
  hostSettings: { OUTBOUND_ALLOW: "127.0.0.1", WORK_POLL_MS: "500" },
});

test(
  "a team connects a repository, and follows a pull request in the channel, the feed and a board",
  { tag: "@work" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = [await newUser("Ada"), await newUser("Ben")];
    const { server, path } = await gather(ada, ben);
    const roadmap = await makeRoadmap(ada, server.id, "Path closures");
    tool.addProject("crew/site", "The club's website");
    const project = tool.addProject("crew/map", "Routes and contours");
    tool.put(project, {
      title: ISSUE,
      description: "North is at the bottom.",
      assignees: ["cleo"],
      labels: ["bug"],
    });

    const owner = await openAs(ada, "/work");
    await button(owner, "Connect a work tool").click();
    await owner.getByRole("button", { name: "Connect GitHub" }).click();
    await submitToken(owner, tool.url, "mistyped");
    await expect(owner.getByText("That token was rejected")).toBeVisible();
    await submitToken(owner, tool.url, tool.token);
    await expect(owner.getByRole("checkbox")).toHaveCount(2);
    await followInGeneral(owner, "map");

    const hook = await readWebhook(owner);
    const pull = tool.put(project, { kind: "pr", state: "draft", title: PULL });
    await tool.deliver("github", { ...hook, secret: "stale" }, project, pull);
    await button(owner, "Check again").click();
    await expect(owner.getByText("had a bad signature")).toBeVisible();
    expect((await tool.deliver("github", hook, project, pull)).ok).toBe(true);

    const member = await openAs(ben);
    await member.getByRole("link", { name: "Work feed" }).click();
    await expect(workTile(member, PULL)).toContainText("Draft");
    await button(member, "Issues").click();
    await expect(workTile(member, PULL)).toBeHidden();
    await workTile(member, ISSUE).click();
    const details = member.getByRole("dialog");
    for (const text of [
      "North is at the bottom.",
      "mona",
      "cleo",
      "bug",
      "Open at 127.0.0.1",
    ])
      await expect(details).toContainText(text);
    await member.keyboard.press("Escape");
    await member.getByLabel("Search work").fill("CLOSED route");
    await button(member, "Clear filters").click();
    await workTile(member, PULL).click();
    await button(member, "Show in channel").click();
    await expect(member).toHaveURL(new RegExp(path));
    await expect(workTile(member, ISSUE)).toBeHidden();

    await owner.goto(roadmap);
    await linkCard(owner, "Path closures", PULL);
    await expect(cardsIn(owner, "Doing")).toContainText("Draft");
    tool.put(project, { number: pull.number, state: "merged" });
    await expect(cardsIn(owner, "Done")).toContainText("Merged");
    await expect(workTile(member, PULL)).toContainText("Merged");

    tool.token = "a-new-token";
    await expect(
      owner.getByText(/Your connection to .* has expired/),
    ).toBeVisible();
    await button(owner, "Reconnect").click();
    await owner
      .getByRole("group", { name: "demo-bot" })
      .getByRole("button", { name: "Reconnect" })
      .click();
    await submitToken(owner, tool.url, tool.token);
    await expect(owner.getByText("This connection has expired")).toBeHidden();

    await button(owner, "Disconnect demo-bot").click();
    await button(owner, "Disconnect").click();
    await expect(owner.getByText("#general in Hiking Crew")).toBeHidden();
    await workTile(member, PULL).click();
    await expect(details).toContainText("no longer followed");
  },
);
