import { when } from "mobx";
import type { CallSession } from "../../stores/calls/CallSession";
import { openSheet, type SheetOptions } from "../../ui";

/** Opens a sheet that closes when the call ends. */
export function openDuring(session: CallSession, options: SheetOptions): void {
  when(() => !!session.parting, openSheet(options).close);
}
