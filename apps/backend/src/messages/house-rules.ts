import {
  allows,
  foldForSearch,
  mayDeleteOthersMessages,
  Refusal,
  SPACED_LETTER,
} from "@bandstand/protocol";
import type { ChannelAccess, Structure } from "../access";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";

/** Anywhere but between two letters of a script that puts spaces between its words. */
const WORD_EDGE = `(?:(?<!${SPACED_LETTER})|(?!${SPACED_LETTER}))`;

const patterns = new WeakMap<Structure, RegExp>();

/** Invisible characters and extra spaces do not disguise a word. */
function plain(text: string): string {
  return foldForSearch(text)
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ")
    .trim();
}

function patternOf(words: readonly string[]): RegExp {
  const escaped = words.map((word) =>
    plain(word).replace(/[$()*+.?[\\\]^{|}]/g, "\\$&"),
  );
  const anyWord = escaped.filter(Boolean).join("|") || "(?!)";
  return new RegExp(`${WORD_EDGE}(?:${anyWord})${WORD_EDGE}`, "u");
}

/** Matches whole words, whatever their case and accents, so that "class" is not caught for "ass". */
export function refuseBlockedWords(
  server: Structure,
  text: string,
  field = "body",
): void {
  if (server.blockedWords.length === 0) return;
  const pattern = patterns.get(server) ?? patternOf(server.blockedWords);
  patterns.set(server, pattern);
  if (pattern.test(plain(text))) refuse("blocked_word", field);
}

type Sender = Pick<ChannelAccess, "channel" | "member" | "permissions">;

export function isSlowed({ channel, permissions }: Sender): boolean {
  if (channel.slowModeSec === 0) return false;
  return (
    !mayDeleteOthersMessages(permissions) &&
    !allows(permissions, "manageChannels")
  );
}

/** Uses up a slowed member's turn in a conversation, or refuses with the time until their next. */
export async function takeSlowModeTurn(
  { db, now }: Tx,
  { channel, member }: Sender,
  conversationId: string,
): Promise<void> {
  const key = { conversationId, userId: member.userId };
  const last = await db
    .selectFrom("slowModeTurns")
    .select("sentAt")
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  const retryAfterMs = last
    ? last.sentAt + channel.slowModeSec * 1000 - now
    : 0;
  if (retryAfterMs > 0) throw new Refusal("slow_mode", { retryAfterMs });
  await db
    .insertInto("slowModeTurns")
    .values({ ...key, sentAt: now })
    .onConflict((conflict) =>
      conflict
        .columns(["conversationId", "userId"])
        .doUpdateSet({ sentAt: now }),
    )
    .execute();
}
