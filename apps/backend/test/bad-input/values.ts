import fc from "fast-check";
import { z } from "zod";

/** None of these is the address of anything. */
const AWKWARD_TEXT = [
  "",
  " ",
  "a\0b",
  "\ud800",
  "%_!'\";--",
  "__proto__",
  "\u202e山👨‍👩‍👧\r\n",
  `e${"\u0301".repeat(900)}`,
  "x".repeat(5000),
];
const INSTANTS = [
  "0000-01-01T00:00:00Z",
  "1970-01-01T00:00:00Z",
  "2040-02-29T23:59:59.9999Z",
  "9999-12-31T23:59:59Z",
];
const WHOLE_NUMBERS = [0, 1, -1, 2 ** 31, Number.MAX_SAFE_INTEGER];

const ofAnyType = fc.oneof(
  fc.constantFrom(undefined, null, true, 1.5, 1e308, [], [[]], {}),
  fc.constantFrom(...AWKWARD_TEXT, ...WHOLE_NUMBERS),
);

function textFor({ format, maxLength = 100 }, ids: string[]) {
  if (format?.endsWith("uid")) return fc.constantFrom(...ids);
  if (format === "date-time") return fc.constantFrom(...INSTANTS);
  if (format === "date")
    return fc.constantFrom(...INSTANTS.map((at) => at.slice(0, 10)));
  if (format === "email") return fc.constant("nobody@example.test");
  const longest = "a".repeat(Math.min(maxLength, 200_000));
  return fc.oneof(
    fc.constant("mountain"),
    fc.constantFrom(longest, `${longest}a`, ...AWKWARD_TEXT),
  );
}

/** Values of the declared type, at and just past its bounds, so that most get as far as the handler. */
function nearlyValid(schema, ids: string[]): fc.Arbitrary<unknown> {
  const within = (part) => nearlyValid(part, ids);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(within));
  if ("const" in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case "string":
      return textFor(schema, ids);
    case "integer":
    case "number": {
      const { minimum = 0, maximum = 0 } = schema;
      return fc.constantFrom(minimum, maximum, maximum + 1, ...WHOLE_NUMBERS);
    }
    case "boolean":
      return fc.boolean();
    case "null":
      return fc.constant(null);
    case "array":
      return fc.array(within(schema.items ?? {}), { maxLength: 3 });
    case "object":
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties ?? {}).map(([name, part]) => [
            name,
            within(part),
          ]),
        ),
        { requiredKeys: schema.required ?? [], noNullPrototype: true },
      );
    default:
      return ofAnyType;
  }
}

/** Inputs made from a declaration. Each has what is `known` to be valid, but for one field. */
export function spoiledInputs(
  declared: z.ZodType,
  known: object,
  ids: string[],
) {
  const schema = z.toJSONSchema(declared, {
    io: "input",
    unrepresentable: "any",
  });
  const fields = Object.entries(schema.properties).filter(
    ([, field]) => !("const" in field),
  );
  const valid = Object.fromEntries(
    Object.entries(known).filter(([name]) => name in schema.properties),
  );
  const spoiled = fields.map(([name, field]) =>
    fc.record({
      [name]: fc.oneof(
        { arbitrary: nearlyValid(field, ids), weight: 3 },
        ofAnyType,
      ),
    }),
  );
  const inputs = fc
    .tuple(nearlyValid(schema, ids), fc.oneof(fc.constant({}), ...spoiled))
    .map(([guessed, change]) => ({ ...guessed, ...valid, ...change }));
  return { inputs, fieldCount: fields.length };
}
