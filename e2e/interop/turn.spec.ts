import {
  buildCampfire,
  control,
  expectMoving,
  expectTones,
  joinCampfire,
  tile,
  withTone,
} from "../support/calls";
import { PC } from "../support/config";
import { expect, signIn } from "../support/fixtures";
import { OWN_ADDRESS } from "../support/network";
import { statsOf, watchConnections } from "../support/webrtc";
import { Machine } from "./Machine";
import { tunnelTo } from "./tunnel";
import { test, WITH_TURN } from "./voiceServers";

test.use({ ...withTone(), hostSettings: WITH_TURN });

let machine: Machine;
test.beforeEach(async () => (machine = await Machine.start()));
test.afterEach(() => machine.stop());

test(
  "strangers in a public room meet only at the relay, also after one changes networks",
  { tag: "@turn" },
  async ({ host, start, newUser, openAs }) => {
    await start("coturn");
    const users = await Promise.all(["Ada", "Ben"].map(newUser));
    const { path } = await buildCampfire(users, { isPublic: true });
    const ada = await openAs(users[0], path);
    const heard: string[] = [];
    ada.on("websocket", (socket) =>
      socket.on("framereceived", ({ payload }) => heard.push(String(payload))),
    );
    await watchConnections(ada);
    await ada.reload();

    const wifi = machine.link("wifi", "192.168.7");
    wifi.makeDefault();
    const { origin } = await tunnelTo(host, OWN_ADDRESS);
    const ben = await (await machine.launchBrowser(origin)).newPage(PC);
    await ben.goto(origin + path);
    await signIn(ben, users[1].login);

    await joinCampfire(ada);
    await joinCampfire(ben, { muted: true });
    await expectTones(ben, 1);
    await control(ben, "Turn camera on").click();
    await expectMoving(ada, "Ben's camera");

    wifi.unplug();
    await expectTones(ben, 0);
    machine.link("cell", "192.168.8").makeDefault();
    await expectTones(ben, 1);
    await expect(async () => expectMoving(ada, "Ben's camera")).toPass();
    await expect(tile(ada, "Ben")).toHaveCount(1);

    const candidates = await statsOf(ada, "remote-candidate");
    expect(candidates).not.toEqual([]);
    expect(candidates.map(({ candidateType }) => candidateType)).not.toContain(
      "host",
    );
    expect(heard.join()).toContain("typ relay");
    expect(heard.join() + JSON.stringify(candidates)).not.toContain("192.168.");
  },
);
