import { accessServer, toServer } from "../access";
import type { Feature } from "../app";
import { listMembers } from "./list";
import { fileNames } from "./names";
import { loadPeople } from "./people";

export const members: Feature = {
  register(app) {
    app.route("listMembers", ({ userId, input }) =>
      listMembers(app, userId, input),
    );
    app.route("lookUpPeople", async ({ userId, input }) => {
      if (input.serverId) await accessServer(app, userId, input.serverId);
      return loadPeople(app, input.userIds, input.serverId);
    });

    app.hooks.add("userChanged", async (tx, user) => {
      const serverIds = await fileNames(tx, user.id);
      return serverIds.map(toServer);
    });
  },
};
