import { isWorkAccount, Refusal, type WorkProvider } from "@bandstand/protocol";
import type { z } from "zod";
import type { App } from "../app";
import type { Scope } from "../db/Tx";
import { refuse } from "../failures";
import { ownLinkedAccount } from "../linked/accounts";
import { callAs } from "../linked/call";
import { readAnswer } from "../linked/providers";
import type { LinkedAccountRow } from "../linked/tables";
import { guardedFetch, trustedFetch } from "../outbound/fetch";
import { PROVIDERS } from "./providers";
import type { Provider, Site, ToolApi } from "./providers/provider";

/** A hundred items, each with the longest description that GitHub takes. */
const MAX_PAGE_BYTES = 32 * 1024 * 1024;
const USUAL_WAIT_MS = 60_000;
const SHORTEST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 24 * 60 * 60_000;

export type WorkAccount = LinkedAccountRow & Site & { provider: WorkProvider };
type Send = (token: string) => Promise<Response>;

export function asWorkAccount(row: LinkedAccountRow | undefined): WorkAccount {
  if (!row?.address || !isWorkAccount(row)) refuse("not_found");
  return { ...row, address: row.address };
}

export async function ownWorkAccount(
  scope: Scope,
  userId: string,
  accountId: string,
): Promise<WorkAccount> {
  return asWorkAccount(await ownLinkedAccount(scope, userId, accountId));
}

async function isRateLimit(response: Response): Promise<boolean> {
  const { status, headers } = response;
  if (status !== 403) return status === 429;
  // GitHub also says it with 403, and of its secondary limits sometimes only in words.
  return (
    headers.has("retry-after") ||
    headers.get("x-ratelimit-remaining") === "0" ||
    /rate limit/i.test(await response.text())
  );
}

function waitAskedFor(headers: Headers, now: number): number {
  const retryAfter = headers.get("retry-after") ?? "";
  const isSpent = headers.get("x-ratelimit-remaining") === "0";
  const reset = headers.get(isSpent ? "x-ratelimit-reset" : "ratelimit-reset");
  const waitMs =
    [
      Number(retryAfter) * 1000,
      Date.parse(retryAfter) - now,
      Number(reset) * 1000 - now,
    ].find((ms) => ms > 0) ?? USUAL_WAIT_MS;
  return Math.min(
    Math.max(Math.ceil(waitMs), SHORTEST_WAIT_MS),
    LONGEST_WAIT_MS,
  );
}

/** One account's line to its tool. */
export class Tool implements ToolApi {
  readonly address: string;
  readonly provider: Provider;
  /** The tool's own time at its last answer, since its clock may differ from ours. */
  now: number;

  constructor(
    private readonly app: App,
    private readonly site: Site & { provider: WorkProvider },
    private readonly withToken: (send: Send) => Promise<Response>,
  ) {
    this.address = site.address;
    this.provider = PROVIDERS[site.provider];
    this.now = app.now;
  }

  static of(app: App, account: WorkAccount): Tool {
    return new Tool(app, account, (send) => callAs(app, account, send));
  }

  async ask<Data>(
    target: string,
    schema: z.ZodType<Data>,
    body?: object,
  ): Promise<{ data: Data; headers: Headers }> {
    const url = this.locate(target);
    const response = await this.withToken((token) =>
      this.send(url, token, body),
    );
    const { status, headers } = response;
    this.now = Date.parse(headers.get("date") ?? "") || this.app.now;

    if (await isRateLimit(response)) {
      const retryAfterMs = waitAskedFor(headers, this.now);
      throw new Refusal("work_rate_limited", { retryAfterMs });
    }
    if (status === 401) refuse("work_token_rejected", "token");
    if (status === 403) refuse("work_scope_missing", "token");
    if (status === 404) refuse("work_project_not_found", "projects");
    return { data: await readAnswer(response, schema), headers };
  }

  /** The token goes with every request, so a paging link may not lead to another host. */
  private locate(target: string): URL {
    const root = this.provider.apiRoot(this.site, this.app.settings);
    const url = URL.parse(target.startsWith("/") ? root + target : target);
    return url?.origin === new URL(root).origin
      ? url
      : refuse("work_link_elsewhere");
  }

  private send(url: URL, token: string, body?: object): Promise<Response> {
    const request = {
      method: body ? "POST" : "GET",
      headers: {
        "user-agent": "Bandstand",
        accept: "application/json",
        ...(body && { "content-type": "application/json" }),
        ...this.provider.headers(token),
      },
      body: body && JSON.stringify(body),
      maxBytes: MAX_PAGE_BYTES,
    };
    return this.provider.isTrusted
      ? trustedFetch(url, request)
      : guardedFetch(this.app, url, request);
  }
}
