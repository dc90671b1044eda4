import { randomUUID } from "node:crypto";
import { once } from "node:events";
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import { github } from "./github";
import { gitlab } from "./gitlab";
import { CLOUD_ID, jira } from "./jira";
import type { Answer, Call, ToolItem, ToolProject } from "./model";

const DIALECTS = { github, gitlab, jira };

/** A stand-in that serves the same projects as GitHub Enterprise, GitLab and Jira Cloud would. */
export class WorkTool {
  url = "";
  /** Change it to revoke the one that was given out. */
  token = "demo-token";
  refreshToken: string = randomUUID();
  hasScope = true;
  /** Refuses every call until then. */
  limitedUntil = 0;
  /** Sees each API call first, and may hold it up or answer in the tool's place. */
  intercept?: (url: URL) => Answer | undefined | Promise<Answer | undefined>;
  readonly projects: ToolProject[] = [];
  private readonly server = createServer(
    (request, response) => void this.serve(request, response),
  );

  private constructor(private readonly now: () => number) {}

  static async start(
    now: () => number = Date.now,
    host = "127.0.0.1",
  ): Promise<WorkTool> {
    const tool = new WorkTool(now);
    await once(tool.server.listen(0, host), "listening");
    tool.url = `http://${host}:${(tool.server.address() as AddressInfo).port}`;
    return tool;
  }

  readonly stop = async (): Promise<void> => {
    this.server.close().closeAllConnections();
    await once(this.server, "close");
  };

  /** The backend's settings that make this its Jira. */
  get jiraSettings(): Record<string, string> {
    return {
      JIRA_CLIENT_ID: "demo-client",
      JIRA_CLIENT_SECRET: "demo-secret",
      JIRA_AUTH_URL: this.url,
      JIRA_API_URL: this.url,
    };
  }

  addProject(path: string, about = ""): ToolProject {
    const id = 100 + this.projects.length;
    const project: ToolProject = {
      id,
      path,
      about,
      url: `${this.url}/${path}`,
      items: new Map(),
    };
    this.projects.push(project);
    return project;
  }

  /** Adds an item, or changes the one with this number. Times are whole seconds, as at the real tools. */
  put(
    { items }: ToolProject,
    {
      number = items.size + 1,
      updatedAt = this.now(),
      ...changes
    }: Partial<ToolItem>,
  ): ToolItem {
    const item: ToolItem = {
      kind: "issue",
      state: "open",
      title: `Item ${number}`,
      description: "",
      author: "mona",
      assignees: [],
      labels: [],
      ...items.get(number),
      ...changes,
      number,
      updatedAt: updatedAt - (updatedAt % 1000),
    };
    items.set(number, item);
    return item;
  }

  /** Sends a webhook about an item as it is given, which need not be as it is now. */
  deliver(
    dialect: keyof typeof DIALECTS,
    hook: { url: string; secret: string },
    project: ToolProject,
    item: ToolItem,
  ): Promise<Response> {
    const { headers, body } = DIALECTS[dialect].webhook(
      project,
      item,
      hook.secret,
    );
    return fetch(hook.url, {
      method: "POST",
      headers: { ...headers, "content-type": "application/json" },
      body,
    });
  }

  private async serve(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const {
      status = 200,
      headers,
      body = {},
    } = await this.answer(request).catch((error: unknown): Answer => ({
      status: 400,
      body: { message: String(error) },
    }));
    const date = new Date(this.now()).toUTCString();
    response
      .writeHead(status, {
        "content-type": "application/json",
        date,
        ...headers,
      })
      .end(JSON.stringify(body));
  }

  private async answer(request: IncomingMessage): Promise<Answer> {
    const url = new URL(request.url ?? "/", this.url);
    const body = (
      request.method === "POST" ? await json(request) : {}
    ) as Call["body"];
    const dialect = Object.values(DIALECTS).find(({ root }) =>
      root.test(url.pathname),
    );
    if (!dialect) return this.answerOutsideApi(url, body);

    const intercepted = await this.intercept?.(url);
    if (intercepted) return intercepted;
    const complain = (status: number, message: string): Answer => ({
      status,
      body: dialect.complaint(message),
    });
    if (dialect.tokenIn(request.headers) !== this.token)
      return complain(401, "Bad credentials");
    const waitSec = Math.ceil((this.limitedUntil - this.now()) / 1000);
    if (waitSec > 0)
      return dialect.rateLimited(waitSec, Math.floor(this.now() / 1000));
    if (!this.hasScope) return complain(403, "insufficient_scope");

    const path = url.pathname.replace(dialect.root, "");
    return (
      dialect.answer({ url, path, body, projects: this.projects }) ??
      complain(404, "Not Found")
    );
  }

  /** Atlassian's OAuth, which consents at once and rotates both tokens. */
  private answerOutsideApi(
    { pathname, searchParams }: URL,
    body: Call["body"],
  ): Answer {
    switch (pathname) {
      case "/authorize": {
        const back = new URL(searchParams.get("redirect_uri") ?? "");
        back.searchParams.set("state", searchParams.get("state") ?? "");
        back.searchParams.set("code", this.refreshToken);
        return { status: 302, headers: { location: back.href } };
      }
      case "/oauth/token":
        if ((body.code ?? body.refresh_token) !== this.refreshToken)
          return { status: 403, body: { error: "invalid_grant" } };
        this.token = randomUUID();
        this.refreshToken = randomUUID();
        return {
          body: {
            access_token: this.token,
            refresh_token: this.refreshToken,
            expires_in: 3600,
          },
        };
      case "/oauth/token/accessible-resources":
        return { body: [{ id: CLOUD_ID, name: "demo-site", url: this.url }] };
      default:
        return {
          status: 404,
          body: {
            message: "This is a stand-in for a work tool, and has no pages.",
          },
        };
    }
  }
}
