import { spawn } from "node:child_process";
import { once } from "node:events";
import { freePort } from "@bandstand/dev-host";
import { expect, test } from "@playwright/test";
import { signIn } from "../support/fixtures";
import { REPOSITORY } from "../support/host";

const GREETING = /running at (\S+)[^]*?(\S+@demo\.test) +(\S+)\n/;

test("npm run dev prints an address where a test login opens the demo", async ({
  page,
}, info) => {
  const dev = spawn("npm", ["run", "dev"], {
    cwd: REPOSITORY,
    detached: true,
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      PORT: String(await freePort()),
      DATA_DIR: info.outputPath("data"),
    },
  });
  const exited = once(dev, "exit");

  try {
    let output = "";
    const [, address, email, password] = await new Promise(
      (resolve, reject) => {
        dev.stdout.on("data", (text) => {
          const greeting = GREETING.exec((output += text));
          if (greeting) resolve(greeting);
        });
        exited.then(() => reject(new Error(`npm run dev stopped:\n${output}`)));
      },
    );

    await page.goto(address, { timeout: 120_000 });
    await signIn(page, { email, password });
    await page.getByLabel("Ridge Walkers (demo)").first().click();
    await expect(page.getByText("Nobody gets left behind")).toBeVisible();
  } finally {
    if (dev.exitCode === null) process.kill(-dev.pid, "SIGINT");
    await exited;
  }
});
