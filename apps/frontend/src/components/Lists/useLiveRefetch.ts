import type { RouteName } from "@bandstand/protocol";
import { useRef } from "react";
import { useRefetch } from "../../hooks/useApi";

const REST_MS = 1000;

/**
 * Gives a function for events to call when they change what some routes
 * answer. The first fetches at once; a burst costs one more fetch a second.
 */
export function useLiveRefetch(...names: RouteName[]): () => void {
  const refetch = useRefetch();
  const asked = useRef(0);

  const keepFetching = async () => {
    for (let served = 0; served < asked.current;) {
      served = asked.current;
      await refetch(...names);
      await new Promise((rested) => setTimeout(rested, REST_MS));
    }
    asked.current = 0;
  };
  return () => {
    asked.current += 1;
    if (asked.current === 1) void keepFetching();
  };
}
