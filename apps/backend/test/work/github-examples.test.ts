import { createHmac } from "node:crypto";
import { createRequire } from "node:module";
import { followWork } from "@bandstand/dev-host";
import { expect, test } from "vitest";
import { startTeam } from "./helpers";

const definitions = createRequire(import.meta.url)(
  "@octokit/webhooks-examples",
);
const examplesOf = (...names: string[]) =>
  definitions
    .filter(({ name }) => names.includes(name))
    .flatMap(({ examples }) => examples);

function send({ url, secret }, body: string, type = "application/json") {
  const hmac = createHmac("sha256", secret).update(body).digest("hex");
  const headers = {
    "content-type": type,
    "x-hub-signature-256": `sha256=${hmac}`,
  };
  return fetch(url, { method: "POST", headers, body });
}

test("every issue and pull request payload that GitHub publishes becomes its item", async () => {
  const { ada, tool, project, general, feed } = await startTeam();
  const examples = examplesOf("issues", "pull_request");
  expect(examples.length).toBeGreaterThan(50);

  for (const payload of examples) {
    const { action, issue, pull_request: pull, repository } = payload;
    project.id = repository.id;
    const { hook, integrationId } = await followWork(
      ada,
      tool,
      project.path,
      general,
    );
    expect((await send(hook, JSON.stringify(payload))).status).toBe(204);

    const {
      number,
      title,
      html_url,
      user,
      labels = [],
      state,
      draft,
    } = pull ?? issue;
    let expected = draft ? "draft" : "open";
    if (state === "closed") expected = pull ? "closed" : "done";
    if (["deleted", "transferred"].includes(action)) expected = "closed";
    expect(await feed(), action).toMatchObject([
      {
        kind: pull || issue.pull_request ? "pr" : "issue",
        reference: `#${number}`,
        state: expected,
        title,
        url: html_url,
        author: user.login,
        labels: labels.map(({ name }) => name),
      },
    ]);
    await ada.api.removeIntegration({ integrationId });
  }
}, 120_000);

test("a payload sent as a form is read, and pings and pushes change nothing", async () => {
  const { project, follow, feed } = await startTeam();
  const [payload] = examplesOf("issues");
  project.id = payload.repository.id;
  const { hook } = await follow();
  for (const other of examplesOf("ping", "push")) {
    expect((await send(hook, JSON.stringify(other))).status).toBe(204);
  }
  expect((await send(hook, "{")).status).toBe(400);
  expect(await feed()).toEqual([]);

  const form = new URLSearchParams({ payload: JSON.stringify(payload) });
  await send(hook, form.toString(), "application/x-www-form-urlencoded");
  expect(await feed()).toMatchObject([{ title: payload.issue.title }]);
});
