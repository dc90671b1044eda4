import { foldForSearch, type Server } from "@bandstand/protocol";
import { z } from "zod";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import {
  Notice,
  openSheet,
  SubmitButton,
  TextField,
  useForm,
  type Sheet,
} from "../../ui";

function DeleteServerPage({ server, sheet }: { server: Server; sheet: Sheet }) {
  const { api } = useProfile();
  const isItsName = (typed: string) =>
    foldForSearch(typed.trim()) === foldForSearch(server.name);
  const form = useForm({
    schema: z.object({
      name: z.string().refine(isItsName, t("community:deleteServer.mismatch")),
    }),
    initial: { name: "" },
    onSubmit: () => api.deleteServer({ serverId: server.id }).then(sheet.close),
  });
  return (
    <>
      <Notice intent="danger" text={t("community:deleteServer.warning")} />
      <TextField
        autoFocus
        autoComplete="off"
        label={t("community:deleteServer.prompt", { name: server.name })}
        {...form.field("name")}
      />
      <SubmitButton
        form={form}
        intent="danger"
        label={t("community:deleteServer.title")}
      />
    </>
  );
}

export function openDeleteServer(server: Server) {
  openSheet({
    title: t("community:deleteServer.title"),
    content: (sheet) => <DeleteServerPage server={server} sheet={sheet} />,
  });
}
