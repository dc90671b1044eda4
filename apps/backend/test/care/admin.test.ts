import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { openSqlite, readSettings } from "../../src";
import { runAdmin } from "../../src/admin/run";
import { expectRefusal, startHost } from "../helpers";

/** A running host, and an operator who shares only its database file. */
async function startOperatedHost() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "bandstand-"));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  const database = openSqlite(join(DATA_DIR, "bandstand.db"));
  const host = await startHost({ services: { database } });

  async function admin(...words: string[]) {
    const lines: string[] = [];
    const settings = readSettings({ DATA_DIR, LOG_LEVEL: "warn" });
    await runAdmin(words, { settings, print: (line) => lines.push(line) });
    return lines.join("\n");
  }
  return { host, admin };
}

test("a suspension closes the sockets of a running backend, until it is lifted", async () => {
  const { host, admin } = await startOperatedHost();
  const ada = await host.person("Ada");

  await admin("suspend", `@${ada.login.username.toUpperCase()}`);
  await expect
    .poll(() => ada.request({ type: "ping" }).catch(() => "closed"), {
      timeout: 15_000,
    })
    .toBe("closed");
  await expectRefusal(host.stranger.login(ada.login), "account_suspended");

  await admin("reinstate", ada.login.email);
  expect((await host.stranger.login(ada.login)).userId).toBe(ada.id);
});

test("a mistyped command says what to type", async () => {
  const { admin } = await startOperatedHost();
  expect(await admin()).toContain("suspend <user>");
  await expect(admin("suspnd")).rejects.toThrow("There is no command");
  await expect(admin("suspend")).rejects.toThrow("suspend <user>");
  await expect(admin("suspend", "nobody")).rejects.toThrow("Nobody has");
});
