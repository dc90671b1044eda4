import { describe, expect, it } from "vitest";
import {
  displayName,
  email,
  emoji,
  inviteAppLink,
  inviteLink,
  messageBody,
  parseHost,
  parseInvite,
  parseOrRefuse,
  shorten,
  tidyCode,
  username,
} from ".";

const FAMILY = "👨‍👩‍👧‍👦";
const refusal = (code) => expect.objectContaining({ code });

describe("a message's length", () => {
  it("counts an emoji as one character", () => {
    const full = "a".repeat(3999) + FAMILY;
    expect(parseOrRefuse(messageBody, full)).toBe(full);
    expect(() => parseOrRefuse(messageBody, `a${full}`)).toThrow(
      refusal("message_too_long"),
    );
  });

  it("is bounded in bytes too", () => {
    const tower = `a${"\u0301".repeat(70_000)}`;
    expect(() => parseOrRefuse(messageBody, tower)).toThrow(
      refusal("message_too_large"),
    );
  });

  it("is shortened without splitting an emoji", () => {
    expect(shorten(`ab${FAMILY}cdef`, 4)).toBe(`ab${FAMILY}…`);
  });
});

it.each([
  [email, "  Ada@Example.TEST ", "ada@example.test"],
  [username, " @Ada_L ", "ada_l"],
  [displayName, " Ada \n Lovelace ", "Ada Lovelace"],
  [messageBody, "one\r\ntwo\rthree\n", "one\ntwo\nthree"],
  [messageBody, "a\ud83db", "a\uFFFDb"],
  [emoji, "👍\uFE0F", "👍"],
  [emoji, "👍🏽", "👍🏽"],
  [emoji, "\u2764", "\u2764\uFE0F"],
  [emoji, "\u270C\uFE0F🏽", "\u270C🏽"],
  [emoji, "1\u20E3", "1\uFE0F\u20E3"],
])("tidies what people type (%#)", (schema, typed, expected) => {
  expect(parseOrRefuse(schema, typed)).toBe(expected);
});

it.each([
  [email, "ada", "email_invalid"],
  [username, "ab", "username_length"],
  [username, "ada l", "username_characters"],
  [displayName, "   ", "display_name_length"],
  [emoji, "ok", "emoji_invalid"],
  [emoji, "👍👍", "emoji_invalid"],
])("names the fault in bad input (%#)", (schema, typed, code) => {
  expect(() => parseOrRefuse(schema, typed)).toThrow(refusal(code));
});

it("reads a code with spaces, dashes and any script's digits", () => {
  expect(tidyCode(" ١٢٣–４５６ ७-Ab")).toBe("1234567ab");
});

describe("a host", () => {
  it.each([
    ["Chat.Example.test/", "https://chat.example.test"],
    [" https://chat.example.test:443 ", "https://chat.example.test"],
    ["localhost:3000", "http://localhost:3000"],
  ])("typed as %j is %s", (typed, origin) => {
    expect(parseHost(typed)).toBe(origin);
  });

  it("is refused over plain http, unless that was allowed", () => {
    const plain = "http://chat.example.test";
    expect(() => parseHost(plain)).toThrow(refusal("host_insecure"));
    expect(parseHost(plain, true)).toBe(plain);
  });
});

describe("an invite", () => {
  const host = "https://chat.example.test:8443";

  it.each([
    inviteLink(host, "abc234"),
    inviteAppLink(host, "abc234"),
    `Join us: <${inviteLink(host, "ABC234")}/?from=mail>`,
  ])("is read from %s", (link) => {
    expect(parseInvite(link)).toEqual({ code: "abc234", host });
  });

  it("is read from a bare code", () => {
    expect(parseInvite(" ABC-234 ")).toEqual({ code: "abc234" });
  });
});
