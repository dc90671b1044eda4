import { execFile } from "node:child_process";
import { promisify } from "node:util";
import {
  freePort,
  startMailbox,
  startModel,
  startProvider,
  type ScriptedUser,
} from "@bandstand/dev-host";
import type { Page } from "@playwright/test";
import { test as base, expect, signIn } from "./fixtures";
import { Host, REPOSITORY } from "./host";
import { button } from "./shell";

/** Its host has a sign-in provider, mail and an AI service. */
export const test = base.extend({
  host: [
    async ({ hostSettings }, provide) => {
      const PORT = String(await freePort());
      const provider = await startProvider(`http://127.0.0.1:${PORT}`);
      const [mailbox, model] = await Promise.all([
        startMailbox(),
        startModel(),
      ]);
      const host = await Host.launch({
        PORT,
        ...provider.settings,
        ...mailbox.settings,
        ...model.settings,
        ...hostSettings,
      });
      await provide(Object.assign(host, { mailbox, model }));
      await host.destroy();
      await Promise.all([provider, mailbox, model].map(({ stop }) => stop()));
    },
    { scope: "worker" },
  ],
});

/** Runs an operator's command beside the running host, and gives what it prints. */
export async function admin({ env }: Host, ...words: string[]) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["apps/backend/dist/admin.js", ...words],
    {
      cwd: REPOSITORY,
      env,
    },
  );
  return stdout.trim();
}

/** The dock's avatar row, which opens the switcher. */
export const ownRow = (page: Page) =>
  page.getByRole("button", { name: "Your status and account" });

export async function startAddingAccount(page: Page) {
  await ownRow(page).click();
  await button(page, "Add account").click();
}

export async function addAccount(page: Page, { login }: ScriptedUser) {
  await startAddingAccount(page);
  await page.getByRole("link", { name: "Sign in" }).click();
  await expect(page.getByText("Welcome back")).toBeVisible();
  await signIn(page, login);
  await expect(ownRow(page)).toContainText(login.username);
}

export const accountRow = (page: Page, { login }: ScriptedUser) =>
  page
    .getByRole("group", { name: "Accounts" })
    .getByRole("button", { name: login.username });

export async function switchTo(page: Page, user: ScriptedUser) {
  await ownRow(page).click();
  await accountRow(page, user).click();
}
