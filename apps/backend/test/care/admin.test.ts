import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { openSqlite } from "../../src";
import { expectRefusal, startHost } from "../helpers";
import { admin as adminIn, makeFolder } from "../upkeep/disk-host";

/** A running host, and an operator who shares only its database file. */
async function startOperatedHost() {
  const dataDir = await makeFolder();
  const database = openSqlite(join(dataDir, "bandstand.db"));
  const host = await startHost({ services: { database } });
  return { host, admin: (...words) => adminIn(dataDir, ...words) };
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

test("a command given the wrong data folder says so, and starts no host there", async () => {
  const elsewhere = await makeFolder();
  await expect(adminIn(elsewhere, "plan-codes", "30")).rejects.toThrow(
    `There is no database at ${elsewhere}`,
  );
  expect(await readdir(elsewhere)).toEqual([]);
});
