import { router } from "expo-router";
import { t } from "../../i18n";
import { paths } from "../../paths";
import type { Profile } from "../../stores/Profile";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { confirm, toast } from "../../ui";
import { chooseMember } from "./chooseMember";

async function transfer(
  { api, people }: Profile,
  server: JoinedServer,
  userId: string,
  stays: boolean,
): Promise<void> {
  const heir = people.peek(userId, server.id);
  if (!heir) return;
  const { name, user } = heir;
  const agreed = await confirm({
    title: t("community:transfer.question", { name }),
    // Anyone can take a nickname, but nobody else has this username.
    message: t("community:transfer.warning", { username: user.username }),
    confirmLabel: t("community:transfer.confirm"),
    danger: true,
  });
  if (!agreed) return;
  await api.transferServer({ serverId: server.id, userId });
  if (!stays) router.dismissTo(paths.server(server.id));
  toast.success(t("community:transfer.done", { name }));
}

/** Afterwards it leaves the settings for the server, unless it `stays`. */
export function openTransfer(
  profile: Profile,
  server: JoinedServer,
  { stays = false } = {},
): void {
  chooseMember(
    t("community:transfer.title"),
    server.id,
    (userId) => transfer(profile, server, userId, stays),
    server.me.userId,
  );
}
