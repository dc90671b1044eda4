import type { RouteAnswer } from "@bandstand/protocol";
import type { App } from "../app";
import { refuse } from "../failures";

const PURPOSE = "file pass";
/** Passes of one hour are alike, so browsers can cache by them. They last to the end of the next. */
const PERIOD_MS = 60 * 60 * 1000;

/** A pass only says who is asking for which file. What they may view is checked on each use. */
export function issuePasses(
  { clock, secrets }: App,
  deviceId: string,
  fileIds: string[],
): RouteAnswer<"signFiles"> {
  const now = clock.now();
  const endsAt = (Math.floor(now / PERIOD_MS) + 2) * PERIOD_MS;
  const holder = `${deviceId}.${endsAt}`;
  const passes = fileIds.map(
    (fileId) =>
      [
        fileId,
        `${holder}.${secrets.sign(PURPOSE, `${holder}.${fileId}`)}`,
      ] as const,
  );
  return { passes: Object.fromEntries(passes), validForMs: endsAt - now };
}

/** Gives the user whose pass it is, as long as the device that asked for it is signed in. */
export async function holderOf(
  { clock, secrets, db }: App,
  fileId: string,
  pass: string,
): Promise<string> {
  const [deviceId = "", endsAt = "", signature = ""] = pass.split(".");
  const isGenuine = secrets.verify(
    PURPOSE,
    `${deviceId}.${endsAt}.${fileId}`,
    signature,
  );
  if (!isGenuine || Number(endsAt) <= clock.now()) refuse("not_found");

  const session = await db
    .selectFrom("sessions")
    .select("userId")
    .where("id", "=", deviceId)
    .executeTakeFirst();
  return session?.userId ?? refuse("not_found");
}
