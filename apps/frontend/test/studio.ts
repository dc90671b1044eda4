import { when } from "mobx";
import { onTestFinished, vi } from "vitest";
import { ManualClock, startHost } from "../../backend/test/helpers";
import { Studio } from "../src/stores/studio/desktop/Studio";
import { Remote } from "../src/stores/studio/phone/Remote";
import { runningStudios } from "../src/stores/studio/running";
import { TestDevice } from "./device";
import { Wire } from "./wire";

const ENGINE_CALLS =
  "resize show setStill clear setSound setVolume setBuffering setRecording saveClip listTakes close";
const rtc = { openMicrophone: async () => new EventTarget(), release: vi.fn() };

/** The real stores, over an engine that only notes what it is asked. */
export async function openStudio(profile) {
  const engine = Object.fromEntries(
    ENGINE_CALLS.split(" ").map((name) => [name, vi.fn(async () => [])]),
  );
  await Studio.open(profile, {
    openEngine: (options) => Object.assign(engine, options),
    isLoopbackDenied: async () => false,
    chooseCameraCodec: vi.fn(),
    readChat: () => [],
    firstSceneName: "Main",
  });
  return { studio: runningStudios.get(profile.id), engine };
}

export async function pairedStudio(connect?) {
  const host = await startHost();
  const ada = await host.person("Ada");
  const [clock, wire] = [new ManualClock(), new Wire()];
  const pc = new TestDevice({
    clock,
    rtc: { ...rtc, connect },
    openSocket: wire.openSocket,
  });
  const phone = new TestDevice({ clock });
  const { studio, engine } = await openStudio(await pc.signIn(ada));
  const interval = {
    kind: "scene",
    sceneId: studio.setup.addScene("Interval"),
  };

  const remote = new Remote(await phone.signIn(ada));
  await remote.pair((await pc.profile.api.createPairingCode()).code);
  const becomes = (state) => when(() => remote.state === state);
  const openDeck = () => {
    onTestFinished(remote.open());
    return becomes("connected");
  };
  return {
    ada,
    pc,
    phone,
    clock,
    wire,
    studio,
    engine,
    remote,
    interval,
    openDeck,
    becomes,
  };
}
