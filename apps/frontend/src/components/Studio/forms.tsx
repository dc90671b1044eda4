import type { z } from "zod";
import { t } from "../../i18n";
import { nameForm, textForm } from "../../stores/studio/desktop/scenes";
import {
  ListGroup,
  openSheet,
  SubmitButton,
  SwitchRow,
  TextField,
  useForm,
  type Sheet,
} from "../../ui";

interface Props<Values> {
  initial: Values;
  onSave: (values: Values) => unknown;
  sheet: Sheet;
}

function useSheetForm<Values extends Record<string, unknown>>(
  schema: z.ZodType<Values, Values>,
  { initial, onSave, sheet }: Props<Values>,
) {
  return useForm({
    schema,
    initial,
    onSubmit(values) {
      onSave(values);
      sheet.close();
    },
  });
}

type Name = z.infer<typeof nameForm>;

function NamePage(props: Props<Name>) {
  const form = useSheetForm(nameForm, props);
  return (
    <>
      <TextField
        autoFocus
        label={t("studio:name")}
        onSubmitEditing={form.submit}
        {...form.field("name")}
      />
      <SubmitButton form={form} label={t("save")} />
    </>
  );
}

export function askForName(
  title: string,
  name: string,
  onSave: Props<Name>["onSave"],
) {
  openSheet({
    title,
    content: (sheet) => (
      <NamePage initial={{ name }} onSave={onSave} sheet={sheet} />
    ),
  });
}

type Caption = z.infer<typeof textForm>;

function TextPage(props: Props<Caption>) {
  const form = useSheetForm(textForm, props);
  return (
    <>
      <TextField
        autoFocus
        multiline
        label={t("studio:sources.words")}
        {...form.field("text")}
      />
      <ListGroup>
        <SwitchRow
          title={t("studio:sources.plate")}
          {...form.field("hasPlate")}
        />
      </ListGroup>
      <SubmitButton form={form} label={t("save")} />
    </>
  );
}

export function askForText(
  { text, hasPlate }: Caption,
  onSave: Props<Caption>["onSave"],
) {
  openSheet({
    title: t("studio:sources.kind.text"),
    content: (sheet) => (
      <TextPage initial={{ text, hasPlate }} onSave={onSave} sheet={sheet} />
    ),
  });
}
