import { z } from "zod";
import { refuse } from "../../failures";
import { readAnswer, type OAuthProvider } from "../../linked/providers";
import { trustedFetch } from "../../outbound/fetch";
import type { Settings } from "../../settings";
import {
  fields,
  withQuery,
  type Project,
  type Provider,
  type Report,
} from "./provider";
import { signedIn } from "./signatures";

const PER_PAGE = 100;
const MAX_NESTING = 20;
const ENDS_LINE = [
  "paragraph",
  "heading",
  "codeBlock",
  "hardBreak",
  "taskItem",
];
/** In an address, a project's key or one of its issues follows one of these. */
const BEFORE_KEY = ["projects", "browse"];

const nodeSchema = z.object({
  type: z.string(),
  text: z.string().optional(),
  attrs: z.object({ text: z.string(), url: z.string() }).partial().optional(),
  content: z.array(z.unknown()).default([]),
});

/** The API gives a description as a tree of nodes, and a webhook gives it as text. */
function wordsOf(document: unknown, depth = 0): string {
  if (typeof document === "string") return document;
  const node = nodeSchema.safeParse(document).data;
  if (!node || depth > MAX_NESTING) return "";
  return [
    node.type === "listItem" ? "• " : "",
    node.text ?? node.attrs?.text ?? node.attrs?.url,
    ...node.content.map((child) => wordsOf(child, depth + 1)),
    ENDS_LINE.includes(node.type) ? "\n" : "",
  ].join("");
}

const projectSchema = z
  .object({ id: z.string().regex(/^\d+$/), key: z.string(), name: z.string() })
  .transform(({ id, key, name }): Project => ({ id, path: key, about: name }));

const person = z.object({ displayName: z.string() }).nullish();
const issueFields = z.object({
  summary: z.string(),
  description: z.unknown().optional(),
  status: z.object({ statusCategory: z.object({ key: z.string() }) }),
  project: z.object({ id: fields.id }),
  reporter: person,
  assignee: person,
  labels: z.array(z.string()).nullish(),
  updated: fields.time,
});
const issueSchema = z.object({ key: z.string().max(100), fields: issueFields });
const eventSchema = z.object({ webhookEvent: z.string(), issue: issueSchema });

function toReport(
  { key, fields: issue }: z.infer<typeof issueSchema>,
  address: string,
): Report {
  return {
    kind: "task",
    reference: key,
    state: issue.status.statusCategory.key === "done" ? "done" : "open",
    title: issue.summary,
    description: wordsOf(issue.description),
    url: `${address}/browse/${encodeURIComponent(key)}`,
    author: issue.reporter?.displayName,
    assignees: issue.assignee ? [issue.assignee.displayName] : [],
    labels: issue.labels ?? [],
    updatedAt: issue.updated,
  };
}

export const jira: Provider = {
  apiRoot: ({ externalId }, { JIRA_API_URL }) =>
    `${JIRA_API_URL}/ex/jira/${externalId}/rest/api/3`,
  isTrusted: true,
  headers: (token) => ({ authorization: `Bearer ${token}` }),

  async listProjects(api, startAt = "0") {
    const { data } = await api.ask(
      withQuery("/project/search", { startAt, maxResults: PER_PAGE }),
      z.object({ values: z.array(projectSchema), isLast: z.boolean() }),
    );
    const following = String(Number(startAt) + data.values.length);
    return { entries: data.values, next: data.isLast ? undefined : following };
  },

  async findProject(api, segments) {
    const at =
      segments.findIndex((segment) => BEFORE_KEY.includes(segment)) + 1;
    const key =
      segments[at]?.replace(/-\d+$/, "") ?? refuse("work_project_not_found");
    return (await api.ask(`/project/${key.toUpperCase()}`, projectSchema)).data;
  },

  async listItems(api, { project, since = 0, page }) {
    const { data } = await api.ask(
      "/search/jql",
      z.object({
        issues: z.array(issueSchema),
        nextPageToken: z.string().nullish(),
      }),
      {
        // A written date would be read in the account's time zone.
        jql: `project = ${project.id} AND updated >= ${since} ORDER BY updated DESC`,
        fields: Object.keys(issueFields.shape),
        maxResults: PER_PAGE,
        nextPageToken: page,
      },
    );
    return {
      entries: data.issues.map((issue) => toReport(issue, api.address)),
      next:
        data.issues.length > 0 ? (data.nextPageToken ?? undefined) : undefined,
    };
  },

  isSigned: signedIn("x-hub-signature"),

  readEvent(payload, address) {
    const event = eventSchema.safeParse(payload).data;
    if (!event) return undefined;
    const report = toReport(event.issue, address);
    if (event.webhookEvent === "jira:issue_deleted") report.state = "closed";
    return { projectId: event.issue.fields.project.id, report };
  },
};

/** The operator's OAuth app, if they have given one. */
export function jiraOAuth(settings: Settings): OAuthProvider | undefined {
  const { JIRA_CLIENT_ID: clientId, JIRA_CLIENT_SECRET: clientSecret } =
    settings;
  if (!clientId || !clientSecret) return undefined;
  return {
    name: "jira",
    clientId,
    clientSecret,
    authorizeUrl: `${settings.JIRA_AUTH_URL}/authorize`,
    authorizeParams: { audience: "api.atlassian.com", prompt: "consent" },
    tokenUrl: `${settings.JIRA_AUTH_URL}/oauth/token`,
    takesJson: true,
    scopes: ["read:jira-work", "offline_access"],
    async identify(token) {
      const [site = refuse("authorization_failed")] = await readAnswer(
        await trustedFetch(
          `${settings.JIRA_API_URL}/oauth/token/accessible-resources`,
          {
            headers: jira.headers(token),
          },
        ),
        z.array(
          z.object({ id: z.string(), name: z.string(), url: fields.link }),
        ),
      );
      return { externalId: site.id, name: site.name, address: site.url };
    },
  };
}
