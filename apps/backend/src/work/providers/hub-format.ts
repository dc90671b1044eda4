// What Gitea and Forgejo have in common with GitHub: objects, paging and webhooks.
import type { WorkState } from "@bandstand/protocol";
import LinkHeader from "http-link-header";
import { z } from "zod";
import {
  fields,
  type Page,
  type Project,
  type Provider,
  type Report,
  type ToolApi,
} from "./provider";
import { signedIn } from "./signatures";

const DROPPED_BECAUSE = ["not_planned", "duplicate"];
const GONE_BY = ["deleted", "transferred"];

const pullFacts = z.object({
  draft: z.boolean().nullish(),
  merged: z.boolean().nullish(),
  merged_at: z.string().nullish(),
});

const entrySchema = pullFacts.extend({
  // Its id differs from one route to another, and its number does not.
  number: z.int(),
  title: z.string(),
  body: fields.text,
  html_url: fields.link,
  state: z.string().optional(),
  state_reason: fields.text,
  closed_at: z.string().nullish(),
  user: z.object({ login: z.string() }).nullish(),
  assignees: fields.names("login"),
  labels: fields.names("name"),
  updated_at: fields.time,
  pull_request: pullFacts.nullish(),
});
type Entry = z.infer<typeof entrySchema>;

function stateOf(entry: Entry): WorkState {
  const { pull_request: pull, state, state_reason: reason } = entry;
  const isClosed = state ? state === "closed" : !!entry.closed_at;
  if (pull?.merged || pull?.merged_at) return "merged";
  if (isClosed)
    return pull || DROPPED_BECAUSE.includes(reason) ? "closed" : "done";
  return pull && (pull.draft ?? entry.draft) ? "draft" : "open";
}

function toReport(entry: Entry): Report {
  return {
    kind: entry.pull_request ? "pr" : "issue",
    reference: `#${entry.number}`,
    state: stateOf(entry),
    title: entry.title,
    description: entry.body,
    url: entry.html_url,
    author: entry.user?.login,
    assignees: entry.assignees,
    labels: entry.labels,
    updatedAt: entry.updated_at,
  };
}

/** The list of issues holds the pull requests too. */
export const issueSchema = entrySchema.transform(toReport);
const pullSchema = entrySchema.transform((pull) =>
  toReport({ ...pull, pull_request: pull }),
);

export const repositorySchema = z
  .object({ id: fields.id, full_name: z.string(), description: fields.text })
  .transform(({ id, full_name, description }): Project => ({
    id,
    path: full_name,
    about: description,
  }));

const eventSchema = z.object({
  action: fields.text,
  repository: z.object({ id: fields.id }),
  issue: issueSchema.nullish(),
  pull_request: pullSchema.nullish(),
  comment: z.unknown().optional(),
});

export async function linkedPage<Listed>(
  api: ToolApi,
  target: string,
  schema: z.ZodType<Listed>,
): Promise<Page<Listed>> {
  const { data, headers } = await api.ask(target, z.array(schema));
  const [next] = LinkHeader.parse(headers.get("link") ?? "").rel("next");
  return { entries: data, next: next?.uri };
}

export const hubFormat: Pick<
  Provider,
  "findProject" | "isSigned" | "readEvent"
> = {
  async findProject(api, segments) {
    const path = segments.slice(0, 2).join("/");
    return (await api.ask(`/repos/${path}`, repositorySchema)).data;
  },
  isSigned: signedIn("x-hub-signature-256"),
  readEvent(payload) {
    const event = eventSchema.safeParse(payload).data;
    const report = event?.pull_request ?? event?.issue;
    if (!event || !report) return undefined;
    // A comment's event has the same actions as its issue's.
    const isGone = GONE_BY.includes(event.action) && !event.comment;
    return {
      projectId: event.repository.id,
      report: isGone ? { ...report, state: "closed" } : report,
    };
  },
};
