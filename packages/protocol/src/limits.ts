export const KIB = 1024;
export const MIB = 1024 * KIB;
export const MINUTE_SEC = 60;
export const HOUR_SEC = 60 * MINUTE_SEC;
export const DAY_SEC = 24 * HOUR_SEC;

/** Lengths count what a reader sees as one character. */
export const LIMITS = {
  requestBytes: MIB,
  frameBytes: MIB,
  frameBytesBeforeAuth: 4 * KIB,
  authWithinMs: 10_000,
  unsentSocketBytes: 4 * MIB,

  messageLength: 4000,
  messageBytes: 128 * KIB,
  markdownDepth: 20,
  reactionsPerMessage: 20,
  namedReactors: 20,
  attachmentsPerMessage: 10,
  pinsPerChannel: 50,
  messagesPerPage: 100,
  changesPerCatchUp: 1000,
  unreadCount: 100,

  usernameLength: { min: 3, max: 32 },
  passwordLength: { min: 8, max: 256 },
  displayNameLength: { min: 1, max: 64 },
  bioLength: { min: 0, max: 300 },
  serverNameLength: { min: 2, max: 100 },
  titleLength: { min: 1, max: 100 },
  textScale: { min: 0.8, max: 1.6 },

  channelsPerServer: 500,
  rolesPerServer: 250,
  serversPerUser: 200,
  devicesPerUser: 10,
  peoplePerLookup: 200,
  imagePixels: 120_000_000,
} as const;

export interface Rate {
  /** How many are earned back in each period. */
  count: number;
  periodMs: number;
  /** How many can be spent at once. */
  burst: number;
}

export const RATES = {
  messages: { count: 10, periodMs: 1000, burst: 50 },
  failedSignIns: { count: 10, periodMs: 60_000, burst: 10 },
  signUps: { count: 60, periodMs: 3_600_000, burst: 60 },
} as const satisfies Record<string, Rate>;
