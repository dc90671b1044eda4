import { once } from "node:events";
import {
  connect,
  createServer,
  type AddressInfo,
  type Server,
  type Socket,
} from "node:net";

/** Stands in front of a host and keeps every byte that passes, as its operator could. */
export class Tap {
  private readonly streams: Buffer[][] = [];
  private readonly sockets: Socket[] = [];
  private readonly server: Server;

  private constructor({ hostname, port }: URL) {
    this.server = createServer((near) => {
      const far = connect(Number(port), hostname);
      this.relay(near, far);
      this.relay(far, near);
    });
  }

  static async before(hostUrl: string): Promise<Tap> {
    const tap = new Tap(new URL(hostUrl));
    await once(tap.server.listen(0, "127.0.0.1"), "listening");
    return tap;
  }

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  get bytes(): Buffer {
    return Buffer.concat(this.streams.flat());
  }

  count(text: string): number {
    return this.bytes.toString("latin1").split(text).length - 1;
  }

  close(): void {
    for (const socket of this.sockets) socket.destroy();
    this.server.close();
  }

  private relay(from: Socket, to: Socket): void {
    const chunks: Buffer[] = [];
    this.streams.push(chunks);
    this.sockets.push(from);
    from.on("data", (chunk) => chunks.push(chunk));
    from.on("error", () => to.destroy());
    from.pipe(to);
  }
}
