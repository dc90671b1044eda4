import { startTour } from "../../dev/host/src/demo/tour";
import { test as base } from "../support/fixtures";

/** `tour` is a fresh demo, with the address of every screen in it. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  tour: async ({}, provide) => {
    const tour = await startTour();
    await provide(tour);
    await tour.stop();
  },
});
