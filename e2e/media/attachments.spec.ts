import { MIB } from "@bandstand/protocol";
import sharp from "sharp";
import { bytesOf } from "../../apps/backend/test/files";
import {
  animation,
  cellsOf,
  heic,
  letterF,
  PDF,
  photo,
  PLACE,
  taggedMp4,
  transparentPng,
  UPRIGHT_F,
} from "../../apps/backend/test/samples";
import { composer, pressSend, say } from "../support/chat";
import { expect, gather, test } from "../support/fixtures";
import {
  attach,
  button,
  makeVideo,
  save,
  sendTray,
  shownBytes,
  tray,
} from "../support/media";

test("a 40 MB video meets the upload limit, and nothing is sent @check-05 @media", async ({
  newUser,
  openAs,
}) => {
  const ada = await newUser("Ada");
  const { path, general } = await gather(ada);
  const page = await openAs(ada, path);
  const requests: string[] = [];
  page.on("request", (request) => requests.push(request.url()));

  await attach(page, { "holiday.mp4": taggedMp4(40 * MIB) });
  await expect(tray(page).getByRole("alert")).toContainText(
    "holiday.mp4 is 40 MB, over the upload limit of 25 MB.",
  );
  await expect(button(page, "Send")).toBeHidden();
  await say(page, "Never mind");
  await ada.hears("message.new");

  const { messages } = await ada.api.listMessages({
    conversationId: general.id,
  });
  expect(messages).toMatchObject([{ body: "Never mind", attachments: [] }]);
  expect(requests.filter((url) => url.includes("/api/files"))).toEqual([]);
});

test("a photo, a video and a file are sent, opened by another, and managed in My files @media", async ({
  newUser,
  newDevice,
  openAs,
}) => {
  const [ada, ben] = [await newUser("Ada"), await newUser("Ben")];
  const { path } = await gather(ada, ben);
  const [sender, reader] = [await openAs(ada, path), await openAs(ben, path)];
  const report = "Отчёт 報告 50% #2.pdf";

  await test.step("a large photo arrives smaller, and can be enlarged", async () => {
    const picked = await photo({ width: 3200, height: 2400 });
    await attach(sender, { "ridge.jpg": picked });
    await sendTray(sender);
    await shownBytes(reader, "ridge.jpg");
    await button(reader, "View ridge.jpg").click();

    const viewer = reader.getByRole("dialog", { name: "ridge.jpg" });
    const width = async () =>
      (
        await viewer
          .getByRole("img", { name: "ridge.jpg" })
          .last()
          .boundingBox()
      ).width;
    const before = await width();
    await button(viewer, "Zoom in").click();
    await expect.poll(width).toBeCloseTo(2 * before, 0);

    const saved = await save(viewer, "ridge.jpg");
    expect(saved.length).toBeLessThan(picked.length / 2);
    expect(await sharp(saved).metadata()).toMatchObject({
      width: 2560,
      height: 1920,
    });
    await button(viewer, "Close").click();
  });

  await test.step("a portrait video arrives smaller and upright, plays and seeks", async () => {
    const picked = await makeVideo(await newDevice(), { rotation: 90 });
    await attach(sender, { "climb.mp4": picked });
    await sendTray(sender);
    await expect(button(reader, "Play climb.mp4")).toContainText("0:03");
    await button(reader, "Play climb.mp4").click();

    const video = reader.locator("video");
    await expect(video).not.toHaveJSProperty("currentTime", 0);
    const afterSeeking = await video.evaluate(
      async (player: HTMLVideoElement) => {
        player.pause();
        player.currentTime = 2.5;
        await new Promise((resolve) =>
          player.addEventListener("seeked", resolve),
        );
        return [player.currentTime, player.videoWidth, player.videoHeight];
      },
    );
    expect(afterSeeking).toEqual([2.5, 720, 1280]);
    expect((await save(reader, "climb.mp4")).length).toBeLessThan(
      picked.length,
    );
  });

  await test.step("files keep their names and bytes, a damaged picture among them", async () => {
    const damaged = (await letterF(1)).subarray(0, 3);
    await attach(sender, { [report]: PDF, "broken.jpg": damaged }, "Files");
    await expect(tray(sender)).toContainText("broken.jpg is damaged");
    await sendTray(sender);
    expect(await save(reader, report)).toEqual(PDF);
    expect(await save(reader, "broken.jpg")).toEqual(damaged);
  });

  await test.step("My files lists, filters, deletes and leads back", async () => {
    await sender.goto("/settings/files");
    const rows = sender
      .getByRole("group")
      .filter({ hasText: "#general in Hiking Crew" });
    await expect(rows).toHaveCount(4);
    await expect(sender.getByText(/MB of 2 GB used/)).toBeVisible();
    const { usedBytes } = await ada.api.getStorage();

    await button(sender, `Delete ${report}`).click();
    await button(sender, "Delete").click();
    await expect(rows).toHaveCount(3);
    await expect(reader.getByText("File removed")).toBeVisible();
    expect((await ada.api.getStorage()).usedBytes).toBe(usedBytes - PDF.length);

    await button(sender, "Videos").click();
    await expect(rows).toHaveCount(1);
    await rows.getByText("climb.mp4").click();
    await expect(button(sender, "Play climb.mp4")).toBeInViewport();
  });
});

test("pictures arrive upright, moving, transparent and in a format that everyone can see @media @pc-only", async ({
  newUser,
  openAs,
}) => {
  const [ada, ben] = [await newUser("Ada"), await newUser("Ben")];
  const { path } = await gather(ada, ben);
  const [sender, reader] = [await openAs(ada, path), await openAs(ben, path)];

  /** As a thumbnail, in the viewer, and saved. */
  async function copiesOf(name: string, opener = `View ${name}`) {
    await button(reader, opener).scrollIntoViewIfNeeded();
    const thumbnail = await shownBytes(reader, name);
    await button(reader, opener).click();
    const viewer = reader.getByRole("dialog", { name });
    const copies = [
      thumbnail,
      await shownBytes(viewer, name),
      await save(viewer, name),
    ];
    await reader.keyboard.press("Escape");
    await expect(viewer).toBeHidden();
    return copies;
  }

  await attach(sender, {
    "flash.gif": await animation(),
    "logo.png": await transparentPng(),
  });
  await sendTray(sender);
  for (const copy of await copiesOf("flash.gif", "GIF: flash.gif")) {
    expect((await sharp(copy).metadata()).pages).toBe(3);
  }
  for (const copy of await copiesOf("logo.webp")) {
    expect((await sharp(copy).stats()).isOpaque).toBe(false);
  }

  const letters = { "IMG_9.HEIC": heic() };
  for (let turn = 1; turn <= 8; turn++)
    letters[`IMG_${turn}.jpg`] = await letterF(turn);
  await attach(sender, letters);
  await sendTray(sender);
  for (let number = 1; number <= 9; number++) {
    for (const copy of await copiesOf(`IMG_${number}.jpg`)) {
      expect((await sharp(copy).metadata()).format).toBe("jpeg");
      expect(await cellsOf(copy)).toBe(UPRIGHT_F);
    }
  }
});

test("no way of attaching lets a location through @media @pc-only", async ({
  newUser,
  newDevice,
  openAs,
}) => {
  const [ada, ben] = [await newUser("Ada"), await newUser("Ben")];
  const { path } = await gather(ada, ben);
  const page = await openAs(ada, path);
  // The first is so lean already that the original is what goes.
  const files = {
    "lean.jpg": await photo({ quality: 5 }),
    "walk.mp4": await makeVideo(await newDevice()),
  };
  for (const bytes of Object.values(files))
    expect(bytes.includes(PLACE)).toBe(true);

  await attach(page, files);
  await attach(page, files, "Files");
  await composer(page).evaluate(
    (field, entries) => {
      const data = new DataTransfer();
      for (const [name, bytes] of entries)
        data.items.add(new File([bytes], name));
      field.dispatchEvent(
        new ClipboardEvent("paste", { clipboardData: data, bubbles: true }),
      );
      document.body.dispatchEvent(
        new DragEvent("drop", { dataTransfer: data, bubbles: true }),
      );
    },
    Object.entries(files).map(
      ([name, bytes]) => [name, new Uint8Array(bytes)] as const,
    ),
  );
  await sendTray(page);

  const { attachments } = (await ben.hears("message.new")).message;
  expect(attachments.map(({ kind }) => kind)).toEqual(
    Array(4).fill(["image", "video"]).flat(),
  );
  for (const { url } of attachments) {
    for (const part of ["content", "preview"]) {
      expect((await bytesOf(ben, `${url}?part=${part}`)).includes(PLACE)).toBe(
        false,
      );
    }
  }
});

test("a photo queued offline outlives its tab and arrives once, and another can be cancelled @media", async ({
  newUser,
  openAs,
}) => {
  const ada = await newUser("Ada");
  const { path, general } = await gather(ada);
  const page = await openAs(ada, path);
  await expect(composer(page)).toBeVisible();

  await page.context().setOffline(true);
  await attach(page, { "oops.jpg": await photo() });
  await pressSend(page);
  await button(page, "Cancel upload").click();
  await say(page, "From the summit");
  await attach(page, { "summit.jpg": await photo() });
  await pressSend(page);
  await expect(page.getByText("Uploads when you're back online")).toBeVisible();

  await page.close();
  await page.context().setOffline(false);
  const reopened = await page.context().newPage();
  await reopened.goto(path);
  await expect(button(reopened, "View summit.jpg")).toBeVisible();
  await expect(tray(reopened)).toBeHidden();

  const { messages } = await ada.api.listMessages({
    conversationId: general.id,
  });
  expect(messages).toMatchObject([
    { body: "From the summit" },
    { attachments: [{ name: "summit.jpg" }] },
  ]);
  expect((await ada.api.listFiles()).files).toHaveLength(1);
});
