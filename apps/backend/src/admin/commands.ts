import { UPKEEP_COMMANDS } from "../upkeep/commands";
import type { AdminCommand, Terminal } from "./command";
import { planCodes, resetLink, signUpCodes } from "./issuing";
import { dmReports, reinstate, suspend } from "./people";

const COMMANDS = new Map<string, AdminCommand>([
  ["suspend", suspend],
  ["reinstate", reinstate],
  ["dm-reports", dmReports],
  ["reset-link", resetLink],
  ["sign-up-codes", signUpCodes],
  ["plan-codes", planCodes],
  ...UPKEEP_COMMANDS,
]);

function help(): string {
  const lines = [...COMMANDS].map(
    ([name, { takes, summary }]) =>
      `  ${[name, ...takes].join(" ")}\n      ${summary}`,
  );
  return ["Usage: npm run admin -- <command>", "", ...lines].join("\n");
}

export async function runCommand(
  terminal: Terminal,
  [name = "help", ...words]: string[],
): Promise<void> {
  if (["help", "--help"].includes(name)) {
    terminal.print(help());
    return;
  }
  const command = COMMANDS.get(name);
  if (!command) throw new Error(`There is no command "${name}".\n${help()}`);

  const { takes, run } = command;
  const required = takes.filter((word) => word.startsWith("<"));
  if (words.length < required.length || words.length > takes.length) {
    throw new Error(`Usage: npm run admin -- ${[name, ...takes].join(" ")}`);
  }
  await run(terminal, ...words);
}
