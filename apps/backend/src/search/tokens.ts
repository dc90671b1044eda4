import { searchTokens } from "@bandstand/protocol";
import type { SearchQuery } from "./SearchIndex";

/** A message to index. One that is deleted or direct has no `serverId`. */
export interface Indexable {
  position: number;
  id: string;
  body: string;
  title: string | null;
  authorId: string;
  serverId: string | null;
  channelId: string | null;
}

// Where a message is and who wrote it are tokens too, which is far faster than
// filtering the hits. No word can look like one: words hold no punctuation.
const inServer = (id: string): string => `$${id}`;
const inChannel = (id: string): string => `#${id}`;
const byAuthor = (id: string): string => `@${id}`;

/** Gives none for a message that must not be found. */
export function tokensOf(message: Indexable): string[] {
  const { title, body, authorId, serverId, channelId } = message;
  if (!serverId || !channelId) return [];
  const tokens = searchTokens(title ? `${title} ${body}` : body);
  tokens.push(inServer(serverId), inChannel(channelId), byAuthor(authorId));
  return tokens;
}

/** The phrases that a hit must hold, and the tokens that it must not. None holds a quote. */
export function termsOf(query: SearchQuery): {
  wanted: string[][];
  unwanted: string[];
} {
  const { phrases, serverId, channelId, authorId, hiddenChannelIds } = query;
  const place = channelId ? inChannel(channelId) : inServer(serverId);
  return {
    wanted: [...phrases, [place], ...(authorId ? [[byAuthor(authorId)]] : [])],
    unwanted: channelId ? [] : hiddenChannelIds.map(inChannel),
  };
}
