import { accessAllServers, topicsOfMember } from "../access";
import type { Feature } from "../app";
import { writeInSteps } from "../jobs/steps";
import { JOINS } from "../members/membership";
import { loadServerDetail } from "./detail";
import { eraseSomeOfServer } from "./erase";
import { createServer, joinPublicServer, leaveServer } from "./lifecycle";
import { loadServers } from "./summary";

export const servers: Feature = {
  register(app) {
    app.route("createServer", ({ userId, input }) =>
      app.write((tx) => createServer(tx, userId, input)),
    );
    app.route("getServer", ({ userId, input }) =>
      loadServerDetail(app, userId, input.serverId),
    );
    app.route("joinServer", async ({ userId, input }) => {
      await app.limit(`joins:${userId}`, JOINS);
      return app.write((tx) => joinPublicServer(tx, userId, input.serverId));
    });
    app.route("leaveServer", ({ userId, input }) =>
      app.write((tx) => leaveServer(tx, userId, input.serverId)),
    );

    app.jobs.handle("server.erase", ({ serverId }, { signal }) =>
      writeInSteps(app, signal, (tx) => eraseSomeOfServer(tx, serverId)),
    );

    app.hooks.add("topics", async ({ userId }) => {
      const joined = await accessAllServers(app, userId);
      return joined.flatMap(({ server, member }) =>
        topicsOfMember(server, member),
      );
    });
    app.hooks.add("ready", async ({ userId }) => {
      const joined = await accessAllServers(app, userId);
      return {
        servers: await loadServers(
          app,
          joined.map(({ server }) => server.id),
        ),
        memberships: joined.map(({ member }) => member),
      };
    });
    app.hooks.add("picturesInUse", ({ db }, urls) =>
      db
        .selectFrom("servers")
        .select("iconUrl as url")
        .where("iconUrl", "in", urls)
        .execute(),
    );
  },
};
