import { createHmac, timingSafeEqual } from "node:crypto";
import { hashToken } from "../../Secrets";
import type { Provider } from "./provider";

/** Compares hashes, so that neither content nor length shows in the time taken. */
export function isSameSecret(given: unknown, expected: string): boolean {
  return (
    typeof given === "string" &&
    timingSafeEqual(
      Buffer.from(hashToken(given)),
      Buffer.from(hashToken(expected)),
    )
  );
}

/** Checks a header that holds `sha256=` and the HMAC of the body's bytes. */
export function signedIn(header: string): Provider["isSigned"] {
  return ({ headers, body }, secret) => {
    const hmac = createHmac("sha256", secret).update(body).digest("hex");
    return isSameSecret(headers[header], `sha256=${hmac}`);
  };
}
