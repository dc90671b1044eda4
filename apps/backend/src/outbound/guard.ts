import { isIP, type LookupFunction } from "node:net";
import ipaddr from "ipaddr.js";
import type { App } from "../app";
import { refuse } from "../failures";
import { isWithin } from "../networks";

/** Outside this, an IPv6 address is local, or wraps an IPv4 address that may be. */
const GLOBAL_IPV6 = ipaddr.parseCIDR("2000::/3");

function isAllowed({ settings }: App, text: string): boolean {
  const address = ipaddr.process(text);
  const isPublic =
    address.range() === "unicast" &&
    (address.kind() === "ipv4" || isWithin([GLOBAL_IPV6], text));
  return isPublic || isWithin(settings.OUTBOUND_ALLOW, text);
}

/** An address writes an IPv6 host in brackets. */
export function bareHost(hostname: string): string {
  return hostname.replace(/^\[|\]$/g, "");
}

/**
 * The IP addresses of a host that a user named, if all of them may be reached.
 * Connect to these and never to the name, whose next answer may differ.
 */
export async function allowedAddresses(
  app: App,
  hostname: string,
  field?: string,
): Promise<[string, ...string[]]> {
  const bare = bareHost(hostname);
  const unreachable = (): never => refuse("address_unreachable", field);
  const [first = unreachable(), ...rest] = isIP(bare)
    ? [bare]
    : await app.services.resolver(bare).catch(unreachable);
  return [first, ...rest].every((address) => isAllowed(app, address))
    ? [first, ...rest]
    : refuse("address_not_allowed", field);
}

/** Socket options that lead to a host's allowed addresses, and nowhere else. */
export async function pinnedLookup(
  app: App,
  hostname: string,
): Promise<{ autoSelectFamily: true; lookup: LookupFunction }> {
  const found = (await allowedAddresses(app, hostname)).map((address) => ({
    address,
    family: isIP(address),
  }));
  return {
    autoSelectFamily: true,
    lookup: (_hostname, _options, answer) =>
      void setImmediate(() => answer(null, found)),
  };
}
