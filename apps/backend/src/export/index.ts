import { API_PREFIX, type Rate } from "@bandstand/protocol";
import type { Feature } from "../app";
import { refuse } from "../failures";
import { hashToken, randomToken } from "../Secrets";
import { archiveOf } from "./archive";

const TICKETS = "export-tickets";
const TICKET_LIFE_MS = 5 * 60 * 1000;
const EXPORTS: Rate = { count: 5, periodMs: 3_600_000, burst: 5 };
/** A phone's browser may ask once itself, and again through its download manager. */
const DOWNLOADS_PER_TICKET: Rate = {
  count: 1,
  periodMs: TICKET_LIFE_MS,
  burst: 3,
};

/** A download cannot carry a bearer token, so a short-lived ticket stands for the session. */
export const dataExport: Feature = {
  register(app) {
    const { state } = app.services;
    app.route("prepareExport", async ({ userId, deviceId }) => {
      await app.limit(`exports:${userId}`, EXPORTS);
      const ticket = randomToken();
      await state.set(TICKETS, hashToken(ticket), deviceId, TICKET_LIFE_MS);
      return { path: `${API_PREFIX}/exports/${ticket}` };
    });

    app.route("downloadExport", async ({ input, reply }) => {
      const hash = hashToken(input.ticket);
      const deviceId = (await state.get(TICKETS, hash)) ?? refuse("not_found");
      const owner = await app.db
        .selectFrom("sessions")
        .innerJoin("users", "users.id", "userId")
        .select(["userId", "username"])
        .where("sessions.id", "=", deviceId)
        .executeTakeFirst();
      const { userId, username } = owner ?? refuse("not_found");
      await app.limit(`export-downloads:${hash}`, DOWNLOADS_PER_TICKET);

      const archive = await archiveOf(app, userId);
      reply
        .type("application/zip")
        .header(
          "content-disposition",
          `attachment; filename="bandstand-${username}.zip"`,
        );
      return archive;
    });
  },
};
