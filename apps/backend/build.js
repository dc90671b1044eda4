import { rm } from "node:fs/promises";
import { build } from "esbuild";

await rm("dist", { recursive: true, force: true });
await build({
  entryPoints: [
    "src/main.ts",
    "src/admin/admin.ts",
    "src/search/sqlite-worker.js",
    "src/streams/relay/relay.ts",
  ],
  entryNames: "[name]",
  outdir: "dist",
  bundle: true,
  splitting: true,
  sourcemap: true,
  format: "esm",
  platform: "node",
  target: "node20",
  plugins: [
    {
      // Our packages are TypeScript source. Libraries load from node_modules.
      name: "bundle-only-our-own",
      setup: (bundler) =>
        bundler.onResolve({ filter: /^[@a-z]/ }, ({ path }) =>
          path.startsWith("@bandstand/") ? undefined : { external: true },
        ),
    },
  ],
});
