import type { Refusal } from "@bandstand/protocol";
import type { App } from "../app";
import type { Scope, Tx } from "../db/Tx";
import { explainFailures, refuse } from "../failures";
import { scheduleJob } from "../jobs/schedule";
import { announceWork, findIntegration, isPermitted } from "./access";
import { takeReports } from "./items";
import { kindsOf, type IntegrationRow } from "./tables";
import { ownWorkAccount, Tool } from "./Tool";

/** Each pass reads this far back into the last, since tools list a change some time after making it. */
const OVERLAP_MS = 5 * 60_000;
const MAX_PAGES_PER_PASS = 1000;
const LONGEST_BACKOFF_MS = 15 * 60_000;

declare module "../jobs/schedule" {
  interface Jobs {
    /** One job an account: its requests go one at a time, and a host that hangs holds up nobody else. */
    "work.sync": { accountId: string };
  }
}

/** A reading of all that has changed. It is stored with each page, so a restart loses none of it. */
interface Pass {
  startedAt: number;
  pagesRead: number;
  next: string;
}

function firstDue(
  { db }: Scope,
  accountId: string,
): Promise<IntegrationRow | undefined> {
  return db
    .selectFrom("integrations")
    .selectAll()
    .where("accountId", "=", accountId)
    .orderBy("dueAt")
    .limit(1)
    .executeTakeFirst();
}

export async function scheduleSync(tx: Tx, accountId: string): Promise<void> {
  const first = await firstDue(tx, accountId);
  if (first)
    await scheduleJob(
      tx,
      "work.sync",
      { accountId },
      { key: accountId, at: first.dueAt },
    );
}

/** Brings an account's polls forward, or one of them, unless its tool has asked us to wait. */
export async function syncSoon(
  tx: Tx,
  which: { accountId: string; id?: string },
): Promise<void> {
  const { accountId, id } = which;
  await tx.db
    .updateTable("integrations")
    .set({ dueAt: tx.now })
    .where((eb) => eb.and({ accountId, id }))
    .where((eb) =>
      eb("problem", "is", null).or("problem", "!=", "work_rate_limited"),
    )
    .execute();
  await scheduleSync(tx, accountId);
}

export async function changeIntegration(
  tx: Tx,
  before: IntegrationRow,
  changes: Partial<IntegrationRow>,
): Promise<void> {
  await tx.db
    .updateTable("integrations")
    .set(changes)
    .where("id", "=", before.id)
    .execute();
  const shown = ({ problem, kinds, syncedTo }: IntegrationRow): string =>
    [problem, kinds, syncedTo === null].join();
  if (shown({ ...before, ...changes }) !== shown(before))
    await announceWork(tx, before);
}

async function readPage(app: App, asked: IntegrationRow): Promise<void> {
  if (!(await isPermitted(app, asked))) refuse("work_not_permitted");
  const tool = Tool.of(
    app,
    await ownWorkAccount(app, asked.userId, asked.accountId),
  );
  const pass = asked.pass ? (JSON.parse(asked.pass) as Pass) : undefined;
  const { entries, next } = await tool.provider.listItems(tool, {
    project: { id: asked.projectId, path: asked.project },
    kinds: kindsOf(asked),
    since: asked.syncedTo === null ? undefined : asked.syncedTo - OVERLAP_MS,
    page: pass?.next,
  });
  const startedAt = pass?.startedAt ?? tool.now;
  const pagesRead = (pass?.pagesRead ?? 0) + 1;

  await app.write(async (tx) => {
    const current = await findIntegration(tx, asked.id);
    // It was removed, or set to start over, while the page was on its way.
    const isSame = (["kinds", "pass", "syncedTo"] as const).every(
      (column) => current?.[column] === asked[column],
    );
    if (!current || !isSame) return;

    await takeReports(tx, current, entries, "poll");
    const isWantedAgain = current.dueAt !== asked.dueAt;
    const restMs = isWantedAgain ? 0 : app.settings.WORK_POLL_MS;
    const progress =
      next && pagesRead < MAX_PAGES_PER_PASS
        ? {
            pass: JSON.stringify({ startedAt, pagesRead, next } satisfies Pass),
            dueAt: tx.now,
          }
        : { pass: null, syncedTo: startedAt, dueAt: tx.now + restMs };
    await changeIntegration(tx, current, {
      ...progress,
      failures: 0,
      problem: null,
    });
  });
}

async function backOff(
  tx: Tx,
  id: string,
  { code, retryAfterMs }: Refusal,
  pollMs: number,
): Promise<void> {
  const integration = await findIntegration(tx, id);
  if (!integration) return;
  // These two are found out without a request, so looking again costs the tool nothing.
  const isOurs =
    code === "linked_account_expired" || code === "work_not_permitted";
  const failures = isOurs ? 0 : integration.failures + 1;
  const backoffMs = Math.min(pollMs * 2 ** (failures - 1), LONGEST_BACKOFF_MS);
  const dueAt = tx.now + (retryAfterMs ?? Math.max(pollMs, backoffMs));
  // The tool may no longer honour the link to the next page.
  const pass =
    code === "linked_service_failed" || code === "work_link_elsewhere"
      ? null
      : integration.pass;
  await changeIntegration(tx, integration, {
    problem: code,
    failures,
    dueAt,
    pass,
  });

  if (code !== "work_rate_limited") return;
  // The limit is the token's, so all that use it wait.
  await tx.db
    .updateTable("integrations")
    .set({ problem: code, dueAt })
    .where("accountId", "=", integration.accountId)
    .execute();
}

/** Reads one page for whichever of an account's integrations has waited longest. */
export async function syncAccount(app: App, accountId: string): Promise<void> {
  const integration = await firstDue(app, accountId);
  if (integration && integration.dueAt <= app.now) {
    try {
      await readPage(app, integration);
    } catch (error) {
      const refusal = explainFailures(app.services.database, app.log)(error);
      await app.write((tx) =>
        backOff(tx, integration.id, refusal, app.settings.WORK_POLL_MS),
      );
    }
  }
  await app.write((tx) => scheduleSync(tx, accountId));
}
