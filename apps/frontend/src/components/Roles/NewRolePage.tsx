import { roleForm } from "@bandstand/protocol";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { openSheet, type Sheet } from "../../ui";
import { NameForm } from "../Forms/NameForm";
import { openItem } from "../ServerSettings/items";

const schema = roleForm.pick({ name: true });

function NewRolePage({
  server,
  sheet,
}: {
  server: JoinedServer;
  sheet: Sheet;
}) {
  const { api, servers } = useProfile();
  return (
    <NameForm
      sheet={sheet}
      schema={schema}
      label={t("community:roles.name")}
      hint={t("community:roles.createHint")}
      submitLabel={t("create")}
      onSubmit={async (name) => {
        const role = await api.createRole({ serverId: server.id, name });
        await servers.load(server);
        openItem("roles", role);
      }}
    />
  );
}

export function openNewRole(server: JoinedServer) {
  openSheet({
    title: t("community:roles.create"),
    content: (sheet) => <NewRolePage server={server} sheet={sheet} />,
  });
}
