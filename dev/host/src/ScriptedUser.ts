import { randomBytes } from "node:crypto";
import {
  Connection,
  createApi,
  EventHub,
  newId,
  systemClock,
  Tokens,
  type Api,
  type HttpTransport,
  type SocketTransport,
} from "@bandstand/client";
import type {
  Command,
  EventOf,
  EventType,
  Message,
  ServerEvent,
  Session,
  Status,
} from "@bandstand/protocol";
import { WebSocket } from "ws";

const EVENT_WITHIN_MS = 15_000;

export const nodeTransport: HttpTransport & SocketTransport = {
  fetch,
  clock: systemClock,
  openSocket: (url) => new WebSocket(url),
};

export interface Login {
  email: string;
  password: string;
  username: string;
  displayName: string;
}

/** A login that no other test or demo account has. */
export function uniqueLogin(displayName: string): Login {
  const stem = displayName.toLowerCase().replace(/\W/g, "");
  const username = `${stem}_${randomBytes(3).toString("hex")}`;
  const password = randomBytes(9).toString("base64url");
  return { email: `${username}@example.test`, password, username, displayName };
}

type SendExtras = Partial<Extract<Command, { type: "message.send" }>>;

/** Someone whom a script plays through the real API, for the demo and for tests. */
export class ScriptedUser {
  readonly api: Api;
  readonly tokens: Tokens;
  readonly connection: Connection;
  readonly hub = new EventHub();
  /** Everything heard since `connect`. */
  events: ServerEvent[] = [];
  status: Status = "online";

  constructor(
    readonly host: string,
    readonly login: Login,
    public session: Session,
  ) {
    this.tokens = new Tokens({
      load: () => Promise.resolve(this.session),
      save: (pair) => Promise.resolve(void Object.assign(this.session, pair)),
      refresh: (refreshToken) => this.api.refresh({ refreshToken }),
      exclusively: (work) => work(),
      onEnded: () => this.disconnect(),
    });
    const { authorize } = this.tokens;
    this.api = createApi(host, nodeTransport, authorize);
    this.connection = new Connection(host, nodeTransport, {
      authorize,
      status: () => this.status,
      onEvents: (events) => {
        this.events.push(...events);
        this.hub.emit(events);
      },
      // A script says when to come back, and must not outlive its backend.
      onLost: () => this.disconnect(),
    });
  }

  /** Takes both steps of sign-up. */
  static async signUp(host: string, login: Login): Promise<ScriptedUser> {
    const { email, password, username, displayName } = login;
    const session = await createApi(host, nodeTransport).register({
      email,
      password,
    });
    const user = new ScriptedUser(host, login, session);
    await user.api.updateAccount({ username, displayName, locale: "en" });
    return user;
  }

  get id(): string {
    return this.session.userId;
  }

  /** Opens a new socket, and gives its snapshot. */
  connect(): Promise<EventOf<"ready">> {
    this.disconnect();
    this.events = [];
    this.connection.wake();
    return this.hears("ready");
  }

  disconnect(): void {
    this.connection.stop();
  }

  heard<T extends EventType>(type: T): EventOf<T>[] {
    return this.events.filter(
      (event): event is EventOf<T> => event.type === type,
    );
  }

  /** The latest matching event so far, or else the next. */
  async hears<T extends EventType>(
    type: T,
    matches: (event: EventOf<T>) => boolean = () => true,
  ): Promise<EventOf<T>> {
    return (
      this.heard(type).findLast(matches) ??
      new Promise((resolve, reject) => {
        const cancel = systemClock.after(EVENT_WITHIN_MS, () =>
          reject(new Error(`${this.login.displayName} heard no ${type}`)),
        );
        const stop = this.hub.on(type, (event) => {
          if (!matches(event)) return;
          cancel();
          stop();
          resolve(event);
        });
      })
    );
  }

  request(command: Command): Promise<void> {
    return this.connection.request(command);
  }

  async say(
    conversationId: string,
    body: string,
    { id = newId(randomBytes), ...extras }: SendExtras = {},
  ): Promise<Message> {
    const type = "message.send";
    await this.request({ type, id, conversationId, body, ...extras });
    const echo = await this.hears("message.new", (e) => e.message.id === id);
    return echo.message;
  }
}
