import { createHmac } from "node:crypto";
import type { IncomingHttpHeaders } from "node:http";
import type { WorkKind, WorkState } from "@bandstand/protocol";

export interface ToolItem {
  number: number;
  kind: WorkKind;
  state: WorkState;
  title: string;
  description: string;
  author: string;
  assignees: string[];
  labels: string[];
  updatedAt: number;
  isConfidential?: boolean;
}

export interface ToolProject {
  id: number;
  path: string;
  about: string;
  url: string;
  items: Map<number, ToolItem>;
}

export interface Call {
  url: URL;
  /** What follows the API's root. */
  path: string;
  body: Record<string, unknown>;
  projects: ToolProject[];
}

export interface Answer {
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
}

/** How one tool words things. */
export interface Dialect {
  root: RegExp;
  tokenIn: (headers: IncomingHttpHeaders) => unknown;
  /** Gives nothing for what does not exist. */
  answer: (call: Call) => Answer | undefined;
  complaint: (message: string) => object;
  rateLimited: (waitSec: number, nowSec: number) => Answer;
  webhook: (
    project: ToolProject,
    item: ToolItem,
    secret: string,
  ) => { headers: Record<string, string>; body: string };
}

export const OWNER = "demo-bot";

export function signature(body: string, secret: string): string {
  return `sha256=${createHmac("sha256", secret).update(body).digest("hex")}`;
}

export function inSeconds(time: number): string {
  return new Date(time).toISOString().replace(/\.\d+/, "");
}

export function changedSince(
  project: ToolProject,
  since: number,
  isAscending: boolean,
): ToolItem[] {
  const items = [...project.items.values()]
    .filter(({ updatedAt }) => updatedAt >= (since || 0))
    .sort((a, b) => a.updatedAt - b.updatedAt || a.number - b.number);
  return isAscending ? items : items.reverse();
}

/** One page by number, and the number of the next if there is one. */
export function numberedPage<Entry>(
  entries: Entry[],
  query: URLSearchParams,
  size: number,
): { entries: Entry[]; next?: string } {
  const page = Number(query.get("page") ?? 1);
  return {
    entries: entries.slice((page - 1) * size, page * size),
    next: page * size < entries.length ? String(page + 1) : undefined,
  };
}
