import { randomInt } from "node:crypto";
import {
  PAIRING_CODE_DIGITS,
  PAIRING_CODE_LIFE_MS,
  PAIRING_RATES,
  type RouteAnswer,
} from "@bandstand/protocol";
import type { Caller } from "../access/sessions";
import type { App } from "../app";
import { refuse } from "../failures";

/** A dead code is remembered for a while, to say why it no longer works. */
const REMEMBERED_MS = 60 * 60_000;

// Codes are kept by account, so nobody else's guess can ever match one.
const codesOf = (userId: string): string => `pairing-codes:${userId}`;

export async function issueCode(
  app: App,
  { userId, deviceId }: Caller,
): Promise<RouteAnswer<"createPairingCode">> {
  await app.limit(`new-pairing-code:${userId}`, PAIRING_RATES.newCodes);
  const { state } = app.services;
  const key = codesOf(userId);
  let code: string;
  do {
    const number = randomInt(10 ** PAIRING_CODE_DIGITS);
    code = String(number).padStart(PAIRING_CODE_DIGITS, "0");
  } while (!(await state.claim(key, code, deviceId, REMEMBERED_MS)));

  await state.set(key, `shown:${deviceId}`, code, PAIRING_CODE_LIFE_MS);
  const expiresAt = new Date(app.clock.now() + PAIRING_CODE_LIFE_MS);
  return { code, expiresAt: expiresAt.toISOString() };
}

/** Uses a code up, and gives the desktop that showed it. */
export async function redeemCode(
  app: App,
  { userId, deviceId }: Caller,
  code: string,
): Promise<string> {
  const { state } = app.services;
  const key = codesOf(userId);
  // Spent first and given back, so that guesses made all at once are counted too.
  const guesses = `wrong-pairing-code:${userId}`;
  await app.limit(guesses, PAIRING_RATES.wrongCodes);

  const desktopId =
    (await state.get(key, code)) ?? refuse("pairing_code_wrong");
  if (desktopId === deviceId) refuse("pairing_with_itself");
  const used = `used:${code}`;
  if ((await state.get(key, `shown:${desktopId}`)) !== code) {
    const wasUsed = await state.get(key, used);
    refuse(wasUsed ? "pairing_code_used" : "pairing_code_expired");
  }
  if (!(await state.claim(key, used, deviceId, REMEMBERED_MS))) {
    refuse("pairing_code_used");
  }
  await app.limit(guesses, PAIRING_RATES.wrongCodes, -1);
  return desktopId;
}
