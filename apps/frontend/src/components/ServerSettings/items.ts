import { router } from "expo-router";
import { paths } from "../../paths";

type Page = "roles" | "channels";

/** Opens one role or channel, on top of whatever is showing. */
export function openItem(
  page: Page,
  item: { serverId: string; id: string },
): void {
  router.push(paths.serverSettings(item.serverId, `${page}/${item.id}`));
}

export function closeItem(page: Page, serverId: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(paths.serverSettings(serverId, page));
}
