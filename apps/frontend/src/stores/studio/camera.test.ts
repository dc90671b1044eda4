import { expect, onTestFinished, test } from "vitest";
import { TestDevice } from "../../../test/device";
import { Lan } from "../../../test/Lan";
import { pairedStudio } from "../../../test/studio";
import { Remote } from "./phone/Remote";
import { Uplink } from "./phone/Uplink";

const [WIFI, TETHER, RANDOM_TETHER] = ["192.168.1", "192.168.42", "10.93.4"];

async function studioOn(...subnets: string[]) {
  const lan = new Lan(subnets);
  const { ada, pc, clock, studio } = await pairedStudio(
    lan.connectAs("desktop"),
  );

  async function startCamera(wanted) {
    const rtc = { connect: lan.connectAs("phone") };
    const phone = new TestDevice({ clock, rtc });
    const remote = new Remote(await phone.signIn(ada));
    await remote.pair((await pc.profile.api.createPairingCode()).code);
    const uplink = new Uplink(phone.profile, remote, { video: {} }, wanted);
    onTestFinished(remote.open());
    const stop = uplink.open();

    /** What the phone says, and where the picture really goes. */
    const comesTo = (transport, subnet, notice?) =>
      expect
        .poll(
          () => {
            clock.advance(250);
            return [uplink.status?.transport, lan.inUse, uplink.notice];
          },
          { interval: 15, timeout: 10_000 },
        )
        .toEqual([transport, [subnet], notice]);
    return { phone, uplink, stop, comesTo, linkId: remote.desktop.id };
  }
  return { lan, studio, startCamera };
}

test("behind a firewall, the phone tells its own address and so gets onto the cable", async () => {
  const { lan, startCamera } = await studioOn(WIFI, TETHER);
  lan.firewalled.add(TETHER);
  await (await startCamera("usb")).comesTo("usb", TETHER);
});

test("a cable that lets nothing through gives way to Wi-Fi, with a notice", async () => {
  const { lan, startCamera } = await studioOn(WIFI, TETHER);
  lan.dead.add(TETHER);
  const { uplink, comesTo } = await startCamera("usb");
  await comesTo("wifi", WIFI, "cableBlocked");

  lan.dead.clear();
  uplink.restart();
  await comesTo("usb", TETHER);
});

test("a cable that cannot be recognised is picked by hand, once", async () => {
  const { startCamera } = await studioOn(WIFI, RANDOM_TETHER);
  const { phone, uplink, comesTo } = await startCamera("usb");
  await comesTo("wifi", WIFI, "noCable");
  expect(uplink.desktopAddresses).toEqual([`${WIFI}.7`, `${RANDOM_TETHER}.7`]);
  uplink.pinTo(uplink.desktopAddresses[1]);
  await comesTo("usb", RANDOM_TETHER);

  phone.foreground.set(false);
  phone.foreground.set(true);
  await comesTo("usb", RANDOM_TETHER);
});

test("a second phone takes the camera over, and the first takes it back only when asked", async () => {
  const { studio, startCamera } = await studioOn(WIFI);
  const onAir = () => studio.downlink.camera.linkId;
  const first = await startCamera("wifi");
  await first.comesTo("wifi", WIFI);
  const second = await startCamera("wifi");
  await first.comesTo(undefined, WIFI, "replaced");

  first.phone.foreground.set(false);
  first.phone.foreground.set(true);
  await second.comesTo("wifi", WIFI);
  expect(onAir()).toBe(second.linkId);

  first.uplink.restart();
  await second.comesTo(undefined, WIFI, "replaced");
  second.stop();
  await first.comesTo("wifi", WIFI);
  expect(onAir()).toBe(first.linkId);
});
