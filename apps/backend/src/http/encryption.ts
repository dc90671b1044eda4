import { readFile } from "node:fs/promises";
import type { IncomingMessage } from "node:http";
import { Server as TlsServer, TLSSocket } from "node:tls";
import { API_PREFIX, Refusal, ROUTES } from "@bandstand/protocol";
import type { FastifyBaseLogger, FastifyInstance } from "fastify";
import { isWithin, networkList } from "../networks";
import type { Settings } from "../settings";

const REREAD_CERTIFICATE_EVERY_MS = 60 * 60 * 1000;
const LOOPBACK = networkList.parse("127.0.0.0/8, ::1");
const HEALTH_PATH = API_PREFIX + ROUTES.health.path;

function isLoopback(host: string): boolean {
  return host === "localhost" || isWithin(LOOPBACK, host.replace(/[[\]]/g, ""));
}

/** Throws if these settings would put passwords on a network in the clear. */
export function insistOnEncryption(settings: Settings): void {
  const { HOST, PUBLIC_URL, TLS_CERT_FILE, TRUST_PROXY } = settings;
  if (!isLoopback(HOST) && !TLS_CERT_FILE && TRUST_PROXY.length === 0) {
    throw new Error(
      `HOST=${HOST} would serve other machines without TLS. Set TLS_CERT_FILE and TLS_KEY_FILE, or set TRUST_PROXY to the proxy that ends TLS.`,
    );
  }
  const url = PUBLIC_URL && new URL(PUBLIC_URL);
  if (url && url.protocol === "http:" && !isLoopback(url.hostname)) {
    throw new Error(
      `PUBLIC_URL=${PUBLIC_URL} would serve other machines without TLS. Give an https address.`,
    );
  }
}

export function hasUnnamedProxy(settings: Settings): boolean {
  const { PUBLIC_URL = "", TLS_CERT_FILE, TRUST_PROXY } = settings;
  return (
    PUBLIC_URL.startsWith("https:") &&
    !TLS_CERT_FILE &&
    TRUST_PROXY.length === 0
  );
}

export async function readCertificate({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
}: Settings): Promise<{ cert: Buffer; key: Buffer } | null> {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return null;
  return {
    cert: await readFile(TLS_CERT_FILE),
    key: await readFile(TLS_KEY_FILE),
  };
}

/** Takes up a renewed certificate without a restart. A bad one leaves the last in use. */
export function followRenewals(
  http: FastifyInstance,
  settings: Settings,
  log: FastifyBaseLogger,
): void {
  const { server } = http;
  if (!(server instanceof TlsServer)) return;
  const timer = setInterval(() => {
    readCertificate(settings)
      .then((renewed) => renewed && server.setSecureContext(renewed))
      .catch((err: unknown) =>
        log.error({ err }, "The certificate could not be read again"),
      );
  }, REREAD_CERTIFICATE_EVERY_MS).unref();
  server.on("close", () => clearInterval(timer));
}

function cameSafely(
  { socket, headers }: IncomingMessage,
  { TRUST_PROXY }: Settings,
): boolean {
  const peer = socket.remoteAddress ?? "";
  const forwarded = headers["x-forwarded-proto"];
  if (forwarded && isWithin(TRUST_PROXY, peer))
    return /^(?:https|wss)\b/i.test(String(forwarded));
  return socket instanceof TLSSocket || isLoopback(peer);
}

/** Behind a proxy, turns away what went round it, or reached it in the clear. */
export function refuseCleartext(
  http: FastifyInstance,
  settings: Settings,
): void {
  if (settings.TRUST_PROXY.length === 0) return;
  http.addHook("onRequest", ({ raw, url }, _, done) => {
    // Load balancers ask for this themselves.
    const isAllowed = url === HEALTH_PATH || cameSafely(raw, settings);
    done(isAllowed ? undefined : new Refusal("host_insecure"));
  });
  http.server.on("upgrade", (request, stream) => {
    if (!cameSafely(request, settings)) stream.destroy();
  });
}
