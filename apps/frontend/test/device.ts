import { randomBytes } from "node:crypto";
import { nodeTransport, type ScriptedUser } from "@bandstand/dev-host";
import { Mutex } from "async-mutex";
import sodium from "libsodium-wrappers";
import { when } from "mobx";
import { expect, onTestFinished } from "vitest";
import { FakePushGateway } from "../../../dev/app/FakePushGateway";
import type { ConversationRef } from "../src/stores/conversations/Conversation";
import { Device } from "../src/stores/Device";
import type { Profile } from "../src/stores/Profile";
import type { Services } from "../src/stores/services";
import { quietCalls } from "./calls";
import { memoryFiles } from "./files";

function memoryStore() {
  const values = new Map<string, string>();
  return {
    values,
    get: async (key) => values.get(key),
    set: async (key, value) => void values.set(key, value),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
    keys: async (prefix) =>
      [...values.keys()].filter((key) => key.startsWith(prefix)),
  };
}

function toggle(value: boolean) {
  const listeners = new Set<(value: boolean) => void>();
  return {
    get value() {
      return value;
    },
    set(next: boolean) {
      value = next;
      listeners.forEach((listener) => listener(next));
    },
    watch(listener) {
      listeners.add(listener);
      listener(value);
      return () => listeners.delete(listener);
    },
  };
}

/** A phone in Node: storage that outlives the app, and a network that can be switched off. */
export class TestDevice {
  readonly storage = memoryStore();
  readonly secrets = memoryStore();
  readonly preferences = memoryStore();
  readonly files = memoryFiles();
  readonly calls = quietCalls();
  readonly push = new FakePushGateway();
  readonly network = toggle(true);
  readonly foreground = toggle(true);
  /** What the user would be shown as a failure. A test that expects one takes it out. */
  readonly errors: unknown[] = [];
  app!: Device;
  private readonly running: Device[] = [];
  private locks = new Map<string, Mutex>();

  constructor(private readonly overrides: Partial<Services> = {}) {
    onTestFinished(() => {
      this.quit();
      expect(this.errors).toEqual([]);
    });
  }

  get profile(): Profile {
    if (!this.app.active) throw new Error("Nobody is signed in");
    return this.app.active;
  }

  /** Starts the app. Called again without `quit`, it opens a second tab. */
  async launch(): Promise<Device> {
    const { locks } = this;
    const { fetch } = { ...nodeTransport, ...this.overrides };
    this.app = new Device({
      ...nodeTransport,
      storage: this.storage,
      secrets: this.secrets,
      preferences: this.preferences,
      files: this.files,
      calls: this.calls,
      push: this.push,
      watchNetwork: this.network.watch,
      watchForeground: this.foreground.watch,
      withLock(name, work) {
        if (!locks.has(name)) locks.set(name, new Mutex());
        return locks.get(name).runExclusive(work);
      },
      randomBytes,
      loadSodium: () => sodium.ready.then(() => sodium),
      loadMarkdown: () => import("@bandstand/protocol/markdown"),
      reportError: (error) => this.errors.push(error),
      deviceName: "Test device",
      host: { initial: undefined, isFixed: false, allowsPlainHttp: false },
      ...this.overrides,
      fetch: (url, init) =>
        this.network.value
          ? fetch(url, init)
          : Promise.reject(new TypeError("No network")),
    });
    this.running.push(this.app);
    await this.app.start();
    return this.app;
  }

  quit(): void {
    for (const app of this.running.splice(0)) app.stop();
    this.locks = new Map();
  }

  async signIn({ host, login }: ScriptedUser): Promise<Profile> {
    if (this.running.length === 0) await this.launch();
    const session = await this.app.apiFor(host).login(login);
    return connected(await this.app.adopt(host, session));
  }
}

export async function connected(profile: Profile): Promise<Profile> {
  await when(() => profile.link.state === "ready");
  return profile;
}

/** Puts a conversation on screen, and waits for its first page. */
export async function show(profile: Profile, ref: ConversationRef) {
  profile.conversations.show(ref);
  const conversation = profile.conversations.get(ref);
  await when(() => conversation.isLoaded);
  const bodies = () =>
    conversation.history.messages.map(({ shown }) => shown.body);
  return Object.assign(conversation, { bodies });
}
