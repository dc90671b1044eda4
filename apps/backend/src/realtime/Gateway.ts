import type { Duplex } from "node:stream";
import { LIMITS, SOCKET_PATH } from "@bandstand/protocol";
import { WebSocketServer } from "ws";
import type { Authenticate } from "../access/sessions";
import type { App } from "../app";
import { codeOf, refuse, type Explain } from "../failures";
import { Client, type Switchboard } from "./Client";
import type { Commands } from "./Commands";
import type { Hub } from "./Hub";
import { Turnstile } from "./Turnstile";
import { TRY_AGAIN_LATER, Wire } from "./Wire";

/** Accepts sockets, connects them to the bus, and drops the dead ones. */
export class Gateway {
  private readonly clients = new Set<Client>();
  private readonly board: Switchboard;
  private readonly server = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: LIMITS.frameBytes,
    WebSocket: Wire,
  });
  private heartbeat: NodeJS.Timeout | undefined;
  private leaveBus: (() => void) | undefined;

  constructor(
    app: App,
    hub: Hub,
    commands: Commands,
    authenticate: Authenticate,
    explain: Explain,
  ) {
    this.board = {
      app,
      hub,
      turnstile: new Turnstile(),
      commands,
      authenticate,
      explain,
    };
    commands.add("ping", ({ peer }) => peer.send({ type: "pong" }));
    // A socket signs in once, with its first frame.
    commands.add("auth", () => refuse("invalid_request"));
  }

  start(): void {
    const { app, hub } = this.board;
    // Whoever may have missed something connects again, and so catches up.
    this.leaveBus = app.services.bus.listen(hub.receive, () => {
      for (const { wire } of this.clients) wire.close(TRY_AGAIN_LATER);
    });
    app.http.server.on("upgrade", (request, stream, head) => {
      this.server.handleUpgrade(request, stream, head, (wire) =>
        this.accept(wire, stream),
      );
    });
    // Not on the handed-in clock: a pong takes real time, whatever that clock says.
    this.heartbeat = setInterval(() => {
      for (const client of this.clients) client.wire.beat();
    }, app.settings.HEARTBEAT_MS).unref();
  }

  async close(): Promise<void> {
    const closed = new Promise((resolve) => this.server.close(resolve));
    await Promise.all([...this.clients].map((client) => client.drain()));
    await closed;
    clearInterval(this.heartbeat);
    this.leaveBus?.();
  }

  private accept(wire: Wire, stream: Duplex): void {
    const { app } = this.board;
    wire.stream = stream;
    const client = new Client(wire, stream, this.board);
    this.clients.add(client);
    wire.on("message", (data: Buffer) => client.receive(data));
    wire.on("pong", () => wire.noteLife());
    wire.on("error", (error) =>
      app.log.debug({ code: codeOf(error) }, "A socket broke"),
    );
    wire.on("close", (code) => {
      this.clients.delete(client);
      app.background(client.cleanUp(code));
    });
  }
}
