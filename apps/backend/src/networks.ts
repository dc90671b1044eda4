import ipaddr from "ipaddr.js";
import { z } from "zod";

export type Network = ReturnType<typeof ipaddr.parseCIDR>;

const network = z
  .union(
    [
      z.ipv4().transform((address) => `${address}/32`),
      z.ipv6().transform((address) => `${address}/128`),
      z.cidrv4(),
      z.cidrv6(),
    ],
    "Write each like 192.168.1.20 or 10.0.0.0/8",
  )
  .transform((cidr) => ipaddr.parseCIDR(cidr));

/** A setting that lists addresses and networks, with commas. */
export const networkList = z
  .string()
  .transform((list) => list.split(",").map((entry) => entry.trim()))
  .pipe(z.array(network))
  .default([]);

export function isWithin(networks: readonly Network[], text: string): boolean {
  if (!ipaddr.isValid(text)) return false;
  const address = ipaddr.process(text);
  return networks.some(
    (range) => range[0].kind() === address.kind() && address.match(range),
  );
}
