import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import type { Host } from "../support/host";

/** The backend serves only loopback in the clear, so a test's other machine reaches it through this. */
export async function tunnelTo(host: Host, ownAddress: string) {
  const server = createServer((outer) => {
    const inner = connect(Number(host.env.PORT), "127.0.0.1");
    pipeline(outer, inner, outer, () => inner.destroy());
  });
  await once(server.listen(0, ownAddress).unref(), "listening");
  return {
    origin: `http://${ownAddress}:${server.address().port}`,
    close: () => void server.close(),
  };
}
