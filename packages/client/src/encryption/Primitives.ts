import { Refusal } from "@bandstand/protocol";
import type { Sodium } from "./sodium";

export const KEY_BYTES = 32;
export const NONCE_BYTES = 24;

// A wrapping key pair is used for one message key, so no nonce can repeat under it.
const WRAP_NONCE = new Uint8Array(NONCE_BYTES);

export interface KeyPair {
  publicKey: string;
  privateKey: Uint8Array;
}

function sortFields(_: string, value: unknown): unknown {
  if (typeof value !== "object" || !value || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)),
  );
}

/** The text that is hashed or signed. Its purpose keeps it from being taken for anything else. */
function canonical(purpose: string, value: unknown): string {
  return JSON.stringify([`bandstand/1/${purpose}`, value], sortFields);
}

export function concat(first: Uint8Array, second: Uint8Array): Uint8Array {
  const both = new Uint8Array(first.length + second.length);
  both.set(first);
  both.set(second, first.length);
  return both;
}

/** libsodium throws a plain error at anything forged or malformed. */
export function orUnverifiable<T>(work: () => T): T {
  try {
    return work();
  } catch {
    throw new Refusal("unverifiable");
  }
}

/** libsodium's constructions, with public values as base64 and secrets as bytes. */
export class Primitives {
  constructor(readonly sodium: Sodium) {}

  readonly random = (length = KEY_BYTES): Uint8Array =>
    this.sodium.randombytes_buf(length);

  encode(bytes: Uint8Array): string {
    return this.sodium.to_base64(bytes);
  }

  decode(text: string): Uint8Array {
    return orUnverifiable(() => this.sodium.from_base64(text));
  }

  /** BLAKE2b. With a key it is a MAC, and derives other keys. */
  digest(
    purpose: string,
    value: unknown,
    key: Uint8Array | null = null,
  ): Uint8Array {
    const text = canonical(purpose, value);
    return this.sodium.crypto_generichash(KEY_BYTES, text, key);
  }

  hash(purpose: string, value: unknown, key?: Uint8Array): string {
    return this.encode(this.digest(purpose, value, key));
  }

  signingPair(seed: Uint8Array): KeyPair {
    const { publicKey, privateKey } = this.sodium.crypto_sign_seed_keypair(
      this.digest("signing-seed", null, seed),
    );
    return { publicKey: this.encode(publicKey), privateKey };
  }

  boxPair(seed: Uint8Array): KeyPair {
    const { publicKey, privateKey } = this.sodium.crypto_box_seed_keypair(
      this.digest("box-seed", null, seed),
    );
    return { publicKey: this.encode(publicKey), privateKey };
  }

  sign(purpose: string, value: unknown, { privateKey }: KeyPair): string {
    const text = canonical(purpose, value);
    return this.encode(this.sodium.crypto_sign_detached(text, privateKey));
  }

  verifies(
    purpose: string,
    value: unknown,
    signature: string,
    publicKey: string,
  ): boolean {
    try {
      return this.sodium.crypto_sign_verify_detached(
        this.decode(signature),
        canonical(purpose, value),
        this.decode(publicKey),
      );
    } catch {
      return false;
    }
  }

  sealTo(publicKey: string, secret: Uint8Array): string {
    return this.encode(
      this.sodium.crypto_box_seal(secret, this.decode(publicKey)),
    );
  }

  unseal(sealed: string, { publicKey, privateKey }: KeyPair): Uint8Array {
    return orUnverifiable(() =>
      this.sodium.crypto_box_seal_open(
        this.decode(sealed),
        this.decode(publicKey),
        privateKey,
      ),
    );
  }

  /** Half the work of `sealTo`, as all of a message's readers share one `oneTime` pair. */
  wrap(key: Uint8Array, readerKey: string, oneTime: KeyPair): string {
    return orUnverifiable(() =>
      this.encode(
        this.sodium.crypto_box_easy(
          key,
          WRAP_NONCE,
          this.decode(readerKey),
          oneTime.privateKey,
        ),
      ),
    );
  }

  unwrap(wrapped: string, oneTimeKey: string, reader: KeyPair): Uint8Array {
    return orUnverifiable(() =>
      this.sodium.crypto_box_open_easy(
        this.decode(wrapped),
        WRAP_NONCE,
        this.decode(oneTimeKey),
        reader.privateKey,
      ),
    );
  }

  /** XChaCha20-Poly1305, after its random nonce. */
  encrypt(
    purpose: string,
    plain: Uint8Array | string,
    key: Uint8Array,
  ): string {
    const nonce = this.random(NONCE_BYTES);
    const ciphertext = this.sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
      plain,
      purpose,
      null,
      nonce,
      key,
    );
    return this.encode(concat(nonce, ciphertext));
  }

  decrypt(purpose: string, encrypted: string, key: Uint8Array): Uint8Array {
    const bytes = this.decode(encrypted);
    return orUnverifiable(() =>
      this.sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
        null,
        bytes.subarray(NONCE_BYTES),
        purpose,
        bytes.subarray(0, NONCE_BYTES),
        key,
      ),
    );
  }

  decryptText(purpose: string, encrypted: string, key: Uint8Array): string {
    const bytes = this.decrypt(purpose, encrypted, key);
    return orUnverifiable(() => this.sodium.to_string(bytes));
  }
}
