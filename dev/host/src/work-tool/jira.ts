import {
  changedSince,
  signature,
  type Answer,
  type Call,
  type Dialect,
  type ToolItem,
  type ToolProject,
} from "./model";

export const CLOUD_ID = "7d1c5a52-0c0e-4a53-9a0b-3f6f1d2b8e11";
const MAX_PROJECTS_PER_PAGE = 50;
const MAX_ISSUES_PER_PAGE = 100;
const ZONE = { name: "-0800", offsetMs: -8 * 60 * 60_000 };
const JQL =
  /^project = (\d+) AND updated >= (\d+) ORDER BY updated (ASC|DESC)$/;

function describe({ id, path, about }: ToolProject): object {
  return { id: String(id), key: path, name: about };
}

function fieldsOf(
  project: ToolProject,
  item: ToolItem,
): Record<string, unknown> {
  const [assignee] = item.assignees;
  const content = item.description
    .split("\n")
    .map((text) => ({ type: "paragraph", content: [{ type: "text", text }] }));
  return {
    summary: item.title,
    description: item.description ? { type: "doc", version: 1, content } : null,
    status: {
      statusCategory: { key: item.state === "done" ? "done" : "indeterminate" },
    },
    project: describe(project),
    reporter: { displayName: item.author },
    assignee: assignee ? { displayName: assignee } : null,
    labels: item.labels,
    updated: new Date(item.updatedAt + ZONE.offsetMs)
      .toISOString()
      .replace("Z", ZONE.name),
  };
}

function search({ body, projects }: Call): Answer {
  const {
    jql = "",
    fields = [],
    maxResults = 50,
    nextPageToken = "",
  } = body as Partial<{
    jql: string;
    fields: string[];
    maxResults: number;
    nextPageToken: string;
  }>;
  const [, id, since, order] = JQL.exec(jql) ?? [];
  const project = projects.find((one) => String(one.id) === id);
  if (!project) return { status: 400, body: jira.complaint("Bad JQL") };

  const items = changedSince(project, Number(since), order === "ASC");
  const start = Number(atob(nextPageToken));
  const end = start + Math.min(maxResults, MAX_ISSUES_PER_PAGE);
  const issues = items.slice(start, end).map((item) => {
    const all = fieldsOf(project, item);
    return {
      key: `${project.path}-${item.number}`,
      fields: Object.fromEntries(fields.map((name) => [name, all[name]])),
    };
  });
  return {
    body: {
      issues,
      nextPageToken: end < items.length ? btoa(String(end)) : undefined,
    },
  };
}

export const jira: Dialect = {
  root: new RegExp(`^/ex/jira/${CLOUD_ID}/rest/api/3`),
  tokenIn: (headers) => headers.authorization?.replace("Bearer ", ""),
  complaint: (message) => ({ errorMessages: [message], errors: {} }),
  rateLimited: (waitSec) => ({
    status: 429,
    headers: { "retry-after": String(waitSec) },
  }),

  answer(call) {
    const { url, path, projects } = call;
    if (path === "/search/jql") return search(call);
    if (path === "/project/search") {
      const start = Number(url.searchParams.get("startAt"));
      const end = start + MAX_PROJECTS_PER_PAGE;
      const values = projects.slice(start, end).map(describe);
      return { body: { values, isLast: end >= projects.length } };
    }
    const project = projects.find((one) => path === `/project/${one.path}`);
    return project && { body: describe(project) };
  },

  webhook(project, item, secret) {
    const body = JSON.stringify({
      webhookEvent: "jira:issue_updated",
      issue: {
        key: `${project.path}-${item.number}`,
        fields: { ...fieldsOf(project, item), description: item.description },
      },
    });
    return { headers: { "x-hub-signature": signature(body, secret) }, body };
  },
};
