import { PUSH_SWITCHES, type PushSwitch, type Rate } from "@bandstand/protocol";
import { z } from "zod";
import type { App, Feature } from "../app";
import { refuse } from "../failures";
import { allowedAddresses } from "../outbound/guard";
import { deliver } from "./deliver";
import { MessagePushes } from "./MessagePushes";
import { notify } from "./notify";
import { Relay } from "./Relay";

const SUBSCRIPTIONS: Rate = { count: 30, periodMs: 60_000, burst: 30 };

declare module "../settings" {
  interface Settings {
    /** Whom the relays may contact. Setting it turns Web Push on. */
    WEB_PUSH_CONTACT?: string;
  }
}

function serveSettings(app: App, relay: Relay | undefined): void {
  app.route("getPushSettings", async ({ userId }) => {
    const mutes = await app.db
      .selectFrom("pushMutes")
      .select("name")
      .where("userId", "=", userId)
      .execute();
    const switches = Object.fromEntries(
      PUSH_SWITCHES.map((name) => [
        name,
        !mutes.some((mute) => mute.name === name),
      ]),
    ) as Record<PushSwitch, boolean>;
    return { switches, relayKey: relay?.publicKey ?? null };
  });

  app.route("setPushSwitch", ({ userId, input: { name, on } }) =>
    app.write(async ({ db }) => {
      const mute = { userId, name };
      await db
        .deleteFrom("pushMutes")
        .where((eb) => eb.and(mute))
        .execute();
      if (!on) await db.insertInto("pushMutes").values(mute).execute();
    }),
  );

  app.route("subscribeToPush", async ({ deviceId: sessionId, input }) => {
    if (!relay) refuse("provider_not_set_up");
    await app.limit(`push-subscriptions:${sessionId}`, SUBSCRIPTIONS);
    const { endpoint, keys, accountId } = input;
    await allowedAddresses(app, new URL(endpoint).hostname, "endpoint");
    const address = { endpoint, accountId, ...keys };
    await app.write(({ db }) =>
      db
        .insertInto("pushSubscriptions")
        .values({ sessionId, ...address })
        .onConflict((conflict) =>
          conflict.column("sessionId").doUpdateSet(address),
        )
        .execute(),
    );
  });
}

export const push: Feature = {
  settings: z.object({
    WEB_PUSH_CONTACT: z.url({ protocol: /^(?:mailto|https)$/ }).optional(),
  }),
  register(app) {
    const { WEB_PUSH_CONTACT: contact } = app.settings;
    const relay = contact ? new Relay(app, contact) : undefined;
    const messagePushes = new MessagePushes(app);
    serveSettings(app, relay);

    app.hooks.add("notify", (userIds, occasion) =>
      deliver(app, relay, userIds, occasion),
    );
    app.hooks.add("messagesAdded", (tx, messages) => {
      const addressed = messages.filter(
        ({ serverId, mentions }) => !serverId || mentions.length > 0,
      );
      if (addressed.length > 0)
        tx.afterCommit(() => messagePushes.add(addressed));
    });
    app.hooks.add("friendshipChanged", (tx, userId, actorId, state) => {
      if (state === "pending_in")
        tx.afterCommit(() =>
          notify(app, [userId], { kind: "friendRequest", actorId }),
        );
      return Promise.resolve();
    });
    app.hooks.add("shutdown", () => {
      messagePushes.stop();
      relay?.stop();
    });
  },
};
