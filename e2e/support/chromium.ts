import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Keeps the browser itself from contacting anything. */
export const QUIET_FLAGS = [
  "--disable-quic",
  "--disable-background-networking",
];

export function findProgram(...names: string[]): string {
  const found = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find(existsSync);
  if (!found)
    throw new Error(`These tests need ${names.join(" or ")} on PATH.`);
  return found;
}

/** For what the headless shell lacks, such as windows and notifications. */
export function findWholeChromium(): string {
  return process.env.CHROMIUM ?? findProgram(...NAMES);
}

/** Prefers the headless shell, which opens a page for half the CPU time. */
export function findChromium(): string {
  return (
    process.env.CHROMIUM ?? findProgram("chromium-headless-shell", ...NAMES)
  );
}
