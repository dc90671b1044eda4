import { diffLines } from "diff";

const GIVE_UP_AFTER_MS = 200;
const CONTEXT_LINES = 2;

export interface Passage {
  kind: "added" | "removed" | "same";
  text: string;
}

/** Keeps the lines that touch a change. */
function abridge(lines: string[], isFirst: boolean, isLast: boolean): string[] {
  const head = isFirst ? [] : lines.slice(0, CONTEXT_LINES);
  const tail = isLast ? [] : lines.slice(-CONTEXT_LINES);
  return head.length + tail.length + 1 < lines.length
    ? [...head, "…", ...tail]
    : lines;
}

/** What changed between two texts, line by line. */
export function compare(before: string, after: string): Passage[] {
  const ended = (text: string) => text && `${text}\n`;
  const changes = diffLines(ended(before), ended(after), {
    timeout: GIVE_UP_AFTER_MS,
  });
  if (!changes) {
    return [
      { kind: "removed", text: before },
      { kind: "added", text: after },
    ];
  }
  return changes.map(({ added, removed, value }, index) => {
    const text = value.slice(0, -1);
    if (added || removed) return { kind: added ? "added" : "removed", text };
    const lines = abridge(
      text.split("\n"),
      index === 0,
      index === changes.length - 1,
    );
    return { kind: "same", text: lines.join("\n") };
  });
}
