import { Refusal } from "@bandstand/protocol";
import { expect, test, vi } from "vitest";
import { taggedMp4 } from "../../../../backend/test/samples";
import { startChat } from "../../../test/chat";
import { memoryFile } from "../../../test/files";
import { VoiceRecording } from "./VoiceRecording";

async function startRecording() {
  const chat = await startChat();
  const heard = { isRecording: true, seconds: 0, decibels: -20 };
  const microphone = {
    status: () => heard,
    finish: async () => memoryFile(taggedMp4()),
    discard: vi.fn(),
  };
  const open = vi.fn(async () => microphone);
  const recording = new VoiceRecording(
    chat.profile,
    chat.ref,
    open,
    "Voice note.m4a",
  );
  const speakFor = async (seconds: number) => {
    await recording.start();
    heard.seconds = seconds;
    await expect.poll(() => recording.seconds).toBe(seconds);
  };
  const drafts = () =>
    chat.profile.files.staging.tray(chat.general).map(({ info }) => info);
  return { ...chat, heard, microphone, open, recording, speakFor, drafts };
}

test("a voice note arrives with its length and waveform", async () => {
  const { ada, profile, ref, recording, speakFor } = await startRecording();
  await speakFor(7.04);
  const note = await recording.finish();
  await profile.outbox.add(ref, { body: "", fileIds: [note.id] });

  expect((await ada.hears("message.new")).message.attachments).toMatchObject([
    {
      kind: "voice",
      mime: "audio/mp4",
      durationSec: 7,
      waveform: "f".repeat(48),
    },
  ]);
});

test("an interruption keeps what was recorded as a draft", async () => {
  const { heard, recording, speakFor, drafts } = await startRecording();
  await speakFor(40);
  Object.assign(heard, { isRecording: false, seconds: 0 });

  await expect.poll(drafts).toMatchObject([{ kind: "voice", durationSec: 40 }]);
  expect(recording.isActive).toBe(false);
});

test("reaching five minutes stops the recording and keeps it", async () => {
  const { heard, speakFor, drafts } = await startRecording();
  await speakFor(299.9);
  expect(drafts()).toEqual([]);
  heard.seconds = 300.05;
  await expect.poll(drafts).toMatchObject([{ durationSec: 300 }]);
});

test("cancelling closes the microphone and keeps nothing, even while it is opening", async () => {
  const { microphone, recording, speakFor, drafts } = await startRecording();
  await Promise.all([recording.start(), recording.cancel()]);
  await speakFor(3);
  await recording.cancel();

  expect(microphone.discard).toHaveBeenCalledTimes(2);
  expect([recording.isActive, drafts()]).toEqual([false, []]);
});

test("a refused microphone leaves the composer as it was", async () => {
  const { open, recording } = await startRecording();
  open.mockRejectedValueOnce(new Refusal("microphone_not_allowed"));
  await expect(recording.start()).rejects.toMatchObject({
    code: "microphone_not_allowed",
  });
  expect(recording.isActive).toBe(false);
});
