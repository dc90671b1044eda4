import {
  API_PREFIX,
  hasJsonBody,
  Refusal,
  refusalSchema,
  type Route,
} from "@bandstand/protocol";
import { z } from "zod";

type Fields = Record<string, unknown>;

const refusedSchema = z.object({ error: refusalSchema });

/** A proxy answers with these when the backend behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

/** Spreads a route's input over its path, query and body. */
export function describeRequest(
  host: string,
  route: Route,
  input: Fields,
): { url: string; body?: string } {
  const rest = new Map(Object.entries(input));
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = rest.get(name);
    rest.delete(name);
    return encodeURIComponent(String(value));
  });
  const url = `${host}${API_PREFIX}${path}`;
  if (hasJsonBody(route)) {
    return { url, body: JSON.stringify(Object.fromEntries(rest)) };
  }

  const query = [...rest]
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return { url: query.length > 0 ? `${url}?${query.join("&")}` : url };
}

function parseJson<T>(schema: z.ZodType<T>, text: string): { data: T } | null {
  try {
    return { data: schema.parse(text ? JSON.parse(text) : undefined) };
  } catch {
    return null;
  }
}

/** Checks an answer on arrival, so that everything inside can trust its type. */
export function readAnswer<T>(
  schema: z.ZodType<T>,
  status: number,
  text: string,
): T {
  const answer = status < 300 && parseJson(schema, text);
  if (answer) return answer.data;

  const refused = parseJson(refusedSchema, text);
  if (refused) throw Refusal.from(refused.data.error);
  throw new Refusal(
    GATEWAY_STATUSES.includes(status) ? "offline" : "unexpected_answer",
  );
}
