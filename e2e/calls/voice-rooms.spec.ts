import { permissionBits } from "@bandstand/protocol";
import {
  buildCampfire,
  control,
  expectMoving,
  expectTones,
  floor,
  joinCampfire,
  minimise,
  occupants,
  strip,
  tile,
  video,
  withTone,
} from "../support/calls";
import { composer } from "../support/chat";
import { channelRow, pressInSheet, select } from "../support/community";
import { expect, test } from "../support/fixtures";
import { button } from "../support/shell";
import { pictureOf, statsOf, watchConnections } from "../support/webrtc";

test.use(withTone());

/** All the sound that has reached the page, whether or not it was played. */
async function energyReceived(page) {
  const streams = await statsOf(page, "inbound-rtp");
  return streams.reduce((sum, each) => sum + (each.totalAudioEnergy ?? 0), 0);
}

async function expectConnectedTo(page, count: number) {
  const states = async () =>
    (await statsOf(page, "transport")).map(({ dtlsState }) => dtlsState);
  await expect
    .poll(states, { timeout: 60_000 })
    .toEqual(Array(count).fill("connected"));
}

test(
  "a voice room lists its occupants, follows permissions and obeys moderators",
  { tag: "@calls" },
  async ({ newUser, openAs }) => {
    test.slow();
    const users = await Promise.all(["Ada", "Ben"].map(newUser));
    const room = await buildCampfire(users, { isPublic: true });
    const [ada, ben] = await Promise.all(
      users.map((u) => openAs(u, room.path)),
    );

    await test.step("strangers are asked before connecting directly", async () => {
      await channelRow(ben, "Campfire").click();
      await expect(ben.getByText("Nobody's here yet")).toBeVisible();
      await button(ben, "Join").click();
      await pressInSheet(ben, "Cancel");
      expect((await users[0].api.listServerCalls(room)).calls).toEqual([]);
      await button(ben, "Join").click();
      await pressInSheet(ben, "Connect");
      await expect(occupants(ada)).toHaveText([/Ben/]);

      await channelRow(ada, "Campfire").click();
      await expect(ada.getByText("1 person is here")).toBeVisible();
      await button(ada, "Mute").click();
      await button(ada, "Join").click();
      await pressInSheet(ada, "Connect");
      await expectTones(ada, 1);
      await expect(floor(ada)).toContainText("Encrypted in transit");
    });

    await test.step("the call goes on in a strip while one reads", async () => {
      await minimise(ada);
      await channelRow(ada, "general").click();
      await expect(composer(ada)).toBeVisible();
      await expect(strip(ada)).toContainText("Connected");
      await expectTones(ada, 1);
      await button(ada, "Return to Campfire").click();
    });

    await test.step("deafening, and a volume of nothing, silence others", async () => {
      await control(ada, "Deafen").click();
      await expect(tile(ben, "Ada").getByLabel("Deafened")).toBeVisible();
      await expectTones(ada, 0);
      await control(ada, "Undeafen").click();
      await expect(control(ada, "Unmute")).toBeVisible();
      await control(ada, "Options for Ben").click();
      await ada.getByRole("slider", { name: "Volume" }).press("Home");
      await expectTones(ada, 0);
      await ada.getByRole("slider", { name: "Volume" }).press("End");
      await expectTones(ada, 1);
    });

    await test.step("a moderator's mute holds, and lifting it unmutes nobody", async () => {
      const silence = ada.getByRole("switch", { name: "Mute for everyone" });
      await silence.click();
      await expect(floor(ben)).toContainText("A moderator has muted you");
      await expect(control(ben, "Unmute")).toBeDisabled();
      await expectTones(ada, 0);
      await silence.click();
      await expect(control(ben, "Unmute")).toBeEnabled();
      await expectTones(ada, 0);
      await control(ben, "Unmute").click();
      await expectTones(ada, 1);
      await ada.keyboard.press("Escape");
    });

    await test.step("without speak and stream, one only listens", async () => {
      await control(ben, "Turn camera on").click();
      await expectMoving(ada, "Ben's camera");
      await room.deny(permissionBits("speak", "stream"));
      await expect(video(ada, "Ben's camera")).toBeHidden();
      await expect(control(ben, "Turn camera on")).toBeDisabled();
      await expect(floor(ben)).toContainText("You can listen here");
      await expectTones(ada, 0);
      await control(ada, "Unmute").click();
      await expectTones(ben, 1);
    });

    await test.step("a moderator disconnects someone", async () => {
      await control(ada, "Options for Ben").click();
      await pressInSheet(ada, "Disconnect");
      await expect(
        ben.getByText("A moderator disconnected you."),
      ).toBeVisible();
      await expect(tile(ada, "Ben")).toBeHidden();
      await expectTones(ben, 0);
    });

    await test.step("offline, the lobby says so", async () => {
      await ben.context().setOffline(true);
      await channelRow(ben, "Campfire").click();
      await expect(
        ben.getByText("You're offline", { exact: true }).last(),
      ).toBeVisible();
      await expect(button(ben, "Join")).toBeHidden();
      await ben.context().setOffline(false);
      await expect(ben.getByText("1 person is here")).toBeVisible();
      await ada.goto("about:blank");
      await expect(ben.getByText("Nobody's here yet")).toBeVisible();
    });
  },
);

test(
  "someone muted stays silent through every reconnection, and a latecomer sees all that is shared",
  { tag: ["@calls", "@pc-only"] },
  async ({ host, newUser, openAs }) => {
    test.slow();
    const users = await Promise.all(["Ada", "Ben", "Cleo"].map(newUser));
    const { path } = await buildCampfire(users);
    const pages = await Promise.all(users.map((user) => openAs(user, path)));
    const [ada, ben, cleo] = pages;
    await Promise.all(pages.map(watchConnections));
    await joinCampfire(ada);
    await joinCampfire(ben, { muted: true });
    await expectTones(ben, 1);

    await control(ada, "Mute").click();
    await ada.evaluate(() => {
      const { replaceTrack } = RTCRtpSender.prototype;
      window.microphonesSent = [];
      RTCRtpSender.prototype.replaceTrack = function (track) {
        if (track?.kind === "audio")
          window.microphonesSent.push({
            label: track.label,
            on: track.enabled,
          });
        return replaceTrack.call(this, track);
      };
    });

    await test.step("the network goes and comes back", async () => {
      await ada.context().setOffline(true);
      await expect(floor(ada)).toContainText("You're offline");
      await expect(strip(ada)).toContainText("Reconnecting…");
      await ada.context().setOffline(false);
      await expect(strip(ada)).toContainText("Connected");
    });

    await test.step("the backend dies and starts again", async () => {
      await host.stop("SIGKILL");
      for (const page of [ada, ben])
        await expect(strip(page)).toContainText("Reconnecting…");
      await host.start();
      for (const page of [ada, ben]) {
        await expect(strip(page)).toContainText("Connected", {
          timeout: 45_000,
        });
      }
      await expect(occupants(cleo)).toHaveCount(2, { timeout: 45_000 });
      await expectConnectedTo(ben, 1);
      await expect(tile(ben, "Ada")).toHaveCount(1);
    });

    await control(ada, "Call options").click();
    await select(ada, "Microphone", "Fake Audio Input 2");
    await select(ada, "Speaker", "Fake Audio Output 2");
    await ada.keyboard.press("Escape");
    await joinCampfire(cleo, { muted: true });
    for (const page of [ben, cleo]) {
      await expectConnectedTo(page, 2);
      await expectTones(page, 0);
      expect(await energyReceived(page)).toBeLessThan(0.001);
    }
    const sent = await ada.evaluate(() => window.microphonesSent);
    expect(sent.filter(({ on }) => on)).toEqual([]);
    expect(sent.at(-1).label).toBe("Fake Audio Input 2");

    await control(ada, "Unmute").click();
    for (const page of [ben, cleo]) await expectTones(page, 1);

    await test.step("push to talk sends only while the key is down", async () => {
      await control(ada, "Call options").click();
      await ada.getByRole("switch", { name: "Push to talk" }).click();
      await ada.keyboard.press("Escape");
      await expectTones(ben, 0);
      await ada.keyboard.down("F8");
      await expectTones(ben, 1);
      await ada.keyboard.up("F8");
      await expectTones(ben, 0);
    });

    await test.step("pictures added in mid-call reach someone who joins later", async () => {
      await control(cleo, "Leave call").click();
      await control(ada, "Share screen").click();
      await expectMoving(ben, "Ada's screen");
      await control(ada, "Turn camera on").click();
      await joinCampfire(cleo, { muted: true });
      for (const page of [ben, cleo]) {
        await expectMoving(page, "Ada's screen");
        await expectMoving(page, "Ada's camera");
        // Among three a camera is sent smaller, which also tells the two pictures apart.
        const heightOf = async (name) =>
          (await pictureOf(video(page, name))).height;
        expect(await heightOf("Ada's screen")).toBe(720);
        await expect
          .poll(() => heightOf("Ada's camera"))
          .toBeLessThanOrEqual(540);
      }
      await control(ada, "Stop sharing").click();
      await expect(tile(cleo, "Ada's screen")).toBeHidden();
      await expectMoving(cleo, "Ada's camera");
    });
  },
);
