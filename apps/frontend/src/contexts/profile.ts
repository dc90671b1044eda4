import { createContext, use } from "react";
import type { Profile } from "../stores/Profile";

export const ProfileContext = createContext<Profile | undefined>(undefined);

/** The active profile. Only for screens behind sign-in. */
export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error("useProfile needs a signed-in profile");
  return profile;
}
