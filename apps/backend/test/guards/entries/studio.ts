import { randomUUID } from "node:crypto";
import { ScriptedUser } from "@bandstand/dev-host";
import { BEAT, pairUp, pressOn } from "../../pairing";
import type { Guards, Scene } from "../guard";

async function secondDevice({ api, host, login }: ScriptedUser) {
  const device = new ScriptedUser(host, login, await api.login(login));
  await device.connect();
  return device;
}

async function asPhone({ owner }: Scene) {
  const desktop = await secondDevice(owner);
  await desktop.request(BEAT);
  return { linkId: await pairUp(desktop, owner) };
}

export const guards: Guards = {
  createPairingCode: "user",
  pairDesktop: "user",
  listDesktopLinks: "user",
  updateDesktopLink: {
    needs: "ownership",
    input: async (scene) => ({ ...(await asPhone(scene)), transport: "usb" }),
  },
  unpairDesktop: { needs: "ownership", input: asPhone },
  "desktop.beat": "user",
  "desktop.close": "user",
  "desktop.follow": { needs: "ownership", input: asPhone },
  "desktop.unfollow": "user",
  "deck.press": {
    needs: "ownership",
    input: async (scene) => pressOn((await asPhone(scene)).linkId),
  },
  "deck.outcome": {
    needs: "ownership",
    input: async ({ owner }) => ({
      linkId: await pairUp(owner, await secondDevice(owner)),
      pressId: randomUUID(),
      refusal: null,
    }),
  },
  "camera.signal": {
    needs: "ownership",
    input: async (scene) => ({
      ...(await asPhone(scene)),
      attemptId: randomUUID(),
      signal: { kind: "stop" },
    }),
  },
  getCameraPage: "user",
  createCameraPage: "user",
  revokeCameraPage: "user",
  watchCameraPage: "anyone",
  "cameraPage.answer": "user",
};
