import { newServerForm } from "@bandstand/protocol";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import { paths } from "../../paths";
import {
  ListGroup,
  openSheet,
  SubmitButton,
  SwitchRow,
  TextField,
  useForm,
  type Sheet,
} from "../../ui";
import { goTo } from "../Shell/goTo";
import { PictureField } from "./PictureField";

function CreateServerPage({ sheet }: { sheet: Sheet }) {
  const { api, servers, userId } = useProfile();
  const [isUploading, setIsUploading] = useState(false);
  const form = useForm({
    schema: newServerForm,
    initial: { name: "", isPublic: false, iconUrl: null },
    onSubmit: async (values) => {
      const server = servers.add(await api.createServer(values));
      sheet.close();
      goTo(paths.server(server.id));
    },
  });
  return (
    <>
      <PictureField
        label={t("shell:create.icon")}
        shape="square"
        id={userId}
        name={form.values.name}
        onBusy={setIsUploading}
        {...form.field("iconUrl")}
      />
      <TextField
        autoFocus
        label={t("shell:create.name")}
        hint={t("shell:create.nameHint")}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={isUploading ? undefined : form.submit}
        {...form.field("name")}
      />
      <ListGroup>
        <SwitchRow
          title={t("shell:create.public")}
          description={t("shell:create.publicHint")}
          {...form.field("isPublic")}
        />
      </ListGroup>
      <SubmitButton form={form} label={t("create")} disabled={isUploading} />
    </>
  );
}

export function openCreateServer(): void {
  openSheet({
    title: t("shell:create.title"),
    content: (sheet) => <CreateServerPage sheet={sheet} />,
  });
}
