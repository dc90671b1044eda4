import {
  buildCampfire,
  control,
  expectMoving,
  expectTones,
  floor,
  joinCampfire,
  listenTo,
  strip,
  tile,
  video,
  withTone,
} from "../support/calls";
import { sheet } from "../support/community";
import { expect } from "../support/fixtures";
import { pictureOf, statsOf, watchConnections } from "../support/webrtc";
import { test, WITH_JANUS } from "./voiceServers";

test.use({ ...withTone(), hostSettings: WITH_JANUS });

/** How many packets of sound reach the page in the next second or so. */
async function soundPacketsTo(page) {
  const count = async () =>
    (await statsOf(page, "inbound-rtp"))
      .filter(({ kind }) => kind === "audio")
      .reduce((sum, { packetsReceived }) => sum + packetsReceived, 0);
  const before = await count();
  await listenTo(page);
  return (await count()) - before;
}

test(
  "a voice room through Janus carries every track, obeys moderators and outlives restarts",
  { tag: "@janus" },
  async ({ host, start, newUser, openAs }) => {
    test.slow();
    const janus = await start("janus");
    const users = await Promise.all(["Ada", "Ben", "Cleo"].map(newUser));
    const room = await buildCampfire(users, { isPublic: true });
    const pages = await Promise.all(users.map((u) => openAs(u, room.path)));
    const [ada, ben, cleo] = pages;
    await Promise.all(pages.map(watchConnections));

    await joinCampfire(ada, { muted: true });
    await joinCampfire(ben);
    await expectTones(ada, 1);
    await expect(tile(ada, "Ben").getByLabel("Speaking")).toBeVisible();
    await floor(ada).getByText("Encrypted in transit").click();
    await expect(sheet(ada)).toContainText("voice server decrypts");
    await ada.keyboard.press("Escape");

    await test.step("a latecomer sees screen and camera, over two connections", async () => {
      await control(ben, "Share screen").click();
      await expectMoving(ada, "Ben's screen");
      await control(ben, "Turn camera on").click();
      await joinCampfire(cleo, { muted: true });
      for (const page of [ada, cleo]) {
        await expectMoving(page, "Ben's screen");
        await expectMoving(page, "Ben's camera");
      }
      expect(await pictureOf(video(cleo, "Ben's screen"))).toMatchObject({
        height: 720,
      });
      expect(await statsOf(ben, "transport")).toHaveLength(1);
      expect(await statsOf(cleo, "transport")).toHaveLength(2);

      await control(ben, "Stop sharing").click();
      await expect(tile(cleo, "Ben's screen")).toBeHidden();
      await expectMoving(cleo, "Ben's camera");
      await control(ben, "Turn camera off").click();
      await control(cleo, "Unmute").click();
      await expectTones(ben, 1);
      await control(cleo, "Leave call").click();
      await expectTones(ben, 0);
      await joinCampfire(cleo);
      await expectTones(ben, 1);
      await control(cleo, "Leave call").click();
    });

    await test.step("Janus itself drops someone muted by a moderator whose app sends on", async () => {
      const silence = (silenced) =>
        users[0].api.setSilenced({ ...room, userId: users[1].id, silenced });
      await silence(true);
      await expect(control(ben, "Unmute")).toBeDisabled();
      await ben.evaluate(async () => {
        const stream = await navigator.mediaDevices.getUserMedia({
          audio: true,
        });
        const open = window.connections.find(
          (each) => each.connectionState === "connected",
        );
        await open.getSenders()[0].replaceTrack(stream.getTracks()[0]);
      });
      await expect.poll(() => soundPacketsTo(ada)).toBe(0);
      await silence(false);
      await control(ben, "Unmute").click();
      await expectTones(ada, 1);
      expect(await soundPacketsTo(ada)).toBeGreaterThan(0);
    });
    expect(host.log).not.toMatch(/"level":[45]0/);

    await test.step("the room comes back after Janus restarts, and after the backend does", async () => {
      await janus.stop();
      await expect(strip(ada)).toContainText("Reconnecting…", {
        timeout: 30_000,
      });
      await start("janus");
      await expectTones(ada, 1);

      await host.stop("SIGKILL");
      await expectTones(ada, 0);
      await host.start();
      await expectTones(ada, 1);
      await expect(tile(ada, "Ben")).toHaveCount(1);
    });
  },
);
