import { describe, expect, it } from "vitest";
import { findHandles, markdown, roleHandle } from "./markdown";

const tokensOf = (text) =>
  markdown.parse(text, {}).flatMap((block) => block.children ?? []);
const linksIn = (text) =>
  tokensOf(text)
    .filter((token) => token.type === "link_open")
    .map((token) => token.attrGet("href"));
const outline = (text) =>
  tokensOf(text)
    .filter((token) => token.type !== "text" || token.content)
    .map((token) => token.content || token.type);

it("keeps the line under a quote out of it", () => {
  const lines = markdown
    .parse("> Saturday?\n> Or Sunday?\nSunday", {})
    .filter(({ type }) => type === "inline")
    .map(({ content, level }) => [content, level]);
  expect(lines).toEqual([
    ["Saturday?\nOr Sunday?", 2],
    ["Sunday", 1],
  ]);
});

describe("mentions", () => {
  it.each([
    ["hi @Ada, and @trail_boss.", ["ada", "trail_boss"]],
    ["@ada.b @ada.b", ["ada.b"]],
    ["こんにちは@adaさん", ["ada"]],
    ["**@everyone** ||@ada||", ["everyone", "ada"]],
    ["write to ada@example.test", []],
    ["https://example.test/@ada", []],
    ["`@everyone`\n```\n@everyone\n```", []],
    [String.raw`\@everyone`, []],
  ])("in %j are %j", (body, handles) => {
    expect(findHandles(body)).toEqual(handles);
  });

  it.each([
    "Trail Leads",
    "Modérateurs",
    "Гиды и друзья",
    "管理员",
    "🔥 Mods!",
  ])("find the role %s by its handle", (name) => {
    expect(findHandles(`ask @${roleHandle(name)} today`)).toEqual([
      roleHandle(name),
    ]);
  });
});

describe("links", () => {
  it("keep underscores and brackets that belong to the address", () => {
    const url = "https://example.test/a_-_b_c_(d)";
    expect(linksIn(url)).toEqual([url]);
    expect(outline(url)).toEqual(["link_open", url, "link_close"]);
  });

  it("leave out the bracket and full stop of the sentence", () => {
    expect(linksIn("(see https://example.test/x).")).toEqual([
      "https://example.test/x",
    ]);
  });

  it.each([
    "javascript:alert(1)",
    "file:///etc/hosts",
    "data:text/html,x",
    "/x",
  ])("are never made for %s", (url) => {
    expect(linksIn(`[tap](${url}) <${url}>`)).toEqual([]);
  });
});

describe("spoilers", () => {
  it.each([
    [
      "it was ||him|| ok",
      ["it was ", "spoiler_open", "him", "spoiler_close", " ok"],
    ],
    ["||`a || b`||", ["spoiler_open", "a || b", "spoiler_close"]],
    ["a || b", ["a || b"]],
    [
      "||https://example.test/x||",
      [
        "spoiler_open",
        "link_open",
        "https://example.test/x",
        "link_close",
        "spoiler_close",
      ],
    ],
  ])("in %j", (text, expected) => {
    expect(outline(text)).toEqual(expected);
  });
});

it("keeps HTML as text", () => {
  const html = "<img src=x onerror=alert(1)> &amp;";
  expect(outline(html)).toEqual([html]);
});
