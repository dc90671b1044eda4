import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { startProvider } from "../account/provider";
import { freePort } from "../free-port";
import { startMemoryBackend } from "../memory-backend";
import { FAKE_FFMPEG, FAKE_RELAY } from "../streaming";
import { FakeIngest } from "../streaming/FakeIngest";
import { stageDemo } from ".";
import type { Cast } from "./Demo";
import { DemoClock } from "./DemoClock";
import { serveDemoRepository } from "./work";

const FRONTEND = new URL("../../../../apps/frontend/", import.meta.url);
const BUILT_RELAY: typeof FAKE_RELAY = [
  process.execPath,
  fileURLToPath(new URL("../backend/dist/relay.js", FRONTEND)),
];

/** For each route file, the screens that it draws: a name and an address. */
type Screens = Record<string, Record<string, string>>;

interface Tour {
  url: string;
  cast: Cast;
  screens: Screens;
  stop: () => Promise<void>;
}

/** Reads the pages from their table, so that a new one joins the tour by itself. */
function pagesIn(table: string, name: string, base: string) {
  const source = readFileSync(new URL(`src/components/${table}`, FRONTEND));
  const ids = String(source).match(/(?<=\bid: ")[\w-]+/g);
  if (!ids) throw new Error(`${table} lists no pages`);
  return Object.fromEntries(
    ids.map((id) => [`${name} ${id}`, `${base}/${id}`]),
  );
}

async function screensOf({ ada, ben, cleo }: Cast): Promise<Screens> {
  const { servers } = await ada.connect();
  const serverId = servers.find(({ ownerId }) => ownerId === ada.id)?.id ?? "";
  const { channels, roles, threads } = await ada.api.getServer({ serverId });
  const idOf = (name: string) =>
    [...channels, ...roles].find((each) => each.name === name)?.id ?? "";
  const channel = (name: string) => `/servers/${serverId}/${idOf(name)}`;
  const conversationId = idOf("general");
  const { messages } = await ada.api.listMessages({ conversationId });
  const seq = messages.at(-1)?.seq ?? 0;
  await ada.request({ type: "read.set", conversationId, seq });
  const message = (start: string) =>
    `${channel("general")}?message=${String(messages.find(({ body }) => body.startsWith(start))?.id)}`;
  const thread = threads.find(({ title }) => title === "Lifts");
  const { posts } = await ada.api.listPosts({ channelId: idOf("trail-talk") });
  const { dms } = await ada.api.listDms();
  const withBen = dms.filter(({ memberIds }) => memberIds.includes(ben.id));
  const dm = (isGroup: boolean) =>
    `/dms/${String(withBen.find((each) => each.isGroup === isGroup)?.id)}`;
  const { code } = await cleo.api.createInvite({ serverId });
  const settings = `/server-settings/${serverId}`;

  return {
    index: { home: "/" },
    calendar: { calendar: "/calendar" },
    discover: { discover: "/discover" },
    friends: { friends: "/friends" },
    work: { work: "/work" },
    "dms/[conversationId]": { dm: dm(false), group: dm(true) },
    "servers/[...place]": {
      server: `/servers/${serverId}`,
      channel: channel("general"),
      thread: `${channel("general")}/${String(thread?.id)}`,
      "work channel": channel("trail-map"),
      forum: channel("trail-talk"),
      post: `${channel("trail-talk")}/${String(posts[0]?.id)}`,
      board: channel("hut-trip"),
      poll: message("What shall we play"),
      photo: message("Last Sunday"),
      file: message("Here's the track"),
      "voice room": channel("Campfire"),
    },
    live: { "go live": "/live" },
    "remote/[tool]": { deck: "/remote/deck", camera: "/remote/camera" },
    "settings/index": { settings: "/settings" },
    "settings/[page]": pagesIn(
      "Settings/useSettingsGroups.tsx",
      "settings",
      "/settings",
    ),
    "server-settings/[serverId]/index": { "server settings": settings },
    "server-settings/[serverId]/[page]": pagesIn(
      "ServerSettings/serverPages.ts",
      "server",
      settings,
    ),
    "server-settings/[serverId]/[page]/[itemId]": {
      "role editor": `${settings}/roles/${idOf("Wardens")}`,
      overrides: `${settings}/channels/${idOf("rules")}`,
    },
    "invite/[code]": { invite: `/invite/${code}` },
    "obs-camera": { "camera page": "/obs-camera" },
    "+not-found": { "not found": "/nowhere" },
    "from-provider": { "provider return": "/from-provider" },
    "reset-password": { "reset password": "/reset-password?token=unused" },
    // Late, since it goes on drawing its program once it has been opened.
    studio: { studio: "/studio" },
    "sign-in": { "sign in": "/sign-in" },
    "sign-up": { "sign up": "/sign-up" },
  };
}

/** The demo on a backend in memory, and where Ada finds every screen in it. */
export async function startTour({ withWebApp = true } = {}): Promise<Tour> {
  const clock = new DemoClock();
  const port = await freePort();
  const provider = await startProvider(`http://127.0.0.1:${port}`);
  const { url, app, stop } = await startMemoryBackend({
    clock,
    port,
    webDir: withWebApp ? fileURLToPath(new URL("dist", FRONTEND)) : undefined,
    settings: { ...provider.settings, OUTBOUND_ALLOW: "127.0.0.1" },
    services: {
      streamPrograms: {
        relay: withWebApp ? BUILT_RELAY : FAKE_RELAY,
        ffmpeg: FAKE_FFMPEG,
      },
    },
  });
  const cast = await stageDemo(url, app, clock);
  await serveDemoRepository(app);
  // The clock's leaps may have left them looking long gone.
  await Promise.all(Object.values(cast).map((person) => person.connect()));
  // Without a platform, Go Live leads to Integrations.
  await cast.ada.api.saveIngest({
    name: "Club channel (demo)",
    address: (await FakeIngest.start()).address,
    key: "demo-key",
    watchUrl: "",
  });
  return {
    url,
    cast,
    screens: await screensOf(cast),
    async stop() {
      await stop();
      await provider.stop();
    },
  };
}
