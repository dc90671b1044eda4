import type { DeviceKeys } from "@bandstand/protocol";
import type { Primitives } from "../Primitives";
import { digitGroups } from "./digits";
import { insist } from "./insist";

const QR_TEXT = /^bandstand-link:([\w-]{43}):([\w-]{43})$/;

/** What both devices must agree on: whose keys are joining which identity. */
export interface LinkTerms {
  device: DeviceKeys;
  identityKey: string;
}

/**
 * The new device commits to `reveal` before it sees the challenge, so a backend
 * in the middle gets one guess at the short code instead of a search.
 */
export function commitTo(
  crypto: Primitives,
  terms: LinkTerms,
  reveal: string,
): string {
  return crypto.hash("link-commitment", [terms, reveal]);
}

export function linkCode(
  crypto: Primitives,
  terms: LinkTerms,
  reveal: string,
  challenge: string,
): string {
  const digest = crypto.digest("link-code", [terms, reveal, challenge]);
  return digitGroups(digest, 2, 4).join(" ");
}

export function hashTerms(crypto: Primitives, terms: LinkTerms): string {
  return crypto.hash("link-terms", terms);
}

/** The secret reaches only whoever sees the screen, never the backend. */
export function linkQrText(termsHash: string, secret: string): string {
  return `bandstand-link:${termsHash}:${secret}`;
}

export function readLinkQr(text: string): {
  termsHash: string;
  secret: string;
} {
  const [, termsHash, secret] = QR_TEXT.exec(text) ?? [];
  insist(termsHash && secret, "link_mismatch");
  return { termsHash, secret };
}

export function proveScan(
  crypto: Primitives,
  terms: LinkTerms,
  secret: string,
): string {
  return crypto.hash("link-proof", terms, crypto.decode(secret));
}
