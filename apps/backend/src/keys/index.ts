import type { Rate } from "@bandstand/protocol";
import { endSessions } from "../accounts/sessions";
import type { Feature } from "../app";
import { claimDevice, followKeyList, listDevices } from "./devices";
import { LinkRequests } from "./LinkRequests";
import { appendKeyList, lookUpKeys } from "./lists";

/** Everyone who writes to a user stores each of their key lists. */
const KEY_CHANGE_RATE: Rate = { count: 30, periodMs: 86_400_000, burst: 30 };
const LINK_RATE: Rate = { count: 10, periodMs: 60_000, burst: 10 };

export const keys: Feature = {
  register(app) {
    const linksOf = (userId: string) => new LinkRequests(app, userId);

    app.route("lookUpKeys", async ({ userId, input }) => ({
      lists: await lookUpKeys(app, userId, input),
    }));
    app.route("publishKeys", async (call) => {
      const { userId } = call;
      const { list } = call.input;
      await app.limit(`key-lists:${call.deviceId}`, KEY_CHANGE_RATE);
      await app.write(async (tx) => {
        await appendKeyList(tx, userId, list);
        await followKeyList(tx, call, list);
      });
      await linksOf(userId).end(({ device }) =>
        list.devices.some(({ id }) => id === device.id),
      );
    });

    app.route("listDevices", async (call) => ({
      devices: await listDevices(app, call),
    }));
    app.route("claimDevice", (call) =>
      app.write((tx) => claimDevice(tx, call, call.input)),
    );
    app.route("endSession", ({ userId, input }) =>
      app.write((tx) => endSessions(tx, userId, [input.sessionId])),
    );

    app.route("listLinks", async ({ userId }) => ({
      links: await linksOf(userId).list(),
    }));
    app.route("requestLink", async ({ userId, deviceId, input }) => {
      await app.limit(`link-requests:${userId}`, LINK_RATE);
      await linksOf(userId).open(deviceId, input);
    });
    app.route("advanceLink", ({ userId, input }) =>
      linksOf(userId).advance(input),
    );
    app.route("endLink", ({ userId, input }) =>
      linksOf(userId).end(({ commitment }) => commitment === input.commitment),
    );
  },
};
