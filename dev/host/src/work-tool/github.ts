import {
  changedSince,
  inSeconds,
  numberedPage,
  OWNER,
  signature,
  type Answer,
  type Dialect,
  type ToolItem,
  type ToolProject,
} from "./model";

const MAX_PER_PAGE = 100;

function repository({ id, path, about }: ToolProject): object {
  return { id, full_name: path, description: about || null };
}

function common(project: ToolProject, item: ToolItem): object {
  const { number, state, kind } = item;
  return {
    number,
    title: item.title,
    body: item.description || null,
    html_url: `${project.url}/${kind === "pr" ? "pull" : "issues"}/${number}`,
    state: state === "open" || state === "draft" ? "open" : "closed",
    user: { login: item.author },
    assignees: item.assignees.map((login) => ({ login })),
    labels: item.labels.map((name) => ({ name })),
    updated_at: inSeconds(item.updatedAt),
    ...(kind === "pr"
      ? { draft: state === "draft" }
      : { state_reason: state === "closed" ? "not_planned" : null }),
  };
}

function merging({ state, updatedAt }: ToolItem): object {
  return { merged_at: state === "merged" ? inSeconds(updatedAt) : null };
}

function paged<Entry>(
  url: URL,
  all: Entry[],
  write: (entry: Entry) => object,
): Answer {
  const size = Math.min(
    Number(url.searchParams.get("per_page") ?? 30),
    MAX_PER_PAGE,
  );
  const { entries, next } = numberedPage(all, url.searchParams, size);
  const linkTo = (page: string, rel: string): string => {
    const link = new URL(url);
    link.searchParams.set("page", page);
    return `<${link.href}>; rel="${rel}"`;
  };
  const link = [linkTo("1", "first"), ...(next ? [linkTo(next, "next")] : [])];
  return { body: entries.map(write), headers: { link: link.join(", ") } };
}

export const github: Dialect = {
  root: /^\/api\/v3/,
  tokenIn: (headers) =>
    headers["user-agent"] && headers.authorization?.replace("Bearer ", ""),
  complaint: (message) => ({ message }),
  rateLimited: (waitSec, nowSec) => ({
    status: 403,
    headers: {
      "x-ratelimit-remaining": "0",
      "x-ratelimit-reset": String(nowSec + waitSec),
    },
  }),

  answer({ url, path, projects }) {
    if (path === "/user")
      return {
        body: { id: 1, login: OWNER },
        headers: { "x-oauth-scopes": "repo" },
      };
    if (path === "/user/repos") return paged(url, projects, repository);
    const [, name, list] =
      /^\/repos\/([^/]+\/[^/]+)(\/issues)?$/.exec(path) ?? [];
    const project = projects.find((one) => one.path === name?.toLowerCase());
    if (!project || !list) return project && { body: repository(project) };

    const query = url.searchParams;
    const items = changedSince(
      project,
      Date.parse(query.get("since") ?? ""),
      query.get("direction") === "asc",
    ).filter(({ state }) => query.get("state") === "all" || state === "open");
    return paged(url, items, (item) => ({
      ...common(project, item),
      pull_request: item.kind === "pr" ? merging(item) : undefined,
    }));
  },

  webhook(project, item, secret) {
    const isPull = item.kind === "pr";
    const body = JSON.stringify({
      action: "edited",
      repository: repository(project),
      ...(isPull
        ? { pull_request: { ...common(project, item), ...merging(item) } }
        : { issue: common(project, item) }),
    });
    const headers = {
      "x-github-event": isPull ? "pull_request" : "issues",
      "x-hub-signature-256": signature(body, secret),
    };
    return { headers, body };
  },
};
