import { expect, it } from "vitest";
import { firstAfter, layOut } from "./rows";

const at = (minute) => new Date(2027, 0, 7, 23, minute).toISOString();
const said = (seq, authorId, minute) => ({
  id: `m${seq}`,
  seq,
  authorId,
  createdAt: at(minute),
});
const outline = (run, additions = {}) =>
  layOut(run, { unsent: [], readerId: "ada", ...additions }).map(
    ({ id, startsDay, startsGroup }) =>
      [id, startsDay && "day", startsGroup && "group"]
        .filter(Boolean)
        .join(" "),
  );

it("a group ends with its author, a long pause or the day", () => {
  const messages = [
    said(1, "ada", 0),
    said(2, "ada", 10),
    said(3, "ada", 21),
    said(4, "ben", 59),
    said(5, "ben", 61),
  ];
  expect(outline({ messages })).toEqual([
    "intro",
    "m1 day group",
    "m2",
    "m3 group",
    "m4 group",
    "m5 day group",
  ]);
});

it("a notice or the unread line breaks a group", () => {
  const messages = [1, 3, 4, 5].map((seq) => said(seq, "ben", 0));
  const notices = [
    { id: "key", afterSeq: 2 },
    { id: "left", afterSeq: 5 },
  ];
  expect(
    outline({ messages, hasOlder: true }, { notices, firstUnreadId: "m5" }),
  ).toEqual(["older", "m1 group", "key", "m3 group", "m4", "m5 group", "left"]);
});

it("unsent messages come last, once each", () => {
  const messages = [said(1, "ada", 0)];
  const unsent = [
    { id: "m1", createdAt: at(0) },
    { id: "next", createdAt: at(1) },
  ];
  expect(outline({ messages }, { unsent })).toEqual([
    "intro",
    "m1 day group",
    "next",
  ]);
  expect(outline({ messages, hasNewer: true }, { unsent })).toEqual([
    "intro",
    "m1 day group",
    "newer",
    "next group",
  ]);
});

it("the first unread message is unknown while it may be on an older page", () => {
  const messages = [said(10, "ben", 0), said(12, "ben", 0)];
  expect(firstAfter({ messages, hasOlder: true }, 3)).toBeUndefined();
  expect(firstAfter({ messages, hasOlder: false }, 3).id).toBe("m10");
  expect(firstAfter({ messages, hasOlder: true }, 11).id).toBe("m12");
});
