import { ingestForm, type LinkedAccount } from "@bandstand/protocol";
import { useProfile } from "../../contexts/profile";
import { t, useTranslation } from "../../i18n";
import {
  openSheet,
  SubmitButton,
  Text,
  TextField,
  useForm,
  type Sheet,
} from "../../ui";
import { Discreet } from "../Live/Discreet";

const VERBATIM = {
  autoCapitalize: "none",
  autoCorrect: false,
  autoComplete: "off",
} as const;

function IngestForm({
  sheet,
  replaced,
}: {
  sheet: Sheet;
  replaced?: LinkedAccount;
}) {
  const { t } = useTranslation(["live", "common"]);
  const { api } = useProfile();
  const form = useForm({
    schema: ingestForm,
    initial: { name: replaced?.name ?? "", address: "", key: "", watchUrl: "" },
    async onSubmit(values) {
      await api.saveIngest({ ...values, accountId: replaced?.id });
      sheet.close();
    },
  });
  return (
    <>
      <Text variant="small" tone="muted">
        {t(replaced ? "ingest.replaceHint" : "ingest.hint")}
      </Text>
      <TextField label={t("ingest.name")} {...form.field("name")} />
      <Discreet>
        <TextField
          label={t("ingest.address")}
          inputMode="url"
          {...VERBATIM}
          {...form.field("address")}
        />
        <TextField
          secret
          label={t("ingest.key")}
          hint={t("ingest.keyHint")}
          {...VERBATIM}
          {...form.field("key")}
        />
      </Discreet>
      <TextField
        label={t("ingest.watchUrl")}
        hint={t("ingest.watchUrlHint")}
        inputMode="url"
        {...VERBATIM}
        {...form.field("watchUrl")}
      />
      <SubmitButton form={form} label={t("common:save")} />
    </>
  );
}

export function openIngestForm(replaced?: LinkedAccount): void {
  openSheet({
    title: replaced?.name ?? t("live:ingest.add"),
    content: (sheet) => <IngestForm sheet={sheet} replaced={replaced} />,
  });
}
