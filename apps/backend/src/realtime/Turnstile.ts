import { setImmediate as nextTurn } from "node:timers/promises";

/** Few enough to keep a turn short, and enough for their writes to share a commit. */
const SIGN_INS_PER_TURN = 8;

/** Lets sockets sign in a few at a time, so that a storm of them holds up nobody who is already in. */
export class Turnstile {
  private last = Promise.resolve();
  private placesLeft = 0;

  pass(): Promise<void> {
    if (this.placesLeft === 0) {
      this.last = this.last.then(() => nextTurn());
      this.placesLeft = SIGN_INS_PER_TURN;
    }
    this.placesLeft--;
    return this.last;
  }
}
