import type { Sodium } from "@bandstand/client/encryption";
import sodium from "react-native-libsodium";

/** The library's types promise the whole web API. `Sodium` names only what phones have too. */
export function loadSodium(): Promise<Sodium> {
  return Promise.resolve(sodium);
}
