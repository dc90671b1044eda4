import { RATES } from "@bandstand/protocol";
import { accessMessageOrTombstone } from "../access";
import type { Feature } from "../app";
import { writeInSteps } from "../jobs/steps";
import { deleteMessageAs, eraseSomeOf } from "./delete";
import { describeMessage } from "./describe";
import { editMessage } from "./edit";
import { Gathering } from "./Gathering";
import { listChanges, listMessages } from "./history";
import { listPins, setPinned } from "./pins";
import { sendMessages } from "./send";

const SCRUB_EVERY_MS = 10 * 60 * 1000;

export const messages: Feature = {
  register(app) {
    const gathering = new Gathering(app.isCrowd);
    app.hooks.add("messagesAdded", (tx, added) =>
      tx.afterCommit(() => gathering.restAfter(added)),
    );
    app.command(
      "message.send",
      async (call) => {
        await app.limit(`messages:${call.userId}`, RATES.messages);
        await gathering.restOf(call.input.conversationId);
        await app.writeTogether(sendMessages, call);
      },
      { overlaps: true },
    );
    app.command("message.edit", async ({ userId, input }) => {
      await app.limit(`edits:${userId}`, RATES.messages);
      await app.write((tx) => editMessage(tx, userId, input));
    });
    app.route("deleteMessage", ({ userId, input }) =>
      app.write((tx) => deleteMessageAs(tx, userId, input.messageId)),
    );

    app.route("listMessages", ({ userId, input }) =>
      listMessages(app, userId, input),
    );
    app.route("listChanges", ({ userId, input }) =>
      listChanges(app, userId, input),
    );
    app.route("getMessage", async ({ userId, input }) => {
      const { row, conversation } = await accessMessageOrTombstone(
        app,
        userId,
        input.messageId,
      );
      return describeMessage(app, row, conversation, userId);
    });

    app.route("setPinned", ({ userId, input }) =>
      app.write((tx) => setPinned(tx, userId, input)),
    );
    app.route("listPins", ({ userId, input }) =>
      listPins(app, userId, input.conversationId),
    );

    app.jobs.handle("conversation.erase", async ({ id }, { signal }) => {
      for (const one of [id].flat())
        await writeInSteps(app, signal, (tx) => eraseSomeOf(tx, one));
    });
    app.jobs.every("database.scrub", SCRUB_EVERY_MS, () =>
      Promise.resolve(app.services.database.scrub?.()),
    );
  },
};
