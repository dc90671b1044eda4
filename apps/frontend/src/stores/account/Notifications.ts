import { isRefusal, type Push, type TaggedPush } from "@bandstand/protocol";
import {
  action,
  makeObservable,
  observable,
  observableRef,
  reaction,
  runInAction,
} from "mobx";
import { z } from "zod";
import type { Lifetime } from "../Lifetime";
import type { Profile } from "../Profile";
import type { Services } from "../services";
import { Shelf } from "../storage/Shelf";
import type { PushPermission } from "./PushGateway";

const KEY = "notifications";

const choicesSchema = z.object({
  /** The user has answered the offer to turn notifications on. */
  wasOffered: z.boolean(),
  staysConnected: z.boolean(),
  /** A sound stands in for a message's notification while those are off. */
  chimes: z.boolean().default(true),
});
type Choices = z.infer<typeof choicesSchema>;

/** Whether what a push tells of still waits for the user. */
function isPending(
  { unreads, calls, friends }: Profile,
  { kind, place }: Push,
): boolean {
  if (kind === "friendRequest") return friends.who("pending_in").length > 0;
  if (kind === "call") return calls.incoming?.roomId === place?.conversationId;
  return !place || !!unreads.in(place.conversationId);
}

/** Turns every signed-in profile's pushes into system notifications, and hears their taps. */
export class Notifications {
  permission: PushPermission = "unasked";
  choices: Choices = { wasOffered: false, staysConnected: false, chimes: true };
  /** A tapped notification whose place has yet to be opened. */
  tapped: TaggedPush | undefined = undefined;
  /** The host offers Web Push, and this browser could not take it up. */
  hasRelayFailed = false;
  private hasMissedOne = false;
  /** Counts the times that the device's address was voided. */
  private addresses = 0;
  private readonly shelf: Shelf<Choices>;

  constructor(private readonly services: Services) {
    this.shelf = new Shelf(services.preferences, "", choicesSchema);
    makeObservable<this, "hasMissedOne" | "addresses">(this, {
      permission: observable,
      choices: observableRef,
      tapped: observableRef,
      hasRelayFailed: observable,
      hasMissedOne: observable,
      addresses: observable,
      setTapped: action,
    });
  }

  /** The moment to ask is when there is first something to be notified of. */
  get isWorthOffering(): boolean {
    return (
      this.hasMissedOne &&
      this.permission === "unasked" &&
      !this.choices.wasOffered
    );
  }

  async start(lifetime: Lifetime): Promise<void> {
    const { push, watchForeground } = this.services;
    lifetime.onEnd(push.onNotification((tapped) => this.setTapped(tapped)));
    const [choices, launch] = await Promise.all([
      this.shelf.get(KEY),
      push.takeLaunch(),
    ]);
    if (choices) runInAction(() => (this.choices = choices));
    if (launch) this.setTapped(launch);
    // The permission may have been changed in the system's settings.
    lifetime.onEnd(
      watchForeground((inForeground) => {
        if (inForeground) lifetime.inBackground(this.refresh());
      }),
    );
    await this.checkPermission();
  }

  setTapped(tapped: TaggedPush | undefined): void {
    this.tapped = tapped;
  }

  async askPermission(): Promise<void> {
    await this.services.push.askPermission();
    await this.choose({ wasOffered: true });
  }

  async choose(changes: Partial<Choices>): Promise<void> {
    runInAction(() => (this.choices = { ...this.choices, ...changes }));
    await this.shelf.put(KEY, this.choices);
    await this.refresh();
  }

  /** Until the profile is closed. `isOnScreen` says whether it is the one in use. */
  follow(profile: Profile, isOnScreen: () => boolean): void {
    const { id: accountId, events, lifetime, link } = profile;
    const heard = observable.map<string, TaggedPush>([], { deep: false });
    events.on("push", ({ push }) => {
      // A call's push may come just before its ring, which the app itself shows when it can.
      const isNews =
        push.kind === "call"
          ? !(link.inForeground && isOnScreen())
          : isPending(profile, push);
      if (!isNews) return;
      if (this.permission === "granted")
        heard.set(push.topic, { ...push, accountId });
      else this.miss(push);
    });

    const gateway = this.services.push;
    lifetime.onEnd(
      reaction(
        () => [...heard.values()].filter((push) => isPending(profile, push)),
        (due, shown) => {
          for (const push of due) {
            if (!shown.includes(push))
              lifetime.inBackground(gateway.show(push));
          }
          for (const push of shown) {
            if (due.some(({ topic }) => topic === push.topic)) continue;
            heard.delete(push.topic);
            lifetime.inBackground(gateway.withdraw(push));
          }
        },
      ),
    );
    lifetime.onEnd(
      reaction(
        () =>
          link.state === "ready" &&
          profile.hasFinishedSignUp &&
          this.permission === "granted" &&
          this.addresses,
        (due) => {
          if (due !== false) lifetime.inBackground(this.register(profile));
        },
      ),
    );
  }

  /** For a profile that has been signed out. */
  async forget(accountId: string): Promise<void> {
    await this.services.push.unregister(accountId);
    runInAction(() => this.addresses++);
  }

  private miss({ kind }: Push): void {
    const isMessage = kind === "mention" || kind === "dm";
    this.hasMissedOne = true;
    if (isMessage && this.choices.chimes)
      this.services.calls.playSound("message");
  }

  private async register({ id: accountId, api }: Profile): Promise<void> {
    const { relayKey } = await api.getPushSettings();
    try {
      const address = await this.services.push.register({
        accountId,
        relayKey,
      });
      if (address) await api.subscribeToPush({ ...address, accountId });
      runInAction(() => (this.hasRelayFailed = false));
    } catch (error) {
      if (!relayKey || isRefusal(error, "offline")) throw error;
      // Some browsers have no relay at all. Settings says so, rather than a toast at each start.
      runInAction(() => (this.hasRelayFailed = true));
    }
  }

  private async checkPermission(): Promise<void> {
    const permission = await this.services.push.checkPermission();
    runInAction(() => (this.permission = permission));
  }

  /** Android lets a foreground service start only while the app is on screen. */
  private async refresh(): Promise<void> {
    await this.checkPermission();
    await this.services.push.stayConnected?.(
      this.choices.staysConnected && this.permission === "granted",
    );
  }
}
