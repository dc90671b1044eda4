import type { Cancel } from "@bandstand/client";
import { compareShallow, reaction } from "mobx";
import type { CallSession } from "./CallSession";
import type { Sound } from "./device";

/** In a bigger room, what the others do is silent. */
const CHIMES_UP_TO_PEOPLE = 12;

interface Moment {
  people: number;
  screens: number;
  deafened: boolean;
  /** Muted, or not holding the key that push to talk needs. */
  silent: boolean;
}

/** One sound for each change, so undeafening is not also heard as unmuting. */
function cueFor(now: Moment, before: Moment): Sound | undefined {
  if (now.deafened !== before.deafened)
    return now.deafened ? "deafen" : "undeafen";
  if (now.silent !== before.silent) return now.silent ? "mute" : "unmute";
  if (now.people > CHIMES_UP_TO_PEOPLE) return undefined;
  if (now.people !== before.people)
    return now.people > before.people ? "join" : "leave";
  return now.screens > before.screens ? "share" : "unshare";
}

/** Lets a call be followed by ear: who comes and goes, and whether the user can be heard. */
export function playCues(
  session: CallSession,
  needsKey: () => boolean,
  play: (sound: Sound) => void,
): Cancel {
  return reaction(
    (): Moment => {
      const participants = session.call?.participants ?? [];
      const { muted, deafened, talking } = session.media.wishes;
      return {
        people: participants.length,
        screens: participants.filter(({ screen }) => screen).length,
        deafened,
        silent: muted || deafened || (needsKey() && !talking),
      };
    },
    (now, before) => {
      const cue = cueFor(now, before);
      if (cue && session.status !== "ringing") play(cue);
    },
    { equals: compareShallow },
  );
}
