import { setImmediate as nextTurn } from "node:timers/promises";
import type { Push } from "@bandstand/protocol";
import { chunksOf } from "../collections";
import type { Scope } from "../db/Tx";
import type { Words } from "../words";

/** A few milliseconds of work. */
export const PEOPLE_PER_PAGE = 200;

/** Something that happened, before it is put into anyone's language. */
export interface Occasion extends Pick<Push, "kind" | "place" | "eventId"> {
  /** Where its kind has more than one. */
  wording?: keyof Words["push"];
  /** Fills `{{name}}`. Neither they nor anyone who has blocked them is told. */
  actorId?: string;
  /** Fills `{{when}}`. */
  startsAt?: number;
  /** For the other blanks in its words. */
  values?: Record<string, string>;
  /** Replaces its body for those who want previews. */
  preview?: string;
}

declare module "../hooks" {
  interface HookTypes {
    notify: (userIds: string[], occasion: Occasion) => Promise<void>;
  }
}

/** Notifies those of these people who want it. From a transaction, call it `afterCommit`. */
export async function notify(
  { hooks }: Scope,
  userIds: string[],
  occasion: Occasion,
): Promise<void> {
  for (const page of chunksOf(userIds, PEOPLE_PER_PAGE)) {
    for (const hook of hooks.get("notify")) await hook(page, occasion);
    if (page.length < userIds.length) await nextTurn();
  }
}
