import type { Feature } from "../app";
import { iceServersFor } from "./ice";
import { callSettings } from "./settings";

export const calls: Feature = {
  settings: callSettings,
  register(app) {
    app.route("getIceServers", ({ userId }) => ({
      iceServers: iceServersFor(app, userId),
    }));
  },
};
