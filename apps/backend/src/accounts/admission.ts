import { z } from "zod";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { checkStillWorks } from "../invites/invites";
import { spendCode } from "./codes";

export const admissionSettings = z.object({
  SIGN_UP: z.enum(["open", "invite"]).default("open"),
});

declare module "../settings" {
  interface Settings {
    SIGN_UP: "open" | "invite";
  }
}

/** Lets a new account into an invite-only host, by a server's invite or the operator's code. */
export async function admit(
  tx: Tx,
  userId: string,
  code: string | undefined,
): Promise<void> {
  if (!code) refuse("invite_needed", "invite");
  const invite = await tx.db
    .selectFrom("invites")
    .selectAll()
    .where("code", "=", code)
    .executeTakeFirst();
  if (!invite) {
    await spendCode(tx, "signUp", code, "invite");
    return;
  }

  // An invite is only used up by joining, which a new account need never do.
  const { admitted } = await tx.db
    .selectFrom("admissions")
    .select(({ fn }) => fn.countAll().as("admitted"))
    .where("invite", "=", code)
    .executeTakeFirstOrThrow();
  checkStillWorks(tx, {
    ...invite,
    uses: Math.max(invite.uses, Number(admitted)),
  });
  await tx.db
    .insertInto("admissions")
    .values({ userId, invite: code })
    .execute();
}
