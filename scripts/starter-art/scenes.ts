import { bird, cat, drum, type Character } from "./cast";
import { MOODS, perform, type Mood } from "./moods";
import {
  at,
  BRASS,
  burst,
  CORAL,
  CREAM,
  lettering,
  MINT,
  PINK,
  PLUM,
  shape,
  SKY,
  sparkle,
  swing,
} from "./shapes";

export interface Scene {
  name: string;
  tags: string;
  /** The picture at a moment of its loop, from 0 to 1. */
  draw: (time: number) => string;
}

const BUBBLE =
  "M-58-56H58Q88-56 88-26V22Q88 52 58 52H-14L-48 78L-42 52H-58Q-88 52-88 22V-26Q-88-56-58-56Z";
const TICKET = "M-90-46H90V-14a14 14 0 0 0 0 28V46H-90V14a14 14 0 0 0 0-28Z";
const BANG = burst(12, 92, 70);
const ROSETTE = burst(24, 86, 78);

function sign(
  name: string,
  tags: string,
  outline: string,
  fill: string,
): Scene {
  const lines = name.toUpperCase().split(" ");
  const size = Math.min(
    100 / (lines.length + 0.2),
    190 / Math.max(...lines.map(({ length }) => length)),
  );
  const words = lines
    .map((line, row) =>
      at(
        0,
        (row - (lines.length - 1) / 2) * size * 1.05,
        lettering(line, size, CREAM),
      ),
    )
    .join("");
  return {
    name,
    tags,
    draw: (time) =>
      at(
        0,
        0,
        shape(outline, fill, 5) + words,
        -7 + 5 * swing(time),
        1 + 0.05 * swing(time, 2),
      ) + at(70, -66, sparkle, time * 90, 1.4),
  };
}

const yes = sign("Yes!", "agree yep sure ok", BANG, MINT);
const bravo = sign("Bravo", "applause clap well done great", ROSETTE, CORAL);
const gg = sign("GG", "good game win played", BANG, PLUM);
const letsGo = sign("Let's go", "hype start ready excited", BANG, CORAL);
const SIGNS = [
  yes,
  bravo,
  gg,
  letsGo,
  sign("Encore", "again more repeat", TICKET, BRASS),
  sign("BRB", "be right back away wait", BUBBLE, SKY),
  sign("On air", "live stream", ROSETTE, PLUM),
  sign("Oops", "sorry mistake my bad", BUBBLE, PINK),
];

const moodsOf = (who: Character, kind: string): Scene[] =>
  Object.values(MOODS).map((mood) => ({
    name: mood.name,
    tags: `${mood.tags} ${kind}`,
    draw: (time) => perform(who, mood, time),
  }));

export const PACKS: Record<string, Scene[]> = {
  "Tom the drum": moodsOf(drum, "drum"),
  "Piccolo the bird": moodsOf(bird, "bird"),
  "Viola the cat": moodsOf(cat, "cat"),
  "Signs of the times": SIGNS,
};

const RAYS = 10;

function spotlight(ground: string): string {
  const rays = Array.from({ length: RAYS }, (_, index) =>
    at(0, 0, `<path d="M0 0L-40-260H40Z"/>`, (index * 360) / RAYS),
  );
  return `<rect x="-200" y="-200" width="400" height="400" fill="${ground}"/><g fill="#FFFFFF" opacity="0.22">${rays.join("")}</g>`;
}

function act(who: Character, kind: string, mood: Mood, ground: string): Scene {
  return {
    name: mood.name,
    tags: `${mood.tags} ${kind}`,
    draw: (time) =>
      spotlight(ground) +
      at(0, -22, perform(who, mood, time), 0, 0.95) +
      at(
        0,
        90,
        lettering(mood.name.toUpperCase(), 36, CREAM),
        -2,
        1 + 0.03 * swing(time, 2),
      ),
  };
}

const staged = (scene: Scene, ground: string): Scene => ({
  ...scene,
  draw: (time) => spotlight(ground) + scene.draw(time),
});

export const GIFS: Scene[] = [
  act(bird, "bird", MOODS.hello, BRASS),
  act(drum, "drum", MOODS.party, MINT),
  act(cat, "cat", MOODS.laugh, SKY),
  act(cat, "cat", MOODS.love, PINK),
  staged(yes, BRASS),
  act(bird, "bird", MOODS.dance, PINK),
  act(drum, "drum", MOODS.wow, PLUM),
  act(bird, "bird", MOODS.thanks, MINT),
  staged(bravo, SKY),
  act(cat, "cat", MOODS.grumpy, PLUM),
  act(drum, "drum", MOODS.cool, BRASS),
  act(cat, "cat", MOODS.think, MINT),
  staged(gg, PINK),
  act(drum, "drum", MOODS.cry, SKY),
  act(bird, "bird", MOODS.sleep, "#4A4E9E"),
  staged(letsGo, BRASS),
];
