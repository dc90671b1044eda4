import type { PushSwitch } from "@bandstand/protocol";
import { belongsTo, required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    /** The switches that someone has turned off. */
    pushMutes: { userId: string; name: PushSwitch };
    /** A Web Push subscription, which ends with its session. */
    pushSubscriptions: {
      sessionId: string;
      /** The device's own name for the account. */
      accountId: string;
      endpoint: string;
      p256dh: string;
      auth: string;
    };
  }
}

export const createPushTables: Migration = async ({ schema }) => {
  await schema
    .createTable("pushMutes")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("name", "text", required)
    .addPrimaryKeyConstraint("pushMutesKey", ["userId", "name"])
    .execute();
  await schema
    .createTable("pushSubscriptions")
    .addColumn("sessionId", "text", belongsTo("sessions"))
    .addColumn("accountId", "text", required)
    .addColumn("endpoint", "text", required)
    .addColumn("p256dh", "text", required)
    .addColumn("auth", "text", required)
    .addPrimaryKeyConstraint("pushSubscriptionsKey", ["sessionId"])
    .execute();
};
