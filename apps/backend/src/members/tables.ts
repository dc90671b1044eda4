import type { CreateTableBuilder } from "kysely";
import { belongsTo, required, type Migration } from "../db/migrate";

interface OfMember {
  serverId: string;
  userId: string;
}

declare module "../db/database" {
  interface Tables {
    /** Cached. Change a row only through `updateMember`. */
    members: OfMember & {
      nickname: string | null;
      /** The name that the server shows, folded. */
      sortName: string;
      timeoutUntil: number | null;
      joinedAt: number;
    };
    memberRoles: OfMember & { roleId: string };
    /** Each name that a member can be found by, folded. */
    memberNames: OfMember & { name: string };
    bans: OfMember & {
      reason: string;
      moderatorId: string | null;
      createdAt: number;
    };
  }
}

/** Gives a table `serverId` and `userId`, and makes its rows go when the member does. */
export function ofMember<Table extends string>(
  table: CreateTableBuilder<Table>,
): CreateTableBuilder<Table, keyof OfMember> {
  const columns: (keyof OfMember)[] = ["userId", "serverId"];
  return table
    .addColumn("serverId", "text", required)
    .addColumn("userId", "text", required)
    .addForeignKeyConstraint("member", columns, "members", columns, (key) =>
      key.onDelete("cascade"),
    );
}

export const createMemberTables: Migration = async ({ schema }) => {
  await schema
    .createTable("members")
    .addColumn("serverId", "text", belongsTo("servers"))
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("nickname", "text")
    .addColumn("sortName", "text", required)
    .addColumn("timeoutUntil", "bigint")
    .addColumn("joinedAt", "bigint", required)
    .addPrimaryKeyConstraint("membersKey", ["userId", "serverId"])
    .execute();
  await schema
    .createIndex("membersInOrder")
    .on("members")
    .columns(["serverId", "sortName", "userId"])
    .execute();

  await ofMember(schema.createTable("memberRoles"))
    .addColumn("roleId", "text", belongsTo("roles"))
    .addPrimaryKeyConstraint("memberRolesKey", ["serverId", "userId", "roleId"])
    .execute();
  await schema
    .createIndex("memberRolesByRole")
    .on("memberRoles")
    .columns(["roleId", "userId"])
    .execute();

  await ofMember(schema.createTable("memberNames"))
    .addColumn("name", "text", required)
    .addPrimaryKeyConstraint("memberNamesKey", ["userId", "serverId", "name"])
    .execute();
  await schema
    .createIndex("memberNamesInOrder")
    .on("memberNames")
    .columns(["serverId", "name", "userId"])
    .execute();

  await schema
    .createTable("bans")
    .addColumn("serverId", "text", belongsTo("servers"))
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("reason", "text", required)
    .addColumn("moderatorId", "text", (column) =>
      column.references("users.id").onDelete("set null"),
    )
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("bansKey", ["serverId", "userId"])
    .execute();
};
