import {
  buildCampfire,
  control,
  expectMoving,
  expectTones,
  floor,
  joinCampfire,
  withTone,
} from "../support/calls";
import { pressInSheet, sheet } from "../support/community";
import { expect, test } from "../support/fixtures";

test.use(withTone({ allowed: "nothing" }));

test(
  "a denied camera or microphone leads to settings, and the call goes on without it",
  { tag: "@calls" },
  async ({ newUser, openAs }) => {
    const users = await Promise.all(["Ada", "Ben"].map(newUser));
    const { path } = await buildCampfire(users);
    const [ada, ben] = await Promise.all([
      openAs(users[0], path, { permissions: ["microphone"] }),
      openAs(users[1], path),
    ]);
    await joinCampfire(ada);
    await joinCampfire(ben);
    await expect(floor(ben)).toContainText(
      "isn't allowed to use the microphone",
    );
    await expect(control(ben, "Open settings")).toBeVisible();

    await control(ada, "Turn camera on").click();
    await expect(floor(ada)).toContainText("isn't allowed to use the camera");
    await expect(control(ada, "Turn camera on")).toBeVisible();
    await expectTones(ben, 1);

    await control(ada, "Open settings").click();
    await expect(sheet(ada)).toContainText("address bar");
    await ada.context().grantPermissions(["microphone", "camera"]);
    await pressInSheet(ada, "Try again");
    await expectMoving(ben, "Ada's camera");
    await expect(control(ada, "Open settings")).toBeHidden();
  },
);
