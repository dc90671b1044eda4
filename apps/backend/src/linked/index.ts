import type { Feature } from "../app";
import { describeAccount, linkedAccountsOf, unlinkAccount } from "./accounts";
import {
  beginAuthorization,
  CALLBACK_PATH,
  finishAuthorization,
  wayBackToApp,
} from "./authorize";

export const linked: Feature = {
  register(app) {
    app.route("listLinkedAccounts", async ({ userId }) => ({
      accounts: (await linkedAccountsOf(app, userId)).map(describeAccount),
      oauthProviders: app.hooks.get("oauthProvider").map(({ name }) => name),
    }));
    app.route("beginAuthorization", (call) => beginAuthorization(app, call));
    app.http.get(CALLBACK_PATH, ({ query }, reply) =>
      reply.header("cache-control", "no-store").redirect(wayBackToApp(query)),
    );
    app.route("finishAuthorization", (call) => finishAuthorization(app, call));
    app.route("removeLinkedAccount", ({ userId, input }) =>
      app.write((tx) => unlinkAccount(tx, userId, input.accountId)),
    );
  },
};
