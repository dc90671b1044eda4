import { freePort, type ScriptedUser } from "@bandstand/dev-host";
import { onTestFinished } from "vitest";
import { TIME_TO_READ_MS } from "../../src/push/MessagePushes";

/** Stops a stand-in when the test ends. */
export async function forThisTest<T extends { stop: () => Promise<unknown> }>(
  starting: Promise<T>,
) {
  const standIn = await starting;
  onTestFinished(async () => void (await standIn.stop()));
  return standIn;
}

/** For a host that must know its own address before it starts. */
export async function publicAddress() {
  const port = await freePort();
  return { port, PUBLIC_URL: `http://127.0.0.1:${port}` };
}

export const pushesOf = (user: ScriptedUser) =>
  user.heard("push").map(({ push }) => push.body);

/** All that a reader is notified of, which is known once a last mention has come through. */
export async function settledPushes(
  { host, ada, general },
  reader: ScriptedUser,
) {
  const { id } = await ada.say(
    general,
    `@${reader.login.username} that is all`,
  );
  host.services.clock.advance?.(TIME_TO_READ_MS);
  await reader.hears("push", ({ push }) => push.place?.messageId === id);
  await reader.request({ type: "ping" });
  return pushesOf(reader).filter((body) => !body.endsWith("that is all"));
}
