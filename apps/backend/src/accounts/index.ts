import type { Feature } from "../app";
import { admissionSettings } from "./admission";
import {
  changeEmail,
  changePassword,
  requestPasswordReset,
  resetPassword,
} from "./credentials";
import { endSessions, refreshSession } from "./sessions";
import { logIn, register } from "./sign-in";
import { isUsernameFree, loadAccount, updateAccount } from "./users";

export const accounts: Feature = {
  settings: admissionSettings,
  register(app) {
    const { OIDC_ISSUER, OIDC_NAME, SIGN_UP, AI_URL } = app.settings;
    app.route("describeHost", () => ({
      provider: OIDC_ISSUER ? OIDC_NAME : null,
      inviteOnly: SIGN_UP === "invite",
      sendsMail: !!app.services.mailer,
      hasAi: !!AI_URL,
    }));

    app.route("register", (call) => register(app, call));
    app.route("login", (call) => logIn(app, call));
    app.route("refresh", ({ input }) =>
      app.write((tx) => refreshSession(tx, app.secrets, input.refreshToken)),
    );
    app.route("logout", ({ userId, deviceId }) =>
      app.write((tx) => endSessions(tx, userId, [deviceId])),
    );

    app.route("changePassword", (call) => changePassword(app, call));
    app.route("changeEmail", (call) => changeEmail(app, call));
    app.route("requestPasswordReset", (call) =>
      requestPasswordReset(app, call),
    );
    app.route("resetPassword", (call) => resetPassword(app, call));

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
