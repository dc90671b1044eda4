import { NotebookIcon } from "phosphor-react-native/src/icons/Notebook";
import { ScrollView } from "react-native";
import { useTranslation } from "../../i18n";
import { Column, EmptyState } from "../../ui";
import { Markdown } from "../Markdown/Markdown";

export const NOTE_WIDTH_PT = 760;

export function NoteText({
  body,
  serverId,
}: {
  body: string;
  serverId: string;
}) {
  const { t } = useTranslation("planning");
  return (
    <ScrollView
      tabIndex={0}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {body.trim() ? (
        <Column px={4} py={2} role="document">
          <Markdown body={body} serverId={serverId} />
        </Column>
      ) : (
        <EmptyState
          icon={NotebookIcon}
          title={t("notes.empty")}
          description={t("notes.emptyHint")}
        />
      )}
    </ScrollView>
  );
}
