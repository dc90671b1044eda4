import { once } from "node:events";
import { createServer, type AddressInfo, type Socket } from "node:net";

/** The other end of `fake-ffmpeg.js`. It turns a key down by repeating it, as careless ingests do. */
export class FakeIngest {
  address = "";
  readonly refusedKeys = new Set<string>();
  /** The open connections, each with the key that it gave. */
  readonly publishers = new Map<Socket, string>();
  private readonly server = createServer((socket) => {
    socket
      .on("error", () => socket.destroy())
      .on("close", () => this.publishers.delete(socket))
      .once("data", (greeting) => {
        const key = greeting.toString();
        if (this.refusedKeys.has(key)) {
          socket.end(`No such stream: ${key}`);
        } else {
          this.publishers.set(socket, key);
          socket.write("ok");
        }
      });
  }).unref();

  static async start(): Promise<FakeIngest> {
    const ingest = new FakeIngest();
    await once(ingest.server.listen(0, "127.0.0.1"), "listening");
    const { port } = ingest.server.address() as AddressInfo;
    ingest.address = `rtmp://127.0.0.1:${port}/live`;
    return ingest;
  }

  get keys(): string[] {
    return [...this.publishers.values()].sort();
  }

  socketOf(key: string): Socket | undefined {
    return [...this.publishers].find(([, given]) => given === key)?.[0];
  }
}
