import {
  befriend,
  ScriptedDms,
  type MemoryBackendOptions,
} from "@bandstand/dev-host";
import { startHost } from "../helpers";

/** A host where Ada and Ben are friends, each with one linked device, and have a conversation. */
export async function startFriends(options?: MemoryBackendOptions) {
  const host = await startHost(options);
  const person = async (name: string) =>
    ScriptedDms.start(await host.person(name));
  const [ada, ben] = await Promise.all([person("Ada"), person("Ben")]);
  await befriend(ada.user, ben.user);

  async function friendOfAda(name: string) {
    const friend = await person(name);
    await befriend(ada.user, friend.user);
    return friend;
  }
  /** Signed in, and not yet linked. */
  const newDevice = async ({ user }: ScriptedDms) =>
    ScriptedDms.start(await host.anotherDevice(user));

  const pair = await ada.groups.pairWith(ben.id);
  return { host, ada, ben, pair, person, friendOfAda, newDevice };
}
