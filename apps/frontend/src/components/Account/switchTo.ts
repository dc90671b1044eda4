import { router } from "expo-router";
import { paths } from "../../paths";
import type { Profile } from "../../stores/Profile";

/** Makes another profile the active one, at `path` or else where it last was. */
export function switchTo(profile: Profile, path?: string): void {
  router.replace({
    pathname: paths.switch,
    params: {
      to: profile.id,
      next: path ?? profile.whereabouts.last.path ?? paths.home,
    },
  });
}
