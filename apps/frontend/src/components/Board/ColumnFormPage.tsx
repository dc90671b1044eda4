import { columnForm, type BoardColumn } from "@bandstand/protocol";
import { useState } from "react";
import { t as translate, useTranslation } from "../../i18n";
import type { LiveBoard } from "../../stores/boards/LiveBoard";
import {
  openSheet,
  SubmitButton,
  TextField,
  useForm,
  type Sheet,
} from "../../ui";

function ColumnFormPage({
  board,
  column,
  sheet,
}: {
  board: LiveBoard;
  column: BoardColumn | undefined;
  sheet: Sheet;
}) {
  const { t } = useTranslation(["boards", "common"]);
  const [newId] = useState(() => board.makeId());
  const form = useForm({
    schema: columnForm,
    initial: { name: column?.name ?? "" },
    onSubmit: async ({ name }) => {
      if (column) await board.renameColumn(column.id, name);
      else await board.addColumn(newId, name);
      sheet.close();
    },
  });
  return (
    <>
      <TextField
        label={t("column.name")}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field("name")}
      />
      <SubmitButton
        form={form}
        label={t(column ? "common:save" : "common:add")}
      />
    </>
  );
}

/** Renames a column, or adds one when none is given. */
export function openColumnForm(board: LiveBoard, column?: BoardColumn): void {
  openSheet({
    title: translate(column ? "boards:column.rename" : "boards:column.add"),
    content: (sheet) => (
      <ColumnFormPage board={board} column={column} sheet={sheet} />
    ),
  });
}
