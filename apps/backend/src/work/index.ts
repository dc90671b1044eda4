import { BOARD_CHANGE_RATE, type Rate } from "@bandstand/protocol";
import type { Feature } from "../app";
import { linkedAccountsOf } from "../linked/accounts";
import { connectTool, listProjects } from "./connect";
import { getItem, listItems } from "./feed";
import {
  addIntegrations,
  listIntegrations,
  removeIntegration,
  removeIntegrationsOf,
  syncIntegration,
  updateIntegration,
} from "./integrations";
import { workCardPart } from "./items";
import { linkCard } from "./links";
import { jiraOAuth } from "./providers/jira";
import { workSettings } from "./settings";
import { syncAccount, syncSoon } from "./sync";
import { ownWorkAccount, Tool } from "./Tool";
import { describeWebhook, serveWebhooks } from "./webhooks";

/** For what makes the backend call a tool. */
const CALL_RATE: Rate = { count: 30, periodMs: 60_000, burst: 30 };

export const work: Feature = {
  settings: workSettings,
  async register(app) {
    const jira = jiraOAuth(app.settings);
    if (jira) app.hooks.add("oauthProvider", jira);
    app.hooks.add("messagePart", workCardPart);
    app.hooks.add("unlinking", (tx, { id }) => removeIntegrationsOf(tx, id));
    app.hooks.add("purging", async (tx, userId) => {
      for (const { id } of await linkedAccountsOf(tx, userId))
        await removeIntegrationsOf(tx, id);
    });
    app.jobs.handle("work.sync", ({ accountId }) =>
      syncAccount(app, accountId),
    );
    await serveWebhooks(app);

    const limitCalls = (userId: string) =>
      app.limit(`work:${userId}`, CALL_RATE);
    app.route("connectWorkTool", async ({ userId, input }) => {
      await limitCalls(userId);
      const account = await connectTool(app, userId, input);
      await app.write((tx) => syncSoon(tx, { accountId: account.id }));
      return account;
    });
    app.route("listWorkProjects", async ({ userId, input }) => {
      await limitCalls(userId);
      return listProjects(
        Tool.of(app, await ownWorkAccount(app, userId, input.accountId)),
      );
    });
    app.route("getWorkWebhook", (call) => describeWebhook(app, call));

    app.route("listIntegrations", async ({ userId }) => ({
      integrations: await listIntegrations(app, userId),
    }));
    app.route("addIntegrations", async ({ userId, input }) => {
      await limitCalls(userId);
      return { integrations: await addIntegrations(app, userId, input) };
    });
    app.route("updateIntegration", async ({ userId, input }) => {
      await limitCalls(userId);
      await app.write((tx) => updateIntegration(tx, userId, input));
    });
    app.route("syncIntegration", async ({ userId, input }) => {
      await limitCalls(userId);
      await app.write((tx) => syncIntegration(tx, userId, input.integrationId));
    });
    app.route("removeIntegration", ({ userId, input }) =>
      app.write((tx) => removeIntegration(tx, userId, input.integrationId)),
    );

    app.route("listWorkItems", ({ userId, input }) =>
      listItems(app, userId, input),
    );
    app.route("getWorkItem", ({ userId, input }) =>
      getItem(app, userId, input.itemId),
    );
    app.route("linkCard", async ({ userId, input }) => {
      await app.limit(`boards:${userId}`, BOARD_CHANGE_RATE);
      return app.write((tx) => linkCard(tx, userId, input));
    });
  },
};
