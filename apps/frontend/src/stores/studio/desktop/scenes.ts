import { line, paragraph } from "@bandstand/protocol";
import { z } from "zod";

export const STUDIO_LIMITS = { scenes: 50, sourcesPerScene: 20 } as const;
export const PROGRAM_HEIGHTS = [360, 720, 1080] as const;
export const FADES_MS = [0, 300, 600, 1000] as const;
const SMALLEST_SIDE = 0.04;

export const nameForm = z.object({
  name: line({ min: 1, max: 60 }, "scene_name_length"),
});
export const textForm = z.object({
  text: paragraph({ min: 1, max: 500 }, "scene_text_length"),
  hasPlate: z.boolean(),
});

/** In shares of the program's width and height, so that a scene suits every size. */
const rectSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
export type Rect = z.infer<typeof rectSchema>;
export const WHOLE: Rect = { x: 0, y: 0, width: 1, height: 1 };

const contentSchema = z.discriminatedUnion("kind", [
  /** Sources with one `captureId` show the same screen or window. */
  z.object({ kind: z.literal("screen"), captureId: z.string() }),
  z.object({ kind: z.literal("webcam"), deviceId: z.string() }),
  z.object({ kind: z.literal("phone") }),
  z.object({ kind: z.literal("image"), imageId: z.string() }),
  z.object({ kind: z.literal("text"), ...textForm.shape }),
  z.object({
    kind: z.literal("chat"),
    /** Without one, it is the live stream's merged chat. */
    channel: z.object({ id: z.string(), serverId: z.string() }).nullable(),
  }),
]);
export type Content = z.infer<typeof contentSchema>;
export type ContentOf<Kind> = Extract<Content, { kind: Kind }>;

const sourceSchema = z.object({
  id: z.string(),
  name: z.string(),
  content: contentSchema,
  rect: rectSchema,
  /** Fills its frame by losing its edges, rather than fitting inside it. */
  isCropped: z.boolean(),
  isHidden: z.boolean(),
});
export type Source = z.infer<typeof sourceSchema>;

const sceneSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** From back to front. */
  sources: z.array(sourceSchema),
});
export type Scene = z.infer<typeof sceneSchema>;

const faderSchema = z.object({ volume: z.number(), isMuted: z.boolean() });
export type Fader = z.infer<typeof faderSchema>;

export const setupSchema = z.object({
  scenes: z.array(sceneSchema).default([]),
  activeSceneId: z.string().optional(),
  height: z.literal(PROGRAM_HEIGHTS).default(720),
  fadeMs: z.literal(FADES_MS).default(300),
  microphoneId: z.string().default(""),
  faders: z.record(z.string(), faderSchema).default({}),
  keepsReplay: z.boolean().default(false),
  target: z.enum(["studio", "obs"]).default("studio"),
  obsMicrophone: z.string().optional(),
});
export type SetupData = z.infer<typeof setupSchema>;

/** Where a new source starts. */
export function firstPlaceOf({ kind }: Content, isAlone: boolean): Rect {
  if (kind === "text") return { x: 0.04, y: 0.8, width: 0.5, height: 0.13 };
  if (kind === "chat") return { x: 0.7, y: 0.05, width: 0.27, height: 0.55 };
  if (isAlone || kind === "screen") return WHOLE;
  return kind === "image"
    ? { x: 0.04, y: 0.06, width: 0.25, height: 0.25 }
    : { x: 0.67, y: 0.65, width: 0.3, height: 0.3 };
}

const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

export function moved(rect: Rect, dx: number, dy: number): Rect {
  return {
    ...rect,
    x: clamp(rect.x + dx, 0, 1 - rect.width),
    y: clamp(rect.y + dy, 0, 1 - rect.height),
  };
}

export interface Corner {
  isLeft: boolean;
  isTop: boolean;
}

/** Drags one corner, and leaves the opposite one where it is. */
export function resized(
  rect: Rect,
  { isLeft, isTop }: Corner,
  dx: number,
  dy: number,
): Rect {
  const pull = (from: number, size: number, by: number, isStart: boolean) => {
    if (!isStart)
      return [from, clamp(size + by, SMALLEST_SIDE, 1 - from)] as const;
    const start = clamp(from + by, 0, from + size - SMALLEST_SIDE);
    return [start, from + size - start] as const;
  };
  const [x, width] = pull(rect.x, rect.width, dx, isLeft);
  const [y, height] = pull(rect.y, rect.height, dy, isTop);
  return { x, y, width, height };
}

/** The list with one item moved by some places. */
export function shifted<T extends { id: string }>(
  items: T[],
  id: string,
  places: number,
): T[] {
  const from = items.findIndex((item) => item.id === id);
  const rest = items.filter((item) => item.id !== id);
  const moving = items.filter((item) => item.id === id);
  rest.splice(clamp(from + places, 0, rest.length), 0, ...moving);
  return rest;
}
