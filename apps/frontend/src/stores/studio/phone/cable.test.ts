import { expect, test } from "vitest";
import { findCable, mayTell, mayTry, withoutCandidates } from "./cable";

const at = (address: string, cost = 10) => ({
  candidate: `candidate:1 1 udp 2122 ${address} 5000 typ host generation 0 network-cost ${cost}`,
});
const [phoneWifi, desktopWifi] = [at("192.168.1.20"), at("192.168.1.30")];

test.each([
  ["an older Android", at("192.168.42.129"), "192.168.42.7"],
  ["an iPhone", at("172.20.10.1"), "172.20.10.2"],
  ["an Android with a random subnet", at("192.168.187.4", 50), "192.168.187.9"],
])("finds the cable of %s", (_, tether, address) => {
  expect(findCable([phoneWifi, tether], [desktopWifi, at(address)])).toBe(
    address,
  );
});

test.each([
  ["only Wi-Fi is shared", [phoneWifi, at("192.168.42.129")], [desktopWifi]],
  ["the desktop hides its addresses", [at("192.168.42.129")], [at("a1.local")]],
  ["only loopback is shared", [at("127.0.0.1", 50)], [at("127.0.0.1")]],
  [
    "two links could be it",
    [at("10.0.1.2", 50), at("10.0.2.2", 50)],
    [at("10.0.1.1"), at("10.0.2.1")],
  ],
])("names no cable when %s", (_, phone, desktop) => {
  expect(findCable(phone, desktop)).toBeUndefined();
});

test("a pin leaves no way round the cable", () => {
  const pin = { address: "192.168.42.7", isMutual: false };
  const [ours, theirs] = [at("192.168.42.129"), at(pin.address)];
  const told = (how) => [phoneWifi, ours].filter((each) => mayTell(how, each));
  expect([desktopWifi, theirs].filter((each) => mayTry(pin, each))).toEqual([
    theirs,
  ]);
  expect(told(pin)).toEqual([]);
  expect(told({ ...pin, isMutual: true })).toEqual([ours]);
  expect(told(undefined)).toEqual([phoneWifi, ours]);
  const sdp = `v=0\r\na=${desktopWifi.candidate}\r\na=mid:0\r\n`;
  expect(withoutCandidates(sdp)).toBe("v=0\r\na=mid:0\r\n");
});
