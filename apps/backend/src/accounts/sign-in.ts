import { RATES, type CheckedInput, type Session } from "@bandstand/protocol";
import type { App } from "../app";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import type { RouteCall } from "../http/Router";
import { hashPassword, passwordMatches } from "./passwords";
import { startSession } from "./sessions";
import { createUser, findByEmail } from "./users";

declare module "../hooks" {
  interface HookTypes {
    /** An account is about to be made. Refuse to prevent it. */
    registering: (tx: Tx, input: CheckedInput<"register">) => Promise<void>;
  }
}

export async function register(
  app: App,
  { input, request }: RouteCall<"register">,
): Promise<Session> {
  await app.limit(`sign-ups:${request.ip}`, RATES.signUps);
  const passwordHash = await hashPassword(input.password);
  return app.write(async (tx) => {
    for (const hook of tx.hooks.get("registering")) await hook(tx, input);
    const userId = await createUser(tx, { email: input.email, passwordHash });
    return startSession(tx, userId, input.deviceName);
  });
}

export async function logIn(
  app: App,
  { input, request }: RouteCall<"login">,
): Promise<Session> {
  // Paid first and given back on success, so that guesses sent at once all count.
  const attempts = `sign-ins:${request.ip}:${input.email}`;
  await app.limit(attempts, RATES.failedSignIns);
  const checked = (await findByEmail(app, input.email))?.passwordHash;
  if (!(await passwordMatches(checked, input.password)))
    refuse("wrong_credentials");
  await app.limit(attempts, RATES.failedSignIns, -1);

  return app.write(async (tx) => {
    // The password may have been changed while it was being checked.
    const user = await findByEmail(tx, input.email);
    if (!user || user.passwordHash !== checked) refuse("wrong_credentials");
    return startSession(tx, user.id, input.deviceName);
  });
}
