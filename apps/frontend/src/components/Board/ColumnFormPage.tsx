import { columnForm, type BoardColumn } from "@bandstand/protocol";
import { t } from "../../i18n";
import type { LiveBoard } from "../../stores/boards/LiveBoard";
import { openSheet } from "../../ui";
import { NameForm } from "../Forms/NameForm";

/** Renames a column, or adds one when none is given. */
export function openColumnForm(board: LiveBoard, column?: BoardColumn): void {
  const newId = board.makeId();
  openSheet({
    title: t(column ? "boards:column.rename" : "boards:column.add"),
    content: (sheet) => (
      <NameForm
        sheet={sheet}
        schema={columnForm}
        label={t("boards:column.name")}
        name={column?.name}
        submitLabel={t(column ? "save" : "add")}
        onSubmit={(name) =>
          column
            ? board.renameColumn(column.id, name)
            : board.addColumn(newId, name)
        }
      />
    ),
  });
}
