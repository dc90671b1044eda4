import { DAY_SEC, HOUR_SEC, type Rate } from "../limits";

export const COMMUNITY_LIMITS = {
  channelNameLength: { min: 1, max: 100 },
  topicLength: { min: 0, max: 500 },
  categoriesPerServer: 100,
  roleNameLength: { min: 1, max: 64 },
  nicknameLength: { min: 0, max: 64 },
  descriptionLength: { min: 0, max: 300 },
  reasonLength: { min: 0, max: 500 },
  blockedWordLength: { min: 1, max: 64 },
  blockedWords: 500,
  slowModeSec: 6 * HOUR_SEC,
  timeoutSec: 28 * DAY_SEC,
  banRemovalSec: 7 * DAY_SEC,
} as const;

/** Per user. Every member hears of a change or a nickname. */
export const COMMUNITY_RATES = {
  changes: { count: 2, periodMs: 1000, burst: 1000 },
  nicknames: { count: 10, periodMs: 60_000, burst: 30 },
  reports: { count: 1, periodMs: 60_000, burst: 10 },
} as const satisfies Record<string, Rate>;
