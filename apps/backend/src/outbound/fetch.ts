import { Refusal } from "@bandstand/protocol";
import { Agent, fetch } from "undici";
import type { App } from "../app";
import { refuse } from "../failures";
import { pinnedLookup } from "./guard";

const ANSWER_WITHIN_MS = 15_000;
const MAX_ANSWER_BYTES = 8 * 1024 * 1024;
const MAX_REDIRECTS = 4;
const REDIRECTS = [301, 302, 303, 307, 308];
const REDIRECTS_KEEPING_BODY = [307, 308];
/** Any other header may hold a credential, so it stays with the first origin. */
const HARMLESS_HEADER = /^(?:accept|content-type|user-agent)$/i;

export interface OutboundRequest {
  method?: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array | URLSearchParams;
  /** For the whole exchange, redirects and body included. */
  timeoutMs?: number;
  /** Counted after decompression. */
  maxBytes?: number;
}

type Dial = (url: URL) => Promise<Agent | undefined>;

async function readUpTo(
  body: AsyncIterable<Uint8Array>,
  maxBytes: number,
): Promise<Buffer<ArrayBuffer>> {
  const chunks = [];
  let bytes = 0;
  for await (const chunk of body) {
    bytes += chunk.length;
    if (bytes > maxBytes) refuse("answer_too_large");
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function redirected(
  { method, headers = {}, body }: OutboundRequest,
  status: number,
  isSameOrigin: boolean,
): OutboundRequest {
  const kept = Object.entries(headers).filter(
    ([name]) => isSameOrigin || HARMLESS_HEADER.test(name),
  );
  return {
    headers: Object.fromEntries(kept),
    ...(REDIRECTS_KEEPING_BODY.includes(status) && { method, body }),
  };
}

async function exchange(
  dial: Dial,
  address: string | URL,
  {
    timeoutMs = ANSWER_WITHIN_MS,
    maxBytes = MAX_ANSWER_BYTES,
    ...request
  }: OutboundRequest,
): Promise<Response> {
  const signal = AbortSignal.timeout(timeoutMs);
  let url = new URL(address);
  for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
    if (!/^https?:$/.test(url.protocol)) refuse("address_not_allowed");
    const dispatcher = await dial(url);
    try {
      const { status, headers, body } = await fetch(url, {
        ...request,
        redirect: "manual",
        signal,
        dispatcher,
      });
      const bytes = body && (await readUpTo(body, maxBytes));
      const location = headers.get("location");
      if (!location || !REDIRECTS.includes(status)) {
        return new Response(bytes, { status, headers: [...headers] });
      }
      const next = new URL(location, url);
      request = redirected(request, status, next.origin === url.origin);
      url = next;
    } finally {
      await dispatcher?.destroy();
    }
  }
  return refuse("address_unreachable");
}

function asRefusal(cause: unknown): never {
  throw cause instanceof Refusal
    ? cause
    : Object.assign(new Refusal("address_unreachable"), { cause });
}

/** Fetches an address that a user gave. Any status is an answer, and its body has arrived whole. */
export function guardedFetch(
  app: App,
  address: string | URL,
  request: OutboundRequest = {},
): Promise<Response> {
  const dial: Dial = async ({ hostname }) =>
    new Agent({ connect: await pinnedLookup(app, hostname) });
  return exchange(dial, address, request).catch(asRefusal);
}

/** The same limits, for an address that is ours or the operator's and so needs no guard. */
export function trustedFetch(
  address: string | URL,
  request: OutboundRequest = {},
): Promise<Response> {
  const dial: Dial = () => Promise.resolve(undefined);
  return exchange(dial, address, request).catch(asRefusal);
}
