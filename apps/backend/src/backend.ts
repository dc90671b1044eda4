import type { ErrorCode } from "@bandstand/protocol";
import { pino } from "pino";
import { authenticate, type Authenticate } from "./access/sessions";
import type { App } from "./app";
import { Background } from "./Background";
import { Writer } from "./db/Writer";
import { explainFailures, refuse, type Explain } from "./failures";
import { FEATURES } from "./features";
import { Hooks } from "./hooks";
import { Router } from "./http/Router";
import { closeHttp, createHttp } from "./http/server";
import { JobQueue } from "./jobs/JobQueue";
import { MIGRATIONS } from "./migrations";
import { Commands } from "./realtime/Commands";
import { Gateway } from "./realtime/Gateway";
import { Hub } from "./realtime/Hub";
import { toTextFrame } from "./realtime/Wire";
import { Secrets } from "./Secrets";
import type { Services } from "./services";
import { eventNotice } from "./services/bus";
import { rateLimiter } from "./services/shared-state";
import type { Settings } from "./settings";
import { upgrade } from "./upkeep/upgrade";

declare module "./hooks" {
  interface HookTypes {
    /** A request or command failed through no fault of its caller. */
    failed: (code: ErrorCode) => void;
  }
}

export interface Backend {
  app: App;
  /** Starts serving and running jobs, and gives the address. */
  listen: () => Promise<string>;
  /** Finishes the work in hand. The services stay open. */
  close: () => Promise<void>;
}

function reporting(hooks: Hooks, explain: Explain): Explain {
  return (error) => {
    const refusal = explain(error);
    if (refusal.status >= 500)
      for (const hook of hooks.get("failed")) hook(refusal.code);
    return refusal;
  };
}

async function checkHealth({ db, services }: App): Promise<{ status: "ok" }> {
  if (services.bus.isDown) refuse("busy");
  await db.selectFrom("jobs").select("id").limit(1).execute();
  return { status: "ok" };
}

export async function createBackend(
  services: Services,
  settings: Settings,
): Promise<Backend> {
  const { database, bus, clock } = services;
  const log = pino({ level: settings.LOG_LEVEL }, services.logStream);
  const signIn: Authenticate = (token) => authenticate(app, token);
  const background = new Background(log);
  const hooks = new Hooks();
  const explain = reporting(hooks, explainFailures(database, log));
  const writer = new Writer(services, hooks, background.add);
  const jobs = new JobQueue(services, hooks, writer.write, log);
  const http = await createHttp(settings, log, explain);
  const router = new Router(http, signIn);
  const commands = new Commands();
  const hub = new Hub(toTextFrame);

  const app: App = {
    db: database.reader,
    engine: database.engine,
    hooks,
    get now() {
      return clock.now();
    },
    settings,
    services,
    clock,
    log,
    secrets: new Secrets(services.secret),
    jobs,
    http,
    route: router.add,
    command: commands.add,
    write: writer.write,
    writeTogether: writer.writeTogether,
    announce: (to, event) => bus.publish([eventNotice(to, event)]),
    isCrowd: hub.isCrowd,
    limit: rateLimiter(services.state, settings.RATE_LIMIT_FACTOR),
    background: background.add,
  };
  await upgrade(app, MIGRATIONS);

  const { METRICS_HOST, METRICS_PORT } = settings;
  const metrics = METRICS_PORT
    ? (await import("./metrics")).createMetricsServer(app)
    : undefined;
  const gateway = new Gateway(app, hub, commands, signIn, explain);
  app.route("health", () => checkHealth(app));
  for (const feature of FEATURES) await feature.register(app);
  const unhandled = [...router.unhandled, ...commands.unhandled];
  if (unhandled.length > 0) {
    throw new Error(`Declared, but with no handler: ${unhandled.join(", ")}`);
  }

  return {
    app,
    async listen() {
      await metrics?.listen({ host: METRICS_HOST, port: METRICS_PORT });
      await bus.start?.(app.db, log);
      await jobs.start();
      gateway.start();
      const url = await http.listen({
        host: settings.HOST,
        port: settings.PORT,
      });
      log.info({ url }, `Bandstand is listening at ${url}`);
      return url;
    },
    async close() {
      await Promise.all([gateway.close(), closeHttp(http), jobs.stop()]);
      for (const shutDown of hooks.get("shutdown")) await shutDown();
      await background.finished();
      await metrics?.close();
    },
  };
}
