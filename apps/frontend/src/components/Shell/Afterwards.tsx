import { useEffect, useState, type ReactNode } from "react";

/** A timeline takes up to four to place its rows. */
const FRAMES = 5;

/** Mounts what can wait, once the messages beside it have been painted. */
export function Afterwards({ children }: { children: ReactNode }) {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    let frame = 0;
    const wait = (frames: number): void => {
      if (frames === 0) setDue(true);
      else frame = requestAnimationFrame(() => wait(frames - 1));
    };
    wait(FRAMES);
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue && children;
}
