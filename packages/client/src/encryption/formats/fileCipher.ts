import type { ChunkPlace, FileCipher } from "@bandstand/protocol";
import { NONCE_BYTES, type Primitives } from "../Primitives";

/** A key seals one upload, so a chunk's place is a nonce that cannot repeat. */
function nonceOf({ part, index, last }: ChunkPlace): Uint8Array {
  const nonce = new Uint8Array(NONCE_BYTES);
  new DataView(nonce.buffer).setUint32(0, index);
  nonce[4] = Number(last);
  nonce[5] = Number(part === "preview");
  return nonce;
}

export function fileCipher(crypto: Primitives): FileCipher {
  const { sodium } = crypto;
  return {
    newKey: () => crypto.encode(crypto.random()),
    seal: (key, place, plain) =>
      sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
        plain,
        "file",
        null,
        nonceOf(place),
        crypto.decode(key),
      ),
    open: (key, place, sealed) =>
      sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
        null,
        sealed,
        "file",
        nonceOf(place),
        crypto.decode(key),
      ),
  };
}
