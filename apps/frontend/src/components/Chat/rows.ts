import type { ReactNode } from "react";
import type { HeldMessage } from "../../stores/conversations/HeldMessage";
import type { History } from "../../stores/conversations/History";
import type { Unsent } from "../../stores/outbox/Unsent";

/** Messages from one author, no further apart than this, share a header. */
const GROUP_WITHIN_MS = 10 * 60_000;
const HEIGHTS_PT = { padding: 6, line: 22, byline: 32, picture: 200 };
const LETTERS_IN_LINE = { wide: 90, narrow: 40 };
const ROWS_IN_ESTIMATE = 12;

export type Run = Pick<History, "messages" | "hasOlder" | "hasNewer">;

export interface MessageEntry {
  kind: "message";
  id: string;
  source: HeldMessage | Unsent;
  startsDay: boolean;
  startsGroup: boolean;
  startsUnread: boolean;
}

// The ends are rows and not a header and footer, so that the list anchors past them as they change.
export type Entry =
  | MessageEntry
  | { kind: "notice"; id: string; content: ReactNode }
  | { kind: "older" | "newer"; id: string };

/** A row that is no message, such as a changed key. It follows the message with this seq. */
export interface TimelineNotice {
  id: string;
  afterSeq: number;
  content: ReactNode;
}

interface Additions {
  intro: ReactNode;
  /** In order. */
  notices?: readonly TimelineNotice[];
  unsent: Unsent[];
  readerId: string;
  firstUnreadId?: string;
}

/** The message that follows a seq, unless that may be on an older page. */
export function firstAfter(run: Run, seq: number): HeldMessage | undefined {
  const index = run.messages.findIndex((message) => message.seq > seq);
  return index === 0 && run.hasOlder ? undefined : run.messages[index];
}

const moments = new WeakMap<object, { day: string; at: number }>();

function momentOf(source: MessageEntry["source"]) {
  const known = moments.get(source);
  if (known) return known;
  const date = new Date(source.createdAt);
  const moment = { day: date.toDateString(), at: date.getTime() };
  moments.set(source, moment);
  return moment;
}

/** Lays out the timeline from what never changes in a message, so an edit or reaction costs nothing here. */
export function layOut(
  run: Run,
  { intro, notices = [], unsent, readerId, firstUnreadId }: Additions,
): Entry[] {
  const waiting = unsent.filter(
    ({ id }) => !run.messages.some((held) => held.id === id),
  );
  const entries: Entry[] = [
    run.hasOlder
      ? { kind: "older", id: "older" }
      : { kind: "notice", id: "intro", content: intro },
  ];

  let placed = 0;
  const placeNoticesBefore = (seq: number) => {
    for (const { id, afterSeq, content } of notices.slice(placed)) {
      if (afterSeq >= seq) return;
      entries.push({ kind: "notice", id, content });
      placed++;
    }
  };

  let previous = { authorId: "", day: "", at: 0 };
  const place = (source: MessageEntry["source"], authorId: string) => {
    const current = { authorId, ...momentOf(source) };
    const startsDay = current.day !== previous.day;
    const startsUnread = source.id === firstUnreadId;
    entries.push({
      kind: "message",
      id: source.id,
      source,
      // Whether the oldest one held opens its day is unknown until the page before it is in.
      startsDay: startsDay && (previous.day !== "" || !run.hasOlder),
      startsUnread,
      startsGroup:
        startsDay ||
        startsUnread ||
        entries.at(-1)?.kind !== "message" ||
        current.authorId !== previous.authorId ||
        current.at - previous.at > GROUP_WITHIN_MS,
    });
    previous = current;
  };

  for (const held of run.messages) {
    placeNoticesBefore(held.seq);
    place(held, held.authorId);
  }

  placeNoticesBefore(Infinity);
  if (run.hasNewer) entries.push({ kind: "newer", id: "newer" });
  for (const item of waiting) place(item, readerId);
  return entries;
}

/** A good guess at the last rows lets the list fill the screen in one pass. */
export function estimateRowPt(entries: Entry[], wide: boolean): number {
  const { padding, line, byline, picture } = HEIGHTS_PT;
  const letters = LETTERS_IN_LINE[wide ? "wide" : "narrow"];
  const heights = entries.slice(-ROWS_IN_ESTIMATE).map((entry) => {
    if (entry.kind !== "message") return byline + line;
    const { source, startsGroup } = entry;
    const { body, attachments } = "stored" in source ? source.stored : source;
    return (
      padding +
      (1 + Math.floor(body.length / letters)) * line +
      (startsGroup ? byline : 0) +
      (attachments.length > 0 ? picture : 0)
    );
  });
  return heights.reduce((sum, height) => sum + height) / heights.length;
}
