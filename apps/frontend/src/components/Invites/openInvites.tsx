import { t } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { openSheet } from "../../ui";
import { InvitesPage } from "./InvitesPage";

export function openInvites({ id, info }: JoinedServer): void {
  openSheet({
    title: t("shell:invites.title"),
    subtitle: info.name,
    content: (sheet) => <InvitesPage serverId={id} sheet={sheet} />,
  });
}
