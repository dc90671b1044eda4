import { expect, test } from "vitest";
import { ingestForm, parseIngest } from "./ingest";

test.each([
  ["rtmp://a.test/live", "k", { port: 1935, app: "live", key: "k" }],
  ["RTMPS://a.test/live/", "k", { isSecure: true, port: 443, app: "live" }],
  ["rtmp://a.test:99/live/k", "", { port: 99, app: "live", key: "k" }],
  ["rtmp://a.test/live/k", "k", { app: "live", key: "k" }],
  ["rtmp://a.test/live/room", "k", { app: "live/room", key: "k" }],
  ["rtmp://a.test/live/k?sign=a/b", "", { app: "live", key: "k?sign=a/b" }],
  ["rtmp://[2001:db8::1]", "k", { host: "[2001:db8::1]", app: "", key: "k" }],
])("%s with the key '%s' is understood", (address, key, ingest) => {
  expect(parseIngest(address, key)).toMatchObject(ingest);
});

test.each([
  [{ address: "file:///live/k" }, "ingest_address_invalid"],
  [{ address: "rtmp://a.test/live socks=b.test" }, "ingest_address_invalid"],
  [{ address: "rtmp://a.test:70000/live" }, "ingest_address_invalid"],
  [{ key: "two words" }, "stream_key_invalid"],
  [{ key: " " }, "stream_key_missing"],
  [{ watchUrl: "javascript:alert(1)" }, "watch_link_invalid"],
  [{ watchUrl: "https://a.test@b.test/" }, "watch_link_invalid"],
  [{ watchUrl: "https://a.test/hls/sesame.m3u8" }, "stream_key_exposed"],
])("%o is refused", (fault, code) => {
  const good = {
    name: "Yard",
    address: " rtmp://a.test/live ",
    key: "sesame",
    watchUrl: "",
  };
  expect(ingestForm.safeParse(good).success).toBe(true);
  expect(
    ingestForm.safeParse({ ...good, ...fault }).error.issues[0].message,
  ).toBe(code);
});
