import { existsSync, renameSync, writeFileSync } from "node:fs";
import { tmpdir, userInfo } from "node:os";
import { join } from "node:path";
import type { ScriptedUser } from "@bandstand/dev-host";
import { expect, type Page } from "@playwright/test";
import { toWav } from "../../scripts/wav";
import { channelRow, pressInSheet } from "./community";
import { button, isWide } from "./shell";
import { fakeDevices, pictureOf } from "./webrtc";

const TONE_HZ = 660;

/** In pulses, since noise suppression soon removes a steady tone. */
function writeTone(): string {
  const path = join(tmpdir(), `bandstand-tone-${userInfo().uid}.wav`);
  if (existsSync(path)) return path;
  const wav = toWav(1, 48_000, (at) =>
    at % 0.5 < 0.25 ? 0.5 * Math.sin(2 * Math.PI * TONE_HZ * at) : 0,
  );
  writeFileSync(path + process.pid, wav);
  renameSync(path + process.pid, path);
  return path;
}

/** For `test.use`: every microphone hears the test tone. */
export const withTone = (options = {}) =>
  fakeDevices({
    flags: [`--use-file-for-fake-audio-capture=${writeTone()}`],
    ...options,
  });

export const floor = (page: Page) =>
  page.getByRole("region", { name: "Call", exact: true });
export const strip = (page: Page) =>
  page.getByRole("region", { name: "Current call" });
export const ringing = (page: Page) =>
  page.getByRole("dialog", { name: "Incoming call" });
export const tile = (page: Page, name: string) =>
  floor(page).getByRole("group", { name, exact: true });
export const control = (page: Page, name: string) =>
  floor(page).getByRole("button", { name, exact: true });
export const video = (page: Page, name: string) =>
  floor(page).locator(`video[aria-label="${name}"]`);
export const occupants = (page: Page) =>
  page.getByRole("group", { name: "In Campfire" }).getByRole("button");

/** Listens for a second to all that the page plays, and gives the pitch of each track that makes a sound. */
export function listenTo(page: Page): Promise<number[]> {
  return page.evaluate(async () => {
    const context = new AudioContext();
    const ears = [...document.querySelectorAll("audio")]
      .filter(({ srcObject, paused, volume }) => srcObject && !paused && volume)
      .map(({ srcObject }) => {
        const analyser = new AnalyserNode(context, { fftSize: 4096 });
        context.createMediaStreamSource(srcObject).connect(analyser);
        return { analyser, decibels: -70, hertz: 0 };
      });
    const bins = new Float32Array(2048);
    while (context.currentTime < 1) {
      await new Promise((resolve) => setTimeout(resolve, 40));
      for (const ear of ears) {
        ear.analyser.getFloatFrequencyData(bins);
        const decibels = Math.max(...bins);
        const hertz = (bins.indexOf(decibels) * context.sampleRate) / 4096;
        if (decibels > ear.decibels) Object.assign(ear, { decibels, hertz });
      }
    }
    await context.close();
    return ears.flatMap(({ hertz }) =>
      hertz ? Math.round(hertz / 30) * 30 : [],
    );
  });
}

export function expectTones(page: Page, count: number) {
  return expect
    .poll(() => listenTo(page), { timeout: 60_000, intervals: [0] })
    .toEqual(Array(count).fill(TONE_HZ));
}

/** The picture is being decoded and drawn: its count of frames rises. */
export async function expectMoving(page: Page, name: string) {
  await expect(video(page, name)).toBeVisible({ timeout: 45_000 });
  const frames = async () => (await pictureOf(video(page, name))).frames;
  const before = await frames();
  await expect.poll(frames, { timeout: 45_000 }).toBeGreaterThan(before + 2);
}

/** A server that the users are in, owned by the first, with the voice room "Campfire". */
export async function buildCampfire(
  [owner, ...members]: ScriptedUser[],
  { isPublic = false } = {},
) {
  const server = await owner.api.createServer({
    name: "Hiking Crew",
    isPublic,
  });
  const serverId = server.id;
  const { code } = await owner.api.createInvite({ serverId });
  for (const { api } of members) await api.acceptInvite({ code });
  const { id: roomId } = await owner.api.createChannel({
    serverId,
    type: "voice",
    name: "Campfire",
  });
  const everyone = server.roles.find(({ kind }) => kind === "everyone");
  const deny = (bits: number) =>
    owner.api.setOverrides({
      channelId: roomId,
      overrides: [{ roleId: everyone.id, allow: 0, deny: bits }],
    });
  return { serverId, roomId, deny, path: `/servers/${serverId}` };
}

/** From the channel list. */
export async function joinCampfire(page: Page, { muted = false } = {}) {
  await channelRow(page, "Campfire").click();
  if (muted) await button(page, "Mute").click();
  await button(page, "Join").click();
  await expect(tile(page, "You")).toBeVisible();
}

/** On a PC the call covers nothing. */
export async function minimise(page: Page) {
  if (!isWide(page)) await button(page, "Minimise the call").click();
}

/** From the Friends screen. */
export async function callFriend(page: Page, name: string) {
  await page.getByRole("main").getByText(name, { exact: true }).click();
  await pressInSheet(page, "Call");
}

/** A device makes its keys just after it first signs in. */
export function expectKeys({ api, id: userId }: ScriptedUser) {
  const lists = async () =>
    (await api.lookUpKeys({ known: [{ userId, version: 0 }] })).lists;
  return expect.poll(lists).not.toEqual([]);
}
