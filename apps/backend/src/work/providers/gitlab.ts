import type { WorkState } from "@bandstand/protocol";
import { z } from "zod";
import {
  fields,
  sinceText,
  withQuery,
  type Project,
  type Provider,
  type Report,
} from "./provider";
import { isSameSecret } from "./signatures";

const PER_PAGE = 100;
const LISTS = { pr: "merge_requests", issue: "issues" };
type Kind = keyof typeof LISTS;

const projectSchema = z
  .object({
    id: fields.id,
    path_with_namespace: z.string(),
    description: fields.text,
  })
  .transform(({ id, path_with_namespace: path, description }): Project => ({
    id,
    path,
    about: description,
  }));

const attributes = z.object({
  iid: z.int(),
  title: z.string(),
  description: fields.text,
  state: z.string(),
  draft: z.boolean().nullish(),
  work_in_progress: z.boolean().nullish(),
  confidential: z.boolean().nullish(),
  updated_at: fields.time,
});

const entrySchema = attributes.extend({
  web_url: fields.link,
  author: z.object({ username: z.string() }).nullish(),
  assignees: fields.names("username"),
  labels: z.array(z.string()).default([]),
});
type Entry = z.infer<typeof entrySchema>;

const eventSchema = z.object({
  object_kind: z.enum(["merge_request", "issue", "work_item"]),
  project: z.object({ id: fields.id }),
  /** Whoever caused the event. */
  user: z
    .object({ id: z.number(), username: z.string() })
    .optional()
    .catch(undefined),
  object_attributes: attributes.extend({
    url: fields.link,
    author_id: z.number().nullish(),
  }),
  assignees: fields.names("username"),
  labels: fields.names("title"),
});

function stateOf(kind: Kind, entry: Entry): WorkState {
  if (entry.state === "merged") return "merged";
  if (entry.state === "closed") return kind === "pr" ? "closed" : "done";
  return (entry.draft ?? entry.work_in_progress) ? "draft" : "open";
}

function toReport(kind: Kind, entry: Entry): Report {
  return {
    kind,
    // Merge requests and issues are numbered apart.
    reference: `${kind === "pr" ? "!" : "#"}${entry.iid}`,
    state: stateOf(kind, entry),
    title: entry.title,
    description: entry.description,
    url: entry.web_url,
    author: entry.author?.username,
    assignees: entry.assignees,
    labels: entry.labels,
    updatedAt: entry.updated_at,
  };
}

/** On the last page, the header is there but empty. */
function nextPage(headers: Headers): string | undefined {
  return headers.get("x-next-page")?.match(/^\d+$/)?.[0];
}

export const gitlab: Provider = {
  apiRoot: ({ address }) => `${address}/api/v4`,
  headers: (token) => ({ "private-token": token }),

  async listProjects(api, page) {
    const { data, headers } = await api.ask(
      withQuery("/projects", {
        membership: "true",
        simple: "true",
        order_by: "last_activity_at",
        per_page: PER_PAGE,
        page,
      }),
      z.array(projectSchema),
    );
    return { entries: data, next: nextPage(headers) };
  },

  async findProject(api, segments) {
    // Groups nest, so only a lone dash shows where the project's own pages begin.
    const [path] = segments.join("%2F").split("%2F-%2F");
    return (await api.ask(`/projects/${path}`, projectSchema)).data;
  },

  /** A pass reads the merge requests and then the issues, so a page names its list. */
  async listItems(api, query) {
    const { project, kinds } = query;
    const [list, page] = query.page?.split(" ") ?? [];
    const kind = list === "issue" || !kinds.includes("pr") ? "issue" : "pr";
    const { data, headers } = await api.ask(
      withQuery(`/projects/${project.id}/${LISTS[kind]}`, {
        scope: "all",
        order_by: "updated_at",
        sort: "desc",
        updated_after: sinceText(query),
        per_page: PER_PAGE,
        page,
      }),
      z.array(entrySchema),
    );
    const following = nextPage(headers);
    const otherList =
      kind === "pr" && kinds.includes("issue") ? "issue 1" : undefined;
    return {
      entries: data
        .filter((entry) => !entry.confidential)
        .map((entry) => toReport(kind, entry)),
      next: following ? `${kind} ${following}` : otherList,
    };
  },

  isSigned: ({ headers }, secret) =>
    isSameSecret(headers["x-gitlab-token"], secret),

  readEvent(payload) {
    const event = eventSchema.safeParse(payload).data;
    if (!event || event.object_attributes.confidential) return undefined;
    const { object_attributes: item, user, assignees, labels } = event;
    const author = user?.id === item.author_id ? user : undefined;
    return {
      projectId: event.project.id,
      report: toReport(event.object_kind === "merge_request" ? "pr" : "issue", {
        ...item,
        web_url: item.url,
        author,
        assignees,
        labels,
      }),
    };
  },
};
