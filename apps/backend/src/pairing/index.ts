import type { Feature } from "../app";
import { serveCameraPage } from "./camera-page";
import { issueCode, redeemCode } from "./codes";
import { Exchange } from "./Exchange";
import { pair, setTransport, unpair, unpairAll } from "./pairings";

export const pairing: Feature = {
  register(app) {
    const exchange = new Exchange(app);

    app.route("createPairingCode", (caller) => issueCode(app, caller));
    app.route("pairDesktop", async (call) => {
      const desktopId = await redeemCode(app, call, call.input.code);
      const made = await app.write((tx) => pair(tx, desktopId, call.deviceId));
      return exchange.describe(made, call.deviceId);
    });
    app.route("listDesktopLinks", ({ deviceId }) => exchange.list(deviceId));
    app.route("updateDesktopLink", ({ deviceId, input }) =>
      app.write((tx) => setTransport(tx, deviceId, input)),
    );
    app.route("unpairDesktop", ({ deviceId, input }) =>
      app.write((tx) => unpair(tx, deviceId, input.linkId)),
    );
    app.hooks.add("sessionsEnding", (tx, _userId, ids) => unpairAll(tx, ids));

    app.command("desktop.beat", ({ peer, input }) =>
      exchange.beat(peer, input),
    );
    app.command("desktop.close", ({ peer }) => exchange.closeStudio(peer));
    app.command("desktop.follow", ({ peer, input }) =>
      exchange.follow(peer, input.linkId),
    );
    app.command("desktop.unfollow", ({ peer, input }) =>
      exchange.unfollow(peer, input.linkId),
    );
    app.command("deck.press", ({ peer, input }) =>
      exchange.pass(peer, input, "phoneId"),
    );
    app.command("deck.outcome", ({ peer, input }) =>
      exchange.pass(peer, input, "desktopId"),
    );
    app.command("camera.signal", ({ peer, input }) =>
      exchange.pass(peer, input),
    );
    app.hooks.add("socketClosed", async (peer) => {
      await exchange.closeStudio(peer);
      await exchange.unfollow(peer);
    });

    serveCameraPage(app, exchange);
  },
};
