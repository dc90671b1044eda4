import { once } from "node:events";
import { freePort } from "@bandstand/dev-host";
import { SOCKET_PATH } from "@bandstand/protocol";
import { expect, test } from "vitest";
import { WebSocket } from "ws";
import { readSettings } from "../../src";
import { insistOnEncryption } from "../../src/http/encryption";
import { startCommunity, startHost } from "../helpers";

test("a public address needs a certificate or a trusted proxy", () => {
  const start = (given) => () => insistOnEncryption(readSettings(given));
  const certificate = { TLS_CERT_FILE: "cert.pem", TLS_KEY_FILE: "key.pem" };
  for (const HOST of ["0.0.0.0", "::", "chat.example.test"]) {
    expect(start({ HOST })).toThrow("without TLS");
    expect(start({ HOST, ...certificate })).not.toThrow();
    expect(start({ HOST, TRUST_PROXY: "10.0.0.0/8" })).not.toThrow();
  }
  for (const HOST of ["", "localhost", "::1", "127.0.0.2"])
    expect(start({ HOST, PUBLIC_URL: "http://[::1]:4000" })).not.toThrow();
  expect(start({ PUBLIC_URL: "http://chat.example.test" })).toThrow("https");
  expect(start({ TLS_CERT_FILE: "cert.pem" })).toThrow("TLS_KEY_FILE");
});

test("only a trusted proxy is believed about a caller's address and protocol", async () => {
  const host = await startHost({
    settings: { TRUST_PROXY: "10.0.0.1, 127.0.0.1", RATE_LIMIT_FACTOR: "0.1" },
  });
  // Injected, so these addresses are only labels.
  async function guess(remoteAddress, forwardedFor, protocol = "https") {
    const answer = await host.app.http.inject({
      method: "POST",
      url: "/api/auth/login",
      remoteAddress,
      headers: {
        "x-forwarded-for": forwardedFor,
        "x-forwarded-proto": protocol,
      },
      body: { email: "ada@example.test", password: "a wrong guess" },
    });
    return answer.json().error.code;
  }
  const wrong = await guess("10.0.0.1", "192.0.2.1");
  expect(await guess("10.0.0.1", "192.0.2.1")).toBe("rate_limited");
  expect(await guess("10.0.0.1", "192.0.2.9, 192.0.2.1")).toBe("rate_limited");
  expect(await guess("10.0.0.1", "192.0.2.2")).toBe(wrong);
  expect(wrong).not.toBe("rate_limited");
  expect(await guess("10.0.0.1", "192.0.2.3", "http")).toBe("host_insecure");
  expect(await guess("10.0.0.2", "192.0.2.3")).toBe("host_insecure");

  const open = (protocol) =>
    new WebSocket(host.url + SOCKET_PATH, {
      headers: { "x-forwarded-proto": protocol },
    });
  await once(open("https"), "open");
  await expect(once(open("http"), "open")).rejects.toThrow("hang up");
});

test("metrics are served on their own port, and name nobody", async () => {
  const METRICS_PORT = String(await freePort());
  const { host, ada, ben, general } = await startCommunity({
    settings: { METRICS_PORT },
  });
  await ada.say(general, "hello");
  await ada.api.listMessages({ conversationId: general });
  ben.disconnect();
  const scrape = async () =>
    (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();

  await expect.poll(scrape).toContain("bandstand_sockets 1\n");
  const text = await scrape();
  expect(text).toContain("bandstand_messages_total 1\n");
  expect(text).toContain("bandstand_failing_jobs 0\n");
  expect(text).toContain('route="/api/conversations/:conversationId/messages"');
  expect(text).not.toContain(general);
  expect((await fetch(`${host.url}/metrics`)).status).toBe(404);
});
