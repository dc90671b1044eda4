import type { Plan } from "@bandstand/protocol";
import type { Generated } from "kysely";
import {
  belongsTo,
  primaryKey,
  required,
  startsAs,
  type Migration,
} from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    users: {
      id: string;
      email: string | null;
      passwordHash: string | null;
      /** Null until sign-up ends. */
      username: string | null;
      displayName: Generated<string>;
      avatarUrl: string | null;
      bio: Generated<string>;
      locale: Generated<string>;
      theme: string | null;
      textPercent: Generated<number>;
      plan: Generated<Plan>;
      identityPublicKey: string | null;
      createdAt: number;
    };
    /** One for each signed-in device; its id is the protocol's `deviceId`. */
    sessions: {
      id: string;
      userId: string;
      deviceName: string;
      accessHash: string;
      accessExpiresAt: number;
      refreshHash: string;
      /** The refresh token before this one, until the new tokens are used. */
      previousHash: string | null;
      /** With the previous refresh token, gives the current tokens again. */
      salt: string;
      lastUsedAt: number;
      createdAt: number;
    };
  }
}

export const createAccountTables: Migration = async ({ schema }) => {
  await schema
    .createTable("users")
    .addColumn("id", "text", primaryKey)
    .addColumn("email", "text", (column) => column.unique())
    .addColumn("passwordHash", "text")
    .addColumn("username", "text", (column) => column.unique())
    .addColumn("displayName", "text", startsAs(""))
    .addColumn("avatarUrl", "text")
    .addColumn("bio", "text", startsAs(""))
    .addColumn("locale", "text", startsAs("en"))
    .addColumn("theme", "text")
    .addColumn("textPercent", "integer", startsAs(100))
    .addColumn("plan", "text", startsAs("free"))
    .addColumn("identityPublicKey", "text")
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema
    .createIndex("usersByAvatar")
    .on("users")
    .column("avatarUrl")
    .execute();

  await schema
    .createTable("sessions")
    .addColumn("id", "text", primaryKey)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("deviceName", "text", required)
    .addColumn("accessHash", "text", (column) => column.notNull().unique())
    .addColumn("accessExpiresAt", "bigint", required)
    .addColumn("refreshHash", "text", (column) => column.notNull().unique())
    .addColumn("previousHash", "text", (column) => column.unique())
    .addColumn("salt", "text", required)
    .addColumn("lastUsedAt", "bigint", required)
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema
    .createIndex("sessionsByUser")
    .on("sessions")
    .column("userId")
    .execute();
};
