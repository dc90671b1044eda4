import { setTimeout as sleep } from "node:timers/promises";
import type { App } from "../app";
import { refuse } from "../failures";
import {
  changeAccount,
  credentialsOf,
  ownLinkedAccount,
  seal,
} from "./accounts";
import { providerNamed, redeem } from "./providers";
import type { LinkedAccountRow } from "./tables";

const REFRESH_AHEAD_MS = 60_000;
/** Longer than a token request may take. */
const TURN_LASTS_MS = 30_000;
const ASK_FOR_TURN_EVERY_MS = 50;
const TURNS = "refreshing";

type AccountRef = Pick<LinkedAccountRow, "id" | "userId">;

async function usable(
  app: App,
  { id, userId }: AccountRef,
): Promise<LinkedAccountRow> {
  const row = await ownLinkedAccount(app, userId, id);
  return row.status === "ok" ? row : refuse("linked_account_expired");
}

/** A refresh token may work only once, so callers on every node take turns. */
async function refreshed(
  app: App,
  stale: LinkedAccountRow,
): Promise<LinkedAccountRow> {
  const { state } = app.services;
  while (!(await state.claim(TURNS, stale.id, "", TURN_LASTS_MS))) {
    await sleep(ASK_FOR_TURN_EVERY_MS);
  }
  try {
    const row = await usable(app, stale);
    if (row.credentials !== stale.credentials) return row;

    const { refreshToken } = credentialsOf(app, row);
    const fresh =
      refreshToken &&
      (await redeem(app, providerNamed(app, row.provider), {
        grant_type: "refresh_token",
        refresh_token: refreshToken,
      }));
    await app.write((tx) =>
      changeAccount(
        tx,
        row,
        fresh ? { credentials: seal(app, fresh) } : { status: "expired" },
      ),
    );
    return await usable(app, row);
  } finally {
    await state.take(TURNS, stale.id);
  }
}

/**
 * Makes a request with an account's secret, refreshing it when it is due or
 * draws a 401. If that cannot mend it, the account becomes `expired`.
 */
export async function callAs(
  app: App,
  account: AccountRef,
  send: (secret: string) => Promise<Response>,
): Promise<Response> {
  const row = await usable(app, account);
  const { secret, expiresAt = Infinity } = credentialsOf(app, row);
  if (app.now < expiresAt - REFRESH_AHEAD_MS) {
    const response = await send(secret);
    if (response.status !== 401) return response;
  }

  const renewed = await refreshed(app, row);
  const response = await send(credentialsOf(app, renewed).secret);
  if (response.status !== 401) return response;
  await app.write((tx) => changeAccount(tx, renewed, { status: "expired" }));
  return refuse("linked_account_expired");
}
