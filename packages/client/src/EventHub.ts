import type { EventOf, EventType, ServerEvent } from "@bandstand/protocol";
import type { Cancel } from "./clock";

type Listener = (event: ServerEvent) => void;

/** Hands each of the backend's events to those who asked for its type, in the order they asked. */
export class EventHub {
  private readonly listeners = new Map<EventType, Set<Listener>>();

  on<T extends EventType>(
    type: T,
    listener: (event: EventOf<T>) => void,
  ): Cancel {
    const listeners = this.listeners.get(type) ?? new Set();
    this.listeners.set(type, listeners.add(listener as Listener));
    return () => listeners.delete(listener as Listener);
  }

  emit(events: readonly ServerEvent[]): void {
    for (const event of events) {
      this.listeners.get(event.type)?.forEach((listener) => listener(event));
    }
  }
}
