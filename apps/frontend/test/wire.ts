import type { SocketLike } from "@bandstand/client";
import { nodeTransport } from "@bandstand/dev-host";

/** Decides what becomes of one frame. It may pass it on late, twice, changed or never. */
type Fault = (frame: string, pass: (frame: string) => void) => void;

const faultless: Fault = (frame, pass) => pass(frame);

/** Sits between a device and its real socket. */
export class Wire {
  inbound = faultless;
  outbound = faultless;
  readonly sent: { type: string; id?: string }[] = [];
  private socket?: SocketLike;

  readonly openSocket = (url: string): SocketLike => {
    const socket = (this.socket = nodeTransport.openSocket(url));
    return {
      close: () => socket.close(),
      send: (frame) => {
        this.sent.push(JSON.parse(frame));
        this.outbound(frame, (passed) => socket.send(passed));
      },
      addEventListener: (type, run) =>
        socket.addEventListener(type, (event) =>
          type === "message"
            ? this.inbound(String(event.data), (data) => run({ data }))
            : run(event),
        ),
    };
  };

  count(type: string): number {
    return this.sent.filter((command) => command.type === type).length;
  }

  mend(): void {
    this.inbound = this.outbound = faultless;
  }

  cut(): void {
    this.socket?.close();
  }
}
