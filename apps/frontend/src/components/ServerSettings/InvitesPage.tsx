import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useTranslation } from "../../i18n";
import { IconButton } from "../../ui";
import { InviteList } from "../Invites/InviteList";
import { openInvites } from "../Invites/openInvites";
import { SettingsPage } from "../Settings/SettingsPage";
import type { ServerPageProps } from "./page.types";

export function InvitesPage({ server }: ServerPageProps) {
  const { t } = useTranslation("shell");
  return (
    <SettingsPage
      actions={
        <IconButton
          icon={PlusIcon}
          label={t("invites.title")}
          onPress={() => openInvites(server)}
        />
      }
    >
      <InviteList serverId={server.id} />
    </SettingsPage>
  );
}
