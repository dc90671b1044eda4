import { useEffect, useState } from "react";

const TYPING_PAUSE_MS = 250;

/** The value once it has stopped changing, so that typing asks the host once. */
export function useDebounced<T>(value: T, delayMs = TYPING_PAUSE_MS): T {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
