import { join } from "node:path";
import Sqlite from "better-sqlite3";
import {
  buildCampfire,
  control,
  expectMoving,
  joinCampfire,
  video,
  withTone,
} from "../support/calls";
import { expect, test } from "../support/fixtures";
import { pictureOf } from "../support/webrtc";

const FRAMES = 30;
/** Capture times wobble a little. */
const LEEWAY = 1.1;

test.use(withTone());

/** By the sender's own timestamps, so that frames arriving in a burst do not count as fast. */
function frameRateOf(picture): Promise<number> {
  return picture.evaluate(async (element, count) => {
    const next = () =>
      new Promise((resolve) =>
        element.requestVideoFrameCallback((_, frame) => resolve(frame)),
      );
    const first = await next();
    for (;;) {
      const { presentedFrames, rtpTimestamp } = await next();
      const frames = presentedFrames - first.presentedFrames;
      const seconds = ((rtpTimestamp - first.rtpTimestamp) >>> 0) / 90_000;
      if (frames >= count) return frames / seconds;
    }
  }, FRAMES);
}

test(
  "a shared screen arrives at the size of its sharer's plan, and no faster than that allows",
  { tag: ["@calls", "@pc-only"] },
  async ({ host, newUser, openAs }) => {
    test.slow();
    const users = await Promise.all(["Ada", "Ben"].map(newUser));
    const database = new Sqlite(join(host.dataDir, "bandstand.db"));
    database
      .prepare("update users set plan = 'paid' where id = ?")
      .run(users[1].id);
    database.close();
    const { path } = await buildCampfire(users);
    const [ada, ben] = await Promise.all(users.map((u) => openAs(u, path)));
    for (const page of [ada, ben]) await joinCampfire(page, { muted: true });

    for (const [sharer, viewer, name, size, ceiling] of [
      [ada, ben, "Ada's screen", { width: 1280, height: 720 }, 15],
      [ben, ada, "Ben's screen", { width: 1920, height: 1080 }, 30],
    ] as const) {
      await control(sharer, "Share screen").click();
      await expectMoving(viewer, name);
      expect(await pictureOf(video(viewer, name))).toMatchObject(size);
      expect(await frameRateOf(video(viewer, name))).toBeLessThan(
        ceiling * LEEWAY,
      );
      await control(sharer, "Stop sharing").click();
    }
  },
);
