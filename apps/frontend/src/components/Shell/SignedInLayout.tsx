import { Redirect, router, Stack, useUnstableGlobalHref } from "expo-router";
import { observer } from "mobx-react";
import { use, useEffect, useState } from "react";
import { Platform } from "react-native";
import { useDevice } from "../../contexts/device";
import { ProfileContext } from "../../contexts/profile";
import { paths } from "../../paths";
import type { Profile } from "../../stores/Profile";
import { useTheme } from "../../ui";
import { authLink } from "../Auth/errand";
import { useTappedNotification } from "../Notifications/useTappedNotification";
import { useHasFetchedScreens } from "../Root/signedInRoute";
import { isColdStart } from "./coldStart";
import { useWhereabouts } from "./useWhereabouts";

/** The profile whose screens are mounted. A change of profile mounts them anew, at the same address. */
let onStage: string | undefined;
const openedBefore = new WeakSet<Profile>();

interface Arrival {
  address: string;
  /** The address was another profile's, which signed out or was switched away from. */
  isInherited: boolean;
  /** The app was launched, and goes on from where it last was. */
  resumes: boolean;
}

function arrivalAt(address: string, profile: Profile | undefined): Arrival {
  const isLaunch = isColdStart() && !!profile && !openedBefore.has(profile);
  return {
    address,
    isInherited: onStage !== undefined && onStage !== profile?.id,
    resumes: isLaunch && address === paths.home,
  };
}

function Screens({ arrival }: { arrival: Arrival }) {
  const { colors, reducedMotion } = useTheme();
  const { notifications } = useDevice();
  const whereabouts = useWhereabouts();
  const [lastPath] = useState(whereabouts.last.path ?? paths.home);

  useEffect(() => {
    const isElsewhere = arrival.address !== lastPath;
    if (arrival.resumes && isElsewhere && !notifications.tapped)
      router.replace(lastPath);
  }, [arrival, lastPath, notifications]);
  useTappedNotification();

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: route.name.endsWith("/index")
          ? "slide_from_bottom"
          : "default",
        ...(reducedMotion && { animation: "none" }),
        ...Platform.select({
          // The shell stays laid out underneath, and so keeps its scroll positions.
          web: { presentation: "transparentModal" as const },
          default: { contentStyle: { backgroundColor: colors.page } },
        }),
      })}
    >
      <Stack.Screen name="(shell)" dangerouslySingular />
    </Stack>
  );
}

/** Lets in those who have signed up, and sends the rest to do so and come back. */
export const SignedInLayout = observer(function SignedInLayout() {
  const profile = use(ProfileContext);
  const address = useUnstableGlobalHref();
  const hasScreens = useHasFetchedScreens(!!profile);
  const [arrival] = useState(() => arrivalAt(address, profile));
  useEffect(() => {
    onStage = profile?.id;
    if (profile) openedBefore.add(profile);
    return () => {
      onStage = undefined;
    };
  }, [profile]);

  if (!profile?.hasFinishedSignUp) {
    const next = arrival.isInherited ? undefined : arrival.address;
    return (
      <Redirect href={authLink(profile ? "signUp" : "signIn", { next })} />
    );
  }
  if (!hasScreens || !profile.isRestored) return null;
  // At the other's address it would mark a channel that they share as read.
  if (arrival.isInherited)
    return <Redirect href={profile.whereabouts.last.path ?? paths.home} />;
  return <Screens arrival={arrival} />;
});
