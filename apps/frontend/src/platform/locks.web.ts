import type { WithLock } from "../stores/services";

export const withLock: WithLock = (name, work) =>
  navigator.locks.request(name, work);
