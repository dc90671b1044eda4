import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { ProfileContext } from "../../contexts/profile";
import { fetchAgain } from "../../hooks/fetchAgain";
import type { Profile } from "../../stores/Profile";
import { UnderOverlays } from "../../ui";
import { FetchedOverlays } from "./FetchedOverlays";

// The profile's socket knows when the host is back, so queries neither guess nor retry.
const QUERY_DEFAULTS = {
  queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
  mutations: { networkMode: "always" },
} as const;

interface Props {
  profile: Profile | undefined;
  children: ReactNode;
}

/** One profile's world. Keyed by the profile, so that nothing on screen outlives a switch. */
export function ProfileScope({ profile, children }: Props) {
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: QUERY_DEFAULTS }),
  );
  useEffect(
    () => profile?.events.on("ready", () => void fetchAgain(queries)),
    [profile, queries],
  );

  return (
    <ProfileContext value={profile}>
      <QueryClientProvider client={queries}>
        <UnderOverlays>{children}</UnderOverlays>
        <FetchedOverlays />
      </QueryClientProvider>
    </ProfileContext>
  );
}
