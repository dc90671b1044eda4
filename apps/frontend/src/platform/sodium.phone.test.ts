import { readFileSync } from "node:fs";
import { expect, test } from "@jest/globals";
import { loadSodium } from "./sodium";

test("the phone's libsodium has every call that encryption makes", async () => {
  const declaration = readFileSync(
    require.resolve("../../../../packages/client/src/encryption/sodium.ts"),
    "utf8",
  );
  const calls = declaration.match(/(?<=^ {2})\w+(?=: \()/gm);
  const sodium = await loadSodium();

  expect(calls).toContain("crypto_box_seal");
  expect(calls.filter((name) => typeof sodium[name] !== "function")).toEqual(
    [],
  );
  // Only the web build has this, so it shows which one was loaded.
  expect(sodium).not.toHaveProperty("crypto_scalarmult");
});
