import { useEffect, useState } from "react";
import { useLatest } from "./useLatest";

/** For a value that changes without telling anyone, such as a clock or a sound level. */
export function usePolled<T>(read: () => T, everyMs: number): T {
  const [value, setValue] = useState(read);
  const latest = useLatest(read);
  useEffect(() => {
    const timer = setInterval(() => setValue(latest.current()), everyMs);
    return () => clearInterval(timer);
  }, [latest, everyMs]);
  return value;
}
