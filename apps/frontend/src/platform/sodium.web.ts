import type { Sodium } from "@bandstand/client/encryption";

/** On PC it is WebAssembly, which stays out of the first screen's script. */
export async function loadSodium(): Promise<Sodium> {
  const { default: sodium } = await import("react-native-libsodium");
  await sodium.ready;
  return sodium;
}
