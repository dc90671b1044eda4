import { z } from "zod";
import { id } from "../values";
import { desktopLinkSchema } from "./links";

export const DESKTOP_BEAT_MS = 2000;
export const DESKTOP_LOST_AFTER_MS = 10_000;
/** OBS sets no limit of its own, so a deck shows the first of its scenes. */
export const DECK_LIMITS = { scenes: 200, sceneNameUnits: 1000 } as const;

const sceneText = z.string().max(DECK_LIMITS.sceneNameUnits);
const errorCode = z.string().max(64);

const deckStateSchema = z.object({
  target: z.enum(["studio", "obs"]),
  /** False while the desktop cannot reach OBS. */
  isReady: z.boolean(),
  scenes: z
    .array(z.object({ id: sceneText, name: sceneText }))
    .max(DECK_LIMITS.scenes),
  activeSceneId: sceneText.nullable(),
  isMuted: z.boolean(),
  isBuffering: z.boolean(),
  /** By the desktop's clock. */
  recordingSince: z.number().nullable(),
  /** The code of what is wrong there, such as a full disk. */
  fault: errorCode.nullable(),
});
export type DeckState = z.infer<typeof deckStateSchema>;

/** Each names the state that it wants, so two decks cannot undo each other by toggling. */
const deckActionSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("scene"), sceneId: sceneText }),
  z.object({ kind: z.enum(["mute", "record", "buffer"]), on: z.boolean() }),
  z.object({ kind: z.literal("clip") }),
]);
export type DeckAction = z.infer<typeof deckActionSchema>;

const press = z.object({
  type: z.literal("deck.press"),
  linkId: id,
  pressId: id,
  /** By the desktop's clock, as its last beat told it. A late press is dropped. */
  madeAt: z.number(),
  action: deckActionSchema,
});

const outcome = z.object({
  type: z.literal("deck.outcome"),
  linkId: id,
  pressId: id,
  refusal: errorCode.nullable(),
});

const beat = z.object({
  type: z.literal("desktop.beat"),
  sentAt: z.number(),
  deck: deckStateSchema,
});

export const deckCommands = [
  /** From the desktop: every two seconds, and at each change. */
  beat,
  z.object({ type: z.literal("desktop.close") }),
  /** From a phone, repeated for as long as it wants the beats. */
  z.object({ type: z.literal("desktop.follow"), linkId: id }),
  z.object({ type: z.literal("desktop.unfollow"), linkId: id }),
  press,
  outcome,
] as const;

export const deckEvents = [
  beat.extend({ linkId: id }),
  z.object({ type: z.literal("desktop.lost"), linkId: id }),
  /** A phone has begun to follow, and waits for a beat. */
  z.object({ type: z.literal("desktop.followed") }),
  /** The answer to a beat. */
  z.object({
    type: z.literal("desktop.phones"),
    phones: z.array(desktopLinkSchema),
  }),
  press,
  outcome,
] as const;
