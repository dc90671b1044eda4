import type { App } from "../app";
import type { Scope } from "../db/Tx";
import { refuse } from "../failures";
import { hashToken, randomToken } from "../Secrets";

const TICKETS = "provider-tickets";
const TICKET_LIFE_MS = 5 * 60 * 1000;

/** An email address is no identity: a provider may let anyone claim any. */
interface Identity {
  issuer: string;
  subject: string;
}

interface Vouched {
  identity: Identity;
  /** They proved it just now, and were not merely remembered. */
  afresh: boolean;
}

/**
 * The browser gets the ticket, and whoever began the sign-in has the verifier.
 * Neither a link passed to a victim nor an intercepted redirect gives both.
 */
export async function issueTicket(
  app: App,
  verifier: string,
  vouched: Vouched,
): Promise<string> {
  const ticket = randomToken();
  await app.services.state.set(
    TICKETS,
    hashToken(`${ticket}.${verifier}`),
    JSON.stringify(vouched),
    TICKET_LIFE_MS,
  );
  return ticket;
}

export async function redeemProviderToken(
  app: App,
  token: string,
): Promise<Vouched> {
  const stored = await app.services.state.take(TICKETS, hashToken(token));
  return JSON.parse(stored ?? refuse("sign_in_unfinished")) as Vouched;
}

export async function userKnownAs(
  { db }: Scope,
  identity: Identity,
): Promise<string | undefined> {
  const known = await db
    .selectFrom("identities")
    .select("userId")
    .where((eb) => eb.and(identity))
    .executeTakeFirst();
  return known?.userId;
}
