import { join } from "node:path";
import {
  FAKE_FFMPEG,
  FakeIngest,
  ScriptedUser,
  startMemoryBackend,
  startPlatforms,
  uniqueLogin,
} from "@bandstand/dev-host";
import { test as base, expect, gather } from "../support/fixtures";
import { REPOSITORY } from "../support/host";
import { liveNow, startStream, stopStream } from "../support/live";
import { button, heading } from "../support/shell";
import { fakeDevices } from "../support/webrtc";

// The relay and its WebRTC are real. What ffmpeg makes of them is for the interop tests.
const test = base.extend({
  world: async ({ browser: _browser }, provide) => {
    const ingest = await FakeIngest.start();
    const { settings, services, ...platforms } = await startPlatforms({
      openSink: () => ingest,
      relay: [process.execPath, join(REPOSITORY, "apps/backend/dist/relay.js")],
      ffmpeg: FAKE_FFMPEG,
    });
    const webDir = join(REPOSITORY, "apps/frontend/dist");
    const backend = await startMemoryBackend({ settings, services, webDir });
    const [ada, ben] = await Promise.all(
      ["Ada", "Ben"].map((name) =>
        ScriptedUser.signUp(backend.url, uniqueLogin(name)),
      ),
    );
    await ada.api.requestFriend({ username: ben.login.username });
    await ben.api.acceptFriend({ userId: ada.id });
    await ben.connect();
    await provide({ ...platforms, ingest, ada, ben });
    await backend.stop();
    platforms.stop();
  },
});

test.use(fakeDevices());

test(
  "a streamer links platforms and goes live, with merged chat, a card and a friend who sees it",
  { tag: "@live" },
  async ({ world: { ada, ben, twitch, youtube, ingest }, openAs }) => {
    test.slow();
    const { path } = await gather(ada, ben);
    const page = await openAs(ada);

    await test.step("with nothing linked, Go Live opens Integrations", async () => {
      await page.getByRole("link", { name: "Go Live" }).click();
      await expect(heading(page, "Streaming platforms")).toBeVisible();
      for (const [platform, account] of [
        ["Twitch", "demo_streamer"],
        ["YouTube", "Demo Channel"],
      ]) {
        await page.getByRole("button", { name: `Connect ${platform}` }).click();
        await page.getByRole("link", { name: "Allow" }).click();
        await expect(button(page, `Disconnect ${account}`)).toBeVisible();
      }
      await page.getByRole("button", { name: "Add an RTMP address" }).click();
      await page.getByLabel("Name", { exact: true }).fill("Backyard");
      await page.getByLabel("Address", { exact: true }).fill(ingest.address);
      await button(page, "Save").click();
      await expect(page.getByText("Enter the stream key.")).toBeVisible();
      await page.getByLabel("Stream key", { exact: true }).fill("FAKEKEY123");
      await button(page, "Save").click();
      await expect(button(page, "Disconnect Backyard")).toBeVisible();
      await button(page, "Go Live").click();
    });

    await test.step("a refused key is named, while the others go live", async () => {
      ingest.refusedKeys.add("FAKEKEY123");
      [twitch.viewers, youtube.viewers] = [12, 30];
      await page.getByRole("switch", { name: "Chat on the video" }).click();
      await page.getByRole("button", { name: "Announce in" }).click();
      await page
        .getByRole("dialog")
        .getByRole("button", { name: "Hiking Crew" })
        .click();
      await page.getByRole("radio", { name: "general" }).click();
      await startStream(
        page,
        "Sunrise on the ridge",
        "Demo Channel",
        "Backyard",
      );
      await expect(page.getByText("Not streaming to Backyard")).toBeVisible();
      ingest.refusedKeys.clear();
      await button(page, "Reconnect").click();
      await expect.poll(() => ingest.keys).toHaveLength(3);
      await expect(page.getByText("42 viewers")).toBeVisible();
      await expect(page.getByRole("img", { name: "Overlay" })).toBeVisible();
    });

    await test.step("both platforms and the card's thread are one chat", async () => {
      const { thread } = await ben.hears("thread.update");
      twitch.say("fern", "What a view");
      youtube.say("نجمة", "صباح الخير!");
      await ben.say(thread.id, "Save me some tea");
      const chat = page.getByRole("log", { name: "Stream chat" });
      for (const words of ["What a view", "صباح الخير!", "Save me some tea"])
        await expect(chat).toContainText(words);
      for (const name of ["Twitch", "YouTube", "Bandstand"])
        await expect(chat.getByLabel(name)).toBeVisible();
    });

    const friend = await openAs(ben);
    await test.step("a friend sees it on Home, with links to watch", async () => {
      await liveNow(friend)
        .getByRole("button", { name: "Ada is live: Sunrise on the ridge" })
        .click();
      const opened = friend.context().waitForEvent("page");
      await button(friend, "Watch on Twitch").click();
      await expect(await opened).toHaveURL(`${twitch.url}/watch/demo_streamer`);
    });

    await test.step("the rest of the app keeps invites out of sight", async () => {
      await button(page, "Be right back").click();
      await expect(
        page.getByText("Viewers can't see or hear you."),
      ).toBeVisible();
      await ben.say(path.split("/").at(-1), `${ben.host}/invite/opensesame`);
      await button(page, "Minimise").click();
      await page
        .getByRole("navigation", { name: "Servers" })
        .getByRole("button", { name: "Hiking Crew" })
        .click();
      await page.getByRole("link", { name: "general" }).click();
      await expect(page.getByText("Hidden invite")).toBeVisible();
      await expect(button(page, "Watch on YouTube")).toBeVisible();
      await button(page, "Open stream").click();
    });

    await stopStream(page);
    await expect(friend.getByText("This stream is over")).toBeVisible();
    await button(page, "Back").last().click();
    await expect(page.getByText(/^Lasted /)).toBeVisible();
    await expect(page.getByRole("link", { name: "opensesame" })).toBeVisible();
  },
);
