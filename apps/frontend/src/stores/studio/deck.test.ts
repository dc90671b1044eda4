import { StandInObs } from "@bandstand/dev-host";
import { Refusal } from "@bandstand/protocol";
import { when } from "mobx";
import { expect, onTestFinished, test } from "vitest";
import { expectRefusal } from "../../../../backend/test/helpers";
import { connected } from "../../../test/device";
import { openStudio, pairedStudio } from "../../../test/studio";
import { MICROPHONE, PHONE } from "./desktop/Mixer";

test("a deck opened late shows what was done without it, and Clip saves one clip", async () => {
  const { studio, engine, remote, interval, openDeck } = await pairedStudio();
  expect(remote.state).toBe("paired");
  await studio.target.perform({ kind: "buffer", on: true });
  await studio.target.perform({ kind: "mute", on: true });
  await studio.target.perform(interval);

  await openDeck();
  await expect
    .poll(() => remote.deck)
    .toMatchObject({
      isBuffering: true,
      isMuted: true,
      activeSceneId: interval.sceneId,
    });
  await remote.press({ kind: "clip" });
  expect(engine.saveClip).toHaveBeenCalledOnce();
});

test("a silent desktop is lost ten seconds after its last beat, and drops the press that waited", async () => {
  const { clock, wire, studio, remote, interval, openDeck, becomes } =
    await pairedStudio();
  await openDeck();
  await remote.press({ kind: "mute", on: false });
  const held = [];
  wire.outbound = () => undefined;
  wire.inbound = (frame, pass) => held.push(() => pass(frame));
  const press = remote.press(interval);
  await expect.poll(() => held.length).toBeGreaterThan(0);

  clock.advance(9999);
  expect(remote.state).toBe("connected");
  clock.advance(1);
  expect(remote.state).toBe("lost");
  await expectRefusal(remote.press(interval), "desktop_lost");

  wire.mend();
  for (const deliver of held) deliver();
  await expectRefusal(press, "press_too_late");
  expect(studio.setup.scene.name).toBe("Main");
  await studio.target.perform({ kind: "mute", on: true });
  await becomes("connected");
  await remote.press(interval);
  expect(studio.setup.scene.name).toBe("Interval");
});

test("a deck is lost with its own network, returns with it, and ends when revoked", async () => {
  const { pc, phone, remote, interval, openDeck, becomes } =
    await pairedStudio();
  await openDeck();
  phone.network.set(false);
  expect(remote.state).toBe("lost");
  phone.network.set(true);
  await becomes("connected");

  await pc.profile.api.unpairDesktop({ linkId: remote.desktop.id });
  await becomes("unpaired");
  expect(remote.deck).toBeUndefined();
  await expectRefusal(remote.press(interval), "not_paired");
});

test("the deck is told of a stopped replay buffer, a deleted scene and a full disk", async () => {
  const { pc, studio, engine, remote, interval, openDeck } =
    await pairedStudio();
  await openDeck();
  await expectRefusal(remote.press({ kind: "clip" }), "replay_stopped");
  studio.setup.removeScene(interval.sceneId);
  await expectRefusal(remote.press(interval), "scene_unknown");

  await remote.press({ kind: "record", on: true });
  expect(remote.deck.recordingSince).not.toBeNull();
  const full = new Refusal("studio_disk_full");
  engine.onFault(full, false);
  await when(() => remote.deck.fault === "studio_disk_full");
  expect(remote.deck.recordingSince).toBeNull();
  expect(pc.errors.splice(0)).toEqual([full]);
});

async function deckOnObs() {
  const { clock, studio, remote, openDeck } = await pairedStudio();
  const obs = await StandInObs.start();
  onTestFinished(() => obs.stop());
  studio.setup.change({ target: "obs" });
  await studio.connectObs({ port: String(obs.port), password: "" });
  await openDeck();
  return { clock, remote, obs };
}

test("OBS's full disk is named on the deck, until there is room again", async () => {
  const { clock, remote, obs } = await deckOnObs();
  const record = () => remote.press({ kind: "record", on: true });
  const expectFault = (fault) =>
    expect
      .poll(() => (clock.advance(500), remote.deck))
      .toMatchObject({ fault, recordingSince: null });

  obs.freeMb = 20;
  await expectRefusal(record(), "studio_disk_full");
  await expectRefusal(remote.press({ kind: "clip" }), "studio_disk_full");
  await expectFault("studio_disk_full");

  obs.freeMb = 5000;
  await expectFault(null);
  await record();
  await when(() => remote.deck.recordingSince !== null);

  obs.freeMb = 20;
  obs.setRecording(false);
  await expectFault("studio_disk_full");
});

test("the deck learns that OBS has stopped recording, though OBS at first says otherwise", async () => {
  const { clock, remote, obs } = await deckOnObs();
  await remote.press({ kind: "record", on: true });
  await when(() => remote.deck.recordingSince !== null);

  obs.staleReads = 1;
  obs.setRecording(false);
  await expect.poll(() => obs.staleReads).toBe(0);
  await expect
    .poll(() => (clock.advance(100), remote.deck.recordingSince))
    .toBeNull();
});

test("mute covers the phone's microphone too, and unmute opens only what it closed", async () => {
  const { studio } = await pairedStudio();
  const {
    setup,
    production: { mixer },
  } = studio;
  const muted = () =>
    [MICROPHONE, PHONE].filter((input) => setup.faderOf(input).isMuted);
  mixer.plug(PHONE, {});
  setup.setFader(MICROPHONE, { isMuted: true });
  expect(studio.target.deck.isMuted).toBe(false);
  mixer.muteVoice(true);
  expect(muted()).toEqual([MICROPHONE, PHONE]);
  mixer.muteVoice(false);
  expect(muted()).toEqual([MICROPHONE]);
});

test("scenes fade when switched but not when edited, and outlive the app", async () => {
  const { pc, studio, engine, interval } = await pairedStudio();
  await studio.target.perform(interval);
  expect(engine.show).toHaveBeenLastCalledWith([], 300);
  const { id, rect } = studio.setup.addSource("Sign", {
    kind: "text",
    text: "Back soon",
    hasPlate: true,
  });
  expect(engine.show).toHaveBeenLastCalledWith(
    [{ key: id, rect, isCropped: false }],
    0,
  );

  studio.close();
  pc.quit();
  await pc.launch();
  const again = await openStudio(await connected(pc.profile));
  expect(again.studio.setup.scene).toEqual(studio.setup.scene);
  expect(engine.close).toHaveBeenCalledOnce();
});
