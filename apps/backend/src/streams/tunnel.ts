import { once } from "node:events";
import {
  connect,
  createServer,
  isIP,
  type AddressInfo,
  type Socket,
} from "node:net";
import { connect as connectSecurely, TLSSocket } from "node:tls";
import type { ErrorCode, Ingest } from "@bandstand/protocol";
import type { App } from "../app";
import { bareHost, pinnedLookup } from "../outbound/guard";

export interface Tunnel {
  /** On loopback, and good for one connection. */
  port: number;
  bytesSent: () => number;
  /** Why the ingest has not been reached, for as long as it has not. */
  obstacle: () => ErrorCode | undefined;
  close: () => void;
}

/**
 * ffmpeg would look the name up again, and cannot send SNI to a pinned address.
 * So it speaks plain RTMP to this, and Node makes and verifies the connection.
 */
export async function openTunnel(app: App, ingest: Ingest): Promise<Tunnel> {
  const host = bareHost(ingest.host);
  const target = {
    host,
    port: ingest.port,
    ...(await pinnedLookup(app, host)),
  };
  let obstacle: ErrorCode | undefined = "address_unreachable";
  let outer: Socket | undefined;

  const door = createServer({ noDelay: true }, (inner) => {
    door.close();
    const socket = ingest.isSecure
      ? connectSecurely({
          ...target,
          servername: isIP(host) ? undefined : host,
          rejectUnauthorized: true,
        })
      : connect(target);
    outer = socket.setNoDelay();
    socket
      .once(ingest.isSecure ? "secureConnect" : "connect", () => {
        obstacle = undefined;
        inner.pipe(socket).pipe(inner);
      })
      .on("error", () => {
        if (socket instanceof TLSSocket && Boolean(socket.authorizationError))
          obstacle = "certificate_invalid";
      })
      // ffmpeg then exits, and that is what reports the failure.
      .on("close", () => inner.destroySoon());
    inner.on("error", () => socket.destroy());
  });
  await once(door.listen(0, "127.0.0.1"), "listening");

  return {
    port: (door.address() as AddressInfo).port,
    bytesSent: () => outer?.bytesWritten ?? 0,
    obstacle: () => obstacle,
    close() {
      door.close();
      outer?.destroy();
    },
  };
}
