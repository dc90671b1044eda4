import { fileURLToPath } from "node:url";
import {
  closeServices,
  createBackend,
  issueCode,
  openServices,
  readSettings,
} from "@bandstand/backend";
import { createApi } from "@bandstand/client";
import { startAccountStandIns } from "./account";
import { startBundler, warmUp } from "./bundler";
import { stageDemo } from "./demo";
import { DemoClock } from "./demo/DemoClock";
import { serveDemoRepository } from "./demo/work";
import { freePort } from "./free-port";
import { openFrontDoor } from "./front-door";
import { DEMO_LOGINS } from "./logins";
import { nodeTransport } from "./ScriptedUser";
import { RtmpSink, startPlatforms } from "./streaming";

const LOOPBACK = "127.0.0.1";
/** Where a phone's development build looks for its bundle. */
const LAN_BUNDLER_PORT = 8081;

const HOST = process.env.HOST ?? LOOPBACK;
const DATA_DIR =
  process.env.DATA_DIR ?? fileURLToPath(new URL("../data", import.meta.url));
const port = Number(process.env.PORT ?? 4000);
const address = `http://localhost:${port}`;
const onLan = HOST !== LOOPBACK;

const bundlerPort = onLan ? LAN_BUNDLER_PORT : await freePort();
const bundlerUrl = `http://localhost:${bundlerPort}`;
const bundler = startBundler({ port: bundlerPort, backendPort: port, onLan });
process.on("exit", () => bundler.kill());
bundler.on("exit", (code) => code && process.exit(code));

const clock = new DemoClock();
const platforms = await startPlatforms({ openSink: () => RtmpSink.start() });
const settings = readSettings({
  PUBLIC_URL: address,
  LOG_LEVEL: "warn",
  ...(await startAccountStandIns(address)),
  ...platforms.settings,
  ...process.env,
  HOST: LOOPBACK,
  PORT: "0",
  DATA_DIR,
});
const services = await openServices(settings, { clock, ...platforms.services });
const backend = await createBackend(services, settings);
const backendUrl = await backend.listen();

async function stop(): Promise<never> {
  await backend.close();
  await closeServices(services);
  process.exit();
}
process.once("SIGINT", () => void stop()).once("SIGTERM", () => void stop());

const { ada, ben, cleo } = DEMO_LOGINS;
const api = createApi(backendUrl, nodeTransport);
const { available: isEmpty } = await api.checkUsername({
  username: ada.username,
});
console.log("Bundling the app. The first time takes a few minutes.");
await Promise.all([
  warmUp(bundlerUrl),
  isEmpty ? stageDemo(backendUrl, backend.app, clock) : Promise.resolve(),
]);
await serveDemoRepository(backend.app);
await openFrontDoor({ host: HOST, port, backendUrl, bundlerUrl });

const planCode = await backend.app.write((tx) => issueCode(tx, "plan", 30));
console.log(`
Bandstand is running at ${address}

Sign up, or use a test login:
  Owner       ${ada.email}   ${ada.password}
  Member      ${ben.email}   ${ben.password}
  Paid plan   ${cleo.email}  ${cleo.password}

A code for 30 days of the paid plan: ${planCode}

To start afresh, delete ${settings.DATA_DIR}
`);
