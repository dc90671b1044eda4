import { observer } from "mobx-react";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { useProfile } from "../../contexts/profile";
import { useAnswer, useRefetch, useServerEvent } from "../../hooks/useApi";
import { formatMessageTime, t as translate, useTranslation } from "../../i18n";
import { NoteDraft } from "../../stores/planning/NoteDraft";
import type { Profile } from "../../stores/Profile";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  Button,
  Column,
  Divider,
  IconButton,
  openSheet,
  Row,
  SkeletonRows,
  Text,
  type Sheet,
} from "../../ui";
import { Unloaded } from "../Lists/Unloaded";
import { editorName } from "./editorName";
import { NoteEditor } from "./NoteEditor";
import { historyPage } from "./NoteHistory";
import { NOTE_WIDTH_PT, NoteText } from "./NoteText";

const NotePage = observer(function NotePage({
  server,
  draft,
  sheet,
}: {
  server: JoinedServer;
  draft: NoteDraft;
  sheet: Sheet;
}) {
  const { t } = useTranslation(["planning", "common"]);
  const profile = useProfile();
  const query = useAnswer("getNote", { serverId: server.id });
  const refetch = useRefetch();
  useServerEvent(
    "note.update",
    ({ serverId }) =>
      serverId === server.id && refetch("getNote", "listNoteVersions"),
  );

  const note = query.data;
  if (draft.edit)
    return (
      <NoteEditor draft={draft} edit={draft.edit} note={note} sheet={sheet} />
    );
  if (!note) {
    return (
      <Unloaded compact query={query}>
        <SkeletonRows count={4} />
      </Unloaded>
    );
  }
  const mayEdit = server.can("send");
  return (
    <>
      <NoteText body={note.body} serverId={server.id} />
      <Divider />
      <Row wrap justify="end" gap={3} px={4} py={3}>
        <Column grow shrink style={{ flexBasis: "50%" }}>
          {!!note.updatedAt && (
            <Text variant="caption" tone="muted">
              {t("notes.savedBy", {
                name: editorName(profile, server.id, note),
                when: formatMessageTime(note.updatedAt),
              })}
            </Text>
          )}
          {!mayEdit && (
            <Text variant="caption" tone="muted">
              {t("notes.readOnly")}
            </Text>
          )}
        </Column>
        {mayEdit && (
          <Button
            icon={PencilSimpleIcon}
            label={t("common:edit")}
            onPress={() => draft.change(note)}
          />
        )}
      </Row>
    </>
  );
});

/** Opens in the editor if an edit was left unsaved. */
export async function openNote(
  profile: Profile,
  server: JoinedServer,
): Promise<void> {
  const draft = new NoteDraft(profile, server.id);
  await draft.restore();
  openSheet({
    title: translate("planning:notes.title"),
    subtitle: server.info.name,
    size: "full",
    scroll: false,
    width: NOTE_WIDTH_PT,
    actions: (sheet) => (
      <IconButton
        size="sm"
        look="tinted"
        icon={ClockCounterClockwiseIcon}
        label={translate("planning:notes.history")}
        onPress={() => sheet.push(historyPage(server))}
      />
    ),
    content: (sheet) => (
      <NotePage server={server} draft={draft} sheet={sheet} />
    ),
  });
}
