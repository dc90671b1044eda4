import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { WebSocketServer } from "ws";

export interface EchoSocket {
  url: string;
  stop: () => void;
}

/** A socket server that sends each event straight back, framed as the backend frames its own. */
export async function startEchoSocket(): Promise<EchoSocket> {
  const server = new WebSocketServer({ host: "127.0.0.1", port: 0 });
  server.on("connection", (socket) =>
    socket.on("message", (event: Buffer) =>
      socket.send(`[${event.toString()}]`),
    ),
  );
  await once(server, "listening");
  return {
    url: `ws://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      for (const socket of server.clients) socket.terminate();
      server.close();
    },
  };
}
