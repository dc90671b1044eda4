import { issueCode } from "../accounts/codes";
import { issueResetLink } from "../accounts/credentials";
import { loadAccount } from "../accounts/users";
import type { Tx } from "../db/Tx";
import type { AdminCommand, Terminal } from "./command";
import { userNamed } from "./people";

const MAX_CODES = 1000;
const MAX_DAYS = 3660;

function wholeNumber(name: string, typed: string, max: number): number {
  const value = Number(typed);
  if (Number.isInteger(value) && value >= 1 && value <= max) return value;
  throw new Error(`Give ${name} as a whole number from 1 to ${max}.`);
}

async function printCodes(
  { open, print }: Terminal,
  count: string,
  issue: (tx: Tx) => Promise<string>,
): Promise<void> {
  const length = wholeNumber("the count", count, MAX_CODES);
  const app = await open();
  const codes = await Promise.all(
    Array.from({ length }, () => app.write(issue)),
  );
  for (const code of codes) print(code);
}

export const planCodes: AdminCommand = {
  takes: ["<days>", "[count]"],
  summary: "Print codes that each give the paid plan for so many days",
  run(terminal, typedDays, count = "1") {
    const days = wholeNumber("the days", typedDays, MAX_DAYS);
    return printCodes(terminal, count, (tx) => issueCode(tx, "plan", days));
  },
};

export const signUpCodes: AdminCommand = {
  takes: ["[count]"],
  summary: "Print codes that each let one person into an invite-only host",
  run: (terminal, count = "1") =>
    printCodes(terminal, count, (tx) => issueCode(tx, "signUp")),
};

export const resetLink: AdminCommand = {
  takes: ["<user>"],
  summary:
    "Print a link with which someone sets a new password, within an hour",
  async run({ open, print, settings }, name) {
    const app = await open();
    const { id, email } = await loadAccount(app, await userNamed(app, name));
    if (!email) throw new Error(`${name} signs in through the provider.`);
    const { PUBLIC_URL = `http://localhost:${settings.PORT}` } = settings;
    print(PUBLIC_URL + (await app.write((tx) => issueResetLink(tx, id))));
  },
};
