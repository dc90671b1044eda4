import { basename } from "node:path";
import { API_PREFIX } from "@bandstand/protocol";
import { fastifyStatic } from "@fastify/static";
import type { FastifyInstance, FastifyRequest } from "fastify";

export const CACHE_FOR_EVER = "public, max-age=31536000, immutable";

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const SELF = "'self'";
const OWN_MEDIA = [SELF, "blob:", "data:"];

export const CONTENT_POLICY = {
  defaultSrc: [SELF],
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  // react-native-web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: OWN_MEDIA,
  mediaSrc: OWN_MEDIA,
  fontSrc: [SELF, "data:"],
  workerSrc: [SELF, "blob:"],
  // The studio drives OBS on the user's own computer.
  connectSrc: [...OWN_MEDIA, "ws://127.0.0.1:*"],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: [SELF],
  frameAncestors: ["'none'"],
};

export async function serveWebApp(
  http: FastifyInstance,
  root: string,
): Promise<void> {
  await http.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    dotfiles: "ignore",
    setHeaders(response, path) {
      const isHashed = HASHED_NAME.test(basename(path));
      response.setHeader(
        "cache-control",
        isHashed ? CACHE_FOR_EVER : "no-cache",
      );
      response.setHeader("vary", "accept-encoding");
    },
  });
}

/** The app routes its own pages. A missing script or picture stays a 404. */
export function isAppPage({ method, url, headers }: FastifyRequest): boolean {
  if (method !== "GET" && method !== "HEAD") return false;
  if (url.startsWith(`${API_PREFIX}/`)) return false;
  const namesAFile = /^[^?]*\.\w+(?:\?|$)/.test(url);
  return !namesAFile || (headers.accept ?? "").includes("text/html");
}
