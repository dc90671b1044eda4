import { PLANNING_RATES } from "@bandstand/protocol";
import { accessServer } from "../access";
import type { Feature } from "../app";
import { limitedWrite } from "../http/limited-write";
import { accessEvent } from "./access";
import { eventCardPart } from "./cards";
import {
  announceEventsGone,
  cancelEvent,
  createEvent,
  editEvent,
} from "./events";
import { answerEvent, listRsvps, withdrawGuest } from "./guests";
import { remind } from "./news";
import { describeEvent, describeEvents, upcomingEvents } from "./queries";

export const events: Feature = {
  register(app) {
    app.route("listEvents", async ({ userId, input: { serverId } }) => {
      await accessServer(app, userId, serverId);
      const rows = await upcomingEvents(app)
        .selectAll()
        .where("serverId", "=", serverId)
        .orderBy("startsAt")
        .execute();
      return { events: await describeEvents(app, rows) };
    });
    app.route("getEvent", async ({ userId, input }) => {
      const { row } = await accessEvent(app, userId, input.eventId);
      return describeEvent(app, row);
    });
    app.route("listRsvps", ({ userId, input }) =>
      listRsvps(app, userId, input),
    );

    const editing = limitedWrite(app, "events", PLANNING_RATES.edits);
    app.route("createEvent", editing(createEvent));
    app.route("editEvent", editing(editEvent));
    app.route("cancelEvent", editing(cancelEvent));
    const answering = limitedWrite(app, "rsvps", PLANNING_RATES.answers);
    app.route("answerEvent", answering(answerEvent));

    app.jobs.handle("event.remind", (due) =>
      app.write((tx) => remind(tx, due)),
    );
    app.hooks.add("messagePart", eventCardPart);
    app.hooks.add("memberRemoved", (tx, serverId, userId) =>
      withdrawGuest(tx, userId, (event) => event.serverId === serverId),
    );
    app.hooks.add("friendshipChanged", async (tx, userId, otherId, state) => {
      if (state === "accepted") return;
      await withdrawGuest(
        tx,
        userId,
        (event) => !event.serverId && event.creatorId === otherId,
      );
    });
    app.hooks.add("purging", async (tx, userId) => {
      await withdrawGuest(tx, userId, (event) => event.creatorId !== userId);
      await announceEventsGone(tx, userId);
    });
  },
};
