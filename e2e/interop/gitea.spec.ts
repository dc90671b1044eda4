import { expect, gather, test } from "../support/fixtures";
import {
  cardsIn,
  followInGeneral,
  linkCard,
  makeRoadmap,
  readWebhook,
  submitToken,
  workTile,
} from "../support/work";
import { Gitea } from "./Gitea";

const REPOSITORY = "/repos/mona/map";
const OLD_ISSUES = ["First old issue", "Second old issue", "Third old issue"];

let gitea: Gitea;
test.beforeEach(async () => {
  gitea = await Gitea.start();
});
test.afterEach(() => gitea?.stop());
// No poll comes round after the first, so whatever arrives came by webhook.
test.use({
  hostSettings: { OUTBOUND_ALLOW: "127.0.0.1", WORK_POLL_MS: "3600000" },
});

test(
  "the card, the feed and a board follow a real Gitea, by webhook and then by polling alone",
  { tag: "@gitea" },
  async ({ host, newUser, openAs }) => {
    await gitea.send("POST", "/user/repos", {
      name: "map",
      private: true,
      auto_init: true,
      default_branch: "main",
    });
    for (const title of OLD_ISSUES)
      await gitea.send("POST", `${REPOSITORY}/issues`, { title });
    const ada = await newUser("Ada");
    const { server, general, path } = await gather(ada);
    const roadmap = await makeRoadmap(
      ada,
      server.id,
      "Card by webhook",
      "Card by polling",
    );

    const page = await openAs(ada, "/settings/integrations");
    await page.getByRole("button", { name: "Connect Gitea" }).click();
    await submitToken(page, gitea.url, "0".repeat(40));
    await expect(page.getByText("That token was rejected")).toBeVisible();
    await submitToken(page, gitea.url, await gitea.token("read:issue"));
    await expect(page.getByText("The token lacks a scope")).toBeVisible();
    await submitToken(
      page,
      gitea.url,
      await gitea.token("read:repository,read:issue,read:user"),
    );
    await expect(
      page.getByRole("checkbox", { name: "mona/map" }),
    ).toBeVisible();
    await followInGeneral(page, `${gitea.url}/mona/map.git`);
    const hook = await gitea.send("POST", `${REPOSITORY}/hooks`, {
      type: "gitea",
      active: true,
      events: ["issues", "pull_request"],
      config: { ...(await readWebhook(page)), content_type: "json" },
    });

    await page.goto(roadmap);
    const channel = await openAs(ada, path);
    const feed = await openAs(ada, "/work");
    for (const title of OLD_ISSUES)
      await expect(workTile(feed, title)).toBeVisible();

    async function expectState(title: string, state: string) {
      for (const place of [channel, feed])
        await expect(workTile(place, title)).toContainText(state, {
          timeout: 30_000,
        });
    }

    async function openAndMerge(way: string) {
      const [issueTitle, title] = [`Issue by ${way}`, `Fix by ${way}`];
      const issue = await gitea.send("POST", `${REPOSITORY}/issues`, {
        title: issueTitle,
      });
      await expectState(issueTitle, "Open");
      await gitea.send("POST", `${REPOSITORY}/contents/${way}.txt`, {
        content: btoa(way),
        new_branch: way,
      });
      const { number } = await gitea.send("POST", `${REPOSITORY}/pulls`, {
        title: `WIP: ${title}`,
        head: way,
        base: "main",
      });
      await expectState(`WIP: ${title}`, "Draft");
      await gitea.send("PATCH", `${REPOSITORY}/pulls/${number}`, { title });
      await expectState(title, "Open");
      await linkCard(page, `Card by ${way}`, title);

      // Gitea refuses until it has checked for conflicts.
      await expect(() =>
        gitea.send("POST", `${REPOSITORY}/pulls/${number}/merge`, {
          Do: "merge",
        }),
      ).toPass();
      await expectState(title, "Merged");
      await expect(
        cardsIn(page, "Done").filter({ hasText: `Card by ${way}` }),
      ).toContainText("Merged");
      await gitea.send("PATCH", `${REPOSITORY}/issues/${issue.number}`, {
        state: "closed",
      });
      await expectState(issueTitle, "Done");
    }

    await openAndMerge("webhook");
    await gitea.send("DELETE", `${REPOSITORY}/hooks/${hook.id}`);
    await host.stop();
    host.env.WORK_POLL_MS = "500";
    await host.start();
    // The poll that was an hour away. Those after it come by themselves.
    const [{ id: integrationId }] = (await ada.api.listIntegrations({}))
      .integrations;
    await ada.api.syncIntegration({ integrationId });
    await openAndMerge("polling");

    const { messages } = await ada.api.listMessages({
      conversationId: general.id,
    });
    expect(
      messages.map(({ work }) => `${work.reference} ${work.state}`),
    ).toEqual(["#4 done", "#5 merged", "#6 done", "#7 merged"]);
  },
);
