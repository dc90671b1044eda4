import type { MemoryBackend, ScriptedUser } from "@bandstand/dev-host";
import type { Plan } from "@bandstand/protocol";
import { asFile, PDF } from "./samples";

export function upload(
  { api }: ScriptedUser,
  bytes: Uint8Array = PDF,
  name = "plan.pdf",
  input = {},
) {
  return api.uploadFile(input, asFile(bytes, name));
}

export function fetchAs(
  { host, session }: ScriptedUser,
  path: string,
  headers = {},
) {
  return fetch(host + path, {
    headers: { authorization: `Bearer ${session.accessToken}`, ...headers },
  });
}

export async function bytesOf(user: ScriptedUser, path: string) {
  return Buffer.from(await (await fetchAs(user, path)).arrayBuffer());
}

export function setPlan(
  { app }: MemoryBackend,
  { id }: ScriptedUser,
  plan: Plan,
) {
  return app.write(({ db }) =>
    db.updateTable("users").set({ plan }).where("id", "=", id).execute(),
  );
}

/** Leaves a user only so much room, by making one small file count as a large one. */
export async function leaveRoom(
  { app }: MemoryBackend,
  user: ScriptedUser,
  roomBytes: number,
) {
  const { usedBytes, quotaBytes } = await user.api.getStorage();
  const { id } = await upload(user);
  const bytes = quotaBytes - usedBytes - roomBytes;
  await app.write(({ db }) =>
    db.updateTable("files").set({ bytes }).where("id", "=", id).execute(),
  );
}

export function storedBlobs({ services }: MemoryBackend): Buffer[] {
  return [...services.files.contents.values()];
}
