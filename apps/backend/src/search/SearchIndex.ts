import type { App } from "../app";
import type { Db } from "../db/database";

export interface SearchQuery {
  serverId: string;
  /** Only this channel, with its threads. */
  channelId?: string;
  hiddenChannelIds: string[];
  authorId?: string;
  /** From `searchPhrases`. */
  phrases: string[][];
  /** The `position` of the last hit so far. */
  before?: number;
  limit: number;
}

export interface SearchHit {
  messageId: string;
  position: number;
}

/** Full-text search, which each database engine does its own way. */
export interface SearchIndex {
  /** Takes in a batch of what was sent, edited or deleted, and says whether more waits. Never called twice at once. */
  catchUp: (source: App) => Promise<boolean>;
  /** Newest first. */
  find: (query: SearchQuery, db: Db) => Promise<SearchHit[]>;
  close?: () => Promise<void>;
}

declare module "../services" {
  interface Services {
    searchIndex: SearchIndex;
  }
}
