import {
  API_PREFIX,
  hasJsonBody,
  noAnswer,
  parseOrRefuse,
  ROUTES,
  type CheckedInput,
  type Route,
  type RouteAnswer,
  type RouteName,
  type Routes,
} from "@bandstand/protocol";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type { z } from "zod";
import type { Authenticate, Caller } from "../access/sessions";
import { refuse } from "../failures";
import { isRequired } from "./openapi";

export type RouteCall<Name extends RouteName> = {
  input: CheckedInput<Name>;
  request: FastifyRequest;
  reply: FastifyReply;
} & (Routes[Name] extends { openTo: "anyone" } ? unknown : Caller);

type Handler<Name extends RouteName> = (
  call: RouteCall<Name>,
) => RouteAnswer<Name> | Promise<RouteAnswer<Name>>;

function bearerToken({ headers }: FastifyRequest): string {
  const [, token] = /^Bearer (\S+)$/i.exec(headers.authorization ?? "") ?? [];
  return token ?? refuse("unauthorized");
}

/** In `?before=&limit=`, a field that may be left out is left out. */
function withoutBlanks({ input }: Route, query: object): object {
  const fields = new Map(Object.entries<z.core.$ZodType>(input.shape));
  return Object.fromEntries(
    Object.entries(query).filter(([name, value]) => {
      const field = fields.get(name);
      return field && (value !== "" || isRequired(field));
    }),
  );
}

function inputOf(
  route: Route,
  { body, query, params }: FastifyRequest,
): object {
  const fields = hasJsonBody(route)
    ? (body ?? {})
    : withoutBlanks(route, query as object);
  if (typeof fields !== "object" || Array.isArray(fields))
    refuse("invalid_request");
  return parseOrRefuse(route.input, { ...fields, ...(params as object) });
}

/** Serves the protocol's routes: signs the caller in, checks the input, then calls the handler. */
export class Router {
  readonly unhandled = new Set(Object.keys(ROUTES));

  constructor(
    private readonly http: FastifyInstance,
    private readonly authenticate: Authenticate,
  ) {}

  readonly add = <Name extends RouteName>(
    name: Name,
    handle: Handler<Name>,
  ): void => {
    const route: Route = ROUTES[name];
    this.unhandled.delete(name);
    this.http.route({
      method: route.method,
      url: API_PREFIX + route.path,
      handler: async (request, reply) => {
        const caller = await this.callerOf(route, request);
        const call = {
          ...caller,
          input: inputOf(route, request),
          request,
          reply,
        };
        reply.header("cache-control", "no-store");
        if (route.answer === noAnswer) reply.code(204);
        return reply.send(await handle(call as RouteCall<Name>));
      },
    });
  };

  private async callerOf(
    route: Route,
    request: FastifyRequest,
  ): Promise<Caller | undefined> {
    if (route.openTo === "anyone") return undefined;
    const caller = await this.authenticate(bearerToken(request));
    if (!caller.signedUp && route.openTo !== "account")
      refuse("sign_up_unfinished");
    return caller;
  }
}
