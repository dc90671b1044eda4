import { befriend } from "@bandstand/dev-host";
import {
  callFriend,
  control,
  expectKeys,
  expectMoving,
  expectTones,
  floor,
  minimise,
  ringing,
  strip,
  tile,
  video,
  withTone,
} from "../support/calls";
import { say } from "../support/chat";
import { homeRow } from "../support/dms";
import { expect, test } from "../support/fixtures";
import { button, isWide } from "../support/shell";
import { pictureOf } from "../support/webrtc";

test.use(withTone());

test(
  "in a one-to-one call, the far side sees camera and screen together and hears the caller",
  { tag: ["@check-08", "@calls"] },
  async ({ newUser, openAs }) => {
    test.slow();
    const users = await Promise.all(["Ada", "Ben"].map(newUser));
    await befriend(...users);
    const [ada, ben] = await Promise.all([
      openAs(users[0], "/friends"),
      openAs(users[1]),
    ]);
    await Promise.all(users.map(expectKeys));

    await test.step("a cancelled call stops ringing and is missed", async () => {
      await callFriend(ada, "Ben");
      await expect(tile(ada, "Ben")).toContainText("Ringing…");
      await expect(ringing(ben)).toContainText("Ada");
      await control(ada, "Leave call").click();
      await expect(ringing(ben)).toBeHidden();
      await expect(ada.getByText("You called, with no answer")).toBeVisible();
      await ben.getByRole("link", { name: "Missed call" }).click();
      await expect(ben.getByText("Missed call from Ada")).toBeVisible();
    });

    await test.step("a declined call ends for the caller", async () => {
      await button(ben, "Call back").click();
      await button(ada, "Decline").click();
      await expect(ben.getByText("There was no answer.")).toBeVisible();
      await expect(floor(ben)).toBeHidden();
      await expect(ada.getByText("You declined a call from Ben")).toBeVisible();
    });

    await test.step("an accepted call carries sound", async () => {
      await button(ada, "Call").click();
      await button(ben, "Accept").click();
      await control(ben, "Mute").click();
      await expectTones(ben, 1);
      await expect(tile(ben, "Ada").getByLabel("Speaking")).toBeVisible();
      await expect(tile(ada, "You").getByLabel("Speaking")).toBeVisible();
      await expect(tile(ada, "Ben").getByLabel("Muted")).toBeVisible();
      await expect(floor(ben)).toContainText("End-to-end encrypted");
      await expect(floor(ben)).toContainText(/(Good|Unsteady|Poor) connection/);
    });

    await test.step("screen and camera are two tiles at once", async () => {
      await control(ada, "Share screen").click();
      await control(ada, "Turn camera on").click();
      await expectMoving(ben, "Ada's screen");
      await expectMoving(ben, "Ada's camera");
      await expect
        .poll(() => pictureOf(video(ben, "Ada's screen")))
        .toMatchObject({ width: 1280, height: 720 });
      // The screen brings its own sound.
      await expectTones(ben, 2);

      await control(ben, "Enlarge Ada's screen").click();
      await expect(control(ben, "Show everyone")).toBeVisible();
      await expectMoving(ben, "Ada's screen");
      await control(ada, "Stop sharing").click();
      await expect(tile(ben, "Ada's screen")).toBeHidden();
      await expectMoving(ben, "Ada's camera");
      if (!isWide(ada)) await control(ada, "Flip camera").click();
      await expectMoving(ada, "Your camera");
      await control(ada, "Turn camera off").click();
      await expect(video(ben, "Ada's camera")).toBeHidden();
    });

    await test.step("the call goes on beside the chat, until either hangs up", async () => {
      await minimise(ben);
      await say(ben, "Here is the map");
      await expectTones(ben, 1);
      await strip(ben).getByRole("button", { name: "Leave call" }).click();
      await expect(floor(ada)).toBeHidden();
      await expect(ada.getByText(/^You called · \d:\d\d/)).toBeVisible();
      await expect(ben.getByText(/^Ada called · \d:\d\d/)).toBeVisible();
      await expectTones(ben, 0);
    });
  },
);

test(
  "a group's call rings everyone, outlasts a refusal, and can be joined late",
  { tag: ["@calls", "@pc-only"] },
  async ({ newUser, openAs }) => {
    const users = await Promise.all(["Ada", "Ben", "Cleo"].map(newUser));
    for (const friend of users.slice(1)) await befriend(users[0], friend);
    const [ada, ben, cleo] = await Promise.all(
      users.map((user) => openAs(user, "/", { reducedMotion: "reduce" })),
    );
    await Promise.all(users.map(expectKeys));
    await button(ada, "New message").click();
    for (const name of [/Ben/, /Cleo/])
      await ada.getByRole("checkbox", { name }).click();
    await button(ada, "Create group").click();

    await button(ada, "Call").click();
    for (const page of [ben, cleo])
      await expect(ringing(page)).toContainText(/Ada.*is calling/);
    await expect(tile(ada, "Cleo")).toContainText("Ringing…");
    await button(cleo, "Decline").click();
    await expect(tile(ada, "Cleo")).toBeHidden();
    await button(ben, "Accept").click();

    await homeRow(cleo, "Ada, Ben").click();
    await expect(cleo.getByText("with 2 people in it")).toBeVisible();
    await button(cleo, "Join").click();
    await control(cleo, "Mute").click();
    await expectTones(cleo, 2);
    await expect(floor(cleo)).toContainText("End-to-end encrypted");

    await control(ada, "Leave call").click();
    await expect(tile(cleo, "Ada")).toBeHidden();
    await expectTones(cleo, 1);
  },
);
