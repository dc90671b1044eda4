import { once } from "node:events";
import { descriptionSchema, Refusal } from "@bandstand/protocol";
import { WebSocket } from "ws";
import { z } from "zod";

const ANSWER_WITHIN_MS = 8000;
/** Janus ends a session that is quiet for a minute. */
const KEEP_ALIVE_EVERY_MS = 20_000;

const streamSchema = z.object({
  mid: z.string(),
  feed_id: z.string().optional(),
  feed_mid: z.string().optional(),
});

const messageSchema = z.object({
  janus: z.string(),
  transaction: z.string().optional(),
  sender: z.number().optional(),
  data: z.object({ id: z.number() }).optional(),
  error: z.object({ code: z.number(), reason: z.string() }).optional(),
  jsep: descriptionSchema.optional(),
  plugindata: z
    .object({
      data: z.object({
        error_code: z.number().optional(),
        error: z.string().optional(),
        private_id: z.number().optional(),
        streams: z.array(streamSchema).optional(),
      }),
    })
    .optional(),
});
export type JanusMessage = z.infer<typeof messageSchema>;

export class JanusError extends Error {
  constructor(
    readonly code: number,
    reason = "",
  ) {
    super(`Janus refused with ${code}: ${reason}`);
  }
}

function errorIn({ error, plugindata }: JanusMessage): JanusError | undefined {
  const code = error?.code ?? plugindata?.data.error_code;
  const reason = error?.reason ?? plugindata?.data.error;
  return code === undefined ? undefined : new JanusError(code, reason);
}

/** One attachment to the videoroom plugin, which carries at most one peer connection. */
export interface Handle {
  ask: (body: object, jsep?: object) => Promise<JanusMessage>;
  detach: () => Promise<unknown>;
}

/** One WebSocket and session with Janus. When it closes, Janus drops all that was made over it. */
export class Line {
  private sessionId: number | undefined;
  private lastTransaction = 0;
  private readonly waiting = new Map<
    string | undefined,
    (outcome: JanusMessage | Error) => void
  >();
  private readonly listeners = new Map<
    number | undefined,
    (message: JanusMessage) => void
  >();

  private constructor(
    private readonly socket: WebSocket,
    private readonly secret: string | undefined,
  ) {}

  static async open(
    url: string,
    secret: string | undefined,
    onClose: (cause?: unknown) => void,
  ): Promise<Line> {
    const socket = new WebSocket(url, "janus-protocol", {
      handshakeTimeout: ANSWER_WITHIN_MS,
    });
    const line = new Line(socket, secret);
    let cause: unknown;
    const fail = (error: unknown): void => {
      cause ??= error;
      socket.terminate();
    };
    const keepAlive = setInterval(() => {
      line.request({ janus: "keepalive" }).catch(fail);
    }, KEEP_ALIVE_EVERY_MS).unref();

    socket.on("error", fail);
    socket.on("message", (data: Buffer) => {
      try {
        line.receive(messageSchema.parse(JSON.parse(data.toString())));
      } catch (error) {
        fail(error);
      }
    });
    socket.on("close", () => {
      clearInterval(keepAlive);
      for (const settle of line.waiting.values())
        settle(new Refusal("voice_unavailable"));
      onClose(cause);
    });
    try {
      await once(socket, "open");
      line.sessionId = (await line.request({ janus: "create" })).data?.id;
    } catch (error) {
      fail(error);
      throw new Refusal("voice_unavailable");
    }
    return line;
  }

  /** `listen` hears all that concerns the handle, answers included. */
  async attach(listen?: (message: JanusMessage) => void): Promise<Handle> {
    const plugin = "janus.plugin.videoroom";
    const id = (await this.request({ janus: "attach", plugin })).data?.id;
    if (listen) this.listeners.set(id, listen);
    return {
      ask: (body, jsep) =>
        this.request({ janus: "message", handle_id: id, body, jsep }),
      detach: async () => {
        this.listeners.delete(id);
        if (this.isOpen) await this.request({ janus: "detach", handle_id: id });
      },
    };
  }

  close(): void {
    this.socket.terminate();
  }

  private get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  private request(
    fields: { janus: string } & Record<string, unknown>,
  ): Promise<JanusMessage> {
    return new Promise((resolve, reject) => {
      if (!this.isOpen) throw new Refusal("voice_unavailable");
      const transaction = String(++this.lastTransaction);
      const settle = (outcome: JanusMessage | Error): void => {
        // The plugin's answer follows the core's receipt.
        const isReceipt = "janus" in outcome && outcome.janus === "ack";
        if (isReceipt && fields.janus === "message") return;
        clearTimeout(deadline);
        this.waiting.delete(transaction);
        if (outcome instanceof Error) reject(outcome);
        else resolve(outcome);
      };
      const deadline = setTimeout(
        () => settle(new Refusal("voice_unavailable")),
        ANSWER_WITHIN_MS,
      );
      this.waiting.set(transaction, settle);
      const pass = { session_id: this.sessionId, apisecret: this.secret };
      this.socket.send(JSON.stringify({ ...fields, ...pass, transaction }));
    });
  }

  private receive(message: JanusMessage): void {
    if (message.sender) this.listeners.get(message.sender)?.(message);
    this.waiting.get(message.transaction)?.(errorIn(message) ?? message);
  }
}
