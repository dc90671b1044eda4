import { Refusal } from "./refusal";

const HOST =
  /^(?:(?<scheme>https?):\/\/)?(?<name>[\p{L}\d.-]+|\[[\da-f:]+\])(?<port>:\d{1,5})?(?:[/?#].*)?$/u;
const LOOPBACK = /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/;
const DEFAULT_PORTS: Record<string, string> = { http: ":80", https: ":443" };

/**
 * The origin of a host as people type it, with or without its scheme and a
 * trailing slash. Passwords travel to it, so plain http is for loopback only.
 */
export function parseHost(text: string, allowPlainHttp = false): string {
  const parts = HOST.exec(text.trim().toLowerCase())?.groups;
  if (!parts?.name) throw new Refusal("host_invalid", { field: "host" });

  const isLoopback = LOOPBACK.test(parts.name);
  const { scheme = isLoopback ? "http" : "https", port = "" } = parts;
  if (scheme === "http" && !isLoopback && !allowPlainHttp) {
    throw new Refusal("host_insecure", { field: "host" });
  }
  return `${scheme}://${parts.name}${port === DEFAULT_PORTS[scheme] ? "" : port}`;
}
