import type { HostInfo } from "@bandstand/protocol";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useDevice } from "../../contexts/device";

const ASK_AGAIN_MS = 5000;

/** What a host's operator has set up. Until it answers, screens offer only what every host has. */
export function useHostInfo(host: string | undefined): HostInfo | undefined {
  const device = useDevice();
  return useQuery({
    queryKey: ["describeHost", host],
    queryFn: host ? () => device.apiFor(host).describeHost() : skipToken,
    refetchInterval: ({ state }) => !!state.error && ASK_AGAIN_MS,
  }).data;
}
