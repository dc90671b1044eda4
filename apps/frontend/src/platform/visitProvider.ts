import {
  PROVIDER_RETURN_APP_LINK,
  PROVIDER_RETURN_PATH,
} from "@bandstand/protocol";
import { router } from "expo-router";
import { openAuthSessionAsync } from "expo-web-browser";

/** Shows the sign-in provider in the system's browser, and carries its answer to the app's own route. */
export async function visitProvider(url: string): Promise<void> {
  const result = await openAuthSessionAsync(url, PROVIDER_RETURN_APP_LINK);
  if (result.type === "success")
    router.replace(PROVIDER_RETURN_PATH + new URL(result.url).search);
}
