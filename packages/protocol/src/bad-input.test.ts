import fc from "fast-check";
import { expect, test } from "vitest";
import {
  countCharacters,
  parseHost,
  parseInvite,
  Refusal,
  searchPhrases,
  searchTokens,
  shorten,
  tidyCode,
  tidyText,
} from ".";
import { findHandles } from "./markdown";

const PIECES = [
  ..."@#*_~|`>[]():/\\?%&=.-'\" \r\n\0",
  ...[
    "```",
    "||",
    "\ud800",
    "\udc00",
    "\u0301",
    "\u202e",
    "👨‍👩‍👧",
    "山",
    "٣",
    "ﬁ",
    "ʼ",
  ],
  ...[
    "http://",
    "https://",
    "bandstand://invite/",
    "/invite/",
    "?host=",
    "%E0",
    "localhost",
    "ada",
  ],
];
const anyText = fc.string({
  unit: fc.oneof(
    { arbitrary: fc.constantFrom(...PIECES), weight: 9 },
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
  ),
  maxLength: 12,
});

function forAnyText(check: (text: string) => void) {
  fc.assert(fc.property(anyText, check), { seed: 1, numRuns: 2000 });
}

test("a typed host becomes an origin that is encrypted or loopback, or is refused", () => {
  forAnyText((text) => {
    for (const typed of [text, `http://${text}`]) {
      let origin;
      try {
        origin = parseHost(typed);
      } catch (error) {
        expect(error).toBeInstanceOf(Refusal);
        continue;
      }
      expect(origin).toMatch(/^https:\/\/[^/@?#\s]+$|^http:\/\/localhost$/);
    }
  });
});

test("anything can be read as an invite", () => {
  forAnyText((text) => {
    for (const start of ["", "bandstand://invite/a?host=", "https://a/invite/"])
      expect(parseInvite(start + text).code).not.toMatch(/\s/);
  });
});

test("a tidied code has no spaces, dashes or other scripts' digits", () => {
  forAnyText(
    (text) => void expect(tidyCode(text)).not.toMatch(/[\s-]|(?!\d)\p{Nd}/u),
  );
});

test("tidied text can be stored, and shortened text fits", () => {
  forAnyText((text) => {
    const tidy = tidyText(text);
    expect(Buffer.from(tidy).toString()).toBe(tidy);
    expect(tidy).not.toContain("\0");
    expect(countCharacters(shorten(tidy, 3))).toBeLessThanOrEqual(3);
  });
});

test("no search token holds anything that an index would read as syntax", () => {
  forAnyText((text) => {
    for (const token of [searchTokens(text), ...searchPhrases(text)].flat())
      expect(token).toMatch(/^[^\s"'\\#@$*:\0]+$/);
  });
});

test("nothing in a code block is a mention", () => {
  const fence = "`".repeat(40);
  forAnyText((text) => {
    expect(findHandles(`@ada\n\n${text}`)).toContain("ada");
    expect(findHandles(`${fence}\n${text}\n@ada\n${fence}`)).toEqual([]);
  });
});
