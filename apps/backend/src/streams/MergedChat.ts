import { mergeChat, shorten, type StreamChatLine } from "@bandstand/protocol";
import type { Clock } from "../services/clock";
import type { ChatNews } from "./platforms/platform";

const KEEP_LINES = 50;
const GATHER_FOR_MS = 250;
const MAX_LENGTHS = { author: 50, text: 500, codeUnits: 2000 };

function tidy(text: string, length: number): string {
  const bounded = text.slice(0, MAX_LENGTHS.codeUnits);
  return shorten(bounded.replace(/[\s\p{Cc}\p{Cs}]+/gu, " ").trim(), length);
}

/** Every platform's chat as one. However busy it is, it is passed on a few times a second. */
export class MergedChat {
  recent: StreamChatLine[] = [];
  private gathered: { removed: string[] } | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly onNews: (news: ChatNews) => void,
  ) {}

  readonly add = ({ lines, removed }: ChatNews): void => {
    if (lines.length + removed.length === 0) return;
    (this.gathered ?? this.gather()).removed.push(...removed);
    const tidied = lines.map((line) => ({
      ...line,
      author: tidy(line.author, MAX_LENGTHS.author),
      text: tidy(line.text, MAX_LENGTHS.text),
    }));
    this.recent = mergeChat(
      this.recent,
      { lines: tidied, removed },
      KEEP_LINES,
    );
  };

  private gather(): { removed: string[] } {
    const known = new Set(this.recent.map(({ id }) => id));
    const removed: string[] = [];
    this.clock.after(GATHER_FOR_MS, () => {
      this.gathered = undefined;
      const lines = this.recent.filter(({ id }) => !known.has(id));
      this.onNews({ lines, removed });
    });
    return (this.gathered = { removed });
  }
}
