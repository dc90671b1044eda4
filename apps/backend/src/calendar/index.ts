import { PLANNING_RATES } from "@bandstand/protocol";
import type { Feature } from "../app";
import { accessEvent } from "../events/access";
import { describeEvents } from "../events/queries";
import { limitedWrite } from "../http/limited-write";
import { deleteEntry, loadCalendar, saveEntry } from "./calendar";
import { createFeed, feedPathOf, readFeed, revokeFeed } from "./feed";
import { writeIcs } from "./ics";

export const calendar: Feature = {
  register(app) {
    const changing = limitedWrite(app, "calendar", PLANNING_RATES.answers);
    app.route("getCalendar", ({ userId }) => loadCalendar(app, userId));
    app.route("saveCalendarEntry", changing(saveEntry));
    app.route("deleteCalendarEntry", changing(deleteEntry));

    app.route("exportEvent", async ({ userId, input }) => {
      const { row } = await accessEvent(app, userId, input.eventId);
      const events = await describeEvents(app, [row]);
      return { ics: await writeIcs(app, userId, { events }) };
    });

    app.route("getCalendarFeed", async ({ userId }) => ({
      path: await feedPathOf(app, userId),
    }));
    app.route(
      "createCalendarFeed",
      changing(async (tx, userId) => ({
        path: await createFeed(app, tx, userId),
      })),
    );
    app.route("revokeCalendarFeed", changing(revokeFeed));
    app.route("readCalendarFeed", async ({ input, reply }) => {
      const ics = await readFeed(app, input.token);
      reply.type("text/calendar; charset=utf-8");
      return ics;
    });
  },
};
