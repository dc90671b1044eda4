import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { WebSocketServer, type WebSocket } from "ws";

const OP = { hello: 0, identify: 1, identified: 2, event: 5, response: 7 };

interface Incoming {
  op: number;
  d: { requestType: string; requestId: string };
}

const send = (socket: WebSocket, op: number, d: object) =>
  socket.send(JSON.stringify({ op, d }));

/** Enough of obs-websocket 5 to play an OBS whose disk fills up. */
export class StandInObs {
  freeMb = 5000;
  /** OBS announces that an output has stopped a moment before it reads so. */
  staleReads = 0;
  private isRecording = false;
  private readonly server = new WebSocketServer({ host: "127.0.0.1", port: 0 });

  static async start(): Promise<StandInObs> {
    const obs = new StandInObs();
    obs.server.on("connection", (socket) => obs.serve(socket));
    await once(obs.server, "listening");
    return obs;
  }

  get port(): number {
    return (this.server.address() as AddressInfo).port;
  }

  setRecording(outputActive: boolean): void {
    this.isRecording = outputActive;
    for (const socket of this.server.clients) {
      const eventData = { outputActive };
      send(socket, OP.event, { eventType: "RecordStateChanged", eventData });
    }
  }

  stop(): void {
    for (const socket of this.server.clients) socket.terminate();
    this.server.close();
  }

  private serve(socket: WebSocket): void {
    send(socket, OP.hello, { obsWebSocketVersion: "5.1.0", rpcVersion: 1 });
    socket.on("message", (text: Buffer) => {
      const { op, d } = JSON.parse(text.toString()) as Incoming;
      if (op === OP.identify) {
        send(socket, OP.identified, { negotiatedRpcVersion: 1 });
        return;
      }
      send(socket, OP.response, {
        ...d,
        requestStatus: { result: true, code: 100 },
        responseData: this.answers[d.requestType],
      });
      if (d.requestType === "GetRecordStatus") this.staleReads--;
      if (d.requestType === "StartRecord") this.setRecording(true);
    });
  }

  private get answers(): Record<string, object> {
    const sceneName = "Main";
    return {
      GetSceneList: {
        scenes: [{ sceneName }],
        currentProgramSceneName: sceneName,
      },
      GetInputList: { inputs: [] },
      GetSpecialInputs: {},
      GetRecordStatus: {
        outputActive: this.isRecording || this.staleReads > 0,
        outputDuration: 0,
      },
      GetReplayBufferStatus: { outputActive: true },
      GetStats: { availableDiskSpace: this.freeMb },
    };
  }
}
