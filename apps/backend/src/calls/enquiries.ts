import { accessServer, viewableChannels } from "../access";
import type { App } from "../app";
import { byId, unique } from "../collections";
import {
  listPastCalls,
  markCallsSeen,
  roomsWithMissedCalls,
  unendedCalls,
} from "./history";
import { iceServersFor } from "./ice";
import { loadVenue, pathFor } from "./rights";
import { describeCall } from "./room";
import type { Rooms } from "./Rooms";

/** What someone who is not in a call may ask about calls. */
export function handleEnquiries(app: App, rooms: Rooms): void {
  const callsIn = async (roomIds: string[]) =>
    (await rooms.readAll(roomIds)).map(describeCall);

  app.route("getIceServers", ({ userId }) => ({
    iceServers: iceServersFor(app, userId),
  }));
  app.route("listDirectCalls", async ({ userId }) => {
    const unended = await unendedCalls(app, userId);
    return {
      calls: await callsIn(unique(unended.map(({ roomId }) => roomId))),
      missedIn: await roomsWithMissedCalls(app, userId),
    };
  });
  app.route("listServerCalls", async ({ userId, input: { serverId } }) => {
    const access = await accessServer(app, userId, serverId);
    const viewable = byId(viewableChannels(access));
    const open = await rooms.openIds(serverId);
    return {
      calls: await callsIn(open.filter((id) => viewable.has(id))),
      path: pathFor(app.settings, await loadVenue(app, serverId)),
    };
  });
  app.route("listPastCalls", async ({ userId, input }) => ({
    calls: await listPastCalls(app, userId, input.roomId),
  }));
  app.route("markCallsSeen", ({ userId, input }) =>
    app.write((tx) => markCallsSeen(tx, userId, input.roomId)),
  );
}
