import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import sharp from "sharp";
import { generateSW } from "workbox-build";
import { expo, FRONTEND } from "./expo";

const OUTPUT = join(FRONTEND, "dist");
const COMPRESSIBLE = /\.(?:js|css|html|json|wasm|ttf|svg)$/;
const CHUNK_SUFFIX = /-[0-9a-f]{32}\.js$/;
// Metro names a chunk after its first file, and starts its own with "__".
const STARTING_CHUNK = /^(?:__|index-|signedIn-)/;
const MAX_PRECACHED_BYTES = 16 * 1024 * 1024;
const ICONS = [
  { name: "full-192.png", source: "icon.png", pixels: 192 },
  { name: "full-512.png", source: "icon.png", pixels: 512 },
  {
    name: "maskable.png",
    source: "adaptive-icon.png",
    pixels: 512,
    ground: "#0A1415",
  },
  { name: "mark.png", source: "splash.png", pixels: 320 },
];

async function drawIcons(): Promise<void> {
  await mkdir(join(OUTPUT, "icons"));
  for (const { name, source, pixels, ground } of ICONS) {
    await sharp(join(FRONTEND, "assets", source))
      .resize(pixels)
      .flatten(ground ? { background: ground } : false)
      .toFile(join(OUTPUT, "icons", name));
  }
}

/** The screens and fonts are stored at once, so that the app starts offline. The rest is kept once used. */
async function writeServiceWorker(): Promise<void> {
  const isNeededToStart = ({ url }: { url: string }): boolean =>
    !CHUNK_SUFFIX.test(url) || STARTING_CHUNK.test(basename(url));

  const { warnings } = await generateSW({
    swDest: join(OUTPUT, "service-worker.js"),
    globDirectory: OUTPUT,
    globPatterns: ["**/*.{html,js,css,ttf,ico}", "icons/mark.png"],
    // The fonts are under assets/node_modules, which is ignored by default.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_BYTES,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    manifestTransforms: [(all) => ({ manifest: all.filter(isNeededToStart) })],
    importScripts: ["/notifications.js"],
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/api\//],
    runtimeCaching: [
      {
        urlPattern: /^https?:\/\/[^/]+\/(?:_expo|assets)\//,
        handler: "CacheFirst",
        options: { cacheName: "parts", expiration: { maxEntries: 200 } },
      },
      {
        urlPattern: /^https?:\/\/[^/]+\/api\/pictures\//,
        handler: "CacheFirst",
        options: {
          cacheName: "pictures",
          expiration: { maxEntries: 500, purgeOnQuotaError: true },
        },
      },
    ],
    // A new version waits until the user restarts, so that no page mixes two.
    skipWaiting: false,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

/** Once here, so that the backend spends nothing on it per request. */
async function compress(): Promise<void> {
  const names = await readdir(OUTPUT, { recursive: true });
  await Promise.all(
    names
      .filter((name) => COMPRESSIBLE.test(name))
      .map(async (name) => {
        const file = join(OUTPUT, name);
        await writeFile(
          `${file}.gz`,
          await promisify(gzip)(await readFile(file)),
        );
      }),
  );
}

await expo("export", "--platform", "web", "--output-dir", OUTPUT);
await drawIcons();
await writeServiceWorker();
await compress();
