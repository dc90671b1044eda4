import {
  Refusal,
  ROUTES,
  type Route,
  type RouteAnswer,
  type RouteInput,
  type RouteName,
} from "@bandstand/protocol";
import type { Clock } from "./clock";
import { describeRequest, readAnswer } from "./http";

const ANSWER_WITHIN_MS = 20_000;
const UPLOAD_WITHIN_MS = 120_000;

/** How a client reaches the outside world. */
export interface HttpTransport {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  clock: Clock;
}

/** Runs a call with an access token, and again with a new one if that is refused. */
export type Authorize = <T>(call: (token: string) => Promise<T>) => Promise<T>;

interface CallOptions {
  /** The bytes of an upload. */
  file?: Blob;
}

type Arguments<Input> =
  Record<string, never> extends Input
    ? [input?: Input, options?: CallOptions]
    : [input: Input, options?: CallOptions];

/** One method per route. Each fails only with a `Refusal`. */
export type Api = {
  [N in RouteName]: (
    ...args: Arguments<RouteInput<N>>
  ) => Promise<RouteAnswer<N>>;
};

function asForm(file: Blob): FormData {
  const form = new FormData();
  form.append("file", file);
  return form;
}

export function createApi(
  host: string,
  { fetch, clock }: HttpTransport,
  authorize?: Authorize,
): Api {
  async function exchange(
    url: string,
    init: RequestInit,
    withinMs: number,
  ): Promise<[status: number, text: string]> {
    const deadline = new AbortController();
    const cancel = clock.after(withinMs, () => deadline.abort());
    try {
      const response = await fetch(url, { ...init, signal: deadline.signal });
      return [response.status, await response.text()];
    } catch {
      throw new Refusal("offline");
    } finally {
      cancel();
    }
  }

  function call(route: Route, input = {}, { file }: CallOptions = {}) {
    const { url, body } = describeRequest(host, route, input);
    const attempt = async (token?: string): Promise<unknown> => {
      const headers = {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { "content-type": "application/json" }),
      };
      const answer = await exchange(
        url,
        { method: route.method, headers, body: file ? asForm(file) : body },
        route.answerWithinMs ?? (file ? UPLOAD_WITHIN_MS : ANSWER_WITHIN_MS),
      );
      return readAnswer(route.answer, ...answer);
    };
    return authorize && route.openTo !== "anyone"
      ? authorize(attempt)
      : attempt();
  }

  const methods = Object.entries<Route>(ROUTES).map(([name, route]) => [
    name,
    call.bind(null, route),
  ]);
  return Object.fromEntries(methods) as Api;
}
