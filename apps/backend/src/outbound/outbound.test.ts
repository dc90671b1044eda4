import { once } from "node:events";
import { createServer } from "node:http";
import { gzipSync } from "node:zlib";
import { expect, onTestFinished, test, vi } from "vitest";
import { guardedFetch } from "./fetch";
import { allowedAddresses } from "./guard";
import { outboundSettings } from "./settings";

function appWith(
  OUTBOUND_ALLOW?: string,
  resolver = async () => ["127.0.0.1"],
) {
  return {
    settings: outboundSettings.parse({ OUTBOUND_ALLOW }),
    services: { resolver },
  };
}

async function listen(handle) {
  const heard = vi.fn(handle);
  const server = createServer(heard).listen(0, "127.0.0.1");
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, "listening");
  return { heard, at: (host) => `http://${host}:${server.address().port}` };
}

const refused = (call, code) => expect(call).rejects.toMatchObject({ code });

// These are only classified. Nothing is sent to them.
test.each([
  "127.0.0.1",
  "0.0.0.0",
  "10.1.2.3",
  "172.16.0.9",
  "192.168.1.20",
  "100.64.0.1",
  "169.254.7.7",
  "224.0.0.1",
  "::1",
  "::",
  "fe80::1",
  "fd00::1",
  "::ffff:127.0.0.1",
  "::7f00:1",
  "64:ff9b::a00:1",
  "2002:a00:1::",
])("%s is refused, written out or behind a name", async (address) => {
  const app = appWith(undefined, async () => [address]);
  await refused(allowedAddresses(app, address), "address_not_allowed");
  await refused(allowedAddresses(app, "tool.test"), "address_not_allowed");
});

test("a name passes only if all of its addresses are public or allowed", async () => {
  const check = (allow, ...addresses) =>
    allowedAddresses(
      appWith(allow, async () => addresses),
      "tool.test",
    );
  expect(await check(undefined, "11.22.33.44", "2a00::1")).toHaveLength(2);
  expect(
    await check("10.0.0.0/8, fd00::1", "10.1.2.3", "fd00::1"),
  ).toHaveLength(2);
  await refused(
    check(undefined, "11.22.33.44", "10.1.2.3"),
    "address_not_allowed",
  );
  await refused(check(undefined), "address_unreachable");
  expect(() => appWith("everything")).toThrow("10.0.0.0/8");
});

test("by default nothing reaches loopback, however it is spelt", async () => {
  const { heard, at } = await listen((_, response) => response.end());
  for (const host of ["tool.test", "127.0.0.1", "2130706433", "0x7f.1"])
    await refused(guardedFetch(appWith(), at(host)), "address_not_allowed");
  expect(heard).not.toHaveBeenCalled();
});

test("a name is looked up once, and the connection goes to that answer", async () => {
  const { at } = await listen(({ headers }, response) =>
    response.end(headers.host),
  );
  const resolver = vi.fn(async () => ["127.0.0.1"]);
  const response = await guardedFetch(
    appWith("127.0.0.1", resolver),
    at("tool.test"),
  );
  expect(await response.text()).toContain("tool.test");
  expect(resolver).toHaveBeenCalledOnce();
});

test("each redirect is checked, and credentials stay with the first origin", async () => {
  const { at } = await listen(({ url, headers }, response) => {
    const location = {
      "/same": "/echo",
      "/other": `${at("other.test")}/echo`,
      "/inside": at("127.0.0.2"),
      "/loop": "/loop",
      "/data": "data:,x",
    }[url];
    if (location) response.writeHead(302, { location });
    response.end(headers["private-token"]);
  });
  const get = async (path) => {
    const headers = { "private-token": "secret" };
    return (
      await guardedFetch(appWith("127.0.0.1"), at("tool.test") + path, {
        headers,
      })
    ).text();
  };
  expect([await get("/same"), await get("/other")]).toEqual(["secret", ""]);
  await refused(get("/inside"), "address_not_allowed");
  await refused(get("/data"), "address_not_allowed");
  await refused(get("/loop"), "address_unreachable");
});

test("an answer is bounded in time and in unpacked size", async () => {
  const { at } = await listen(({ url }, response) => {
    if (url === "/slow") response.write("never ends");
    else if (url === "/unchanged") response.writeHead(304).end();
    else
      response
        .setHeader("content-encoding", "gzip")
        .end(gzipSync(Buffer.alloc(100_000)));
  });
  const get = (path, limits) =>
    guardedFetch(appWith("127.0.0.1"), at("tool.test") + path, limits);
  await refused(get("/slow", { timeoutMs: 50 }), "address_unreachable");
  await refused(get("/big", { maxBytes: 10_000 }), "answer_too_large");
  expect((await get("/unchanged", {})).status).toBe(304);
});
