import { INTEGRATIONS_APP_LINK } from "@bandstand/protocol";
import { router } from "expo-router";
import { openAuthSessionAsync } from "expo-web-browser";

export const RETURN_TO: "phone" | "pc" = "phone";

/** Shows a provider's consent page. Its answer arrives as the Integrations page's parameters. */
export async function grantAccess(url: string): Promise<void> {
  const result = await openAuthSessionAsync(url, INTEGRATIONS_APP_LINK);
  if (result.type !== "success") return;
  router.setParams(Object.fromEntries(new URL(result.url).searchParams));
}
