import { newId, type Cancel } from "@bandstand/client";
import {
  DESKTOP_BEAT_MS,
  DESKTOP_LOST_AFTER_MS,
  isErrorCode,
  isRefusal,
  Refusal,
  type DeckAction,
  type DeckState,
  type DesktopLink,
  type EventOf,
} from "@bandstand/protocol";
import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
  reaction,
  runInAction,
} from "mobx";
import { Lifetime } from "../../Lifetime";
import type { Profile } from "../../Profile";
import { repeat } from "../repeat";

/** Longer than a press stays valid, so that none is carried out after it was reported as failed. */
const OUTCOME_WITHIN_MS = 15_000;

/** The phone's end of the link, for as long as its deck or camera is open. */
export class Remote {
  /** Absent until the host has listed them. */
  desktops: DesktopLink[] | undefined = undefined;
  loadError: unknown = undefined;
  /** What the desktop last said. It is current only while `connected`. */
  deck: DeckState | undefined = undefined;
  private chosenId: string | undefined = undefined;
  private contact: "paired" | "connected" | "lost" = "paired";
  private clockOffsetMs = 0;
  private cancelWatchdog: Cancel | undefined;
  private stopFollowing: Cancel | undefined;

  constructor(private readonly profile: Profile) {
    makeObservable<this, "chosenId" | "contact" | "hear" | "lose" | "forget">(
      this,
      {
        desktops: observableRef,
        loadError: observableRef,
        deck: observableRef,
        chosenId: observable,
        contact: observable,
        desktop: computed,
        state: computed,
        choose: action,
        hear: action,
        lose: action,
        forget: action,
      },
    );
  }

  get desktop(): DesktopLink | undefined {
    const chosen = this.desktops?.find(({ id }) => id === this.chosenId);
    return chosen ?? this.desktops?.[0];
  }

  get state(): DesktopLink["state"] {
    return this.desktop ? this.contact : "unpaired";
  }

  /** Never ahead of the true time there, since the beat that told it took time to come. */
  readonly desktopTime = (): number =>
    this.profile.services.clock.now() + this.clockOffsetMs;

  open(): Cancel {
    const { events, link, services } = this.profile;
    const lifetime = new Lifetime(services);
    const cancels = [
      events.on("desktop.beat", (beat) => this.hear(beat)),
      events.on("desktop.lost", ({ linkId }) => {
        if (linkId === this.desktop?.id) this.lose();
      }),
      events.on("desktop.unpaired", ({ linkId }) => this.forget(linkId)),
      events.on("desktop.paired", () => void this.load()),
      events.on("ready", () => void this.load()),
      reaction(
        () => this.desktop?.id,
        () => Object.assign(this, { deck: undefined, contact: "paired" }),
      ),
      reaction(
        () => (link.state === "ready" ? this.desktop?.id : undefined),
        (linkId) => this.follow(linkId, lifetime),
        { fireImmediately: true },
      ),
      () => this.follow(undefined, lifetime),
    ];
    for (const cancel of cancels) lifetime.onEnd(cancel);
    void this.load();
    return () => lifetime.end();
  }

  readonly load = async (): Promise<void> => {
    try {
      const { desktops } = await this.profile.api.listDesktopLinks();
      runInAction(() =>
        Object.assign(this, { desktops, loadError: undefined }),
      );
    } catch (error) {
      runInAction(() => (this.loadError = error));
    }
  };

  choose(linkId: string): void {
    this.chosenId = linkId;
  }

  async pair(code: string): Promise<void> {
    const made = await this.profile.api.pairDesktop({ code });
    runInAction(() => {
      this.forget(made.id);
      this.desktops = [made, ...(this.desktops ?? [])];
      this.choose(made.id);
    });
  }

  async unpair(linkId: string): Promise<void> {
    await this.profile.api.unpairDesktop({ linkId });
    this.forget(linkId);
  }

  /** Resolves once the desktop has done it. It is never queued or tried again. */
  async press(wanted: DeckAction): Promise<void> {
    const { events, link, services } = this.profile;
    if (!this.desktop) throw new Refusal("not_paired");
    if (this.state !== "connected") throw new Refusal("desktop_lost");

    const press = {
      type: "deck.press",
      linkId: this.desktop.id,
      pressId: newId(services.randomBytes),
      madeAt: this.desktopTime(),
      action: wanted,
    } as const;
    const waiting = new Lifetime(services);
    const refusal = await new Promise<string | null>((resolve, reject) => {
      waiting.onEnd(
        events.on("deck.outcome", (outcome) => {
          if (outcome.pressId === press.pressId) resolve(outcome.refusal);
        }),
      );
      waiting.onEnd(
        services.clock.after(OUTCOME_WITHIN_MS, () => resolve("desktop_lost")),
      );
      link.request(press).catch(reject);
    }).finally(() => waiting.end());
    if (refusal) {
      throw new Refusal(isErrorCode(refusal) ? refusal : "studio_failed");
    }
  }

  private follow(linkId: string | undefined, lifetime: Lifetime): void {
    const { link, services } = this.profile;
    this.stopFollowing?.();
    this.stopFollowing = undefined;
    this.lose();
    if (!linkId) return;

    const renew = () =>
      link
        .request({ type: "desktop.follow", linkId })
        .catch((error: unknown) => {
          if (!isRefusal(error, "not_paired")) throw error;
          this.forget(linkId);
        });
    const stop = repeat(services.clock, DESKTOP_BEAT_MS, renew, lifetime);
    this.stopFollowing = () => {
      stop();
      link.send({ type: "desktop.unfollow", linkId });
    };
  }

  private hear({ linkId, deck, sentAt }: EventOf<"desktop.beat">): void {
    if (linkId !== this.desktop?.id) return;
    const { clock } = this.profile.services;
    this.deck = deck;
    this.contact = "connected";
    this.clockOffsetMs = sentAt - clock.now();
    this.cancelWatchdog?.();
    this.cancelWatchdog = clock.after(DESKTOP_LOST_AFTER_MS, () => this.lose());
  }

  private lose(): void {
    this.cancelWatchdog?.();
    if (this.contact === "connected") this.contact = "lost";
  }

  private forget(linkId: string): void {
    this.desktops = this.desktops?.filter(({ id }) => id !== linkId);
  }
}
