import sharp from "sharp";
import { PHONE } from "../support/config";
import { expect, gather, test } from "../support/fixtures";
import { button } from "../support/shell";
import {
  addScene,
  addSource,
  cameraStatus,
  changeSetting,
  choose,
  exportTake,
  programOf,
  shrinkProgram,
  startSmallCamera,
  takesOf,
} from "../support/studio";
import { colourAt, filmPicture, filmTestCard } from "../support/test-card";
import { fakeDevices, pictureOf } from "../support/webrtc";

test.use(fakeDevices());
const TAGS = { tag: ["@studio", "@pc-only"] };

test(
  "a scene is arranged, and its last thirty seconds are clipped, played and posted",
  TAGS,
  async ({ host, newUser, openAs }) => {
    test.slow();
    const ada = await newUser("Ada");
    const { general } = await gather(ada);
    const pc = await openAs(ada, "/studio");
    const colour = (x, y) => expect.poll(() => colourAt(programOf(pc), x, y));
    await shrinkProgram(pc);
    await button(pc, "Start replay buffer").click();
    await button(pc, "Record").click();

    await test.step("an image is added, resized and moved; a damaged one is refused", async () => {
      const pick = async (buffer: Buffer) => {
        const [chooser] = await Promise.all([
          pc.waitForEvent("filechooser"),
          addSource(pc, "Image"),
        ]);
        await chooser.setFiles({
          name: "Logo.png",
          mimeType: "image/png",
          buffer,
        });
      };
      await pick(Buffer.from("not a picture"));
      await expect(pc.getByText("That image can't be read.")).toBeVisible();
      const create = { width: 160, height: 90, channels: 3, background: "red" };
      await pick(await sharp({ create }).png().toBuffer());
      await colour(0.9, 0.9).toBe("red");

      const { x, y, width, height } = await programOf(pc).boundingBox();
      const drag = async (from: number[], to: number[]) => {
        await pc.getByLabel("Frame of Logo.png").hover();
        await pc.mouse.move(x + from[0] * width, y + from[1] * height);
        await pc.mouse.down();
        await pc.mouse.move(x + to[0] * width, y + to[1] * height, {
          steps: 2,
        });
        await pc.mouse.up();
      };
      await drag([0.99, 0.99], [0.3, 0.3]);
      await colour(0.9, 0.9).toBe("black");
      await drag([0.1, 0.2], [0.1, 0.6]);
      await colour(0.1, 0.1).toBe("black");
      await colour(0.2, 0.55).toBe("red");
    });

    await test.step("chat and text appear, and a screen is layered over the image", async () => {
      const inkIn = (left: number, top: number) =>
        programOf(pc).evaluate(
          (video: HTMLVideoElement, [left, top]) => {
            const pen = new OffscreenCanvas(160, 60).getContext("2d");
            pen.drawImage(video, -left, -top);
            const { data } = pen.getImageData(0, 0, 160, 60);
            return data.some((value, index) => index % 4 === 1 && value > 150);
          },
          [left, top],
        );
      await addSource(pc, "Chat");
      await choose(pc, "general");
      expect([await inkIn(448, 160), await inkIn(100, 280)]).toEqual([
        false,
        false,
      ]);
      const { id } = await ada.say(general.id, "Hello, stream");
      await expect.poll(() => inkIn(448, 160)).toBe(true);
      await ada.api.deleteMessage({ messageId: id });
      await expect.poll(() => inkIn(448, 160)).toBe(false);

      await addSource(pc, "Text");
      await pc
        .getByRole("textbox", { name: "What it says" })
        .fill("Friday session");
      await button(pc, "Save").click();
      await expect.poll(() => inkIn(100, 280)).toBe(true);

      await addSource(pc, "Screen or window");
      await colour(0.8, 0.7).toBe("green");
      await colour(0.2, 0.55).toBe("red");
      await button(pc, "Options for Screen or window").click();
      await choose(pc, "Bring forward");
      await colour(0.2, 0.55).toBe("green");
      await button(pc, "Hide Screen or window").click();
      await colour(0.2, 0.55).toBe("red");
    });

    await test.step("the meter follows the microphone until it is muted", async () => {
      const meter = pc.getByRole("progressbar", {
        name: "Level of Microphone",
      });
      await expect(meter).not.toHaveAttribute("aria-valuenow", "0");
      await button(pc, "Mute Microphone").click();
      await expect(meter).toHaveAttribute("aria-valuenow", "0");
    });

    await test.step("the clip is thirty seconds long, plays, and reaches a channel", async () => {
      await expect(pc.getByRole("timer")).toHaveText(
        /0:3[4-9]|0:[45]\d|[1-9]:\d\d/,
        { timeout: 60_000 },
      );
      await button(pc, "Clip").click();
      const { seconds, codecs } = await exportTake(pc, "Clip");
      expect(seconds).toBeGreaterThanOrEqual(30);
      expect(seconds).toBeLessThan(33);
      expect(codecs).toEqual([expect.stringMatching(/avc|vp9/), "aac"]);

      await takesOf(pc, "Clip").click();
      const player = pc.getByRole("dialog").locator("video");
      await expect
        .poll(() => player.evaluate((video) => video.currentTime))
        .toBeGreaterThan(0.5);
      await player.evaluate(
        (video) => (video.currentTime = video.duration - 0.2),
      );
      await expect.poll(() => colourAt(player, 0.2, 0.55)).toBe("red");
      await button(pc.getByRole("dialog"), "Close").click();
      await button(pc, "Stop recording").click();
      await button(pc, "Stop replay buffer").click();
      expect((await exportTake(pc, "Recording")).seconds).toBeGreaterThan(
        seconds,
      );

      await button(pc, /^Options for Clip/).click();
      await choose(pc, "Post to a channel");
      await choose(pc, "general");
      await expect
        .poll(() => ada.heard("message.new").at(-1).message.attachments, {
          timeout: 90_000,
        })
        .toMatchObject([
          { kind: "video", durationSec: expect.closeTo(seconds, 0) },
        ]);
    });

    await test.step("a change of scene fades", async () => {
      await addScene(pc, "Interval");
      await changeSetting(pc, "Between scenes", "Fade for 1 s");
      const seen = await programOf(pc).evaluateHandle(
        (video: HTMLVideoElement) => {
          const pen = new OffscreenCanvas(1, 1).getContext("2d");
          const reds = [];
          setInterval(() => {
            pen.drawImage(video, -64, -198);
            reds.push(pen.getImageData(0, 0, 1, 1).data[0]);
          }, 50);
          return reds;
        },
      );
      await button(pc, "Interval").click();
      await colour(0.2, 0.55).toBe("black");
      const between = (await seen.jsonValue()).filter(
        (red) => red > 10 && red < 245,
      );
      expect(between).not.toEqual([]);
    });

    await test.step("a full disk stops the recording, and is named", async () => {
      const inspector = await pc.context().newCDPSession(pc);
      await inspector.send("Storage.overrideQuotaForOrigin", {
        origin: host.url,
        quotaSize: 1,
      });
      await button(pc, "Record").click();
      await expect(
        pc.getByText("The desktop's disk is full.").first(),
      ).toBeVisible();
      await expect(button(pc, "Record")).toBeEnabled();
    });
  },
);

test(
  "the phone's picture reaches the program, and a camera page until that is revoked",
  TAGS,
  async ({ newUser, newDevice, openAs }) => {
    test.slow();
    const ada = await newUser("Ada");
    const phone = await openAs(ada, "/remote/camera", PHONE);
    await expect(button(phone, "Start camera")).toBeDisabled();

    const pc = await openAs(ada, "/studio");
    await shrinkProgram(pc);
    await button(pc, "Pair a phone").click();
    await filmPicture(
      phone,
      await pc.getByLabel("QR code for pairing").screenshot(),
    );
    await button(phone, "Pair with a desktop").click();
    await button(phone, "Scan the QR code").click();
    await expect(phone.getByText(/^Connected ·/)).toBeVisible({
      timeout: 30_000,
    });

    await filmTestCard(phone);
    const colourOf = (video) =>
      expect.poll(() => colourAt(video), { timeout: 30_000 });
    await colourOf(programOf(pc)).toBe("black");

    await startSmallCamera(phone);
    await button(pc, "Show it in this scene").click();
    await colourOf(programOf(pc)).toBe("magenta");
    await expect(button(pc, "Show it in this scene")).toBeHidden();
    await expect(cameraStatus(phone)).toHaveText(
      /^Wi-Fi · [\d.]+ Mbit\/s · \d+ ms$/,
    );
    await button(phone, "Flip camera").click();
    await colourOf(programOf(pc)).toBe("cyan");

    const meter = pc.getByRole("progressbar", { name: "Level of Phone" });
    await expect(meter).toHaveAttribute("aria-valuenow", "0");
    await button(phone, "Turn microphone on").click();
    await expect(meter).not.toHaveAttribute("aria-valuenow", "0");

    await phone.getByRole("tab", { name: "Deck" }).click();
    await expect(phone.getByText("This phone's camera is on.")).toBeVisible();
    await pc.getByRole("tab", { name: "OBS" }).click();
    await expect(phone.getByText("Connect to OBS in the studio")).toBeVisible();
    await expect(button(phone, "Record")).toBeDisabled();

    await button(pc, "Make a camera page").click();
    const source = await newDevice({ viewport: { width: 640, height: 360 } });
    await source.goto(await pc.getByText(/\/obs-camera#/).innerText());
    const picture = source.locator("video");
    await colourOf(picture).toBe("cyan");
    expect(await pictureOf(picture)).toMatchObject({ width: 640, height: 360 });

    await button(pc, "Revoke").click();
    await button(
      pc.getByRole("dialog").or(pc.getByRole("alertdialog")),
      "Revoke",
    ).click();
    await expect(source.getByText("This camera page was revoked.")).toBeVisible(
      { timeout: 30_000 },
    );
    await expect(picture).toHaveCount(0);
  },
);
