import { endSessions } from "../accounts/sessions";
import type { Scope } from "../db/Tx";
import { listDmReports } from "../dms/reports";
import { toInstant } from "../services/clock";
import type { AdminCommand } from "./command";

/** The id of whoever has this username or email address. */
export async function userNamed({ db }: Scope, typed: string): Promise<string> {
  const name = typed.trim().replace(/^@/, "").toLowerCase();
  const user = await db
    .selectFrom("users")
    .select("id")
    .where((eb) => eb.or({ username: name, email: name }))
    .executeTakeFirst();
  if (!user) throw new Error(`Nobody has the username or email "${name}".`);
  return user.id;
}

export const suspend: AdminCommand = {
  takes: ["<user>"],
  summary: "Sign someone out everywhere, and keep them out",
  async run({ open, print }, name) {
    const app = await open();
    const userId = await userNamed(app, name);
    await app.write(async (tx) => {
      await tx.db
        .insertInto("suspensions")
        .values({ userId, createdAt: tx.now })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await endSessions(tx, userId, "all");
    });
    print(`Suspended ${name}.`);
  },
};

export const reinstate: AdminCommand = {
  takes: ["<user>"],
  summary: "End a suspension",
  async run({ open, print }, name) {
    const app = await open();
    const userId = await userNamed(app, name);
    await app.write(({ db }) =>
      db.deleteFrom("suspensions").where("userId", "=", userId).execute(),
    );
    print(`${name} can sign in.`);
  },
};

/** People wrote this, so nothing in it may steer the operator's terminal. */
function quote(text: string): string {
  return JSON.stringify(text).replace(/[\p{Cc}\p{Bidi_Control}]/gu, "\uFFFD");
}

export const dmReports: AdminCommand = {
  takes: [],
  summary: "List the direct messages that people have reported, oldest first",
  async run({ open, print }) {
    const reports = await listDmReports(await open());
    if (reports.length === 0) print("Nothing has been reported.");
    for (const { reportedAt, reporter, reason, messages } of reports) {
      print(`${toInstant(reportedAt)} from @${reporter}: ${quote(reason)}`);
      for (const { author, body } of messages)
        print(`  @${author} wrote ${quote(body)}`);
    }
  },
};
