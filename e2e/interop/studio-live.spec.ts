import { expect, test } from "../support/fixtures";
import { addIngest, startStream } from "../support/live";
import { button } from "../support/shell";
import { addSource, shrinkProgram } from "../support/studio";
import { Nginx } from "./Nginx";

test.use({ hostSettings: { OUTBOUND_ALLOW: "127.0.0.1" } });

test(
  "the studio's program reaches an RTMP ingest, until the studio is closed",
  { tag: ["@studio", "@rtmp"] },
  async ({ newUser, openAs }) => {
    const nginx = await new Nginx().start();
    try {
      const ada = await newUser("Ada");
      await addIngest(ada, "Backyard", nginx.address, "studio-key");
      const pc = await openAs(ada, "/studio");
      await shrinkProgram(pc);
      await addSource(pc, "Screen or window");
      await button(pc, "Go live").click();
      await startStream(pc, "Friday session");

      const { video, frame, loudestDb } = await nginx.watch("studio-key", 3);
      // The made-up screen is green.
      const middle = ((video.height + 1) * video.width) / 2;
      const [red, green, blue] = frame.subarray(middle * 4);
      expect(green - Math.max(red, blue)).toBeGreaterThan(80);
      expect(loudestDb).toBeGreaterThan(-50);

      await button(pc, "Close the studio").click();
      await button(pc, "Stop").click();
      await ada.hears(
        "stream.update",
        ({ stream }) => stream.state === "ended",
      );
    } finally {
      await nginx.stop();
    }
  },
);
