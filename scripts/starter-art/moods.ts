import type { Character, Mouth } from "./cast";
import {
  at,
  BRASS,
  burst,
  CORAL,
  dot,
  drop,
  heart,
  INK,
  lettering,
  MINT,
  mirrored,
  note,
  oval,
  pair,
  PINK,
  PLUM,
  shape,
  SKY,
  sparkle,
  stroke,
  swing,
} from "./shapes";

interface Pose {
  eyes: string;
  mouth: Mouth;
  /** How far each arm is raised, in degrees. */
  arms?: [left: number, right: number];
  lean?: number;
  hop?: number;
  hat?: string;
  /** What floats around it. */
  props?: string;
}

export interface Mood {
  name: string;
  tags: string;
  pose: (time: number) => Pose;
}

const eye = (art: string, scale = 1) => at(23, 0, art, 0, scale);
const OPEN = dot(0, 0, 7, INK) + dot(2, -2.5, 2.4, "#FFFFFF");
const HAPPY = stroke("M-8 3Q0-9 8 3", 4.5);
const SHUT = stroke("M-8-1Q0 8 8-1", 4.5);
const SQUEEZED = stroke("M7-7L-6 0L7 6", 4.5);
const staring = (x: number, y: number) =>
  [-23, 23]
    .map(
      (side) =>
        shape(oval(side, -2, 11), "#FFFFFF", 3) +
        dot(side + x, y - 2, 4.8, INK),
    )
    .join("");
const SHADES = pair(
  shape("M0-8H42Q42 13 24 13Q7 13 5-3H0Z", INK, 3) +
    stroke("M17 4L25-3", 2.5, "#FFFFFF"),
);
const PARTY_HAT =
  shape("M-18 2L0-36L18 2Q0 10-18 2Z", PLUM) +
  dot(-4, -6, 3, BRASS) +
  dot(4, -16, 2.5, BRASS) +
  shape(oval(0, -37, 6), BRASS, 3);
const HEADPHONES =
  stroke("M-54 34C-54-24 54-24 54 34", 9) +
  pair(shape(oval(55, 38, 10, 17), PLUM));

function confetti(time: number): string {
  const colors = [CORAL, MINT, BRASS, SKY, PLUM, PINK];
  return [-82, -62, -42, 44, 64, 84]
    .map((x, index) => {
      const fall = (time + index * 0.37) % 1;
      const piece = shape("M-5-3H5V3H-5Z", colors[index] ?? CORAL, 2);
      return at(x, -88 + fall * 44, piece, fall * 360);
    })
    .join("");
}

const twinkles = (time: number, art = sparkle) =>
  at(-72, -62, art, -14, 1.1 + 0.3 * swing(time)) +
  at(74, -66, art, 14, 1.1 - 0.3 * swing(time));

export const MOODS = {
  hello: {
    name: "Hello",
    tags: "hi hey wave welcome morning bye",
    pose: (time) => ({
      eyes: pair(eye(OPEN)),
      mouth: "grin",
      arms: [20, 130 + 22 * swing(time, 2)],
      lean: -5,
      props: stroke("M80-52Q90-46 93-36M72-42Q77-39 79-34", 3),
    }),
  },
  love: {
    name: "Love it",
    tags: "heart adore cute aww",
    pose: (time) => ({
      eyes: pair(eye(heart, 1.05 + 0.2 * swing(time, 2))),
      mouth: "smile",
      arms: [-35, -35],
      lean: 4 * swing(time),
      props: twinkles(time, heart),
    }),
  },
  laugh: {
    name: "Ha ha",
    tags: "laugh lol funny joke haha",
    pose: (time) => ({
      eyes: pair(eye(SQUEEZED) + at(44 + 3 * swing(time, 3), 3, drop, -60)),
      mouth: "grin",
      arms: [-25, 50],
      lean: 9 + 3 * swing(time, 3),
      hop: 3 * swing(time, 3),
    }),
  },
  party: {
    name: "Hooray",
    tags: "party yay congrats celebrate birthday win",
    pose: (time) => ({
      eyes: pair(eye(HAPPY)),
      mouth: "grin",
      hat: at(6, 0, PARTY_HAT, 10),
      arms: [130 + 20 * swing(time, 2), 130 + 20 * swing(time, 2)],
      hop: 6 * swing(time, 2),
      props: confetti(time),
    }),
  },
  cool: {
    name: "Nice",
    tags: "cool sunglasses smooth deal ok",
    pose: (time) => ({
      eyes: SHADES,
      mouth: "smile",
      arms: [15, 105],
      lean: -4 + 4 * swing(time),
      props: at(74, -58, sparkle, time * 90, 1.3),
    }),
  },
  wow: {
    name: "Wow",
    tags: "omg what surprised shocked whoa",
    pose: (time) => ({
      eyes: staring(swing(time, 3), 0),
      mouth: "round",
      arms: [150, 150],
      hop: 2 * swing(time, 2),
      props: at(
        78,
        -66,
        lettering("!!", 38, BRASS),
        14,
        1 + 0.15 * swing(time, 2),
      ),
    }),
  },
  think: {
    name: "Hmm",
    tags: "thinking maybe question confused wait",
    pose: (time) => ({
      eyes: staring(4 * Math.cos(time * 2 * Math.PI), -3),
      mouth: "frown",
      arms: [10, -60],
      lean: -7,
      props: at(72, -66, lettering("?", 48, PLUM), 12 + 10 * swing(time)),
    }),
  },
  cry: {
    name: "Oh no",
    tags: "sad cry tears sorry miss",
    pose: (time) => ({
      eyes: pair(
        stroke("M25 6V26", 9, "#BFE6FF") +
          eye(SHUT) +
          at(26, 30 + 22 * ((time * 2) % 1), drop),
      ),
      mouth: "wail",
      arms: [8, 8],
      hop: 2 * swing(time, 2),
    }),
  },
  grumpy: {
    name: "Nope",
    tags: "no angry grumpy never disagree",
    pose: (time) => ({
      eyes: at(
        5 * swing(time, 2),
        0,
        pair(eye(OPEN + stroke("M-11-6L9-14", 5))),
      ),
      mouth: "frown",
      arms: [-50, -50],
      lean: 3 * swing(time, 2),
      props: at(
        72,
        -62,
        [0, 90, 180, 270]
          .map((turn) => at(0, 0, stroke("M4-14Q4-4 14-4", 5, CORAL), turn))
          .join(""),
        15,
      ),
    }),
  },
  thanks: {
    name: "Thanks",
    tags: "thank you grateful please cheers",
    pose: (time) => ({
      eyes: pair(eye(HAPPY)),
      mouth: "smile",
      arms: [20, 100],
      lean: 4 * swing(time),
      props: at(
        82,
        -28,
        stroke("M0 0V36", 4) +
          shape(burst(8, 17, 11), PINK, 3) +
          shape(oval(0, 0, 6), BRASS, 3),
        8 * swing(time),
      ),
    }),
  },
  dance: {
    name: "Tune",
    tags: "dance music vibe jam groove happy",
    pose: (time) => ({
      eyes: pair(eye(SHUT)),
      mouth: "smile",
      hat: HEADPHONES,
      lean: 9 * swing(time + 0.2),
      arms: [65 + 40 * swing(time + 0.2), 65 - 40 * swing(time + 0.2)],
      props: twinkles(time, note(MINT)),
    }),
  },
  sleep: {
    name: "Good night",
    tags: "sleep tired bored zzz bed",
    pose: (time) => ({
      eyes: pair(eye(SHUT)),
      mouth: "round",
      arms: [5, 5],
      lean: -9 + 2 * swing(time),
      props:
        at(60, -54 + 3 * swing(time), lettering("z", 26, PLUM)) +
        at(80, -76 - 3 * swing(time), lettering("Z", 30, PLUM), 10),
    }),
  },
} satisfies Record<string, Mood>;

export function perform(who: Character, mood: Mood, time: number): string {
  const {
    eyes,
    mouth,
    arms = [20, 20],
    lean = 0,
    hop = 0,
    hat = "",
    props = "",
  } = mood.pose(time);
  const arm = (raised: number) => at(who.shoulderX, 16, who.arm, -raised);
  const cheeks = `<g opacity="0.75">${pair(shape(oval(36, 13, 8, 5), PINK, 0))}</g>`;
  const figure =
    who.body +
    at(0, who.faceY, cheeks + eyes + who.mouth(mouth)) +
    at(0, who.crownY, hat) +
    mirrored(arm(arms[0])) +
    arm(arms[1]);
  return at(0, 4 - hop, figure, lean) + props;
}
