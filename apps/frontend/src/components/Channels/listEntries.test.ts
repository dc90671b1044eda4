import { THREAD_ACTIVE_MS } from "@bandstand/protocol";
import { expect, test } from "vitest";
import { listEntries } from "./listEntries";

const now = Date.parse("2027-03-01T12:00:00Z");
const thread = (id, channelId, ageMs) => ({
  id,
  channelId,
  lastActivityAt: new Date(now - ageMs).toISOString(),
});

function rows({ threads = [], wanting = [], ...viewpoint } = {}) {
  return listEntries(
    {
      categories: [{ id: "TRIPS" }, { id: "STAFF" }],
      channels: [
        { id: "alps", type: "text", categoryId: "TRIPS" },
        { id: "general", type: "text", categoryId: null },
        { id: "reports", type: "forum", categoryId: "TRIPS" },
      ],
      threads,
    },
    {
      now,
      collapsedIds: [],
      showsEmpty: false,
      wantsAttention: (id) => wanting.includes(id),
      ...viewpoint,
    },
  )
    .map(({ id }) => id)
    .join(" ");
}

test("only managers see a category with nothing in it", () => {
  expect(rows()).toBe("general TRIPS alps reports");
  expect(rows({ showsEmpty: true })).toBe("general TRIPS alps reports STAFF");
});

test("a collapsed category keeps what is open or unread", () => {
  expect(rows({ collapsedIds: ["TRIPS"], wanting: ["reports"] })).toBe(
    "general TRIPS reports",
  );
});

test("a text channel lists its three newest active threads, and any unread one", () => {
  const threads = [
    ...[5, 4, 3, 2, 1].map((age) => thread(`t${age}`, "general", age)),
    thread("stale", "alps", THREAD_ACTIVE_MS),
    thread("post", "reports", 1),
  ];
  expect(rows({ threads, wanting: ["t5", "post"] })).toBe(
    "general t1 t2 t3 t5 TRIPS alps reports",
  );
});
