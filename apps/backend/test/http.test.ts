import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { MIB, ROUTES } from "@bandstand/protocol";
import { expect, onTestFinished, test } from "vitest";
import { createBackend, readSettings } from "../src";
import { ManualClock, startCommunity, startHost } from "./helpers";

test("requests that cannot be read are refused in the usual shape", async () => {
  const host = await startHost();
  async function refusalOf(path, body?, type = "application/json") {
    const init = body && {
      method: "POST",
      body,
      headers: { "content-type": type },
    };
    const response = await fetch(`${host.url}/api${path}`, init);
    return [response.status, (await response.json()).error.code];
  }
  for (const body of ["{", "[]", "7", '{"__proto__":{}}']) {
    expect(await refusalOf("/auth/login", body)).toEqual([
      400,
      "invalid_request",
    ]);
  }
  expect(await refusalOf("/auth/login", "<a/>", "text/xml")).toEqual([
    400,
    "invalid_request",
  ]);
  expect(await refusalOf("/invites/%E0%A4%A")).toEqual([
    400,
    "invalid_request",
  ]);
  expect(await refusalOf("/users/me")).toEqual([401, "unauthorized"]);
  expect(await refusalOf("/nothing")).toEqual([404, "not_found"]);
  expect(await refusalOf("/auth/login", " ".repeat(MIB + 1))).toEqual([
    413,
    "request_too_large",
  ]);
});

test("the OpenAPI document describes every route", async () => {
  const host = await startHost();
  const { paths } = await (await fetch(`${host.url}/api/openapi.json`)).json();
  const names = Object.values(paths)
    .flatMap(Object.values)
    .map(({ operationId }) => operationId);
  expect(names.sort()).toEqual(Object.keys(ROUTES).sort());
  expect(paths["/messages/{messageId}/pin"].put).toMatchObject({
    parameters: [{ name: "messageId", in: "path", required: true }],
    requestBody: {
      content: { "application/json": { schema: { required: ["pinned"] } } },
    },
    responses: { 204: {} },
  });
});

test("the PC app is served on any page's address, with its hashed files cached and compressed", async () => {
  const webDir = await mkdtemp(join(tmpdir(), "bandstand-web-"));
  onTestFinished(() => rm(webDir, { recursive: true }));
  const script = `entry-${"a".repeat(32)}.js`;
  await writeFile(join(webDir, "index.html"), "<p>app");
  await writeFile(join(webDir, script), "plain");
  await writeFile(join(webDir, `${script}.gz`), gzipSync("packed"));
  const { url } = await startHost({ webDir });

  for (const path of ["/", "/invite/abc?x=1.2"]) {
    const page = await fetch(url + path);
    expect([page.status, await page.text()]).toEqual([200, "<p>app"]);
    expect(page.headers.get("cache-control")).toBe("no-cache");
    expect(page.headers.get("content-security-policy")).toContain(
      "script-src 'self' 'wasm-unsafe-eval';",
    );
  }
  const asset = await fetch(`${url}/${script}`);
  expect(await asset.text()).toBe("packed");
  expect(asset.headers.get("cache-control")).toContain("immutable");
  expect((await fetch(`${url}/gone.js`)).status).toBe(404);
  expect((await fetch(`${url}/api/gone`)).status).toBe(404);
});

test("the log holds no secret, code, query or message", async () => {
  let log = "";
  const logStream = { write: (line) => (log += line) };
  const { host, ada, general, serverId } = await startCommunity({ logStream });
  const { code } = await ada.api.createInvite({ serverId });
  await host.stranger.previewInvite({ code });
  await fetch(`${host.url}/invite/${code}`);
  await ada.say(general, "blue heron");
  await ada.api.searchMessages({ serverId, q: "heron" });

  expect(log).toContain("/api/invites/:code");
  const { accessToken, refreshToken } = ada.session;
  for (const secret of [
    code,
    "heron",
    ada.login.email,
    ada.login.password,
    accessToken,
    refreshToken,
  ]) {
    expect(log).not.toContain(secret);
  }
});

test("settings default to loopback, and every wrong one is named", () => {
  expect(readSettings({ PORT: "" })).toMatchObject({
    HOST: "127.0.0.1",
    PORT: 4000,
  });
  expect(() => readSettings({ PORT: "many", RATE_LIMIT_FACTOR: "0" })).toThrow(
    /PORT[^]*RATE_LIMIT_FACTOR/,
  );
});

test("an empty JSON body and blank query fields count as left out", async () => {
  const { host, ben, general, serverId } = await startCommunity();
  const headers = {
    authorization: `Bearer ${ben.session.accessToken}`,
    "content-type": "application/json",
  };
  const statusOf = async (method, path) =>
    (await fetch(`${host.url}/api${path}`, { method, headers })).status;
  expect(
    await statusOf("GET", `/conversations/${general}/messages?before=&limit=`),
  ).toBe(200);
  expect(await statusOf("POST", `/servers/${serverId}/leave`)).toBe(204);
});

test("the backend does not start while a declared route has no handler", async () => {
  const { services, app } = await startHost({ clock: new ManualClock() });
  ROUTES.forgotten = ROUTES.health;
  onTestFinished(() => void delete ROUTES.forgotten);
  await expect(createBackend(services, app.settings)).rejects.toThrow(
    "no handler: forgotten",
  );
});
