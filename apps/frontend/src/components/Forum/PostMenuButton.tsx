import type { Thread } from "@bandstand/protocol";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { useProfile } from "../../contexts/profile";
import { useServerEvent } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { IconButton, toast } from "../../ui";
import { goTo } from "../Shell/goTo";
import { openPostMenu } from "./postMenu";

/** For the header of an open post. It also leads back to the forum if the post is deleted. */
export function PostMenuButton({
  server,
  thread,
}: {
  server: JoinedServer;
  thread: Thread;
}) {
  const { t } = useTranslation("boards");
  const profile = useProfile();
  useServerEvent("post.remove", ({ threadId, channelId }) => {
    if (threadId !== thread.id) return;
    toast.info(t("post.deleted"));
    goTo(paths.channel(server.id, channelId));
  });
  return (
    <IconButton
      icon={DotsThreeIcon}
      label={t("post.options")}
      onPress={(anchor) => openPostMenu(profile, server, thread, anchor)}
    />
  );
}
