import type { Feature } from "../app";
import { refuse } from "../failures";
import type { Notice } from "../services/bus";

declare module "../jobs/schedule" {
  interface Jobs {
    /** What an operator's command announced, in a process that has no sockets. */
    relay: Notice[];
  }
}

/** The running backend's side of the operator's commands. */
export const admin: Feature = {
  register(app) {
    app.jobs.handle("relay", (notices) => app.services.bus.publish(notices));

    app.hooks.add("sessionStarting", async ({ db }, userId) => {
      const suspension = await db
        .selectFrom("suspensions")
        .select("userId")
        .where("userId", "=", userId)
        .executeTakeFirst();
      if (suspension) refuse("account_suspended");
    });
  },
};
