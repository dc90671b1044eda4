import {
  foldForSearch,
  type CheckedInput,
  type RouteAnswer,
  type WorkCard,
  type WorkItem,
  type WorkKind,
} from "@bandstand/protocol";
import { z } from "zod";
import { accessAllServers, accessChannel } from "../access";
import { byId } from "../collections";
import { contains } from "../db/contains";
import type { Scope } from "../db/Tx";
import { refuse } from "../failures";
import { readCursor, writeCursor } from "../http/cursors";
import { toInstant } from "../services/clock";
import { viewableIds } from "../unreads/count";
import { loadIntegration } from "./access";
import { kindsOf, type IntegrationRow, type WorkItemRow } from "./tables";

const ITEMS_PER_PAGE = 30;
/** The last item's time and id. */
const cursorSchema = z.tuple([z.int(), z.string()]);

const LISTED = [
  "id",
  "integrationId",
  "kind",
  "reference",
  "state",
  "title",
  "url",
  "author",
  "assignees",
  "labels",
  "messageId",
  "updatedAt",
] as const;
type Listed = Pick<WorkItemRow, (typeof LISTED)[number]>;

export function toCard(
  { provider, project }: IntegrationRow,
  row: Listed,
): WorkCard {
  const { id, kind, reference, state, title, url, author } = row;
  const updatedAt = toInstant(row.updatedAt);
  return {
    id,
    provider,
    project,
    kind,
    reference,
    state,
    title,
    url,
    author,
    updatedAt,
  };
}

function toItem(integration: IntegrationRow, row: Listed): WorkItem {
  return {
    ...toCard(integration, row),
    integrationId: integration.id,
    serverId: integration.serverId,
    channelId: integration.channelId,
    messageId: row.messageId,
    assignees: JSON.parse(row.assignees) as string[],
    labels: JSON.parse(row.labels) as string[],
  };
}

/** Where several channels follow the same work, the first stands for all. These are the rest. */
function repeatsAmong(
  integrations: IntegrationRow[],
): { integrationId: string; kind: WorkKind }[] {
  const seen = new Set<string>();
  return integrations.flatMap((integration) =>
    kindsOf(integration).flatMap((kind) => {
      const work = `${kind} ${integration.source}`;
      if (seen.has(work)) return { integrationId: integration.id, kind };
      seen.add(work);
      return [];
    }),
  );
}

export async function listItems(
  scope: Scope,
  userId: string,
  { kind, state, q = "", cursor, ...source }: CheckedInput<"listWorkItems">,
): Promise<RouteAnswer<"listWorkItems">> {
  const before = readCursor(cursorSchema, cursor);
  const integrations = await scope.db
    .selectFrom("integrations")
    .selectAll()
    .where(
      "channelId",
      "in",
      viewableIds(await accessAllServers(scope, userId)),
    )
    .where((eb) => eb.and(source))
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
  // One that is failing must not stand for one that is current.
  integrations.sort((a, b) => Number(!!a.problem) - Number(!!b.problem));
  const integrationsById = byId(integrations);

  // Asked for ids alone, the planner finds the page in an index without visiting a row.
  let query = scope.db
    .selectFrom("workItems")
    .select("id")
    .where("integrationId", "in", [...integrationsById.keys()])
    .where((eb) => eb.and({ kind, state }))
    .orderBy("updatedAt", "desc")
    .orderBy("id", "desc")
    .limit(ITEMS_PER_PAGE + 1);
  for (const repeat of repeatsAmong(integrations))
    query = query.where((eb) => eb.not(eb.and(repeat)));
  for (const word of foldForSearch(q).match(/\S+/g) ?? [])
    query = query.where(contains("searchText", word));
  if (before) {
    query = query.where((eb) =>
      eb(eb.refTuple("updatedAt", "id"), "<", eb.tuple(...before)),
    );
  }

  const rows = await scope.db
    .selectFrom("workItems")
    .select(LISTED)
    .where("id", "in", query)
    .orderBy("updatedAt", "desc")
    .orderBy("id", "desc")
    .execute();
  const page = rows.slice(0, ITEMS_PER_PAGE);
  const last = rows.length > page.length ? page.at(-1) : undefined;
  return {
    items: page.flatMap((row) => {
      const integration = integrationsById.get(row.integrationId);
      return integration ? toItem(integration, row) : [];
    }),
    nextCursor: last ? writeCursor([last.updatedAt, last.id]) : null,
  };
}

export async function getItem(
  scope: Scope,
  userId: string,
  itemId: string,
): Promise<RouteAnswer<"getWorkItem">> {
  const row = await scope.db
    .selectFrom("workItems")
    .selectAll()
    .where("id", "=", itemId)
    .executeTakeFirst();
  if (!row) refuse("not_found");
  const integration = await loadIntegration(scope, row.integrationId);
  await accessChannel(scope, userId, integration.channelId);
  return { ...toItem(integration, row), description: row.description };
}
