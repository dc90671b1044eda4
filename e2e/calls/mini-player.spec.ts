import {
  buildCampfire,
  control,
  expectMoving,
  floor,
  joinCampfire,
  minimise,
  strip,
  withTone,
} from "../support/calls";
import { say } from "../support/chat";
import { channelRow } from "../support/community";
import { expect, test } from "../support/fixtures";
import { button, isWide } from "../support/shell";
import { pictureOf } from "../support/webrtc";

test.use(withTone());

test(
  "a camera stays in view beside the chat, snaps to a corner, and leads back to the call",
  { tag: "@calls" },
  async ({ newUser, openAs }) => {
    const users = await Promise.all(["Ada", "Ben"].map(newUser));
    const { path } = await buildCampfire(users);
    const [ada, ben] = await Promise.all(
      users.map((user) => openAs(user, path)),
    );
    for (const page of [ada, ben]) await joinCampfire(page);
    await control(ada, "Turn camera on").click();
    await expectMoving(ben, "Ada's camera");
    const player = ben.getByRole("region", { name: "Ada's camera" });
    await expect(player).toBeHidden();

    await minimise(ben);
    await channelRow(ben, "general").click();
    await say(ben, "I can still see you");
    await expect
      .poll(async () => (await pictureOf(player.locator("video"))).frames)
      .toBeGreaterThan(2);

    await button(ben, "Pinned messages").click({ trial: true });
    const { x, y } = await player.boundingBox();
    await ben.mouse.move(x + 60, y + 50);
    await ben.mouse.down();
    await ben.mouse.move(100, y + 110, { steps: 10 });
    await ben.mouse.up();
    await expect.poll(() => player.boundingBox()).toMatchObject({ x: 12, y });
    await expect(floor(ben)).toBeHidden();

    await button(player, "Return to Campfire").click();
    await expectMoving(ben, "Ada's camera");
    await expect(player).toBeHidden();

    await minimise(ben);
    if (isWide(ben)) await channelRow(ben, "general").click();
    await button(player, "Close").click();
    await expect(player).toBeHidden();
    await expect(strip(ben)).toBeVisible();
  },
);
