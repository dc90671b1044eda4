import { isRefusal, Refusal } from "@bandstand/protocol";
import { z } from "zod";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { SubmitButton, TextField, toast, useForm, type Sheet } from "../../ui";

const recoveryForm = z.object({ key: z.string().trim().min(1).max(200) });

export function RecoverPage({ sheet }: { sheet: Sheet }) {
  const { t } = useTranslation("keys");
  const { keys } = useProfile();
  const form = useForm({
    schema: recoveryForm,
    initial: { key: "" },
    onSubmit: async ({ key }) => {
      await keys.recover(key).catch((error: unknown) => {
        throw isRefusal(error, "recovery_key_malformed", "recovery_key_wrong")
          ? new Refusal(error.code, { field: "key" })
          : error;
      });
      toast.success(t("locked.done"));
      sheet.close();
    },
  });
  return (
    <>
      <TextField
        secret
        autoFocus
        label={t("recovery.label")}
        hint={t("locked.byKeyHint")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field("key")}
      />
      <SubmitButton form={form} label={t("recovery.unlock")} />
    </>
  );
}
