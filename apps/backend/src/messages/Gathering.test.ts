import { expect, test } from "vitest";
import { toServer } from "../access";
import { Gathering } from "./Gathering";

test("only a flooded crowd rests, and those who waited go on in order", async () => {
  const gathering = new Gathering((topic) => topic === toServer("large"));
  const flood = (message) => Array(20).fill(message);
  gathering.restAfter([
    ...flood({ conversationId: "hall", serverId: "large" }),
    ...flood({ conversationId: "nook", serverId: "small" }),
    ...flood({ conversationId: "direct" }),
    { conversationId: "porch", serverId: "large" },
    { conversationId: "porch", serverId: "large" },
  ]);
  const order = [];
  const send = async (conversationId, text) => {
    await gathering.restOf(conversationId);
    order.push(text);
  };
  await Promise.all([
    send("hall", "first in the hall"),
    send("hall", "second in the hall"),
    send("nook", "in a small server"),
    send("direct", "to a friend"),
    send("porch", "next door"),
  ]);

  expect(order).toEqual([
    "in a small server",
    "to a friend",
    "next door",
    "first in the hall",
    "second in the hall",
  ]);
  expect(gathering.restOf("hall")).toBeUndefined();
});
