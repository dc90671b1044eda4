import { MIB } from "../limits";
import type { Plan } from "../users";

export const GIB = 1024 * MIB;

export interface Entitlements {
  /** One file, as it was picked. */
  uploadBytes: number;
  /** All of a user's files. An operator may set another for the paid plan. */
  quotaBytes: number;
  screenShare: { width: number; height: number; framesPerSec: number };
  stickerPacks: number;
  /** Translation and summaries. */
  ai: boolean;
}

/** Everything that a plan decides. The app and the backend both read it here. */
export const ENTITLEMENTS: Record<Plan, Entitlements> = {
  free: {
    uploadBytes: 25 * MIB,
    quotaBytes: 2 * GIB,
    screenShare: { width: 1280, height: 720, framesPerSec: 15 },
    stickerPacks: 3,
    ai: false,
  },
  paid: {
    uploadBytes: 500 * MIB,
    quotaBytes: 100 * GIB,
    screenShare: { width: 1920, height: 1080, framesPerSec: 30 },
    stickerPacks: 100,
    ai: true,
  },
};
