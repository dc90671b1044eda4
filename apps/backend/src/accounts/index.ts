import type { Feature } from "../app";
import { endSessions, refreshSession } from "./sessions";
import { logIn, register } from "./sign-in";
import { isUsernameFree, loadAccount, updateAccount } from "./users";

export const accounts: Feature = {
  register(app) {
    app.route("register", (call) => register(app, call));
    app.route("login", (call) => logIn(app, call));
    app.route("refresh", ({ input }) =>
      app.write((tx) => refreshSession(tx, app.secrets, input.refreshToken)),
    );
    app.route("logout", ({ userId, deviceId }) =>
      app.write((tx) => endSessions(tx, userId, [deviceId])),
    );

    app.route("checkUsername", async ({ input }) => ({
      available: await isUsernameFree(app, input.username),
    }));
    app.route("getAccount", ({ userId }) => loadAccount(app, userId));
    app.route("updateAccount", ({ userId, input }) =>
      app.write((tx) => updateAccount(tx, userId, input)),
    );

    app.hooks.add("ready", async ({ userId }) => ({
      user: await loadAccount(app, userId),
    }));
  },
};
