import { defineConfig } from "@playwright/test";
import { common, PC } from "../support/config";
import { isolateNetwork, requireOwnNetwork } from "../support/network";
import { fakeDevices } from "../support/webrtc";

// Some of these programs listen on every interface, so they never run outside a namespace.
isolateNetwork();
requireOwnNetwork();

export default defineConfig({
  ...common,
  workers: 1,
  timeout: 240_000,
  projects: [{ name: "interop", use: { ...PC, ...fakeDevices() } }],
});
