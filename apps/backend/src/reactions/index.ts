import { RATES } from "@bandstand/protocol";
import type { Feature } from "../app";
import { listReactors, react, reactionsPart } from "./reactions";

export const reactions: Feature = {
  register(app) {
    for (const type of ["reaction.add", "reaction.remove"] as const) {
      app.command(type, async ({ userId, input: { messageId, emoji } }) => {
        await app.limit(`reactions:${userId}`, RATES.messages);
        await app.write((tx) =>
          react(tx, { messageId, emoji, userId }, type === "reaction.add"),
        );
      });
    }
    app.route("listReactors", ({ userId, input }) =>
      listReactors(app, userId, input),
    );
    app.hooks.add("messagePart", reactionsPart);
  },
};
