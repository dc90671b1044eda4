import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { z } from "zod";
import { readSettings } from "../../src";
import { FEATURES } from "../../src/features";
import { coreSettings } from "../../src/settings";

test("the operator's manual lists every setting, and no other", async () => {
  const schemas = [
    coreSettings,
    ...FEATURES.flatMap(({ settings }) => settings ?? []),
  ];
  const names = schemas.flatMap((schema) =>
    ["input", "output"].flatMap((io) =>
      Object.keys(
        z.toJSONSchema(schema, { io, unrepresentable: "any" }).properties ?? {},
      ),
    ),
  );
  const manual = await readFile(
    new URL("../../../../docs/operations.md", import.meta.url),
    "utf8",
  );
  const [section] = /## Settings.*?\n## /s.exec(manual);
  const firstColumn = section.match(/^\|[^|]+/gm).join();
  expect(firstColumn.match(/(?<=`)\w+(?=`)/g).sort()).toEqual(
    [...new Set(names)].sort(),
  );
});

test("a node that would keep data to itself does not join others", () => {
  expect(() =>
    readSettings({ REDIS_URL: "redis://redis.example.test" }),
  ).toThrow(/DATABASE_URL.*SECRET_KEY.*S3_BUCKET/s);
  expect(() => readSettings({ S3_BUCKET: "files" })).toThrow(
    /S3_ENDPOINT.*S3_ACCESS_KEY_ID.*S3_SECRET_ACCESS_KEY/s,
  );
});
