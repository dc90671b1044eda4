import { CALL_LIMITS } from "@bandstand/protocol";
import type { App } from "../app";
import { endCall, unendedCalls } from "./history";
import type { Rooms } from "./Rooms";

export const SWEEP_EVERY_MS = 60_000;
const ABANDONED_AFTER_MS = 2 * SWEEP_EVERY_MS + CALL_LIMITS.reconnectMs;

/** Closes the records of calls that a crash cut short, and to which nobody came back. */
export async function sweepCalls(app: App, rooms: Rooms): Promise<void> {
  for (const { id, roomId, activeAt } of await unendedCalls(app)) {
    if ((await rooms.read(roomId))?.call.id === id) {
      await app.write(({ db, now }) =>
        db
          .updateTable("calls")
          .set({ activeAt: now })
          .where("id", "=", id)
          .execute(),
      );
    } else if (app.now - activeAt >= ABANDONED_AFTER_MS) {
      await app.write((tx) => endCall(tx, id, activeAt));
    }
  }
}
