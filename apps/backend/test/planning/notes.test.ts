import { expect, test } from "vitest";
import { expectRefusal, startCommunity } from "../helpers";

test("the last save wins once its editor knows of the one before, and both are kept", async () => {
  const { ada, ben, serverId } = await startCommunity();
  expect(await ben.api.getNote({ serverId })).toMatchObject({
    version: 0,
    body: "",
  });
  await ada.api.saveNote({ serverId, body: "Bring boots", knownVersion: 0 });
  expect(await ben.hears("note.update")).toMatchObject({
    version: 1,
    updatedBy: ada.id,
  });

  const his = { serverId, body: "Bring a map" };
  await expectRefusal(
    ben.api.saveNote({ ...his, knownVersion: 0 }),
    "note_changed",
  );
  const saved = await ben.api.saveNote({ ...his, knownVersion: 1 });
  expect(saved).toMatchObject({ version: 2, updatedBy: ben.id });
  expect(await ben.api.saveNote({ ...his, knownVersion: 1 })).toEqual(saved);
  expect(await ada.api.getNote({ serverId })).toEqual(saved);
  expect((await ben.api.getNote({ serverId, version: 1 })).body).toBe(
    "Bring boots",
  );
  await expectRefusal(ben.api.getNote({ serverId, version: 3 }), "not_found");
});

test("the history pages through every version", async () => {
  const { ada, serverId } = await startCommunity();
  for (let count = 1; count <= 55; count++)
    await ada.api.saveNote({ serverId, body: `Draft ${count}` });
  const first = await ada.api.listNoteVersions({ serverId });
  const second = await ada.api.listNoteVersions({
    serverId,
    cursor: first.nextCursor,
  });
  expect(
    [...first.versions, ...second.versions].map(({ version }) => version),
  ).toEqual(Array.from({ length: 55 }, (_, index) => 55 - index));
  expect(second).toMatchObject({ nextCursor: null, users: [{ id: ada.id }] });
});

test("a note holds 100,000 characters and no more", async () => {
  const { ada, serverId } = await startCommunity();
  const body = "🥾".repeat(100_000);
  await ada.api.saveNote({ serverId, body });
  await expectRefusal(
    ada.api.saveNote({ serverId, body: `${body}!` }),
    "note_length",
  );
  expect((await ada.api.getNote({ serverId })).body).toBe(body);
});
