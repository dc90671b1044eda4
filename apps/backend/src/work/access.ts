import { allows } from "@bandstand/protocol";
import { enterChannel, findServerAccess, loadPlace } from "../access";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { toUser } from "../realtime/topics";
import type { IntegrationRow } from "./tables";

export function findIntegration(
  { db }: Scope,
  id: string,
): Promise<IntegrationRow | undefined> {
  return db
    .selectFrom("integrations")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
}

/** Checks nobody's access. */
export async function loadIntegration(
  scope: Scope,
  id: string,
): Promise<IntegrationRow> {
  return (await findIntegration(scope, id)) ?? refuse("not_found");
}

export async function ownIntegration(
  scope: Scope,
  userId: string,
  id: string,
): Promise<IntegrationRow> {
  const integration = await loadIntegration(scope, id);
  return integration.userId === userId ? integration : refuse("not_found");
}

/** An integration acts for whoever connected it, and only while they could still set it up. */
export async function isPermitted(
  scope: Scope,
  { userId, serverId, channelId }: IntegrationRow,
): Promise<boolean> {
  const inServer = await findServerAccess(scope, userId, serverId);
  const permissions =
    (inServer && enterChannel(inServer, channelId))?.permissions ?? 0;
  return allows(permissions, "manageChannels") && allows(permissions, "send");
}

export async function announceWork(
  tx: Tx,
  { channelId, userId }: Pick<IntegrationRow, "channelId" | "userId">,
): Promise<void> {
  const { audience } = await loadPlace(tx, channelId);
  tx.announce([audience, toUser(userId)].flat(), { type: "work.update" });
}
