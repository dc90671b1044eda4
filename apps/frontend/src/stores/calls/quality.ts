import { ENTITLEMENTS, type Call } from "@bandstand/protocol";
import type { Profile } from "../Profile";
import type { VideoQuality } from "../rtc";

export interface SendLimit extends VideoQuality {
  bitsPerSec: number;
}

export const CAMERA: VideoQuality = { width: 1280, height: 720, frameRate: 30 };

/** By how many copies one device has to send, or through Janus to receive. */
const CAMERA_STEPS = [
  { upTo: 1, ...CAMERA, bitsPerSec: 1_700_000 },
  { upTo: 2, width: 960, height: 540, frameRate: 30, bitsPerSec: 900_000 },
  { upTo: 4, width: 640, height: 360, frameRate: 24, bitsPerSec: 450_000 },
  { upTo: 6, width: 480, height: 270, frameRate: 15, bitsPerSec: 250_000 },
];
const SMALLEST = {
  width: 320,
  height: 180,
  frameRate: 15,
  bitsPerSec: 150_000,
};

const SCREEN_BITS_PER_PIXEL = 0.1;
const SCREEN_MAX_BITS_PER_SEC = 4_000_000;
/** All the copies of a screen in a mesh share this much. */
const SCREEN_UPLOAD_BITS_PER_SEC = 6_000_000;

export function screenQualityOf({ account }: Profile): VideoQuality {
  const { framesPerSec, ...size } =
    ENTITLEMENTS[account?.plan ?? "free"].screenShare;
  return { ...size, frameRate: framesPerSec };
}

/** As a room grows, a camera gives up size. A screen keeps its own, to stay legible, and gives up bits. */
export function sendLimits(
  { path, participants }: Pick<Call, "path" | "participants">,
  screen: VideoQuality,
): Record<"camera" | "screen", SendLimit> {
  const isMesh = path !== "janus";
  const cameras =
    participants.filter(({ video }) => isMesh || video).length - 1;
  const screens = isMesh ? Math.max(1, participants.length - 1) : 1;
  const { width, height, frameRate } = screen;
  const bitsPerSec = Math.min(
    width * height * frameRate * SCREEN_BITS_PER_PIXEL,
    SCREEN_MAX_BITS_PER_SEC,
    SCREEN_UPLOAD_BITS_PER_SEC / screens,
  );
  return {
    camera: CAMERA_STEPS.find(({ upTo }) => cameras <= upTo) ?? SMALLEST,
    screen: { ...screen, bitsPerSec: Math.round(bitsPerSec) },
  };
}

/** Phones cannot be asked to capture a screen at a size or rate, so the sender holds it there. */
export function encodingFor(
  { width = 0, height = 0 }: MediaTrackSettings,
  limit: SendLimit,
): RTCRtpEncodingParameters {
  return {
    maxBitrate: limit.bitsPerSec,
    maxFramerate: limit.frameRate,
    scaleResolutionDownBy: Math.max(
      1,
      Math.max(width, height) / limit.width,
      Math.min(width, height) / limit.height,
    ),
  };
}
