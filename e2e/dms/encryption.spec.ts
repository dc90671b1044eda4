import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { befriend } from "@bandstand/dev-host";
import { cellsOf, letterF, UPRIGHT_F } from "../../apps/backend/test/samples";
import {
  chooseAction,
  composer,
  deleteMessage,
  editMessage,
  messageRow,
  react,
  reactionChip,
  say,
} from "../support/chat";
import { sheet } from "../support/community";
import {
  closeSheet,
  homeRow,
  keysMade,
  openSafetyCode,
  pointCameraAt,
} from "../support/dms";
import { expect, signIn, test as base } from "../support/fixtures";
import {
  attach,
  filesKeptBy,
  openPicker,
  save,
  shownBytes,
  tray,
} from "../support/media";
import { button } from "../support/shell";
import { Tap } from "./Tap";

const test = base.extend<{ tap: Tap }>({
  tap: async ({ host }, provide) => {
    const tap = await Tap.before(host.url);
    await provide(tap);
    tap.close();
  },
});

// A host of its own, so that no other test's words are in its files, and one that logs all it can.
test.use({ hostSettings: { LOG_LEVEL: "debug" } });

const MARKERS = {
  body: "marker-in-a-body",
  edit: "marker-in-an-edit",
  reaction: "🎉",
  fileName: "marker-in-a-name",
  fileBytes: "marker-in-the-bytes",
};

const JPEG_START = "\xFF\xD8\xFF";

async function everyFileIn(folder: string): Promise<[string, Buffer][]> {
  const entries = await readdir(folder, {
    recursive: true,
    withFileTypes: true,
  });
  const paths = entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  return Promise.all(paths.map(async (path) => [path, await readFile(path)]));
}

test(
  "the host holds only ciphertext, and both people see the same safety code",
  { tag: ["@check-07", "@dms"] },
  async ({ host, tap, newUser, newDevice }) => {
    const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
    await befriend(ada, ben);
    // A browser masks the frames that it sends, so the tap cannot search those.
    const frames: Buffer[] = [];
    const [adas, bens] = await Promise.all(
      [ada, ben].map(async ({ login }) => {
        const page = await newDevice({ baseURL: tap.url });
        page.on("websocket", (socket) =>
          socket.on("framesent", ({ payload }) =>
            frames.push(Buffer.from(payload)),
          ),
        );
        await page.goto("/");
        await signIn(page, login);
        return page;
      }),
    );
    await keysMade(ben);

    await button(adas, "New message").click();
    await adas.getByRole("checkbox", { name: /Ben/ }).click();
    await button(adas, "Start chat").click();
    await say(adas, MARKERS.body);
    await homeRow(bens, "Ada, 1 unread message").click();

    await react(bens, MARKERS.body, MARKERS.reaction);
    await expect(
      reactionChip(messageRow(adas, MARKERS.body), MARKERS.reaction, 1),
    ).toBeVisible();
    await chooseAction(bens, MARKERS.body, "Reply");
    await composer(bens).pressSequentially("a dr");
    await expect(adas.getByText("Ben is typing")).toBeVisible();
    await say(bens, "a draft");
    await expect(
      messageRow(adas, "a draft").getByLabel(/^In reply to/),
    ).toContainText(MARKERS.body);
    await editMessage(bens, "a draft", MARKERS.edit);
    await expect(messageRow(adas, MARKERS.edit)).toBeVisible();

    await chooseAction(adas, MARKERS.edit, "Pin");
    await button(bens, "Pinned messages").click();
    await sheet(bens).getByText(MARKERS.edit).click();

    const name = `${MARKERS.fileName}.txt`;
    await attach(
      adas,
      { [name]: Buffer.from(MARKERS.fileBytes), "view.jpg": await letterF(6) },
      "Files",
    );
    await shownBytes(tray(adas), "view.jpg");
    const waiting = await filesKeptBy(adas);
    expect(waiting).toHaveLength(3);
    const records = await adas.context().storageState({ indexedDB: true });
    expect(JSON.stringify(records)).toContain("/staged/");
    expect(JSON.stringify([waiting, records])).not.toContain("marker-in-");
    expect(waiting.filter((file) => file.startsWith(JPEG_START))).toEqual([]);

    // As a tab leaves it that is closed while compressing.
    await adas.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      const work = await root.getDirectoryHandle("transcoding", {
        create: true,
      });
      await work.getFileHandle("video", { create: true });
    });
    await adas.reload();
    const preview = await shownBytes(tray(adas), "view.jpg");
    expect(await cellsOf(preview)).toBe(UPRIGHT_F);
    await expect.poll(() => filesKeptBy(adas)).toHaveLength(3);
    await say(adas, "the file");
    expect(String(await save(bens, name))).toBe(MARKERS.fileBytes);

    for (const kind of ["Sticker", "GIF"]) {
      await openPicker(adas, `${kind}s`);
      const piece = button(adas, "Hello").first();
      await shownBytes(piece, "Hello");
      const address = await piece.getByRole("img").last().getAttribute("src");
      const before = tap.count(`GET ${new URL(address).pathname}`);
      await piece.click();
      await shownBytes(button(bens, `${kind}: Hello`), "Hello");
      expect(before).toBeGreaterThan(0);
      expect(tap.count(`GET ${new URL(address).pathname}`)).toBe(before);
    }

    const code = await openSafetyCode(adas);
    expect(code).toMatch(/^(\d{5} ?){12}$/);
    expect(await openSafetyCode(bens)).toBe(code);
    await pointCameraAt(adas, bens.getByRole("img", { name: /^QR code/ }));
    await button(adas, "Scan their code").click();
    await expect(
      sheet(adas).getByText("Verified", { exact: true }),
    ).toBeVisible();
    await closeSheet(adas);
    await closeSheet(bens);

    await button(bens, "Conversation details").click();
    await sheet(bens).getByText("Search this conversation").click();
    await sheet(bens).getByRole("searchbox").fill(MARKERS.edit);
    await sheet(bens).getByRole("link", { name: MARKERS.edit }).click();
    await expect(messageRow(bens, MARKERS.edit)).toBeVisible();

    const files = await everyFileIn(host.dataDir);
    const seen = [
      ...files,
      ["the log", Buffer.from(host.log)],
      ["the wire", tap.bytes],
      ["sent frames", Buffer.concat(frames)],
    ] as const;
    const placesOf = (text: string) =>
      seen.filter(([, bytes]) => bytes.includes(text)).map(([place]) => place);
    // What is not secret is found, so these are the right places to look.
    expect(placesOf(ada.login.username)).toEqual(
      expect.arrayContaining([expect.stringMatching(/-wal$/), "the wire"]),
    );
    expect(placesOf("Content-Type: application/octet")).toContain("the wire");
    expect(placesOf("dm.respond")).toContain("sent frames");
    expect(placesOf("Content-Type: image/jpeg")).toEqual([]);
    for (const marker of Object.values(MARKERS))
      expect(placesOf(marker), marker).toEqual([]);

    await deleteMessage(adas, MARKERS.body);
    await expect(bens.getByText(MARKERS.body)).toHaveCount(0);
  },
);
