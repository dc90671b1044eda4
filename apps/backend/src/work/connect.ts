import {
  isRefusal,
  shorten,
  type CheckedInput,
  type LinkedAccount,
  type RouteAnswer,
} from "@bandstand/protocol";
import ipaddr from "ipaddr.js";
import { z } from "zod";
import type { App } from "../app";
import { refuse } from "../failures";
import { linkAccount, type Identity } from "../linked/accounts";
import { allowedAddresses } from "../outbound/guard";
import { siteCandidates } from "./addresses";
import { fields, type Project } from "./providers/provider";
import { Tool } from "./Tool";

const MAX_PROJECTS = 1000;
const MAX_PROJECT_PAGES = 20;
const MAX_ABOUT_LENGTH = 120;

/** All three code hosts answer `/user`, and differ only in what they call the name. */
const name = z.string().max(255);
const userSchema = z.union([
  z.object({ id: fields.id, login: name }),
  z.object({ id: fields.id, username: name }),
]);

/** Plain http is only for the private networks that the operator has allowed. */
async function refuseIfExposed(app: App, address: string): Promise<void> {
  const { protocol, hostname } = new URL(address);
  const found = await allowedAddresses(app, hostname, "address");
  const isPublic = found.some((ip) => ipaddr.process(ip).range() === "unicast");
  if (protocol === "http:" && isPublic)
    refuse("work_address_insecure", "address");
}

/** Gives nothing if something other than the tool answers. */
async function identify(
  tool: Tool,
): Promise<(Identity & { scopes: string[] }) | undefined> {
  const { address } = tool;
  try {
    const { data: user, headers } = await tool.ask("/user", userSchema);
    return {
      address,
      externalId: `${user.id}@${address}`,
      name: "login" in user ? user.login : user.username,
      scopes: headers.get("x-oauth-scopes")?.match(/[\w:]+/g) ?? [],
    };
  } catch (error) {
    if (isRefusal(error, "work_project_not_found", "linked_service_failed"))
      return undefined;
    if (isRefusal(error, "address_unreachable", "address_not_allowed"))
      refuse(error.code, "address");
    throw error;
  }
}

export async function connectTool(
  app: App,
  userId: string,
  { provider, address: typed, token }: CheckedInput<"connectWorkTool">,
): Promise<LinkedAccount> {
  const candidates = siteCandidates(typed);
  await refuseIfExposed(app, candidates[0]);
  // GitHub is never installed under a folder.
  for (const address of provider === "github"
    ? candidates.slice(-1)
    : candidates) {
    const site = { provider, address, externalId: "" };
    const identity = await identify(new Tool(app, site, (send) => send(token)));
    if (identity)
      return linkAccount(
        app,
        { ...identity, userId, provider },
        { secret: token },
      );
  }
  return refuse("work_wrong_tool", "address");
}

export async function listProjects(
  tool: Tool,
): Promise<RouteAnswer<"listWorkProjects">> {
  const found = new Map<string, Project>();
  let page: string | undefined;
  for (let pages = 0; pages < MAX_PROJECT_PAGES; pages++) {
    const { entries, next } = await tool.provider.listProjects(tool, page);
    for (const project of entries) found.set(project.path, project);
    page = next;
    if (!page || found.size >= MAX_PROJECTS) break;
  }
  return {
    projects: [...found.values()]
      .slice(0, MAX_PROJECTS)
      .map(({ path, about }) => ({
        path,
        about: shorten(about, MAX_ABOUT_LENGTH),
      })),
  };
}
