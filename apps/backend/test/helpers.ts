import { createApi } from "@bandstand/client";
import {
  nodeTransport,
  ScriptedUser,
  startMemoryBackend,
  uniqueLogin,
  type MemoryBackendOptions,
} from "@bandstand/dev-host";
import { expect, onTestFinished } from "vitest";

export { ManualClock } from "@bandstand/dev-host";

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

/** Starts a backend for this test, and stops it afterwards. */
export async function startHost(options?: MemoryBackendOptions) {
  const backend = await startMemoryBackend(options);
  onTestFinished(backend.stop);
  const stranger = createApi(backend.url, nodeTransport);

  /** Someone signed up and connected. */
  async function person(name: string) {
    const user = await ScriptedUser.signUp(backend.url, uniqueLogin(name));
    await user.connect();
    return user;
  }

  async function anotherDevice({ login }: ScriptedUser) {
    const user = new ScriptedUser(
      backend.url,
      login,
      await stranger.login(login),
    );
    await user.connect();
    return user;
  }

  return Object.assign(backend, { stranger, person, anotherDevice });
}

/** A host with one public server, which Ada owns and Ben has joined. */
export async function startCommunity(options?: MemoryBackendOptions) {
  const host = await startHost(options);
  const [ada, ben] = await Promise.all([
    host.person("Ada"),
    host.person("Ben"),
  ]);
  const server = await ada.api.createServer({
    name: "Hiking Crew",
    isPublic: true,
  });
  const serverId = server.id;
  await ben.api.joinServer({ serverId });
  return { host, ada, ben, server, serverId, general: server.channels[0].id };
}

export function expectRefusal(call: Promise<unknown>, code: string, more = {}) {
  return expect(call).rejects.toMatchObject({ code, ...more });
}

/** Resolves once someone has heard all that was announced so far, so that silence can be asserted. */
export function caughtUp(user: ScriptedUser) {
  return user.request({ type: "ping" });
}
