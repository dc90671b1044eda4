import type { Href } from "expo-router";
import { paths } from "../../paths";

const IN_APP_PATH = /^\/[\w-][\w/-]*(?:\?[\w%&=.:+/-]*)?$/;

/** Why someone is signing in. It travels in the address, from one step to the next. */
export type Errand = Partial<
  Record<
    // Where to go afterwards.
    | "next"
    // The host that an invite named.
    | "host"
    // The id of the profile that stays signed in while another is added.
    | "beside",
    string
  >
>;

export function authLink(
  screen: "signIn" | "signUp",
  { next, host, beside }: Errand,
): Href {
  return {
    pathname: paths[screen],
    params: {
      ...(next && next !== paths.home && { next }),
      ...(host && { host }),
      ...(beside && { beside }),
    },
  };
}

/** Anyone can write a link, so only the app's own addresses are followed. */
export function destinationOf({ next = "" }: Errand): string {
  return IN_APP_PATH.test(next) ? next : paths.home;
}
