import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

export interface Listening {
  url: string;
  stop: () => Promise<unknown>;
}

export async function listenOnLoopback(
  server: Server,
  port = 0,
): Promise<Listening> {
  await once(server.listen(port, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.close().closeAllConnections();
      return once(server, "close");
    },
  };
}
