import type { ScriptedUser } from "@bandstand/dev-host";
import { startCommunity } from "../../backend/test/helpers";
import type { Services } from "../src/stores/services";
import { show, TestDevice } from "./device";
import { Wire } from "./wire";

/** Ben has #general open in the app; Ada, the owner, is played by a script. */
export async function startChat(
  services: Partial<Services> = {},
  options = {},
) {
  const community = await startCommunity(options);
  const wire = new Wire();
  const device = new TestDevice({ openSocket: wire.openSocket, ...services });
  const profile = await device.signIn(community.ben);
  const ref = { id: community.general, serverId: community.serverId };
  return {
    ...community,
    wire,
    device,
    profile,
    ref,
    view: await show(profile, ref),
  };
}

export async function storedBodies(
  { api }: ScriptedUser,
  conversationId: string,
) {
  const { messages } = await api.listMessages({ conversationId });
  return messages.map(({ body }) => body);
}

export async function sayMany(
  user: ScriptedUser,
  conversationId: string,
  count: number,
) {
  const bodies = Array.from({ length: count }, (_, index) => `m${index}`);
  await Promise.all(bodies.map((body) => user.say(conversationId, body)));
  return bodies;
}
