import { Mutex } from "async-mutex";
import type { WithLock } from "../stores/services";

const mutexes = new Map<string, Mutex>();

/** A phone runs one copy of the app, so a lock need only hold within it. */
export const withLock: WithLock = (name, work) => {
  const mutex = mutexes.get(name) ?? new Mutex();
  mutexes.set(name, mutex);
  return mutex.runExclusive(work);
};
