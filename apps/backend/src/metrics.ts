import { fastify, type FastifyInstance } from "fastify";
import {
  collectDefaultMetrics,
  Counter,
  Gauge,
  Histogram,
  Registry,
} from "prom-client";
import type { App } from "./app";

const REQUEST_BUCKETS_SECONDS = [0.005, 0.02, 0.1, 0.5, 2.5];

function measureTraffic({ http, hooks }: App, registers: Registry[]): void {
  const requests = new Histogram({
    name: "bandstand_request_seconds",
    help: "Time taken to answer HTTP requests",
    labelNames: ["method", "route", "status"],
    buckets: REQUEST_BUCKETS_SECONDS,
    registers,
  });
  http.addHook("onResponse", ({ method, routeOptions }, reply, done) => {
    // The route's pattern, so that no id or code becomes a label.
    const route = routeOptions.url ?? "other";
    const labels = { method, route, status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  const sockets = new Set<string>();
  const open = new Gauge({
    name: "bandstand_sockets",
    help: "Signed-in sockets on this node",
    registers,
  });
  hooks.add("socketOpened", ({ id }) => {
    open.set(sockets.add(id).size);
    return Promise.resolve();
  });
  hooks.add("socketClosed", ({ id }) => {
    sockets.delete(id);
    open.set(sockets.size);
    return Promise.resolve();
  });

  const messages = new Counter({
    name: "bandstand_messages_total",
    help: "Messages stored by this node",
    registers,
  });
  // Once a batch, and never for a delivery.
  hooks.add("messagesAdded", (tx, { length }) =>
    tx.afterCommit(() => messages.inc(length)),
  );
}

function measureTrouble({ db, hooks }: App, registers: Registry[]): void {
  const failures = new Counter({
    name: "bandstand_failures_total",
    help: "Requests and commands that failed through no fault of their caller",
    labelNames: ["code"],
    registers,
  });
  hooks.add("failed", (code) => failures.inc({ code }));

  new Gauge({
    name: "bandstand_failing_jobs",
    help: "Jobs of the whole host that failed and wait for another try",
    registers,
    async collect() {
      const { count } = await db
        .selectFrom("jobs")
        .select(({ fn }) => fn.countAll<number>().as("count"))
        .where("failures", ">", 0)
        .executeTakeFirstOrThrow();
      this.set(count);
    },
  });
}

/** Prometheus metrics have a server of their own, so that no proxy rule can make them public. */
export function createMetricsServer(app: App): FastifyInstance {
  const register = new Registry();
  collectDefaultMetrics({ register });
  measureTraffic(app, [register]);
  measureTrouble(app, [register]);
  return fastify({ forceCloseConnections: true }).get(
    "/metrics",
    async (_, reply) =>
      reply.type(register.contentType).send(await register.metrics()),
  );
}
