import { isRefusal, type Note } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { useState } from "react";
import { ScrollView } from "react-native";
import { useProfile } from "../../contexts/profile";
import { useRefetch } from "../../hooks/useApi";
import { describeError, useTranslation } from "../../i18n";
import type { NoteDraft, NoteEdit } from "../../stores/planning/NoteDraft";
import {
  Button,
  Column,
  confirmDiscard,
  Input,
  Notice,
  Row,
  type Sheet,
  SPACE_PT,
  Tabs,
  useTheme,
} from "../../ui";
import { Difference } from "./Difference";
import { editorName } from "./editorName";
import { NOTE_WIDTH_PT, NoteText } from "./NoteText";

/** Where a warning leaves the text less height than this, both scroll. */
const LEAST_TEXT_PT = 120;

export const NoteEditor = observer(function NoteEditor({
  draft,
  edit,
  note,
  sheet,
}: {
  draft: NoteDraft;
  edit: NoteEdit;
  /** As the host has it now. Absent offline. */
  note: Note | undefined;
  sheet: Sheet;
}) {
  const { t } = useTranslation(["planning", "common"]);
  const { colors } = useTheme();
  const profile = useProfile();
  const refetch = useRefetch();
  const [tab, setTab] = useState<"write" | "preview">("write");
  const [failure, setFailure] = useState<unknown>();
  const overtaking =
    note && note.version > edit.version && note.body !== edit.body.trim()
      ? note
      : undefined;

  const save = async () => {
    setFailure(undefined);
    try {
      await draft.save(edit, Math.max(edit.version, note?.version ?? 0));
    } catch (error) {
      // The newer version brings its own warning.
      if (!isRefusal(error, "note_changed")) setFailure(error);
    }
    await refetch("getNote");
  };
  const discard = async () => {
    if (edit.body === note?.body || (await confirmDiscard()))
      await draft.discard();
  };
  const showChanges = (theirs: Note) =>
    sheet.push({
      title: t("notes.theirChanges"),
      size: "full",
      width: NOTE_WIDTH_PT,
      content: () => <Difference note={theirs} since={edit.version} />,
    });

  return (
    <Column flex gap={3} pb={3}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, gap: 3 * SPACE_PT }}
      >
        <Column px={4} gap={3}>
          {overtaking && (
            <Notice
              intent="warning"
              text={t("notes.overtaken", {
                name: editorName(profile, draft.serverId, overtaking),
              })}
              action={{
                label: t("notes.seeChanges"),
                onPress: () => showChanges(overtaking),
              }}
            />
          )}
          <Tabs
            look="segmented"
            label={t("notes.title")}
            value={tab}
            onChange={setTab}
            options={[
              { value: "write", label: t("notes.write") },
              { value: "preview", label: t("notes.preview") },
            ]}
          />
        </Column>
        <Column flex minHeight={LEAST_TEXT_PT}>
          {tab === "preview" ? (
            <NoteText body={edit.body} serverId={draft.serverId} />
          ) : (
            <Column flex px={4}>
              <Column
                flex
                radius="md"
                bordered
                fill={colors.input}
                style={{ borderColor: colors.outline }}
              >
                <Input
                  multiline
                  autoFocus
                  aria-label={t("notes.text")}
                  placeholder={t("notes.placeholder")}
                  value={edit.body}
                  onChangeText={(body) => draft.change({ ...edit, body })}
                  style={{ flex: 1, padding: 12 }}
                />
              </Column>
            </Column>
          )}
        </Column>
      </ScrollView>
      <Column px={4} gap={3}>
        {!!failure && <Notice intent="danger" text={describeError(failure)} />}
        <Row wrap justify="end" gap={2}>
          <Button
            look="bare"
            intent="neutral"
            label={t("common:cancel")}
            onPress={discard}
          />
          <Button
            intent={overtaking ? "warning" : "brand"}
            label={t(overtaking ? "notes.saveAnyway" : "common:save")}
            onPress={save}
          />
        </Row>
      </Column>
    </Column>
  );
});
