import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  randomBytes,
  timingSafeEqual,
} from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, rename, writeFile } from "node:fs/promises";

const SECRET_BYTES = 32;
const CIPHER = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function randomToken(): string {
  return randomBytes(SECRET_BYTES).toString("base64url");
}

/** What the database keeps of a random token. It is too long to guess, so needs no slow hash. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

/** Reads the installation's secret, making it on the first start. */
export async function loadSecret(path: string): Promise<Uint8Array> {
  if (!existsSync(path)) {
    const draft = `${path}.new`;
    await writeFile(draft, randomToken(), { mode: 0o600, flush: true });
    await rename(draft, path);
  }
  const secret = Buffer.from(await readFile(path, "utf8"), "base64url");
  if (secret.length < SECRET_BYTES) {
    throw new Error(`${path} is damaged. Restore it from a backup.`);
  }
  return secret;
}

/** Signs and encrypts with the installation's secret. Each purpose has its own key. */
export class Secrets {
  constructor(private readonly secret: Uint8Array) {}

  sign(purpose: string, text: string): string {
    return createHmac("sha256", this.keyFor(`sign ${purpose}`))
      .update(text)
      .digest("base64url");
  }

  verify(purpose: string, text: string, signature: string): boolean {
    const expected = Buffer.from(this.sign(purpose, text));
    const given = Buffer.from(signature);
    return given.length === expected.length && timingSafeEqual(given, expected);
  }

  encrypt(purpose: string, text: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const key = this.keyFor(`encrypt ${purpose}`);
    const cipher = createCipheriv(CIPHER, key, nonce);
    return Buffer.concat([
      nonce,
      cipher.update(text),
      cipher.final(),
      cipher.getAuthTag(),
    ]).toString("base64url");
  }

  /** Throws if the text was altered, or was encrypted for another purpose. */
  decrypt(purpose: string, encrypted: string): string {
    const bytes = Buffer.from(encrypted, "base64url");
    const decipher = createDecipheriv(
      CIPHER,
      this.keyFor(`encrypt ${purpose}`),
      bytes.subarray(0, NONCE_BYTES),
      { authTagLength: TAG_BYTES },
    ).setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  }

  private keyFor(use: string): Buffer {
    return createHmac("sha256", this.secret).update(use).digest();
  }
}
