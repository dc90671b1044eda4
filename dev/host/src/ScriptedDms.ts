import { newId, systemClock } from "@bandstand/client";
import {
  Encryption,
  type MessageContent,
  type Opened,
  type Surroundings,
} from "@bandstand/client/encryption";
import type { Message } from "@bandstand/protocol";
import sodium from "libsodium-wrappers";
import type { ScriptedUser } from "./ScriptedUser";

export async function befriend(
  one: ScriptedUser,
  other: ScriptedUser,
): Promise<void> {
  await one.api.requestFriend({ username: other.login.username });
  await other.api.acceptFriend({ userId: one.id });
}

function inMemory(user: ScriptedUser): Surroundings {
  const stored = new Map<string, unknown>();
  let secret: string | undefined;
  return {
    userId: user.id,
    api: user.api,
    request: (command) => user.request(command),
    clock: systemClock,
    records: (name, schema) => ({
      get: (key) =>
        Promise.resolve(schema.optional().parse(stored.get(`${name}/${key}`))),
      put: (key, value) =>
        Promise.resolve(void stored.set(`${name}/${key}`, value)),
    }),
    secret: {
      get: () => Promise.resolve(secret),
      set: (value) => Promise.resolve(void (secret = value)),
    },
    exclusively: (work) => work(),
    inBackground: (work) => void work,
  };
}

/** A scripted user's device, with the same encryption as the app. To send, it must be connected. */
export class ScriptedDms extends Encryption {
  private constructor(
    readonly user: ScriptedUser,
    overrides: Partial<Surroundings>,
  ) {
    super(sodium, { ...inMemory(user), ...overrides });
  }

  /** An account's first device makes its identity. A later one starts unlinked. */
  static async start(
    user: ScriptedUser,
    overrides: Partial<Surroundings> = {},
  ): Promise<ScriptedDms> {
    await sodium.ready;
    const device = new ScriptedDms(user, overrides);
    await device.catchUp();
    return device;
  }

  get id(): string {
    return this.user.id;
  }

  async catchUp(): Promise<void> {
    await this.own.sync();
    if (this.own.status === "linked") await this.own.claimSession();
  }

  /** Links another of this user's devices, as scanning its QR code does. */
  async link(other: ScriptedDms): Promise<void> {
    const offer = await other.linking.offer();
    await this.linking.approveScanned(offer.qrText);
    await offer.confirm();
    await other.catchUp();
  }

  async saveRecoveryKey(key = this.own.proposeRecoveryKey()): Promise<string> {
    await this.own.setRecoveryKey(key);
    return key;
  }

  async say(
    conversationId: string,
    body: string,
    extras: Partial<MessageContent> = {},
  ): Promise<Message> {
    const messageId = newId(this.crypto.random);
    const content = { body, attachments: [], ...extras };
    await this.writer.send(conversationId, messageId, content);
    return this.user.api.getMessage({ messageId });
  }

  async open(message: Message): Promise<Opened> {
    await this.reader.prepare(message.conversationId, [message]);
    return this.reader.open(message);
  }

  /** The newest page's bodies, with the reason in place of any that does not open. */
  async read(conversationId: string): Promise<string[]> {
    const { messages } = await this.user.api.listMessages({ conversationId });
    await this.reader.prepare(conversationId, messages);
    return messages
      .map((message) => this.reader.open(message))
      .map(({ content, unreadable }) => content?.body ?? `(${unreadable})`);
  }
}
