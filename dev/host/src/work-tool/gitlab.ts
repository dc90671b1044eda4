import {
  changedSince,
  inSeconds,
  numberedPage,
  OWNER,
  type Answer,
  type Dialect,
  type ToolItem,
  type ToolProject,
} from "./model";

const MAX_PER_PAGE = 100;
const STATES = {
  draft: "opened",
  open: "opened",
  merged: "merged",
  closed: "closed",
  done: "closed",
};

function describe({ id, path, about }: ToolProject): object {
  return { id, path_with_namespace: path, description: about || null };
}

function attributes(item: ToolItem): object {
  return {
    iid: item.number,
    title: item.title,
    description: item.description || null,
    state: STATES[item.state],
    ...(item.kind === "pr"
      ? { draft: item.state === "draft" }
      : { confidential: !!item.isConfidential }),
  };
}

function addressOf(project: ToolProject, { kind, number }: ToolItem): string {
  return `${project.url}/-/${kind === "pr" ? "merge_requests" : "issues"}/${number}`;
}

function paged<Entry>(
  query: URLSearchParams,
  all: Entry[],
  write: (entry: Entry) => object,
): Answer {
  const size = Math.min(Number(query.get("per_page") ?? 20), MAX_PER_PAGE);
  const { entries, next = "" } = numberedPage(all, query, size);
  return { body: entries.map(write), headers: { "x-next-page": next } };
}

export const gitlab: Dialect = {
  root: /^\/api\/v4/,
  tokenIn: (headers) => headers["private-token"],
  complaint: (error) => ({ error }),
  rateLimited: (waitSec, nowSec) => ({
    status: 429,
    headers: { "ratelimit-reset": String(nowSec + waitSec) },
  }),

  answer({ url: { searchParams: query }, path, projects }) {
    if (path === "/user") return { body: { id: 1, username: OWNER } };
    if (path === "/projects") return paged(query, projects, describe);
    const [, name = "", list] =
      /^\/projects\/([^/]+)(?:\/(issues|merge_requests))?$/.exec(path) ?? [];
    const project = projects.find((one) =>
      [String(one.id), one.path].includes(decodeURIComponent(name)),
    );
    if (!project || !list) return project && { body: describe(project) };

    const items = changedSince(
      project,
      Date.parse(query.get("updated_after") ?? ""),
      query.get("sort") === "asc",
    ).filter(({ kind }) => (kind === "pr") === (list === "merge_requests"));
    return paged(query, items, (item) => ({
      ...attributes(item),
      web_url: addressOf(project, item),
      author: { username: item.author },
      assignees: item.assignees.map((username) => ({ username })),
      labels: item.labels,
      updated_at: new Date(item.updatedAt).toISOString(),
    }));
  },

  webhook: (project, item, secret) => ({
    headers: { "x-gitlab-token": secret },
    body: JSON.stringify({
      object_kind: item.kind === "pr" ? "merge_request" : "issue",
      user: { id: 1, username: OWNER },
      project: describe(project),
      object_attributes: {
        ...attributes(item),
        author_id: 2,
        url: addressOf(project, item),
        updated_at: inSeconds(item.updatedAt)
          .replace("T", " ")
          .replace("Z", " UTC"),
      },
      assignees: item.assignees.map((username) => ({ username })),
      labels: item.labels.map((title) => ({ title })),
    }),
  }),
};
