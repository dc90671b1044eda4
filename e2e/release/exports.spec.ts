import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { DEMO_LOGINS } from "@bandstand/dev-host";
import { expect, test } from "@playwright/test";
import { expo } from "../../scripts/expo";

const FROM_DEV_OR_TESTS =
  /^\/(?:dev|e2e|bench)\/|^\/apps\/\w+\/test\/|\.test\.tsx?$/;

for (const platform of ["web", "ios", "android"]) {
  test(`the ${platform} app bundles, and holds nothing from dev/`, async () => {
    const output = test.info().outputPath("export");
    await expo(
      "export",
      ...["--platform", platform, "--output-dir", output],
      ...["--source-maps", "--no-bytecode", "--no-minify"],
    );
    const names = await readdir(output, { recursive: true });
    const read = (ending: string) =>
      Promise.all(
        names
          .filter((name) => name.endsWith(ending))
          .map((name) => readFile(join(output, name), "utf8")),
      );

    const sources = (await read(".js.map")).flatMap(
      (map) => JSON.parse(map).sources,
    );
    expect(sources).toContain("/apps/frontend/src/startApp.tsx");
    expect(sources.filter((source) => FROM_DEV_OR_TESTS.test(source))).toEqual(
      [],
    );

    const { email, password } = DEMO_LOGINS.ada;
    const code = (await read(".js")).join();
    expect([email, password].filter((secret) => code.includes(secret))).toEqual(
      [],
    );
  });
}
