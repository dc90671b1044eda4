import { once } from "node:events";
import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pipeline } from "node:stream";
import { setTimeout as sleep } from "node:timers/promises";
import { createServer } from "node:tls";
import { ScriptedUser, uniqueLogin } from "@bandstand/dev-host";
import { PHONE } from "../support/config";
import { test as base, expect, signIn } from "../support/fixtures";
import { Host } from "../support/host";
import {
  addIngest,
  expectState,
  startStream,
  stopStream,
} from "../support/live";
import { button } from "../support/shell";
import { fakeDevices } from "../support/webrtc";
import { Machine } from "./Machine";
import { Nginx, run } from "./Nginx";
import { tunnelTo } from "./tunnel";

const FOLDER = join(tmpdir(), `bandstand-rtmp-${process.pid}`);
const [CAMERA, CERTIFICATE, KEY, OVERLAY] = [
  "camera.y4m",
  "ingest.crt",
  "ingest.key",
  "overlay.png",
].map((name) => join(FOLDER, name));
const CAMERA_FLAGS = [`--use-file-for-fake-video-capture=${CAMERA}`];

const test = base.extend({
  host: [
    async ({ playwright: _playwright }, provide) => {
      await mkdir(FOLDER);
      // The camera sees red above blue.
      await run(
        `ffmpeg -f lavfi -i color=red:1280x360:r=10,pad=1280:720:color=blue -frames:v 2 ${CAMERA}`,
      );
      await run(
        `openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout ${KEY} -out ${CERTIFICATE}`,
      );
      const host = await Host.launch({
        OUTBOUND_ALLOW: "127.0.0.1,::1",
        NODE_EXTRA_CA_CERTS: CERTIFICATE,
      });
      await provide(host);
      await host.destroy();
      await rm(FOLDER, { recursive: true });
    },
    { scope: "worker" },
  ],
  nginx: async ({ host: _host }, provide) => {
    const nginx = await new Nginx().start();
    await provide(nginx);
    await nginx.stop();
  },
});

test.use(fakeDevices({ flags: CAMERA_FLAGS }));

function colourAt({ frame, video }, x: number, y: number) {
  const [red, , blue] = frame.subarray((y * video.width + x) * 4);
  if (red > 200 && blue < 60) return "red";
  if (blue > 200 && red < 60) return "blue";
  return red < 80 && blue < 80 ? "dark" : "other";
}

/** How far the video's green is from the preview's overlay, wherever that is solid. The camera has none. */
async function differencesFromPreview(page, { frame }) {
  const source = await page
    .getByRole("img", { name: "Overlay" })
    .getAttribute("src");
  await writeFile(OVERLAY, source.split(",")[1], "base64");
  const { stdout: overlay } = await run(
    `ffmpeg -i ${OVERLAY} -pix_fmt rgba -f rawvideo pipe:1`,
  );
  const differences = [];
  for (let at = 0; at < overlay.length; at += 4) {
    if (overlay[at + 3] === 255)
      differences.push(Math.abs(overlay[at + 1] - frame[at + 1]));
  }
  return differences.sort((a, b) => a - b);
}

test(
  "H.264 and AAC reach nginx-rtmp, also over verified TLS, with the preview's overlay in the picture",
  { tag: "@rtmp" },
  async ({ host, nginx, newUser, openAs }) => {
    const names = [];
    const front = createServer(
      { key: await readFile(KEY), cert: await readFile(CERTIFICATE) },
      (socket) => {
        names.push(socket.servername);
        const inner = connect(Number(new URL(nginx.address).port), "127.0.0.1");
        pipeline(socket, inner, socket, () => inner.destroy());
      },
    );
    await once(front.unref().listen(0, "127.0.0.1"), "listening");
    const secure = (name) => `rtmps://${name}:${front.address().port}/live`;

    const ada = await newUser("Ada");
    await addIngest(ada, "Plain", nginx.address, "plain");
    await addIngest(ada, "Secure", secure("localhost"), "secure");
    await addIngest(ada, "Impostor", secure("127.0.0.1"), "impostor");
    await addIngest(ada, "Mistyped", nginx.address, "FAKEKEY123");
    const page = await openAs(ada, "/live");
    await startStream(
      page,
      "Sunrise 日の出 شروق सूर्योदय ';[0:v]%{n}",
      "Secure",
      "Impostor",
      "Mistyped",
    );

    const trouble = (name) =>
      page.getByRole("alert").filter({ hasText: `Not streaming to ${name}` });
    await expect(trouble("Impostor")).toContainText("certificate");
    await expect(trouble("Mistyped")).toContainText("stream key");
    await expect
      .poll(() => nginx.accepted.toSorted())
      .toEqual(["plain", "secure"]);
    expect(names).toContain("localhost");
    expect(host.log).not.toContain("FAKEKEY123");

    const seen = await nginx.watch("secure", 5);
    expect(seen.video).toMatchObject({
      codec_name: "h264",
      profile: "Main",
      width: 1280,
      height: 720,
    });
    expect(seen.audio).toMatchObject({
      codec_name: "aac",
      sample_rate: "48000",
      channels: 2,
    });
    const [first, second, third] = seen.keyframesAt;
    expect([second - first, third - second]).toEqual([
      expect.closeTo(2),
      expect.closeTo(2),
    ]);
    expect(seen.loudestDb).toBeGreaterThan(-60);
    expect([
      colourAt(seen, 640, 200),
      colourAt(seen, 640, 500),
      colourAt(seen, 42, 640),
    ]).toEqual(["red", "blue", "dark"]);
    const differences = await differencesFromPreview(page, seen);
    expect(differences.length).toBeGreaterThan(1000);
    expect(differences[Math.floor(differences.length * 0.9)]).toBeLessThan(40);

    await button(page, "Be right back").click();
    await expect(async () => {
      const covered = await nginx.watch("plain", 2);
      expect([
        colourAt(covered, 640, 100),
        colourAt(covered, 620, 300),
      ]).toEqual(["dark", "other"]);
      expect(covered.loudestDb).toBeLessThan(-80);
    }).toPass();
    await stopStream(page);
  },
);

test(
  "a phone's stream is upright, heals an 8-second cut, and needs Reconnect after a longer one",
  { tag: "@rtmp" },
  async ({ host, nginx, newUser }) => {
    const ada = await ScriptedUser.signUp(host.url, uniqueLogin("Ada"));
    const ben = await newUser("Ben");
    await ada.api.requestFriend({ username: ben.login.username });
    await ben.api.acceptFriend({ userId: ada.id });
    await addIngest(ada, "Plain", nginx.address, "phone");
    const seenByBen = () =>
      ben.heard("friend.live").map(({ stream }) => !!stream);

    const phone = await Machine.start();
    try {
      const radio = phone.link("radio", "192.168.44");
      const { origin: baseURL } = await tunnelTo(host, radio.here);
      const browser = await phone.launchBrowser(baseURL, CAMERA_FLAGS);
      const page = await browser.newPage({ ...PHONE, baseURL });
      await page.goto("/live");
      await signIn(page, ada.login);
      await page.getByRole("switch", { name: "Overlay" }).click();
      await startStream(page, "On the move");

      const seen = await nginx.watch("phone");
      expect(seen.video).toMatchObject({ width: 720, height: 1280 });
      // The first is where the overlay would be.
      expect([colourAt(seen, 42, 80), colourAt(seen, 42, 1200)]).toEqual([
        "red",
        "blue",
      ]);

      radio.unplug();
      await sleep(8000);
      radio.plugIn();
      // The relay fills an outage with silence, so sound shows that the phone is through again.
      await expect(async () => {
        expect((await nginx.watch("phone", 2)).loudestDb).toBeGreaterThan(-60);
      }).toPass({ timeout: 60_000 });
      expect([nginx.accepted, seenByBen()]).toEqual([["phone"], [true]]);

      radio.unplug();
      await sleep(16_000);
      await expectState(page, "Off air");
      radio.plugIn();
      await expect.poll(seenByBen).toEqual([true, false]);
      await button(page, "Reconnect").click();
      await expectState(page, "Live");
      await expect.poll(seenByBen).toEqual([true, false, true]);
      expect(nginx.accepted).toEqual(["phone", "phone"]);
    } finally {
      await phone.stop();
    }
  },
);
