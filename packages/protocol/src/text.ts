import { splitGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";
import { orElse, type ErrorCode } from "./errors";

/** Counts what a reader sees as characters, giving up once past `ceiling`. */
export function countCharacters(text: string, ceiling = Infinity): number {
  const characters = splitGraphemes(text);
  let count = 0;
  while (count <= ceiling && !characters.next().done) count++;
  return count;
}

/** A character takes at least one code unit, so short text needs no counting. */
export function fitsIn(text: string, max: number): boolean {
  return text.length <= max || countCharacters(text, max) <= max;
}

/** Cuts between characters, so that no emoji is split. */
export function shorten(text: string, max: number): string {
  if (fitsIn(text, max)) return text;
  const kept: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (kept.length === max - 1) break;
    kept.push(character);
  }
  return `${kept.join("").trimEnd()}…`;
}

// Databases cannot hold a NUL or half a surrogate pair, so neither is announced.
const UNSTORABLE = /[\0\p{Surrogate}]/gu;

export function tidyText(text: string): string {
  return text.replace(/\r\n?/g, "\n").replace(UNSTORABLE, "\uFFFD").trim();
}

interface Length {
  min: number;
  max: number;
}

// Without this, one "character" of stacked marks could fill a whole request.
const UNITS_PER_CHARACTER = 16;

export function hasLength(text: string, { min, max }: Length): boolean {
  return (
    text.length <= max * UNITS_PER_CHARACTER &&
    fitsIn(text, max) &&
    countCharacters(text, min) >= min
  );
}

/** Text of several lines, such as a description. */
export function paragraph(length: Length, code: ErrorCode): z.ZodString {
  return z
    .string()
    .overwrite(tidyText)
    .refine((text) => hasLength(text, length), orElse(code));
}

/** Text of one line, such as a name. */
export function line(length: Length, code: ErrorCode): z.ZodString {
  return z
    .string()
    .overwrite((text) => tidyText(text).replace(/[\s\p{Cc}]+/gu, " "))
    .refine((text) => hasLength(text, length), orElse(code));
}

const DIGIT = /\p{Nd}/u;

/** Unicode lays every script's digits out in runs of ten, from zero. */
function digitValue(digit: string): number {
  const point = digit.codePointAt(0) ?? 0;
  let start = point;
  while (DIGIT.test(String.fromCodePoint(start - 1))) start--;
  return (point - start) % 10;
}

/** A code as people type it: in any case, spaced, dashed, in any script's digits. */
export function tidyCode(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[\s\p{Pd}\p{Cf}]/gu, "")
    .replace(/\p{Nd}/gu, (digit) => String(digitValue(digit)))
    .toLowerCase();
}

/** The form in which searches compare text: without case or accents. */
export function foldForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]|[\u064b-\u065f]/g, "")
    .normalize("NFC")
    .toLowerCase();
}
