import {
  calendarSchema,
  isUpcoming,
  type Calendar,
  type CalendarEntry,
  type PlannedEvent,
  type RouteInput,
  type Rsvp,
} from "@bandstand/protocol";
import { computed, makeObservable, observable, runInAction } from "mobx";
import { Mirror } from "../dms/Mirror";
import type { Profile } from "../Profile";

const byId = <T>() => observable.map<string, T>([], { deep: false });

/** The user's entries, their answers, and the events that they answered or are invited to. */
export class CalendarStore {
  readonly list: Mirror<Calendar>;
  readonly events = byId<PlannedEvent>();
  /** By event. */
  readonly rsvps = byId<Rsvp>();
  private readonly entries = byId<CalendarEntry>();

  constructor(private readonly profile: Profile) {
    makeObservable(this, { contents: computed });
    this.list = new Mirror(profile, {
      name: "calendar",
      schema: calendarSchema,
      fetch: () => profile.api.getCalendar(),
      apply: ({ entries, events, rsvps }) => {
        this.entries.replace(entries.map((entry) => [entry.id, entry]));
        this.events.replace(events.map((event) => [event.id, event]));
        this.rsvps.replace(rsvps.map((rsvp) => [rsvp.eventId, rsvp]));
      },
      read: () => this.contents,
    });

    const { events } = profile;
    events.on("entry.update", ({ entry }) => this.putEntry(entry));
    events.on("entry.remove", ({ entryId }) => this.dropEntry(entryId));
    events.on("rsvp.update", ({ rsvp }) =>
      this.change(() => this.rsvps.set(rsvp.eventId, rsvp)),
    );
    events.on("event.update", ({ event }) => this.putEvent(event));
    events.on("event.remove", ({ eventId }) =>
      this.dropEvents(({ id }) => id === eventId),
    );
    events.on("server.remove", ({ serverId }) =>
      this.dropEvents((event) => event.serverId === serverId),
    );
  }

  get contents(): Calendar {
    return {
      entries: [...this.entries.values()],
      events: [...this.events.values()],
      rsvps: [...this.rsvps.values()],
    };
  }

  /** Upcoming events that belong to no server, whatever the user answered. */
  get withFriends(): PlannedEvent[] {
    const now = this.profile.services.clock.now();
    return this.contents.events.filter(
      (event) => !event.serverId && isUpcoming(event, now),
    );
  }

  get unanswered(): PlannedEvent[] {
    return this.withFriends.filter(({ id }) => !this.rsvps.has(id));
  }

  async saveEntry(input: RouteInput<"saveCalendarEntry">): Promise<void> {
    this.putEntry(await this.profile.api.saveCalendarEntry(input));
  }

  async deleteEntry(entryId: string): Promise<void> {
    await this.profile.api.deleteCalendarEntry({ entryId });
    this.dropEntry(entryId);
  }

  private putEntry(entry: CalendarEntry): void {
    this.change(() => this.entries.set(entry.id, entry));
  }

  private dropEntry(entryId: string): void {
    this.change(() => this.entries.delete(entryId));
  }

  private putEvent(event: PlannedEvent): void {
    const isMine = !event.serverId || this.rsvps.has(event.id);
    this.change(() => isMine && this.events.set(event.id, event));
  }

  private dropEvents(matches: (event: PlannedEvent) => boolean): void {
    this.change(() => {
      for (const { id } of this.contents.events.filter(matches)) {
        this.events.delete(id);
        this.rsvps.delete(id);
      }
    });
  }

  private change(apply: () => unknown): void {
    this.list.noteChange();
    runInAction(apply);
  }
}
