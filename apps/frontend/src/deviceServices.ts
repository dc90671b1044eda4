import { systemClock } from "@bandstand/client";
import { getRandomValues } from "expo-crypto";
import { fetch } from "expo/fetch";
import { asyncStorage } from "./platform/asyncStorage";
import { callServices } from "./platform/callServices";
import { deviceName } from "./platform/deviceName";
import { fileServices } from "./platform/fileServices";
import { watchForeground } from "./platform/foreground";
import { host } from "./platform/host";
import { withLock } from "./platform/locks";
import { watchNetwork } from "./platform/network";
import { pushGateway } from "./platform/pushGateway";
import { rtc } from "./platform/rtc";
import { secrets } from "./platform/secrets";
import { loadSodium } from "./platform/sodium";
import { storage } from "./platform/storage";
import type { Services } from "./stores/services";
import { toast } from "./ui";

/** The real abilities of the phone or PC that the app is running on. */
export const deviceServices: Services = {
  clock: systemClock,
  fetch: (url, init) => fetch(url, init),
  openSocket: (url) => new WebSocket(url),
  preferences: asyncStorage,
  storage,
  secrets,
  files: fileServices,
  rtc,
  calls: callServices,
  push: pushGateway,
  watchNetwork,
  watchForeground,
  withLock,
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  loadSodium,
  loadMarkdown: () => import("./signedIn"),
  reportError: (error) => toast.failure(error),
  deviceName,
  host,
};
