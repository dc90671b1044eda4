import {
  parseOrRefuse,
  RATES,
  signInForm,
  signUpForm,
  type CheckedInput,
  type Session,
} from "@bandstand/protocol";
import type { App } from "../app";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import type { RouteCall } from "../http/Router";
import { redeemProviderToken, userKnownAs } from "../provider/tickets";
import { admit } from "./admission";
import { hashPassword, passwordMatches } from "./passwords";
import { startSession } from "./sessions";
import { createUser, findByEmail } from "./users";

async function openAccount(
  { settings }: App,
  tx: Tx,
  { invite }: CheckedInput<"register">,
  login: Parameters<typeof createUser>[1],
): Promise<string> {
  const userId = await createUser(tx, login);
  if (settings.SIGN_UP === "invite") await admit(tx, userId, invite);
  return userId;
}

/** Someone whom the provider has brought before is simply signed in. */
async function registerByProvider(
  app: App,
  input: CheckedInput<"register">,
  providerToken: string,
): Promise<Session> {
  const { identity } = await redeemProviderToken(app, providerToken);
  return app.write(async (tx) => {
    let userId = await userKnownAs(tx, identity);
    if (!userId) {
      userId = await openAccount(app, tx, input, {
        email: null,
        passwordHash: null,
      });
      await tx.db
        .insertInto("identities")
        .values({ ...identity, userId })
        .execute();
    }
    return startSession(tx, userId, input.deviceName);
  });
}

export async function register(
  app: App,
  { input, request }: RouteCall<"register">,
): Promise<Session> {
  await app.limit(`sign-ups:${request.ip}`, RATES.signUps);
  if (input.providerToken)
    return registerByProvider(app, input, input.providerToken);

  const { email, password } = parseOrRefuse(signUpForm, input);
  const passwordHash = await hashPassword(password);
  return app.write(async (tx) => {
    const userId = await openAccount(app, tx, input, { email, passwordHash });
    return startSession(tx, userId, input.deviceName);
  });
}

export async function logIn(
  app: App,
  { input, request }: RouteCall<"login">,
): Promise<Session> {
  if (input.providerToken) {
    const { identity } = await redeemProviderToken(app, input.providerToken);
    const userId =
      (await userKnownAs(app, identity)) ?? refuse("sign_in_unknown");
    return app.write((tx) => startSession(tx, userId, input.deviceName));
  }

  const { email, password } = parseOrRefuse(signInForm, input);
  // Paid first and given back on success, so that guesses sent at once all count.
  const attempts = `sign-ins:${request.ip}:${email}`;
  await app.limit(attempts, RATES.failedSignIns);
  const checked = (await findByEmail(app, email))?.passwordHash;
  if (!(await passwordMatches(checked, password))) refuse("wrong_credentials");
  await app.limit(attempts, RATES.failedSignIns, -1);

  return app.write(async (tx) => {
    // The password may have been changed while it was being checked.
    const user = await findByEmail(tx, email);
    if (!user || user.passwordHash !== checked) refuse("wrong_credentials");
    return startSession(tx, user.id, input.deviceName);
  });
}
