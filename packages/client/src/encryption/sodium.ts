type Bytes = Uint8Array;

interface RawKeyPair {
  publicKey: Bytes;
  privateKey: Bytes;
}

/**
 * The libsodium calls that we make. react-native-libsodium's own types promise
 * the whole web API, most of which is missing on phones; all of these exist there.
 */
export interface Sodium {
  randombytes_buf: (length: number) => Bytes;
  to_base64: (bytes: Bytes) => string;
  from_base64: (text: string) => Bytes;
  to_string: (bytes: Bytes) => string;
  crypto_generichash: (
    length: number,
    message: string,
    key: Bytes | null,
  ) => Bytes;
  crypto_sign_seed_keypair: (seed: Bytes) => RawKeyPair;
  crypto_sign_detached: (message: string, privateKey: Bytes) => Bytes;
  crypto_sign_verify_detached: (
    signature: Bytes,
    message: string,
    publicKey: Bytes,
  ) => boolean;
  crypto_box_seed_keypair: (seed: Bytes) => RawKeyPair;
  crypto_box_easy: (
    message: Bytes,
    nonce: Bytes,
    publicKey: Bytes,
    privateKey: Bytes,
  ) => Bytes;
  crypto_box_open_easy: (
    ciphertext: Bytes,
    nonce: Bytes,
    publicKey: Bytes,
    privateKey: Bytes,
  ) => Bytes;
  crypto_box_seal: (message: Bytes, publicKey: Bytes) => Bytes;
  crypto_box_seal_open: (
    ciphertext: Bytes,
    publicKey: Bytes,
    privateKey: Bytes,
  ) => Bytes;
  crypto_aead_xchacha20poly1305_ietf_encrypt: (
    message: Bytes | string,
    additionalData: string,
    secretNonce: null,
    nonce: Bytes,
    key: Bytes,
  ) => Bytes;
  crypto_aead_xchacha20poly1305_ietf_decrypt: (
    secretNonce: null,
    ciphertext: Bytes,
    additionalData: string,
    nonce: Bytes,
    key: Bytes,
  ) => Bytes;
}
