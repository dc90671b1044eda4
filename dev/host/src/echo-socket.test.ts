import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";
import { ManualClock, nodeTransport, startEchoSocket } from ".";
import { Line } from "../../../packages/client/src/Line";

async function openEchoLine() {
  const echo = await startEchoSocket();
  onTestFinished(echo.stop);
  const heard = [];
  const closed = [];
  const line = new Line(
    nodeTransport.openSocket(echo.url),
    new ManualClock(),
    { type: "pong" },
    (events) => heard.push(...events),
    ({ code }) => closed.push(code),
  );
  await expect.poll(() => heard.pop()).toEqual({ type: "pong" });
  return { line, heard, closed };
}

test("a client passes over events that only a newer backend knows", async () => {
  const { line, heard, closed } = await openEchoLine();
  const typing = {
    type: "typing",
    conversationId: randomUUID(),
    userId: randomUUID(),
  };

  line.send({ type: "invented.later" });
  line.send(typing);

  await expect.poll(() => heard).toEqual([typing]);
  expect(closed).toEqual([]);
});

test("a client gives up a line that carries a malformed event, failing what waited on it", async () => {
  const { line, closed } = await openEchoLine();

  await expect(line.request({ type: "message.new" })).rejects.toMatchObject({
    code: "offline",
  });
  expect(closed).toEqual(["unexpected_answer"]);
});
