import { z } from "zod";
import { networkList, type Network } from "../networks";

export const outboundSettings = z.object({ OUTBOUND_ALLOW: networkList });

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
