import {
  at,
  BRASS,
  CORAL,
  CREAM,
  dot,
  oval,
  pair,
  PINK,
  shape,
  SKY,
  stroke,
} from "./shapes";

export type Mouth = "smile" | "grin" | "round" | "frown" | "wail";

export interface Character {
  body: string;
  /** Hangs down from the origin, which is its shoulder. */
  arm: string;
  shoulderX: number;
  faceY: number;
  /** The top of its head. */
  crownY: number;
  mouth: (mouth: Mouth) => string;
}

const THROAT = "#7A2B35";
const MOUTHS: Record<Mouth, string> = {
  smile: stroke("M-9 11Q0 21 9 11"),
  grin:
    shape("M-12 9H12Q12 27 0 27T-12 9Z", THROAT, 3.5) +
    shape(oval(0, 21.5, 6, 3.5), PINK, 0),
  round: shape(oval(0, 18, 6, 7.5), THROAT, 3.5),
  frown: stroke("M-8 18Q0 11 8 18"),
  wail: shape("M-12 25Q-12 9 0 9T12 25Q0 21-12 25Z", THROAT, 3.5),
};

export const drum: Character = {
  body:
    pair(stroke("M22 58V76H33", 7)) +
    shape("M-54-34V46Q0 72 54 46V-34Z", CREAM) +
    shape("M-57 36Q0 60 57 36V50Q0 74-57 50Z", CORAL) +
    shape("M-57-40V-27Q0-3 57-27V-40Z", CORAL) +
    shape(oval(0, -41, 57, 15), "#FFFFFF") +
    pair(dot(21, 53.5, 2.8, BRASS) + dot(43, 48, 2.8, BRASS)) +
    dot(0, 55, 2.8, BRASS),
  arm:
    stroke("M0 0V28", 11) +
    stroke("M0 0V28", 4, "#D99A5B") +
    shape(oval(0, 32, 9), BRASS),
  shoulderX: 54,
  faceY: 10,
  crownY: -44,
  mouth: (mouth) => MOUTHS[mouth],
};

const isOpen = (mouth: Mouth) => mouth !== "smile" && mouth !== "frown";

export const bird: Character = {
  body:
    pair(stroke("M18 60V77M9 79L18 75L28 79", 5)) +
    shape("M-8-50Q-22-72-6-68Q-2-84 8-68Q24-74 10-50Z", SKY) +
    shape("M0-56C36-56 56-22 58 14S34 66 0 66-60 50-58 14-36-56 0-56Z", SKY) +
    shape("M-36 55C-40 14 40 14 36 55Q22 64 0 64T-36 55Z", CREAM, 0),
  arm: shape("M0-4C16-2 16 24 0 40C-14 26-14 0 0-4Z", "#3F97D6"),
  shoulderX: 53,
  faceY: -12,
  crownY: -50,
  mouth: (mouth) =>
    isOpen(mouth)
      ? shape("M-10 10Q0 44 10 10Z", BRASS, 3) +
        shape("M-6 12Q0 30 6 12Z", THROAT, 0) +
        shape("M-12 9Q0-2 12 9L0 15Z", BRASS, 3)
      : shape("M-11 9Q0 0 11 9L0 21Z", BRASS, 3),
};

const GINGER = "#FBB562";
const STRIPE = "#E0863A";
const TAIL = "M36 66Q80 76 76 44";

export const cat: Character = {
  body:
    stroke(TAIL, 19) +
    stroke(TAIL, 11, GINGER) +
    shape(
      "M-52-26Q-58-52-50-68Q-32-64-20-50Q0-55 20-50Q32-64 50-68Q58-52 52-26Q62 2 54 26Q58 76 0 76T-54 26Q-62 2-52-26Z",
      GINGER,
    ) +
    pair(shape("M45-58Q48-48 45-38L31-48Z", PINK, 0)) +
    shape("M-27 70C-30 30 30 30 27 70Q0 78-27 70Z", CREAM, 0) +
    stroke("M0-47V-35M-12-46V-38M12-46V-38", 5, STRIPE) +
    pair(
      stroke("M48-4L68-9M48 4L68 5", 2.5) + shape(oval(25, 75, 14, 8), CREAM),
    ),
  arm:
    stroke("M0 0V26", 24) +
    stroke("M0 0V26", 16, GINGER) +
    dot(0, 26, 4.5, PINK),
  shoulderX: 47,
  faceY: -13,
  crownY: -48,
  mouth: (mouth) =>
    (mouth === "smile"
      ? stroke("M-12 13Q-6 22 0 11Q6 22 12 13", 3.5)
      : at(0, 4, MOUTHS[mouth])) + shape("M-4 5H4L0 10Z", PINK, 2.5),
};
