import { expect } from "@playwright/test";
import { Program } from "./Program";

/** A screen for programs that need one. Xvfb picks a free display, and prints its number. */
export async function startDisplay() {
  const xvfb = new Program(
    "Xvfb",
    "-displayfd 1 -screen 0 1280x800x24 -nolisten tcp".split(" "),
  );
  const number = () => /^\d+$/m.exec(xvfb.log)?.[0];
  await expect.poll(number).toBeDefined();
  return { DISPLAY: `:${number()}`, stop: () => xvfb.stop("SIGTERM") };
}
