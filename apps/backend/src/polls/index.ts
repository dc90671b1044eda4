import { PLANNING_RATES } from "@bandstand/protocol";
import type { Feature } from "../app";
import { limitedWrite } from "../http/limited-write";
import { pollPart } from "./part";
import { tally } from "./tally";
import { removeVotesOf, vote } from "./votes";

export const polls: Feature = {
  register(app) {
    const voting = limitedWrite(app, "votes", PLANNING_RATES.answers);
    app.command("poll.vote", voting(vote));
    for (const kind of ["poll.count", "poll.close"] as const) {
      app.jobs.handle(kind, ({ pollId }) =>
        app.write((tx) => tally(tx, pollId)),
      );
    }
    app.hooks.add("messagePart", pollPart);
    app.hooks.add("purging", removeVotesOf);
  },
};
