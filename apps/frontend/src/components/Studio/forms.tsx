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
import { NameForm } from "../Forms/NameForm";

export function askForName(
  title: string,
  nameSoFar: string,
  onSave: (values: { name: string }) => unknown,
) {
  openSheet({
    title,
    content: (sheet) => (
      <NameForm
        sheet={sheet}
        schema={nameForm}
        label={t("studio:name")}
        name={nameSoFar}
        onSubmit={(name) => onSave({ name })}
      />
    ),
  });
}

type Caption = z.infer<typeof textForm>;

interface Props {
  initial: Caption;
  onSave: (caption: Caption) => unknown;
  sheet: Sheet;
}

function TextPage({ initial, onSave, sheet }: Props) {
  const form = useForm({
    schema: textForm,
    initial,
    onSubmit(caption) {
      onSave(caption);
      sheet.close();
    },
  });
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
  onSave: Props["onSave"],
) {
  openSheet({
    title: t("studio:sources.kind.text"),
    content: (sheet) => (
      <TextPage initial={{ text, hasPlate }} onSave={onSave} sheet={sheet} />
    ),
  });
}
