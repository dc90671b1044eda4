import { cardForm, id, type CardFace } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { t as translate, useTranslation } from "../../i18n";
import type { LiveBoard } from "../../stores/boards/LiveBoard";
import {
  Field,
  Icon,
  openSheet,
  Select,
  SubmitButton,
  Tappable,
  TARGET_PT,
  Text,
  TextField,
  useForm,
  useTheme,
  type Sheet,
} from "../../ui";
import { memberChoicesPage } from "../Lists/MemberChoices";
import { PersonTag } from "../Lists/PersonTag";
import { LinkedItemRow } from "./WorkLink";

const schema = cardForm.extend({ column: id });

const AssigneeField = observer(function AssigneeField({
  sheet,
  error,
  ...choice
}: {
  sheet: Sheet;
  serverId: string;
  value: string | null;
  error: string | undefined;
  onChange: (userId: string | null) => void;
}) {
  const { t } = useTranslation(["boards", "common"]);
  const { colors } = useTheme();
  const { people } = useProfile();
  const { value, serverId } = choice;
  const label = t("card.assignee");
  const noneLabel = t("card.unassigned");
  const name = value ? people.get(value, serverId)?.name : noneLabel;
  return (
    <Field label={label} error={error}>
      <Tappable
        row
        justify="between"
        gap={2}
        px={3}
        py={2}
        minHeight={TARGET_PT + 2}
        radius="md"
        bordered
        fill={colors.hover}
        style={{ borderColor: error ? colors.danger : colors.outline }}
        label={t("common:labelled", { label, value: name ?? "" })}
        onPress={() =>
          sheet.push(memberChoicesPage(label, { ...choice, noneLabel }))
        }
      >
        {value ? (
          <PersonTag variant="body" userId={value} serverId={serverId} />
        ) : (
          <Text tone="muted">{noneLabel}</Text>
        )}
        <Icon glyph={CaretRightIcon} size={16} tone="muted" />
      </Tappable>
    </Field>
  );
});

const CardFormPage = observer(function CardFormPage({
  board,
  laneId,
  card,
  sheet,
}: {
  board: LiveBoard;
  laneId: string;
  card: CardFace | undefined;
  sheet: Sheet;
}) {
  const { t } = useTranslation(["boards", "common"]);
  const [newId] = useState(() => board.makeId());
  const form = useForm({
    schema,
    initial: {
      title: card?.title ?? "",
      description: card?.description ?? "",
      assigneeId: card?.assigneeId ?? null,
      column: laneId,
    },
    onSubmit: async ({ column, ...fields }) => {
      if (card) {
        // Only what was changed here, so that someone else's edit of the rest stands.
        const changed = Object.entries(fields).filter(
          ([name, value]) => card[name as keyof typeof fields] !== value,
        );
        if (changed.length > 0)
          await board.editCard(card.id, Object.fromEntries(changed));
        if (column !== laneId) await board.moveCard(card.id, column, 0);
      } else {
        await board.addCard(newId, column, fields);
      }
      sheet.close();
    },
  });

  return (
    <>
      <TextField
        label={t("card.title")}
        autoFocus={!card}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field("title")}
      />
      <TextField
        label={t("card.description")}
        multiline
        {...form.field("description")}
      />
      <AssigneeField
        sheet={sheet}
        serverId={board.serverId}
        {...form.field("assigneeId")}
      />
      <Select
        label={t("card.column")}
        options={board.lanes.map((lane) => ({
          value: lane.id,
          label: lane.name,
        }))}
        {...form.field("column")}
      />
      {card && <LinkedItemRow board={board} cardId={card.id} />}
      <SubmitButton
        form={form}
        label={t(card ? "common:save" : "common:add")}
      />
    </>
  );
});

/** Edits a card, or adds one to the lane when none is given. */
export function openCardForm(
  board: LiveBoard,
  laneId: string,
  card?: CardFace,
): void {
  openSheet({
    title: translate(card ? "boards:card.edit" : "boards:card.add"),
    content: (sheet) => (
      <CardFormPage board={board} laneId={laneId} card={card} sheet={sheet} />
    ),
  });
}
