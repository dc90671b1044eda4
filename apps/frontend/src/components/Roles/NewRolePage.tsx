import { roleForm } from "@bandstand/protocol";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  openSheet,
  SubmitButton,
  TextField,
  useForm,
  type Sheet,
} from "../../ui";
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
  const form = useForm({
    schema,
    initial: { name: "" },
    onSubmit: async ({ name }) => {
      const role = await api.createRole({ serverId: server.id, name });
      await servers.load(server);
      sheet.close();
      openItem("roles", role);
    },
  });
  return (
    <>
      <TextField
        autoFocus
        label={t("community:roles.name")}
        hint={t("community:roles.createHint")}
        onSubmitEditing={form.submit}
        {...form.field("name")}
      />
      <SubmitButton form={form} label={t("create")} />
    </>
  );
}

export function openNewRole(server: JoinedServer) {
  openSheet({
    title: t("community:roles.create"),
    content: (sheet) => <NewRolePage server={server} sheet={sheet} />,
  });
}
