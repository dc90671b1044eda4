import { expect, test } from "vitest";
import { toServer } from "../access";
import { Gathering } from "./Gathering";

test("only a crowded channel rests, and those who waited go on in order", async () => {
  const gathering = new Gathering((topic) => topic === toServer("large"));
  gathering.restAfter([
    { conversationId: "hall", serverId: "large" },
    { conversationId: "nook", serverId: "small" },
    { conversationId: "direct" },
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
