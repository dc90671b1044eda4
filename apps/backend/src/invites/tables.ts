import { belongsTo, primaryKey, required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    invites: {
      code: string;
      serverId: string;
      creatorId: string;
      uses: number;
      maxUses: number | null;
      expiresAt: number | null;
      createdAt: number;
    };
  }
}

export const createInviteTables: Migration = async ({ schema }) => {
  await schema
    .createTable("invites")
    .addColumn("code", "text", primaryKey)
    .addColumn("serverId", "text", belongsTo("servers"))
    .addColumn("creatorId", "text", belongsTo("users"))
    .addColumn("uses", "integer", required)
    .addColumn("maxUses", "integer")
    .addColumn("expiresAt", "bigint")
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema
    .createIndex("invitesByServer")
    .on("invites")
    .columns(["serverId", "createdAt"])
    .execute();
};
