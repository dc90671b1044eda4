import {
  API_PREFIX,
  bytesAnswer,
  hasJsonBody,
  noAnswer,
  refusalSchema,
  ROUTES,
  type Route,
} from "@bandstand/protocol";
import { z } from "zod";
import manifest from "../../package.json" with { type: "json" };

const PARAMETER = /:(\w+)/g;
const uploadForm = z.object({ file: z.file() });

export function isRequired(field: z.core.$ZodType): boolean {
  return !z.safeParse(field, undefined).success;
}

function jsonSchema(schema: z.core.$ZodType, io: "input" | "output"): object {
  return z.toJSONSchema(schema, { io, unrepresentable: "any" });
}

function answer(description: string, schema: z.ZodType): object {
  const content = {
    "application/json": { schema: jsonSchema(schema, "output") },
  };
  return { description, content };
}

function body(type: string, schema: z.ZodType): object {
  return {
    required: true,
    content: { [type]: { schema: jsonSchema(schema, "input") } },
  };
}

function successOf(route: Route): object {
  if (route.answer === noAnswer) return { 204: { description: "Done" } };
  if (route.answer !== bytesAnswer)
    return { 200: answer("Done", route.answer) };
  return { 200: { description: "The file", content: { "*/*": {} } } };
}

function describeRoute(name: string, route: Route): object {
  const inPath = [...route.path.matchAll(PARAMETER)].map((match) => match[1]);
  const fields = Object.entries<z.core.$ZodType>(route.input.shape);
  const inBody = fields.filter(
    ([field]) => hasJsonBody(route) && !inPath.includes(field),
  );
  return {
    operationId: name,
    summary: route.summary,
    security: route.openTo === "anyone" ? [] : [{ accessToken: [] }],
    parameters: fields
      .filter((field) => !inBody.includes(field))
      .map(([field, schema]) => ({
        name: field,
        in: inPath.includes(field) ? "path" : "query",
        required: isRequired(schema),
        schema: jsonSchema(schema, "input"),
      })),
    ...(route.upload && {
      requestBody: body("multipart/form-data", uploadForm),
    }),
    ...(hasJsonBody(route) && {
      requestBody: body(
        "application/json",
        z.object(Object.fromEntries(inBody)),
      ),
    }),
    responses: {
      ...successOf(route),
      default: { $ref: "#/components/responses/refusal" },
    },
  };
}

/** The OpenAPI document, from the protocol's declarations. */
export function describeApi(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>(ROUTES)) {
    const methods = (paths[route.path.replace(PARAMETER, "{$1}")] ??= {});
    methods[route.method.toLowerCase()] = describeRoute(name, route);
  }
  return {
    openapi: "3.1.0",
    info: { title: "Bandstand", version: manifest.version },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: "http", scheme: "bearer" } },
      responses: {
        refusal: answer("Refused", z.object({ error: refusalSchema })),
      },
    },
  };
}
