import {
  allows,
  KINDS_BY_PROVIDER,
  MAX_FOLLOWED_PER_CONNECTION,
  Refusal,
  type CheckedInput,
  type Integration,
  type WorkKind,
  type WorkProvider,
} from "@bandstand/protocol";
import { v7 as newId } from "uuid";
import {
  accessAllServers,
  accessChannel,
  demand,
  enterChannel,
  type ChannelAccess,
} from "../access";
import type { App } from "../app";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { cancelJob } from "../jobs/schedule";
import { viewableIds } from "../unreads/count";
import { announceWork, loadIntegration, ownIntegration } from "./access";
import { projectSegments } from "./addresses";
import { dropItems } from "./links";
import type { Project } from "./providers/provider";
import { changeIntegration, scheduleSync, syncSoon } from "./sync";
import { kindsOf, type IntegrationRow } from "./tables";
import { ownWorkAccount, Tool } from "./Tool";

async function accessTarget(
  scope: Scope,
  userId: string,
  channelId: string,
): Promise<ChannelAccess> {
  const access = await accessChannel(
    scope,
    userId,
    channelId,
    "manageChannels",
  );
  if (access.channel.type !== "text")
    refuse("work_choose_channel", "targetChannelId");
  return demand(scope, access, "send");
}

function kindsAt(provider: WorkProvider, chosen: WorkKind[]): WorkKind[] {
  const kinds = KINDS_BY_PROVIDER[provider].filter((kind) =>
    chosen.includes(kind),
  );
  return kinds.length > 0 ? kinds : refuse("work_choose_kind", "kinds");
}

export function integrationsOf(
  { db }: Scope,
  accountId: string,
): Promise<IntegrationRow[]> {
  return db
    .selectFrom("integrations")
    .selectAll()
    .where("accountId", "=", accountId)
    .execute();
}

export async function listIntegrations(
  scope: Scope,
  userId: string,
): Promise<Integration[]> {
  const joined = await accessAllServers(scope, userId);
  const rows = await scope.db
    .selectFrom("integrations as i")
    .innerJoin("linkedAccounts as account", "account.id", "i.accountId")
    .selectAll("i")
    .select(["status", "scopes"])
    .where((eb) =>
      eb("i.userId", "=", userId).or("channelId", "in", viewableIds(joined)),
    )
    .orderBy("project")
    .orderBy("i.id")
    .execute();
  return rows.map((row) => {
    const { id, provider, project, serverId, status, problem } = row;
    const inServer = joined.find(({ server }) => server.id === serverId);
    const access = inServer && enterChannel(inServer, row.channelId);
    const isOwn = row.userId === userId;
    return {
      id,
      provider,
      project,
      serverId,
      status,
      problem,
      targetChannelId: row.channelId,
      channelName: access?.channel.name,
      kinds: kindsOf(row),
      accountId: isOwn ? row.accountId : undefined,
      scopes: isOwn ? row.scopes.split(" ").filter(Boolean) : [],
      mayRemove: isOwn || allows(access?.permissions ?? 0, "manageChannels"),
      isFilling: row.syncedTo === null,
    };
  });
}

/** Follows all of the projects, or none. */
export async function addIntegrations(
  app: App,
  userId: string,
  {
    accountId,
    targetChannelId: channelId,
    ...chosen
  }: CheckedInput<"addIntegrations">,
): Promise<Integration[]> {
  await accessTarget(app, userId, channelId);
  const account = await ownWorkAccount(app, userId, accountId);
  const kinds = kindsAt(account.provider, chosen.kinds).join(" ");
  const tool = Tool.of(app, account);
  const projects = new Map<string, Project>();
  for (const typed of chosen.projects) {
    const project = await tool.provider.findProject(
      tool,
      projectSegments(typed, account.address),
    );
    projects.set(project.id, project);
  }

  const ids = await app.write(async (tx) => {
    const { server } = await accessTarget(tx, userId, channelId);
    await ownWorkAccount(tx, userId, accountId);
    const { length } = await integrationsOf(tx, accountId);
    if (length + projects.size > MAX_FOLLOWED_PER_CONNECTION)
      refuse("work_too_many", "projects");
    const added = await tx.db
      .insertInto("integrations")
      .values(
        [...projects.values()].map((project) => ({
          id: newId(),
          userId,
          accountId,
          channelId,
          kinds,
          serverId: server.id,
          provider: account.provider,
          project: project.path,
          projectId: project.id,
          source: `${account.provider} ${account.address} ${project.id}`,
          failures: 0,
          dueAt: tx.now,
          createdAt: tx.now,
        })),
      )
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .execute();
    if (added.length < projects.size)
      refuse("work_already_followed", "projects");
    await scheduleSync(tx, accountId);
    await announceWork(tx, { userId, channelId });
    return added.map(({ id }) => id);
  });
  return (await listIntegrations(app, userId)).filter(({ id }) =>
    ids.includes(id),
  );
}

export async function updateIntegration(
  tx: Tx,
  userId: string,
  input: CheckedInput<"updateIntegration">,
): Promise<void> {
  const integration = await ownIntegration(tx, userId, input.integrationId);
  await accessTarget(tx, userId, integration.channelId);
  const before = kindsOf(integration);
  const kinds = kindsAt(integration.provider, input.kinds);
  await dropItems(
    tx,
    integration,
    before.filter((kind) => !kinds.includes(kind)),
  );
  // A new kind has a past, which is read as quietly as the first sync's.
  const startsOver = kinds.some((kind) => !before.includes(kind));
  await changeIntegration(tx, integration, {
    kinds: kinds.join(" "),
    pass: null,
    syncedTo: startsOver ? null : integration.syncedTo,
  });
  await syncSoon(tx, integration);
}

export async function syncIntegration(
  tx: Tx,
  userId: string,
  id: string,
): Promise<void> {
  const integration = await ownIntegration(tx, userId, id);
  const retryAfterMs = integration.dueAt - tx.now;
  if (integration.problem === "work_rate_limited" && retryAfterMs > 0)
    throw new Refusal("work_rate_limited", { retryAfterMs });
  await syncSoon(tx, integration);
}

async function stopFollowing(
  tx: Tx,
  integration: IntegrationRow,
): Promise<void> {
  await dropItems(tx, integration, kindsOf(integration));
  await tx.db
    .deleteFrom("integrations")
    .where("id", "=", integration.id)
    .execute();
  await announceWork(tx, integration);
}

export async function removeIntegration(
  tx: Tx,
  userId: string,
  id: string,
): Promise<void> {
  const integration = await loadIntegration(tx, id);
  if (integration.userId !== userId)
    await accessChannel(tx, userId, integration.channelId, "manageChannels");
  await stopFollowing(tx, integration);
}

export async function removeIntegrationsOf(
  tx: Tx,
  accountId: string,
): Promise<void> {
  for (const integration of await integrationsOf(tx, accountId))
    await stopFollowing(tx, integration);
  await cancelJob(tx, "work.sync", accountId);
}
