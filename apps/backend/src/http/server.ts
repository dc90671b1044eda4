import { API_PREFIX, LIMITS, Refusal } from "@bandstand/protocol";
import { fastifyHelmet } from "@fastify/helmet";
import { fastifyMultipart } from "@fastify/multipart";
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
} from "fastify";
import type { Explain } from "../failures";
import { isWithin } from "../networks";
import type { Settings } from "../settings";
import { followRenewals, readCertificate, refuseCleartext } from "./encryption";
import { describeApi } from "./openapi";
import { CONTENT_POLICY, isAppPage, serveWebApp } from "./web-app";

const DRAIN_WITHIN_MS = 10_000;
const CLOSE_IDLE_EVERY_MS = 20;
/** An invite may arrive as a whole link. */
const MAX_PARAMETER_LENGTH = 1500;

function sendRefusal(reply: FastifyReply, refusal: Refusal): FastifyReply {
  if (refusal.retryAfterMs !== undefined) {
    reply.header("retry-after", Math.ceil(refusal.retryAfterMs / 1000));
  }
  return reply
    .code(refusal.status)
    .type("application/json")
    .header("cache-control", "no-store")
    .send({ error: refusal.toJSON() });
}

/** Fastify's own complaints can quote the request, so they are neither passed on nor logged. */
function refusalOfFastify({
  statusCode = 500,
}: FastifyError): Refusal | undefined {
  if (statusCode >= 500) return undefined;
  return new Refusal(
    statusCode === 413 ? "request_too_large" : "invalid_request",
  );
}

export async function createHttp(
  settings: Settings,
  log: FastifyBaseLogger,
  explain: Explain,
): Promise<FastifyInstance> {
  const fail = (error: FastifyError, _: unknown, reply: FastifyReply): void => {
    sendRefusal(reply, refusalOfFastify(error) ?? explain(error));
  };
  const { TRUST_PROXY } = settings;
  // Fastify is given no logger: its lines hold whole addresses, with their codes and queries.
  const http: FastifyInstance = fastify({
    https: await readCertificate(settings),
    trustProxy:
      TRUST_PROXY.length > 0 && ((address) => isWithin(TRUST_PROXY, address)),
    bodyLimit: LIMITS.requestBytes,
    routerOptions: { maxParamLength: MAX_PARAMETER_LENGTH },
    frameworkErrors: fail,
  });
  http.setErrorHandler(fail);
  followRenewals(http, settings, log);
  refuseCleartext(http, settings);
  // Many clients label every request as JSON, also one with no body.
  const parseJson = http.getDefaultJsonParser("error", "error");
  http.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => void parseJson(request, body || "{}", done),
  );
  http.addHook("onResponse", ({ method, routeOptions }, reply, done) => {
    const { statusCode: status, elapsedTime } = reply;
    const ms = Math.round(elapsedTime);
    log.info({ method, route: routeOptions.url, status, ms }, "Request");
    done();
  });

  await http.register(fastifyHelmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
  });
  await http.register(fastifyMultipart, {
    limits: { files: 1, fields: 10, fieldSize: 1000 },
  });
  if (settings.WEB_DIR) await serveWebApp(http, settings.WEB_DIR);

  let description: object | undefined;
  http.get(`${API_PREFIX}/openapi.json`, () => (description ??= describeApi()));
  http.setNotFoundHandler((request, reply) =>
    settings.WEB_DIR && isAppPage(request)
      ? reply.sendFile("index.html")
      : sendRefusal(reply, new Refusal("not_found")),
  );
  return http;
}

/** Lets the requests in hand finish, but not for ever. */
export async function closeHttp(http: FastifyInstance): Promise<void> {
  const { server } = http;
  const idle = setInterval(
    () => server.closeIdleConnections(),
    CLOSE_IDLE_EVERY_MS,
  );
  const deadline = setTimeout(
    () => server.closeAllConnections(),
    DRAIN_WITHIN_MS,
  );
  await http.close();
  clearInterval(idle);
  clearTimeout(deadline);
}
