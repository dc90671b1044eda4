import type { z } from "zod";
import { t } from "../../i18n";
import { SubmitButton, TextField, useForm, type Sheet } from "../../ui";

interface Props {
  sheet: Sheet;
  schema: z.ZodType<{ name: string }, { name: string }>;
  label: string;
  hint?: string;
  /** The name so far. */
  name?: string;
  submitLabel?: string;
  onSubmit: (name: string) => unknown;
}

/** A page that asks for a name, and leaves once it is saved. */
export function NameForm({
  sheet,
  schema,
  label,
  hint,
  name = "",
  submitLabel,
  onSubmit,
}: Props) {
  const form = useForm({
    schema,
    initial: { name },
    onSubmit: async (values) => {
      await onSubmit(values.name);
      sheet.pop();
    },
  });
  return (
    <>
      <TextField
        autoFocus
        label={label}
        hint={hint}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field("name")}
      />
      <SubmitButton form={form} label={submitLabel ?? t("save")} />
    </>
  );
}
