import { bytesOf } from "../../apps/backend/test/files";
import { findWholeChromium, QUIET_FLAGS } from "../support/chromium";
import { expect, gather, test } from "../support/fixtures";
import { button, FAKE_MICROPHONE_FLAG, sendTray, tray } from "../support/media";

test.use({
  launchOptions: {
    executablePath: findWholeChromium(),
    args: [...QUIET_FLAGS, FAKE_MICROPHONE_FLAG],
  },
});

test("a voice note is recorded, kept through an interruption, and played by another @media", async ({
  newUser,
  openAs,
}) => {
  const [ada, ben] = [await newUser("Ada"), await newUser("Ben")];
  const { path } = await gather(ada, ben);
  const sender = await openAs(ada, path, { permissions: ["microphone"] });
  const reader = await openAs(ben, path);
  async function recordUntil(time: RegExp) {
    await button(sender, "Record a voice note").click();
    await expect(sender.getByRole("timer")).toHaveText(time, {
      timeout: 30_000,
    });
  }

  await recordUntil(/0:(0[7-9]|[1-5]\d)/);
  await button(sender, "Send the voice note").click();
  const [sent] = (await ben.hears("message.new")).message.attachments;
  expect(sent.durationSec).toBeGreaterThanOrEqual(7);
  expect((await bytesOf(ben, sent.url)).includes("mp4a"), "AAC in MP4").toBe(
    true,
  );

  const note = reader.getByRole("group", { name: "Voice note" });
  const position = note.getByRole("slider");
  const percent = async () =>
    Number(await position.getAttribute("aria-valuenow"));
  await expect(note).toContainText(
    `0:${String(Math.floor(sent.durationSec)).padStart(2, "0")}`,
  );
  await position.click();
  await expect.poll(percent).toBe(50);
  await button(note, "Play").click();
  await expect.poll(percent, { intervals: [50] }).toBeGreaterThan(52);
  await button(note, "Speed: 1×").click();
  await expect(button(note, "Speed: 1.5×")).toBeVisible();
  await expect.poll(percent).toBe(0);
  await expect(button(note, "Play")).toBeVisible();

  await recordUntil(/0:(?!00)/);
  await button(sender, "Discard the recording").click();
  await expect(tray(sender)).toBeHidden();

  const microphones = await sender.evaluateHandle(() => {
    const { mediaDevices } = navigator;
    const open = mediaDevices.getUserMedia.bind(mediaDevices);
    const tracks: MediaStreamTrack[] = [];
    mediaDevices.getUserMedia = async (wanted) => {
      const stream = await open(wanted);
      tracks.push(...stream.getTracks());
      return stream;
    };
    return tracks;
  });
  await recordUntil(/0:(?!0[01])/);
  await microphones.evaluate((tracks) =>
    tracks.forEach((track) => track.stop()),
  );
  await button(tray(sender), "Play").click();
  await expect(button(tray(sender), "Pause")).toBeVisible();
  await sender.reload();
  await sendTray(sender);
  await expect(note).toHaveCount(2);
});
