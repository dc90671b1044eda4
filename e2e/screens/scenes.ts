// Screens that no address leads to, since something has to happen first.
import { ScriptedDms, ScriptedUser, uniqueLogin } from "@bandstand/dev-host";
import {
  DESKTOP_BEAT_MS,
  PERMISSIONS,
  type CameraSignal,
} from "@bandstand/protocol";
import { expect } from "@playwright/test";
import type { Cast } from "../../dev/host/src/demo/Demo";
import type { Inspector } from "./Inspector";
import { GIF } from "./Visitor";

/** The tour's people, and its addresses by name. */
interface Stage {
  cast: Cast;
  paths: Record<string, string>;
}

const idIn = (path: string) => path.split("/").pop();

/** What some sheets need, and the demo lacks. */
export async function addProps({ cast: { ada }, paths }: Stage) {
  const { id: messageId } = await ada.say(
    idIn(paths.channel),
    "Yes, going by [this forecast](https://weather.example).",
  );
  await ada.request({ type: "reaction.add", messageId, emoji: "🌧️" });
  await ada.api.createGif({ name: "Dot" }, { file: new Blob([GIF.buffer]) });
}

export async function linkRequest(ada: Inspector, { cast, paths }: Stage) {
  const { host, login, api } = cast.ada;
  const laptop = new ScriptedUser(host, login, await api.login(login));
  const { commitment } = await (
    await ScriptedDms.start(laptop)
  ).linking.offer();
  await ada.visit("link request", paths["settings devices"]);
  await api.endLink({ commitment });
}

export async function overtakenNote(ada: Inspector, { cast, paths }: Stage) {
  await ada.go(paths.server);
  await ada.press("planning:notes.title", "common:edit", "common:close");
  const serverId = idIn(paths.server);
  await cast.ben.api.saveNote({ serverId, body: "Bring cake." });
  await ada.explore("overtaken note");
}

/** Plays a desktop studio, and pairs the deck and the camera with it. */
export async function pairedDeck(ada: Inspector, { cast, paths }: Stage) {
  const scenes = ["Main", "Starting soon", "Interval"].map((name) => ({
    id: name,
    name,
  }));
  const { code } = await cast.ada.api.createPairingCode();
  await ada.go(paths.deck);
  await ada.press("studio:pair.withDesktop");
  await ada.fill("studio:pair.code", code);
  await ada.press("studio:pair.submit");
  await cast.ada.hears("desktop.followed");
  const beat = () =>
    cast.ada.request({
      type: "desktop.beat",
      sentAt: Date.now(),
      deck: {
        target: "studio",
        isReady: true,
        scenes,
        activeSceneId: "Main",
        isMuted: false,
        isBuffering: true,
        recordingSince: null,
        fault: null,
      },
    });
  const beating = setInterval(beat, DESKTOP_BEAT_MS);
  try {
    await beat();
    await expect(ada.page.getByText("Interval")).toBeVisible();
    await ada.explore("paired deck");
    await cameraWithoutCable(ada, cast);
  } finally {
    clearInterval(beating);
  }
}

/** Runs in a page, and takes a camera's offer as a studio would. */
async function answerCamera(offer: RTCSessionDescriptionInit) {
  const desktop = new RTCPeerConnection();
  const candidates: RTCIceCandidateInit[] = [];
  const gathered = new Promise((resolve) => {
    desktop.onicecandidate = ({ candidate }) =>
      candidate ? candidates.push(candidate.toJSON()) : resolve(undefined);
  });
  await desktop.setRemoteDescription(offer);
  await desktop.setLocalDescription();
  await gathered;
  const description = desktop.localDescription.toJSON();
  desktop.close();
  return { description, candidates };
}

/** The camera asks for USB, and its desktop is only on Wi-Fi. */
async function cameraWithoutCable(ada: Inspector, cast: Cast) {
  await ada.press("studio:camera.tab", "studio:transport.usb");
  await ada.explore("cable steps");
  await ada.press("studio:camera.start");
  const { type, linkId, attemptId, signal } = await cast.ada.hears(
    "camera.signal",
    (event) => event.signal.kind === "description",
  );
  const tell = (signal: CameraSignal) =>
    cast.ada.request({ type, linkId, attemptId, signal });
  const { description, candidates } = await ada.page.evaluate(
    answerCamera,
    signal.description,
  );
  await tell({ kind: "description", description });
  for (const candidate of candidates)
    await tell({ kind: "candidate", candidate });
  await tell({
    kind: "report",
    address: null,
    frames: 30,
    bitsPerSec: 2_400_000,
    delayMs: 80,
    silentMs: 0,
  });
  await ada.sees("studio:camera.notice.noCable");
  await ada.explore("camera without cable");
  await ada.press("studio:camera.stop");
}

export async function call(ada: Inspector, { cast, paths }: Stage) {
  await ada.go(paths.home);
  const media = { audio: true, video: false, screen: false, deafened: false };
  await cast.ben.request({ type: "call.join", roomId: idIn(paths.dm), media });
  await expect(ada.sheets).toBeVisible();
  await ada.settle();
  await ada.explore("incoming call");
  await ada.press("calls:ring.accept");
  await ada.sees("calls:controls.label");
  await ada.explore("call");
  await ada.press("calls:controls.leave");
  await expect(ada.sheets).toBeHidden();
}

/** From the studio's screen, on a PC. It ends with the studio closed. */
export async function studioAtWork(ada: Inspector) {
  await ada.press("studio:scenes.add");
  await ada.fill("studio:name", "Interval");
  await ada.press("common:save", "studio:action.record");
  await ada.press("studio:sources.add", "studio:sources.kind.phone");
  await ada.sees("studio:action.stopRecording");
  await ada.explore("recording studio");
  await ada.press("studio:action.stopRecording");
  await ada.sees("studio:takes.recording");
  await ada.explore("open studio");
  await ada.press("studio:target.obs");
  await ada.explore("studio with OBS");
  await ada.press("studio:close");
}

export async function onAir(
  ada: Inspector,
  friend: Inspector,
  { paths }: Stage,
) {
  await ada.go(paths["go live"]);
  await ada.fill("live:setup.title", "Sunrise from Old Tor");
  await ada.press("live:setup.start");
  await ada.sees("live:state.live");
  await ada.explore("on air");
  await friend.visit("guest's home", paths.home);
  await ada.press("live:stop.label", "live:stop.confirm");
}

/** Cleo pays for a plan. Here she also owns no server, may not change the board, and has no camera or network. */
export async function asGuest(cleo: Inspector, { cast, paths }: Stage) {
  const { servers } = await cast.cleo.connect();
  const own = servers.find(({ ownerId }) => ownerId === cast.cleo.id);
  await cast.cleo.api.deleteServer({ serverId: own.id });
  const { roles } = await cast.ada.api.getServer({
    serverId: idIn(paths.server),
  });
  const { id: roleId } = roles.find(({ kind }) => kind === "everyone");
  await cast.ada.api.setOverrides({
    channelId: idIn(paths.board),
    overrides: [{ roleId, allow: 0, deny: PERMISSIONS.send }],
  });
  await cleo.visit("guest's board", paths.board);
  await cleo.visit("guest's plan", paths["settings plan"]);
  await cleo.visit("guest's data", paths["settings data"]);

  await cleo.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("Permission denied", "NotAllowedError"));
  });
  await cleo.visit("denied camera", paths["go live"]);

  await cleo.go(paths.channel);
  await cleo.page.context().setOffline(true);
  await cleo.fill("chat:channel.placeholder", "No signal up here");
  await cleo.press("chat:composer.send");
  await cleo.explore("offline");
}

export async function signedOut(ada: Inspector, { paths }: Stage) {
  await ada.go(paths.settings);
  await ada.press("shell:signOut.title", "shell:signOut.title");
  await expect(ada.page).toHaveURL(/sign-in/);
  await ada.visit("sign in", paths["sign in"]);
  await ada.visit("sign up", paths["sign up"]);
}

/** From the sign-up screen, as someone who has no password to confirm with. */
export async function byProvider(maya: Inspector, { paths }: Stage) {
  const { username, displayName } = uniqueLogin("Maya");
  await maya.signInAtProvider("account:provider.continue", username);
  await maya.sees("auth:identity.username");
  await maya.explore("new profile");
  await maya.fill("auth:identity.username", username);
  await maya.fill("auth:identity.displayName", displayName);
  await maya.press("auth:identity.submit");
  await maya.sees("shell:dock.own");
  await maya.explore("newcomer's home");
  await maya.visit("data before proof", paths["settings data"]);
  await maya.signInAtProvider("account:deletion.prove", username);
  await maya.sees("account:deletion.start");
  await maya.explore("provider's data");
}
