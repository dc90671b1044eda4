import { loadStructure } from "../access";
import type { Feature } from "../app";
import { discoverServers, refreshListing } from "./listings";
import { listPlaces } from "./places";

export const discover: Feature = {
  register(app) {
    app.route("discoverServers", ({ input }) => discoverServers(app, input));
    app.route("listPlaces", ({ userId }) => listPlaces(app, userId));

    app.hooks.add("restructured", (tx, { id }) => refreshListing(tx, id));
    // An owner joins only once: as the server is made.
    app.hooks.add("memberAdded", async (tx, { serverId, userId }) => {
      const { ownerId } = await loadStructure(tx, serverId);
      if (userId === ownerId) await refreshListing(tx, serverId);
    });
  },
};
