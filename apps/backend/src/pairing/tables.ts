import type { LinkTransport } from "@bandstand/protocol";
import type { Generated } from "kysely";
import {
  belongsTo,
  primaryKey,
  required,
  startsAs,
  type Migration,
} from "../db/migrate";

// Both belong to sessions, so signing a device out ends what it was trusted with.
declare module "../db/database" {
  interface Tables {
    pairings: {
      id: string;
      desktopId: string;
      phoneId: string;
      transport: Generated<LinkTransport>;
      createdAt: number;
    };
    cameraPages: { tokenHash: string; desktopId: string; createdAt: number };
  }
}

export const createPairingTables: Migration = async ({ schema }) => {
  await schema
    .createTable("pairings")
    .addColumn("id", "text", primaryKey)
    .addColumn("desktopId", "text", belongsTo("sessions"))
    .addColumn("phoneId", "text", belongsTo("sessions"))
    .addColumn("transport", "text", startsAs("wifi"))
    .addColumn("createdAt", "bigint", required)
    .addUniqueConstraint("pairingsOnce", ["desktopId", "phoneId"])
    .execute();
  await schema
    .createIndex("pairingsByPhone")
    .on("pairings")
    .column("phoneId")
    .execute();
  await schema
    .createTable("cameraPages")
    .addColumn("tokenHash", "text", primaryKey)
    .addColumn("desktopId", "text", belongsTo("sessions"))
    .addColumn("createdAt", "bigint", required)
    .addUniqueConstraint("cameraPagesOnce", ["desktopId"])
    .execute();
};
