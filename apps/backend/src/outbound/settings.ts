import ipaddr from "ipaddr.js";
import { z } from "zod";

type Network = ReturnType<typeof ipaddr.parseCIDR>;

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

export const outboundSettings = z.object({
  OUTBOUND_ALLOW: z
    .string()
    .transform((list) => list.split(",").map((entry) => entry.trim()))
    .pipe(z.array(network))
    .default([]),
});

declare module "../settings" {
  interface Settings {
    /** The private networks that an address given by a user may lead to. */
    OUTBOUND_ALLOW: Network[];
  }
}

declare module "../services" {
  interface Services {
    /** Gives a host name's IP addresses. */
    resolver: (hostname: string) => Promise<string[]>;
  }
}
