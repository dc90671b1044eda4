import * as SecureStore from "expo-secure-store";
import type { SecretStore } from "../stores/services";

// Readable while the phone is locked, for calls, and never restored onto another device.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secrets: SecretStore = {
  get: async (key) =>
    (await SecureStore.getItemAsync(key, OPTIONS)) ?? undefined,
  set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  async remove(keys) {
    await Promise.all(
      keys.map((key) => SecureStore.deleteItemAsync(key, OPTIONS)),
    );
  },
};
