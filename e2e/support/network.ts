import { spawnSync } from "node:child_process";

/** This machine's address inside the tests' namespace, for programs that will not use loopback. */
export const OWN_ADDRESS = "10.77.0.1";

/** Debian keeps `ip` out of an ordinary user's PATH. */
const SYSTEM_PATH = `${process.env.PATH}:/usr/sbin:/sbin`;

// With loopback alone a browser believes that it is offline, so there is also a link to nowhere.
const SET_UP = `
  ip link set lo up
  ip link add lan type veth peer name nowhere
  for end in lan nowhere; do ip link set $end addrgenmode none; ip link set $end up; done
  ip address add ${OWN_ADDRESS}/24 dev lan
  ip route add default dev lan
  exec "$@"`;

/** As root; or else as the root of a user namespace, where the system allows those. */
const WAYS_IN = [["--net"], ["--net", "--map-root-user"]];

function inNamespace(way: string[], command: string[], stdio) {
  return spawnSync("unshare", [...way, "sh", "-ec", SET_UP, "sh", ...command], {
    stdio,
    env: { ...process.env, PATH: SYSTEM_PATH, TEST_NETWORK: "own" },
  }).status;
}

/**
 * Starts this run again in a network namespace of its own, because WebRTC uses
 * every interface that it finds. Where none can be made, or with
 * `TEST_NETWORK=shared`, the run goes on as it is.
 */
export function isolateNetwork() {
  if (process.env.TEST_NETWORK) return;
  const way = WAYS_IN.find((way) => inNamespace(way, ["true"], "ignore") === 0);
  if (way) process.exit(inNamespace(way, process.argv, "inherit") ?? 1);
  process.env.TEST_NETWORK = "shared";
}

export function requireOwnNetwork() {
  if (process.env.TEST_NETWORK === "own") return;
  throw new Error(
    "These tests need unshare and ip, and the right to make a network namespace.",
  );
}
