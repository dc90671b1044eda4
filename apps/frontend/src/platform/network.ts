import { addEventListener, configure } from "@react-native-community/netinfo";
import type { Watch } from "../stores/services";

// By default the library probes a third party's address. A host on the LAN needs no internet.
configure({ reachabilityShouldRun: () => false });

export const watchNetwork: Watch = (listener) =>
  addEventListener(({ isConnected }) => listener(isConnected !== false));
