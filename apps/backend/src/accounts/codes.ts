import { randomInt } from "node:crypto";
import { tidyCode } from "@bandstand/protocol";
import type { Tables } from "../db/database";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { hashToken } from "../Secrets";

type Purpose = Tables["codes"]["purpose"];

/** With no two that look alike. Twenty of them are 98 bits. */
const LETTERS = "ABCDEFGHJKMNPQRSTVWXYZ23456789";
const GROUPS = 4;
const LETTERS_PER_GROUP = 5;

function newGroup(): string {
  const letter = () => LETTERS[randomInt(LETTERS.length)];
  return Array.from({ length: LETTERS_PER_GROUP }, letter).join("");
}

export async function issueCode(
  { db }: Tx,
  purpose: Purpose,
  days = 0,
): Promise<string> {
  const code = Array.from({ length: GROUPS }, newGroup).join("-");
  await db
    .insertInto("codes")
    .values({ hash: hashToken(tidyCode(code)), purpose, days })
    .execute();
  return code;
}

/** Uses up a tidied code, or refuses the `field` that it was typed in. */
export async function spendCode(
  { db, now }: Tx,
  purpose: Purpose,
  code: string,
  field: string,
): Promise<{ days: number }> {
  const named = { hash: hashToken(code), purpose };
  const spent = await db
    .updateTable("codes")
    .set({ usedAt: now })
    .where((eb) => eb.and(named))
    .where("usedAt", "is", null)
    .returning("days")
    .executeTakeFirst();
  if (spent) return spent;
  const known = await db
    .selectFrom("codes")
    .select("hash")
    .where((eb) => eb.and(named))
    .executeTakeFirst();
  return refuse(known ? "code_used" : "code_unknown", field);
}
