import { router } from "expo-router";
import { paths } from "../../paths";
import type { Profile } from "../../stores/Profile";
import { Whereabouts } from "../../stores/Whereabouts";

/** Makes another profile the active one, at `path` or else where it last was. */
export async function switchTo(profile: Profile, path?: string): Promise<void> {
  const whereabouts = new Whereabouts(profile);
  await whereabouts.restore();
  router.replace({
    pathname: paths.switch,
    params: {
      to: profile.id,
      next: path ?? whereabouts.last.path ?? paths.home,
    },
  });
}
