import { DISCOVER_CATEGORIES, serverForm } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { ListGroup, Select, SwitchRow, TextField, UnsavedBar } from "../../ui";
import { PictureField } from "../Servers/PictureField";
import { SettingsPage } from "../Settings/SettingsPage";
import type { ServerPageProps } from "./page.types";
import { useLiveForm } from "./useLiveForm";

export const OverviewPage = observer(function OverviewPage({
  server,
}: ServerPageProps) {
  const { t } = useTranslation(["community", "shell", "boards"]);
  const { api } = useProfile();
  const { name, iconUrl, description, isPublic } = server.info;
  const category =
    DISCOVER_CATEGORIES.find((known) => known === server.info.category) ?? null;
  const form = useLiveForm({
    schema: serverForm,
    initial: { name, iconUrl, description, category, isPublic },
    onSubmit: (values) => api.updateServer({ serverId: server.id, ...values }),
  });
  return (
    <SettingsPage footer={<UnsavedBar form={form} />}>
      <PictureField
        label={t("shell:create.icon")}
        shape="square"
        id={server.id}
        name={form.values.name}
        {...form.field("iconUrl")}
      />
      <TextField
        label={t("shell:create.name")}
        autoComplete="off"
        {...form.field("name")}
      />
      <TextField
        multiline
        label={t("overview.description")}
        hint={t("overview.descriptionHint")}
        {...form.field("description")}
      />
      <ListGroup>
        <SwitchRow
          title={t("shell:create.public")}
          description={t("shell:create.publicHint")}
          {...form.field("isPublic")}
        />
      </ListGroup>
      <Select
        label={t("overview.category")}
        options={[
          { value: null, label: t("overview.noCategory") },
          ...DISCOVER_CATEGORIES.map((value) => ({
            value,
            label: t(`boards:categories.${value}`),
          })),
        ]}
        {...form.field("category")}
      />
    </SettingsPage>
  );
});
