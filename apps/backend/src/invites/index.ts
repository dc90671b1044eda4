import type { Rate } from "@bandstand/protocol";
import type { Feature } from "../app";
import { JOINS } from "../members/membership";
import {
  acceptInvite,
  createInvite,
  listInvites,
  previewInvite,
  revokeInvite,
} from "./invites";

const NEW_INVITES: Rate = { count: 60, periodMs: 3_600_000, burst: 60 };
const PREVIEWS: Rate = { count: 120, periodMs: 60_000, burst: 120 };

export const invites: Feature = {
  register(app) {
    app.route("createInvite", async ({ userId, input }) => {
      await app.limit(`invites:${userId}`, NEW_INVITES);
      return app.write((tx) => createInvite(tx, userId, input));
    });
    app.route("listInvites", ({ userId, input }) =>
      listInvites(app, userId, input.serverId),
    );
    app.route("previewInvite", async ({ input, request }) => {
      await app.limit(`invite-previews:${request.ip}`, PREVIEWS);
      return previewInvite(app, input.code);
    });
    app.route("acceptInvite", async ({ userId, input }) => {
      await app.limit(`joins:${userId}`, JOINS);
      return app.write((tx) => acceptInvite(tx, userId, input.code));
    });
    app.route("revokeInvite", ({ userId, input }) =>
      app.write((tx) => revokeInvite(tx, userId, input.code)),
    );
  },
};
