import { followWork, WorkTool } from "@bandstand/dev-host";
import { expect, onTestFinished } from "vitest";
import { ManualClock } from "../helpers";
import { startWithModerator } from "../staff";

export const MINUTE_MS = 60_000;

export async function startTool(now?: () => number, host?: string) {
  const tool = await WorkTool.start(now, host);
  onTestFinished(tool.stop);
  return tool;
}

/** Ada's server, and a tool with one project that nobody follows yet. Mia manages channels. */
export async function startTeam(
  provider: "github" | "gitlab" | "jira" = "github",
) {
  const clock = new ManualClock();
  const tool = await startTool(clock.now);
  const community = await startWithModerator(["manageChannels"], {
    clock,
    settings: {
      OUTBOUND_ALLOW: "127.0.0.1",
      HEARTBEAT_MS: "1000000000",
      ...tool.jiraSettings,
    },
  });
  const { host, ada, general } = community;
  const project = tool.addProject(provider === "jira" ? "HUT" : "crew/map");

  async function feed(filter = {}, reader = ada) {
    const items = [];
    for (let cursor; cursor !== null;) {
      const page = await reader.api.listWorkItems({ ...filter, cursor });
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  /** Lets time pass, and waits for the polls that fall due. */
  async function pass(ms = MINUTE_MS) {
    clock.advance(ms);
    const due = async () => {
      clock.advance(0);
      return host.db
        .selectFrom("integrations")
        .select("project")
        .where("dueAt", "<=", clock.now())
        .execute();
    };
    await expect.poll(due, { timeout: 15_000 }).toEqual([]);
  }

  return {
    ...community,
    clock,
    tool,
    project,
    feed,
    pass,
    put: (item) => tool.put(project, item),
    follow: (channelId = general, user = ada) =>
      followWork(user, tool, project.path, channelId, provider),
    deliver: (hook, item) => tool.deliver(provider, hook, project, item),
    integration: async () =>
      (await ada.api.listIntegrations({})).integrations[0],
    cards: async (conversationId = general) =>
      (await ada.api.listMessages({ conversationId })).messages.map(
        ({ work }) => `${work.reference} ${work.state}`,
      ),
  };
}
