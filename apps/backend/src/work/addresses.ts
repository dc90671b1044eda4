import { unique } from "../collections";
import { refuse } from "../failures";

const SCHEME = /^[a-z+]+:\/\//i;
/** The short form of an SSH address: git@host:owner/name.git */
const SSH_USER = /^[\w.-]+@([^:/]+):/;

function hostOf({ hostname }: URL): string {
  return hostname.toLowerCase().replace(/^www\./, "");
}

/**
 * Where a tool may be, given what someone typed, likeliest first. A path is
 * either the folder that it is installed under, or a repository pasted whole.
 */
export function siteCandidates(typed: string): [string, ...string[]] {
  const url = URL.parse(SCHEME.test(typed) ? typed : `https://${typed}`);
  if (!url || !/^https?:$/.test(url.protocol) || url.username)
    refuse("work_address_invalid", "address");
  const path = url.pathname.replace(/(?:\/api\/v\d)?\/?$/, "");
  const above = unique([path.split("/").slice(0, -2).join("/"), ""]);
  return [
    url.origin + path,
    ...above
      .filter((folder) => folder !== path)
      .map((folder) => url.origin + folder),
  ];
}

/** The escaped segments of a project's path, from the path itself or any address of it. */
export function projectSegments(typed: string, siteAddress: string): string[] {
  const site = new URL(siteAddress);
  const text = typed.replace(SSH_USER, "ssh://$1/");
  const url = URL.parse(SCHEME.test(text) ? text : `https://${text}`);
  const isHere = url !== null && hostOf(url) === hostOf(site);
  if (!isHere && SCHEME.test(text))
    refuse("work_project_elsewhere", "projects");

  let path = isHere ? url.pathname : text;
  if (isHere && path.startsWith(`${site.pathname}/`))
    path = path.slice(site.pathname.length);
  const segments = path
    .replace(/\.git\/?$/i, "")
    .split("/")
    .filter(Boolean);
  const isPlain = (segment: string): boolean =>
    /^(?!\.+$)[!-~]+$/.test(segment);
  if (segments.length === 0 || !segments.every(isPlain))
    refuse("work_project_not_found", "projects");
  return segments.map(encodeURIComponent);
}
