import type { IncomingHttpHeaders } from "node:http";
import type { WorkKind, WorkState } from "@bandstand/protocol";
import { z } from "zod";
import type { Settings } from "../../settings";

/** One installation of a tool. */
export interface Site {
  /** Where people open it, with no slash at the end. */
  address: string;
  externalId: string;
}

export interface Project {
  id: string;
  path: string;
  about: string;
}

/** A pull request, issue or task, as its tool reports it. */
export interface Report {
  kind: WorkKind;
  reference: string;
  state: WorkState;
  title: string;
  description: string;
  url: string;
  /** Some webhooks leave it out. */
  author: string | undefined;
  assignees: string[];
  labels: string[];
  updatedAt: number;
}

export interface Page<Entry> {
  entries: Entry[];
  /** Handed back to get the following page, even after a restart. */
  next: string | undefined;
}

/** A tool's API, signed in. It refuses whatever is not a good answer, naming the cause. */
export interface ToolApi {
  readonly address: string;
  /** Takes a path under the API or a paging link. With a body, it posts. */
  ask<Data>(
    target: string,
    schema: z.ZodType<Data>,
    body?: object,
  ): Promise<{ data: Data; headers: Headers }>;
}

export interface ItemQuery {
  project: Omit<Project, "about">;
  kinds: WorkKind[];
  /** Only what changed at or after this time. */
  since: number | undefined;
  page: string | undefined;
}

export interface Delivery {
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface Provider {
  apiRoot: (site: Site, settings: Settings) => string;
  /** The API's address is the operator's setting, and so needs no guard. */
  isTrusted?: boolean;
  headers: (token: string) => Record<string, string>;
  listProjects: (api: ToolApi, page?: string) => Promise<Page<Project>>;
  /** Takes the escaped segments of a path, which may go on to one of the project's pages. */
  findProject: (api: ToolApi, segments: string[]) => Promise<Project>;
  /** Newest first, so that a change in mid-pass repeats an item and never hides one. */
  listItems: (api: ToolApi, query: ItemQuery) => Promise<Page<Report>>;
  isSigned: (delivery: Delivery, secret: string) => boolean;
  /** Gives nothing for an event that is not about an item. */
  readEvent: (
    payload: unknown,
    address: string,
  ) => { projectId: string; report: Report } | undefined;
}

/** The fields that every tool has, read leniently. */
export const fields = {
  id: z.union([z.string(), z.number()]).transform(String),
  text: z
    .string()
    .nullish()
    .transform((text) => text ?? ""),
  time: z.string().transform(Date.parse).pipe(z.number()),
  /** It will be opened on a press, so it can be nothing but a web page. */
  link: z.url({ protocol: /^https?$/ }).max(2000),
  /** A list of objects, as one field of each. */
  names: (key: string): z.ZodType<string[]> =>
    z
      .array(
        z
          .record(z.string(), z.unknown())
          .transform((entry) => entry[key])
          .pipe(z.string()),
      )
      .nullish()
      .transform((names) => names ?? []),
};

export function withQuery(
  path: string,
  query: Record<string, string | number | undefined>,
): string {
  const given = Object.entries(query).flatMap(
    ([name, value]): [string, string][] =>
      value === undefined ? [] : [[name, String(value)]],
  );
  return `${path}?${new URLSearchParams(given).toString()}`;
}

/** RFC 3339 in whole seconds, which all three code hosts take. */
export function sinceText({ since }: ItemQuery): string | undefined {
  return since === undefined
    ? undefined
    : new Date(since).toISOString().replace(/\.\d+/, "");
}
