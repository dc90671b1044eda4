import { expect, test } from "../support/fixtures";
import { addIngest } from "../support/live";
import { button } from "../support/shell";
import { fakeDevices } from "../support/webrtc";

test.use({
  ...fakeDevices({ allowed: "nothing" }),
  hostSettings: { OUTBOUND_ALLOW: "127.0.0.1" },
});

test(
  "with the camera denied, Go Live is blocked and leads to settings",
  { tag: ["@live", "@check-09"] },
  async ({ newUser, openAs }) => {
    const ada = await newUser("Ada");
    const page = await openAs(ada, "/", { permissions: ["microphone"] });
    await page.getByRole("link", { name: "Go Live" }).click();
    await expect(page.getByText(/allowed to use the camera/)).toBeVisible();

    await addIngest(ada, "Backyard", "rtmp://127.0.0.1/live", "sesame");
    await page.getByLabel("Title", { exact: true }).fill("Sunrise");
    await expect(button(page, "Start stream")).toBeDisabled();
    await button(page, "Open settings").click();
    await expect(page.getByText("Allow it in your browser")).toBeVisible();
    expect(ada.heard("stream.update")).toEqual([]);
  },
);
