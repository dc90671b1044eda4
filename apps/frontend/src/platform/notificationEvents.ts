import type { Cancel } from "@bandstand/client";
import notifee, { type Event } from "@notifee/react-native";

type Listener = (event: Event) => void;

const listeners = new Set<Listener>();
const tell: Listener = (event) => listeners.forEach((hear) => hear(event));

// Notifee keeps a single background handler, so every listener goes through this one.
notifee.onBackgroundEvent((event) => Promise.resolve(event).then(tell));
notifee.onForegroundEvent(tell);

/** Hears what the user does with the app's notifications, on screen or off. */
export function onNotificationEvent(listener: Listener): Cancel {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
