import { z } from "zod";
import { candidateSchema, descriptionSchema } from "../calls/webrtc";
import type { Rate } from "../limits";
import { noAnswer, noInput, route } from "../route";
import { id, instant } from "../values";

export const CAMERA_PAGE_RATE: Rate = {
  count: 60,
  periodMs: 60_000,
  burst: 20,
};

const cameraReportSchema = z.object({
  kind: z.literal("report"),
  /** The desktop's own address on the path in use, where its browser tells. */
  address: z.string().max(64).nullable(),
  frames: z.number(),
  bitsPerSec: z.number(),
  /** Time spent on the network, in the jitter buffer and in the decoder. */
  delayMs: z.number(),
  /** How long nothing has arrived. */
  silentMs: z.number(),
});
export type CameraReport = z.infer<typeof cameraReportSchema>;

const cameraSignalSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("description"), description: descriptionSchema }),
  z.object({ kind: z.literal("candidate"), candidate: candidateSchema }),
  z.object({ kind: z.enum(["stop", "replaced"]) }),
  cameraReportSchema,
]);
export type CameraSignal = z.infer<typeof cameraSignalSchema>;

/** Passed to the other end of the link. Each peer connection is one attempt. */
const signal = z.object({
  type: z.literal("camera.signal"),
  linkId: id,
  attemptId: id,
  signal: cameraSignalSchema,
});

export const cameraPageRoutes = {
  getCameraPage: route({
    method: "GET",
    path: "/camera-page",
    summary: "When this desktop's camera page was made, if it has one",
    input: noInput,
    answer: z.object({ createdAt: instant.nullable() }),
  }),
  createCameraPage: route({
    method: "POST",
    path: "/camera-page",
    summary: "The token of a new camera page; it revokes the last",
    input: noInput,
    answer: z.object({ token: z.string() }),
  }),
  revokeCameraPage: route({
    method: "DELETE",
    path: "/camera-page",
    summary: "Revoke this desktop's camera page",
    input: noInput,
    answer: noAnswer,
  }),
  watchCameraPage: route({
    method: "POST",
    path: "/camera-page/views",
    summary: "Exchange a camera page's WebRTC offer for the desktop's answer",
    openTo: "anyone",
    input: z.object({ token: z.string().max(100), offer: descriptionSchema }),
    answer: z.object({ answer: descriptionSchema }),
  }),
};

export const cameraCommands = [
  signal,
  z.object({
    type: z.literal("cameraPage.answer"),
    viewId: id,
    answer: descriptionSchema,
  }),
] as const;

export const cameraEvents = [
  signal,
  z.object({
    type: z.literal("cameraPage.offer"),
    viewId: id,
    offer: descriptionSchema,
  }),
  z.object({ type: z.literal("cameraPage.revoked") }),
] as const;
