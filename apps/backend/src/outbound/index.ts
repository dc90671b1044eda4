import { lookup } from "node:dns/promises";
import type { Feature } from "../app";
import { outboundSettings } from "./settings";

export const outbound: Feature = {
  settings: outboundSettings,
  services: {
    resolver: () => async (hostname) =>
      (await lookup(hostname, { all: true })).map(({ address }) => address),
  },
  register({ log, settings: { OUTBOUND_ALLOW } }) {
    if (OUTBOUND_ALLOW.length === 0) return;
    const networks = OUTBOUND_ALLOW.map((network) => network.join("/"));
    log.info({ networks }, "Users may reach these private networks");
  },
};
