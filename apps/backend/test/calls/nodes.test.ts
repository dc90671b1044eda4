import { createBackend } from "@bandstand/backend";
import { ScriptedUser } from "@bandstand/dev-host";
import { expect, onTestFinished, test } from "vitest";
import { join, partingOf, pass, startRoom } from "./helpers";

test("two nodes of one host keep one room between them", async () => {
  const room = await startRoom();
  const { host, ada, clock, roomId, occupants } = room;
  const settings = { ...host.app.settings, PORT: 0 };
  const node = await createBackend(host.services, settings);
  const url = await node.listen();
  onTestFinished(() => node.close());
  async function onSecondNode(name: string) {
    const { login, session } = await room.member(name);
    const user = new ScriptedUser(url, login, session);
    await user.connect();
    return user;
  }
  const [cleo, dev] = await Promise.all(["Cleo", "Dev"].map(onSecondNode));

  const seats = await Promise.all([ada, cleo, dev].map((u) => join(u, roomId)));
  expect(new Set(seats.map(({ call }) => call.id)).size).toBe(1);
  const signal = { kind: "redial", attempt: 1 } as const;
  await cleo.request({
    type: "call.signal",
    roomId,
    to: seats[0].seatId,
    signal,
  });
  expect(await ada.hears("call.signal")).toMatchObject({
    from: seats[1].seatId,
  });

  await pass(clock, 40_000, roomId, ada, cleo, dev);
  expect(await occupants()).toHaveLength(3);
  await ada.api.disconnectParticipant({ roomId, userId: cleo.id });
  expect(await partingOf(cleo, seats[1])).toBe("disconnected");

  // The second node stops its rounds, and says no goodbye for its sockets.
  for (const shutDown of node.app.hooks.get("shutdown")) await shutDown();
  await pass(clock, 25_000, roomId, ada);
  expect(await occupants()).toMatchObject([{ userId: ada.id }]);
});
