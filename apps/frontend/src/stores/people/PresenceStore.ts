import { LIMITS, statusSchema, type Status } from "@bandstand/protocol";
import {
  computed,
  createAtom,
  makeObservable,
  observable,
  reaction,
  runInAction,
  type IAtom,
} from "mobx";
import type { Profile } from "../Profile";
import type { Shelf } from "../storage/Shelf";

const KEY = "chosen";
const SETTLE_MS = 100;

/** Who is online. The host is asked only about people whose status is on screen. */
export class PresenceStore {
  chosen: Status = "online";
  private readonly statuses = observable.map<string, Status>();
  private readonly onScreen = new Map<string, IAtom>();
  private readonly shelf: Shelf<Status>;
  private isAnnouncing = false;

  constructor(private readonly profile: Profile) {
    this.shelf = profile.shelf("presence", statusSchema);
    makeObservable(this, { chosen: observable, own: computed });

    profile.events.on("ready", () => this.announceSoon());
    profile.events.on("presence", ({ userId, status }) =>
      this.statuses.set(userId, status),
    );
    profile.lifetime.onEnd(
      reaction(
        () => this.own,
        (status) => profile.link.send({ type: "presence", status }),
      ),
    );
  }

  get own(): Status {
    const isAway = this.chosen === "online" && !this.profile.link.inForeground;
    return isAway ? "idle" : this.chosen;
  }

  /** Read inside an observer, it also keeps the status live. Undefined until known. */
  of(userId: string): Status | undefined {
    if (userId === this.profile.userId) return this.own;

    const atom: IAtom =
      this.onScreen.get(userId) ??
      createAtom(
        "presence",
        () => {
          this.onScreen.set(userId, atom);
          this.announceSoon();
        },
        () => {
          this.onScreen.delete(userId);
          this.announceSoon();
        },
      );
    atom.reportObserved();
    return this.statuses.get(userId);
  }

  async restore(): Promise<void> {
    const stored = await this.shelf.get(KEY);
    if (stored) runInAction(() => (this.chosen = stored));
  }

  choose(status: Status): Promise<void> {
    runInAction(() => (this.chosen = status));
    return this.shelf.put(KEY, status);
  }

  /** Waits a moment, since scrolling a list changes the set many times over. */
  private announceSoon(): void {
    if (this.isAnnouncing) return;
    this.isAnnouncing = true;
    this.profile.services.clock.after(SETTLE_MS, () => {
      this.isAnnouncing = false;
      const userIds = [...this.onScreen.keys()].slice(-LIMITS.peoplePerLookup);
      this.profile.link.send({ type: "presence.watch", userIds });
    });
  }
}
