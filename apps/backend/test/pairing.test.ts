import { createBackend } from "@bandstand/backend";
import { ScriptedUser } from "@bandstand/dev-host";
import { PAIRING_QR_PREFIX } from "@bandstand/protocol";
import { describe, expect, onTestFinished, test } from "vitest";
import { caughtUp, expectRefusal, ManualClock, startHost } from "./helpers";
import { BEAT, IDLE_DECK, pairUp, pressOn } from "./pairing";

async function twoDevices(options?) {
  const host = await startHost(options);
  const desktop = await host.person("Ada");
  return { host, desktop, phone: await host.anotherDevice(desktop) };
}

async function connectedPair(options?) {
  const { host, desktop, phone } = await twoDevices(options);
  const linkId = await pairUp(desktop, phone);
  await phone.request({ type: "desktop.follow", linkId });
  await desktop.request(BEAT);
  return { host, desktop, phone, linkId };
}

const stateAt = async ({ api }: ScriptedUser) =>
  (await api.listDesktopLinks()).desktops[0]?.state;

describe("a pairing code", () => {
  test.each([
    ["spaced", (code) => ` ${code.slice(0, 3)} - ${code.slice(3)} `],
    ["in Arabic digits", (code) => code.replace(/\d/g, (n) => "٠١٢٣٤٥٦٧٨٩"[n])],
    ["scanned", (code) => PAIRING_QR_PREFIX + code],
  ])("pairs when %s", async (_, write) => {
    const { desktop, phone } = await twoDevices();
    const { code } = await desktop.api.createPairingCode();
    expect(code).toMatch(/^\d{6}$/);
    const { id } = await phone.api.pairDesktop({ code: write(code) });
    expect(await desktop.api.listDesktopLinks()).toMatchObject({
      desktops: [],
      phones: [{ id, state: "paired", transport: "wifi" }],
    });
  });

  test("serves one phone, even when two race for it", async () => {
    const { host, desktop, phone } = await twoDevices();
    const phones = [phone, await host.anotherDevice(desktop)];
    const { code } = await desktop.api.createPairingCode();
    const results = await Promise.allSettled(
      phones.map(({ api }) => api.pairDesktop({ code })),
    );
    expect(results.map(({ reason }) => reason?.code).sort()).toEqual([
      "pairing_code_used",
      undefined,
    ]);
  });

  test("lasts five minutes, or until the next is shown", async () => {
    const clock = new ManualClock();
    const { desktop, phone } = await twoDevices({ clock });
    const replaced = await desktop.api.createPairingCode();
    const late = await desktop.api.createPairingCode();
    await expectRefusal(
      phone.api.pairDesktop(replaced),
      "pairing_code_expired",
    );
    clock.advance(300_001);
    await expectRefusal(phone.api.pairDesktop(late), "pairing_code_expired");

    const timely = await desktop.api.createPairingCode();
    clock.advance(299_000);
    expect((await phone.api.pairDesktop(timely)).state).toBe("paired");
  });

  test("is no use to another account or to its own desktop, and survives their tries", async () => {
    const { host, desktop, phone } = await twoDevices();
    const ben = await host.person("Ben");
    const shown = await desktop.api.createPairingCode();
    await expectRefusal(ben.api.pairDesktop(shown), "pairing_code_wrong");
    await expectRefusal(desktop.api.pairDesktop(shown), "pairing_with_itself");
    const short = phone.api.pairDesktop({ code: "12345" });
    await expectRefusal(short, "pairing_code_format");
    expect((await phone.api.pairDesktop(shown)).state).toBe("paired");
  });

  test("can be got wrong five times a minute", async () => {
    const clock = new ManualClock();
    const settings = { RATE_LIMIT_FACTOR: "1" };
    const { desktop, phone } = await twoDevices({ clock, settings });
    const shown = await desktop.api.createPairingCode();
    const code = shown.code === "000000" ? "000001" : "000000";
    for (let tries = 0; tries < 5; tries++) {
      await expectRefusal(
        phone.api.pairDesktop({ code }),
        "pairing_code_wrong",
      );
    }
    await expectRefusal(phone.api.pairDesktop(shown), "rate_limited");
    clock.advance(60_000);
    expect((await phone.api.pairDesktop(shown)).state).toBe("paired");
  });
});

describe("a link", () => {
  test("takes presses only from its own phone", async () => {
    const { host, desktop, phone, linkId } = await connectedPair();
    const unpaired = await host.anotherDevice(desktop);
    await expectRefusal(unpaired.request(pressOn(linkId)), "not_paired");
    await expectRefusal(desktop.request(pressOn(linkId)), "not_paired");
    const press = pressOn(linkId);
    await phone.request(press);
    await caughtUp(desktop);
    expect(desktop.heard("deck.press")).toEqual([press]);
  });

  test("is lost when the desktop's socket closes, and keeps no press for later", async () => {
    const { desktop, phone, linkId } = await connectedPair();
    expect(await stateAt(phone)).toBe("connected");
    desktop.disconnect();
    await phone.hears("desktop.lost");
    expect(await stateAt(phone)).toBe("lost");
    await expectRefusal(phone.request(pressOn(linkId)), "desktop_lost");

    await desktop.connect();
    await desktop.request(BEAT);
    expect(await stateAt(phone)).toBe("connected");
    expect(desktop.heard("deck.press")).toEqual([]);
  });

  test("falls silent once it is revoked, and leaves a second phone alone", async () => {
    const { host, desktop, phone, linkId } = await connectedPair();
    const second = await host.anotherDevice(desktop);
    const secondId = await pairUp(desktop, second);
    await second.request({ type: "desktop.follow", linkId: secondId });

    await desktop.api.unpairDesktop({ linkId });
    await phone.hears("desktop.unpaired");
    phone.events = [];
    await desktop.request(BEAT);
    await second.hears("desktop.beat");
    await expectRefusal(phone.request(pressOn(linkId)), "not_paired");
    expect(phone.heard("desktop.beat")).toEqual([]);
  });

  test("outlives a restart, but not a sign-out", async () => {
    const { host, desktop, phone, linkId } = await connectedPair();
    await host.restart();
    await desktop.connect();
    expect(await stateAt(phone)).toBe("paired");
    await phone.api.logout();
    expect((await desktop.hears("desktop.unpaired")).linkId).toBe(linkId);
    expect((await desktop.api.listDesktopLinks()).phones).toEqual([]);
  });

  test("works with its ends on different nodes", async () => {
    const host = await startHost();
    const desktop = await host.person("Ada");
    const settings = { ...host.app.settings, PORT: 0 };
    const node = await createBackend(host.services, settings);
    onTestFinished(() => node.close());
    const { login } = desktop;
    const session = await host.stranger.login(login);
    const phone = new ScriptedUser(await node.listen(), login, session);
    await phone.connect();

    const linkId = await pairUp(desktop, phone);
    await phone.request({ type: "desktop.follow", linkId });
    await desktop.request(BEAT);
    expect((await phone.hears("desktop.beat")).deck).toEqual(IDLE_DECK);
    await phone.request(pressOn(linkId));
    expect((await desktop.hears("deck.press")).linkId).toBe(linkId);
  });
});

test("a camera page reaches its desktop with no account, until it is replaced or revoked", async () => {
  const { host, desktop } = await twoDevices();
  const offer = { type: "offer", sdp: "from the page" };
  const answer = { type: "answer", sdp: "from the desktop" };
  const watch = ({ token }) => host.stranger.watchCameraPage({ token, offer });
  desktop.hub.on("cameraPage.offer", ({ viewId }) =>
    desktop.request({ type: "cameraPage.answer", viewId, answer }),
  );

  const first = await desktop.api.createCameraPage();
  await expectRefusal(watch(first), "desktop_lost");
  await desktop.request(BEAT);
  expect(await watch(first)).toEqual({ answer });

  const second = await desktop.api.createCameraPage();
  await expectRefusal(watch(first), "camera_page_revoked");
  await desktop.api.revokeCameraPage();
  await expectRefusal(watch(second), "camera_page_revoked");
  expect(await desktop.api.getCameraPage()).toEqual({ createdAt: null });
});
