import { MIB, Refusal } from "@bandstand/protocol";
import { WebSocket } from "ws";
import { z } from "zod";
import type { App } from "../../app";
import type { ChatListener, ChatNews } from "./platform";

const WELCOME_WITHIN_MS = 15_000;
const KEEPALIVE_GRACE_MS = 5000;

const removal = (id: string): ChatNews => ({ lines: [], removed: [id] });

/** The subscriptions that make up a chat, and what the event of each means. */
export const CHAT_EVENTS: Record<string, z.ZodType<ChatNews>> = {
  "channel.chat.message": z
    .object({
      message_id: z.string(),
      chatter_user_id: z.string(),
      chatter_user_name: z.string(),
      message: z.object({ text: z.string() }),
    })
    .transform((event) => ({
      lines: [
        {
          id: event.message_id,
          platform: "twitch" as const,
          authorId: event.chatter_user_id,
          author: event.chatter_user_name,
          text: event.message.text,
        },
      ],
      removed: [],
    })),
  "channel.chat.message_delete": z
    .object({ message_id: z.string() })
    .transform((event) => removal(event.message_id)),
  "channel.chat.clear_user_messages": z
    .object({ target_user_id: z.string() })
    .transform((event) => removal(event.target_user_id)),
};

const frameSchema = z.object({
  metadata: z.object({
    message_type: z.string(),
    subscription_type: z.string().default(""),
  }),
  payload: z.object({
    session: z
      .object({
        id: z.string(),
        keepalive_timeout_seconds: z.number().nullish(),
        reconnect_url: z.string().nullish(),
      })
      .optional(),
    event: z.unknown().optional(),
  }),
});

interface Options {
  subscribe: (sessionId: string) => Promise<unknown>;
  listener: ChatListener;
  signal: AbortSignal;
}

/**
 * One EventSub session, followed from socket to socket when Twitch asks.
 * Losing a session that worked is no failure: the caller starts another.
 */
export async function readTwitchChat(
  { services, clock }: App,
  { subscribe, listener, signal }: Options,
): Promise<void> {
  const sockets: WebSocket[] = [];
  let silenceMs = WELCOME_WITHIN_MS;
  let isSubscribed = false;
  let cancelWatch: (() => void) | undefined;
  let finish: (failure?: unknown) => void;
  const finished = new Promise((resolve) => (finish = resolve));
  const leave = (): void => finish();
  const lose = (): void =>
    finish(isSubscribed ? undefined : new Refusal("linked_service_failed"));

  function expectMore(): void {
    cancelWatch?.();
    cancelWatch = clock.after(silenceMs, lose);
  }

  async function read(text: string): Promise<void> {
    const { metadata, payload } = frameSchema.parse(JSON.parse(text));
    const { session, event } = payload;
    if (session?.keepalive_timeout_seconds)
      silenceMs = session.keepalive_timeout_seconds * 1000 + KEEPALIVE_GRACE_MS;
    expectMore();

    if (metadata.message_type === "notification") {
      const news = CHAT_EVENTS[metadata.subscription_type]?.parse(event);
      if (news) listener(news);
    } else if (metadata.message_type === "revocation") {
      finish(new Refusal("platform_chat_closed"));
    } else if (session?.reconnect_url) {
      // The old socket carries on until the new one is welcomed, and the subscriptions move over.
      open(session.reconnect_url);
    } else if (session) {
      for (const old of sockets.splice(0, sockets.length - 1)) old.close();
      if (!isSubscribed) await subscribe(session.id);
      isSubscribed = true;
      listener({ lines: [], removed: [] });
    }
  }

  function open(url: string): void {
    const socket = new WebSocket(url, { maxPayload: MIB });
    const onGone = (): void => {
      if (socket === sockets.at(-1)) lose();
    };
    sockets.push(socket);
    socket
      .on("message", (data: Buffer) => void read(data.toString()).catch(finish))
      .on("error", onGone)
      .on("close", onGone);
  }

  signal.addEventListener("abort", leave);
  open(services.platformAddresses.twitch.events);
  expectMore();
  const failure = await finished;
  signal.removeEventListener("abort", leave);
  cancelWatch?.();
  for (const socket of sockets) socket.terminate();
  if (failure instanceof Error) throw failure;
}
