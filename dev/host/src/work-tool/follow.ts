import { setTimeout as sleep } from "node:timers/promises";
import { WORK_KINDS, type Integration } from "@bandstand/protocol";
import type { ScriptedUser } from "../ScriptedUser";
import type { WorkTool } from "./WorkTool";

const LOOK_EVERY_MS = 20;

type Dialect = Parameters<WorkTool["deliver"]>[0];

/** Connects by token, or for Jira by playing the browser's part in OAuth. Gives the account's id. */
export async function connectWorkTool(
  { api }: ScriptedUser,
  { url: address, token }: WorkTool,
  provider: Dialect = "github",
): Promise<string> {
  if (provider !== "jira")
    return (await api.connectWorkTool({ provider, address, token })).id;
  const { url } = await api.beginAuthorization({ provider, returnTo: "pc" });
  const { headers } = await fetch(url, { redirect: "manual" });
  const { state = "", code = "" } = Object.fromEntries(
    new URL(headers.get("location") ?? "").searchParams,
  );
  return (await api.finishAuthorization({ state, code })).id;
}

/** Follows a project in a channel, and waits for the first sync. */
export async function followWork(
  user: ScriptedUser,
  tool: WorkTool,
  project: string,
  targetChannelId: string,
  provider?: Dialect,
): Promise<{
  accountId: string;
  integrationId: string;
  hook: { url: string; secret: string };
}> {
  const { api } = user;
  const accountId = await connectWorkTool(user, tool, provider);
  const added = await api.addIntegrations({
    accountId,
    projects: [project],
    targetChannelId,
    kinds: [...WORK_KINDS],
  });
  let integration: Integration | undefined = added.integrations[0];
  const integrationId = integration?.id ?? "";
  while (integration?.isFilling) {
    if (integration.problem)
      throw new Error(`The first sync met ${integration.problem}`);
    await sleep(LOOK_EVERY_MS);
    const { integrations } = await api.listIntegrations({});
    integration = integrations.find(({ id }) => id === integrationId);
  }
  // The backend's public address may not be listening yet.
  const { url, secret } = await api.getWorkWebhook({ accountId });
  return {
    accountId,
    integrationId,
    hook: { url: user.host + new URL(url).pathname, secret },
  };
}
