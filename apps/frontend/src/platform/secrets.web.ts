import { createStore, delMany, get, set } from "idb-keyval";
import type { SecretStore } from "../stores/services";
import { withLock } from "./locks";

const WRAPPING_KEY = "#wrapping-key";
const IV_BYTES = 12;

interface Wrapped {
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

const database = createStore("bandstand-secrets", "values");

/** Scripts can use this key but never read it. The lock keeps two tabs from making one each. */
function wrappingKey(): Promise<CryptoKey> {
  return withLock(WRAPPING_KEY, async () => {
    const stored = await get<CryptoKey>(WRAPPING_KEY, database);
    if (stored) return stored;
    const made = await crypto.subtle.generateKey(
      { name: "AES-GCM", length: 256 },
      false,
      ["encrypt", "decrypt"],
    );
    await set(WRAPPING_KEY, made, database);
    return made;
  });
}

export const secrets: SecretStore = {
  async get(key) {
    const wrapped = await get<Wrapped>(key, database);
    if (!wrapped) return undefined;
    const bytes = await crypto.subtle.decrypt(
      { name: "AES-GCM", iv: wrapped.iv },
      await wrappingKey(),
      wrapped.data,
    );
    return new TextDecoder().decode(bytes);
  },
  async set(key, value) {
    const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
    const data = await crypto.subtle.encrypt(
      { name: "AES-GCM", iv },
      await wrappingKey(),
      new TextEncoder().encode(value),
    );
    await set(key, { iv, data } satisfies Wrapped, database);
  },
  remove: (keys) => delMany(keys, database),
};
