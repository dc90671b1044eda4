import type { AdminCommand } from "../admin/command";
import { backup } from "./backup";
import { check } from "./check";
import { moveToPostgres } from "./move";
import { markRestored, restore } from "./restore";

export const UPKEEP_COMMANDS: [string, AdminCommand][] = [
  ["backup", backup],
  ["restore", restore],
  ["mark-restored", markRestored],
  ["check", check],
  ["move-to-postgres", moveToPostgres],
];
