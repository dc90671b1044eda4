import type {
  ErrorCode,
  WorkKind,
  WorkProvider,
  WorkState,
} from "@bandstand/protocol";
import { belongsTo, primaryKey, required, type Migration } from "../db/migrate";

export interface IntegrationRow {
  id: string;
  userId: string;
  accountId: string;
  serverId: string;
  channelId: string;
  provider: WorkProvider;
  /** The project's path, and the id that outlasts a renaming. */
  project: string;
  projectId: string;
  /** The same for everyone who follows this project at this tool. */
  source: string;
  /** Separated by spaces. */
  kinds: string;
  /** By the tool's clock: when the last whole pass began. Null until the first has ended. */
  syncedTo: number | null;
  /** JSON: the `Pass` that is under way. */
  pass: string | null;
  dueAt: number;
  failures: number;
  problem: ErrorCode | null;
  createdAt: number;
}

export interface WorkItemRow {
  id: string;
  integrationId: string;
  reference: string;
  kind: WorkKind;
  state: WorkState;
  updatedAt: number;
  messageId: string | null;
  /** Stays when its card is deleted, so that no second one is posted. */
  postedAt: number | null;
  searchText: string;
  title: string;
  url: string;
  /** These are names at the tool, not our users. The two lists are JSON. */
  author: string;
  assignees: string;
  labels: string;
  description: string;
}

declare module "../db/database" {
  interface Tables {
    integrations: IntegrationRow;
    workItems: WorkItemRow;
    workLinks: { cardId: string; itemId: string; doneColumn: string | null };
  }
}

export function kindsOf({ kinds }: Pick<IntegrationRow, "kinds">): WorkKind[] {
  return kinds.split(" ") as WorkKind[];
}

export const createWorkTables: Migration = async ({ schema }) => {
  await schema
    .createTable("integrations")
    .addColumn("id", "text", primaryKey)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("accountId", "text", belongsTo("linkedAccounts"))
    .addColumn("serverId", "text", required)
    .addColumn("channelId", "text", belongsTo("channels"))
    .addColumn("provider", "text", required)
    .addColumn("project", "text", required)
    .addColumn("projectId", "text", required)
    .addColumn("source", "text", required)
    .addColumn("kinds", "text", required)
    .addColumn("syncedTo", "bigint")
    .addColumn("pass", "text")
    .addColumn("dueAt", "bigint", required)
    .addColumn("failures", "integer", required)
    .addColumn("problem", "text")
    .addColumn("createdAt", "bigint", required)
    .addUniqueConstraint("integrationsOnce", ["channelId", "source"])
    .execute();

  await schema
    .createTable("workItems")
    .addColumn("id", "text", primaryKey)
    .addColumn("integrationId", "text", belongsTo("integrations"))
    .addColumn("reference", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("state", "text", required)
    .addColumn("updatedAt", "bigint", required)
    .addColumn("messageId", "text")
    .addColumn("postedAt", "bigint")
    .addColumn("searchText", "text", required)
    .addColumn("title", "text", required)
    .addColumn("url", "text", required)
    .addColumn("author", "text", required)
    .addColumn("assignees", "text", required)
    .addColumn("labels", "text", required)
    .addColumn("description", "text", required)
    .addUniqueConstraint("workItemsOnce", ["integrationId", "reference"])
    .execute();

  await schema
    .createTable("workLinks")
    .addColumn("cardId", "text", (column) =>
      belongsTo("boardCards")(column).primaryKey(),
    )
    .addColumn("itemId", "text", belongsTo("workItems"))
    .addColumn("doneColumn", "text", (column) =>
      column.references("boardColumns.id").onDelete("set null"),
    )
    .execute();

  const indexes = {
    integrationsByUser: ["integrations", "userId"],
    integrationsByAccount: ["integrations", "accountId"],
    // The last three columns let the feed be filtered without visiting the rows.
    workItemsByTime: [
      "workItems",
      "integrationId",
      "updatedAt",
      "id",
      "kind",
      "state",
      "searchText",
    ],
    workItemsByPosting: ["workItems", "integrationId", "postedAt"],
    workItemsByMessage: ["workItems", "messageId"],
    workLinksByItem: ["workLinks", "itemId"],
    workLinksByColumn: ["workLinks", "doneColumn"],
  } as const;
  for (const [name, [table, ...columns]] of Object.entries(indexes)) {
    await schema.createIndex(name).on(table).columns(columns).execute();
  }
};
