import {
  DESKTOP_BEAT_MS,
  Refusal,
  type DeckAction,
  type DeckState,
  type DesktopLink,
  type EventOf,
} from "@bandstand/protocol";
import { makeObservable, observableRef, reaction } from "mobx";
import type { Lifetime } from "../../Lifetime";
import type { Profile } from "../../Profile";
import { repeat } from "../repeat";

/** A press older than this was held up somewhere, and its moment has passed. */
const PRESS_LIFE_MS = 3000;

/** What a deck drives: our studio, or OBS. */
export interface DeckTarget {
  /** Observable. */
  readonly deck: DeckState;
  perform: (action: DeckAction) => Promise<void>;
}

/** The desktop's end of the link: it tells paired phones the target's state, and carries out their presses. */
export class Desk {
  /** Absent until the host has answered a beat. */
  phones: DesktopLink[] | undefined = undefined;

  constructor(
    private readonly profile: Profile,
    lifetime: Lifetime,
    private readonly target: () => DeckTarget,
  ) {
    makeObservable(this, { phones: observableRef });
    const { events, link, services } = profile;
    const beatNow = () => lifetime.inBackground(this.beat());
    const cancels = [
      events.on("ready", beatNow),
      events.on("desktop.followed", beatNow),
      events.on("desktop.paired", beatNow),
      events.on("desktop.unpaired", beatNow),
      events.on("desktop.phones", ({ phones }) => (this.phones = phones)),
      events.on("deck.press", (press) =>
        lifetime.inBackground(this.answer(press)),
      ),
      reaction(() => JSON.stringify(target().deck), beatNow),
      repeat(services.clock, DESKTOP_BEAT_MS, () => this.beat(), lifetime),
      () => link.send({ type: "desktop.close" }),
    ];
    for (const cancel of cancels) lifetime.onEnd(cancel);
  }

  private beat(): Promise<void> {
    const { link, services } = this.profile;
    const { deck } = this.target();
    const sentAt = services.clock.now();
    return link.request({ type: "desktop.beat", sentAt, deck });
  }

  private async answer(press: EventOf<"deck.press">): Promise<void> {
    const { link, services } = this.profile;
    const { linkId, pressId, madeAt, action } = press;
    const reply = (refusal: string | null) =>
      link.send({ type: "deck.outcome", linkId, pressId, refusal });
    try {
      if (services.clock.now() - madeAt > PRESS_LIFE_MS) {
        throw new Refusal("press_too_late");
      }
      await this.target().perform(action);
      reply(null);
    } catch (error) {
      reply(error instanceof Refusal ? error.code : "studio_failed");
      if (!(error instanceof Refusal)) throw error;
    }
  }
}
