import type { NoteVersion } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { useState } from "react";
import { ScrollView } from "react-native";
import { useProfile } from "../../contexts/profile";
import { useAnswer, usePages } from "../../hooks/useApi";
import { formatMessageTime, t as translate, useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  Button,
  Column,
  EmptyState,
  ListRow,
  SkeletonRows,
  Tabs,
  toast,
  type PageOptions,
  type Sheet,
} from "../../ui";
import { PagedList } from "../Lists/PagedList";
import { Unloaded } from "../Lists/Unloaded";
import { Difference } from "./Difference";
import { editorName } from "./editorName";
import { NOTE_WIDTH_PT, NoteText } from "./NoteText";

const FRAME = { size: "full", scroll: false, width: NOTE_WIDTH_PT } as const;

interface Props {
  server: JoinedServer;
  sheet: Sheet;
}

const VersionPage = observer(function VersionPage({
  server,
  sheet,
  version,
}: Props & { version: number }) {
  const { t } = useTranslation("planning");
  const { api } = useProfile();
  const serverId = server.id;
  const [tab, setTab] = useState<"changes" | "whole">("changes");
  const query = useAnswer("getNote", { serverId, version });
  const current = useAnswer("getNote", { serverId }).data;
  const note = query.data;
  if (!note) {
    return (
      <Unloaded compact query={query}>
        <SkeletonRows count={3} />
      </Unloaded>
    );
  }

  const restore = async () => {
    await api.saveNote({ serverId, body: note.body });
    toast.success(t("notes.restored", { version }));
    sheet.pop();
    sheet.pop();
  };
  return (
    <Column flex gap={3} pb={3}>
      <Column px={4}>
        <Tabs
          look="segmented"
          label={t("notes.version", { version })}
          value={tab}
          onChange={setTab}
          options={[
            { value: "changes", label: t("notes.changes") },
            { value: "whole", label: t("notes.whole") },
          ]}
        />
      </Column>
      {tab === "whole" ? (
        <NoteText body={note.body} serverId={serverId} />
      ) : (
        <ScrollView tabIndex={0} style={{ flex: 1 }}>
          <Column px={4}>
            <Difference note={note} since={version - 1} />
          </Column>
        </ScrollView>
      )}
      {server.can("send") && note.body !== current?.body && (
        <Column px={4}>
          <Button
            icon={ClockCounterClockwiseIcon}
            label={t("notes.restore")}
            onPress={restore}
          />
        </Column>
      )}
    </Column>
  );
});

const VersionRow = observer(function VersionRow({
  saved,
  ...props
}: Props & { saved: NoteVersion }) {
  const { t } = useTranslation("planning");
  const { version, updatedAt } = saved;
  const title = t("notes.version", { version });
  const subtitle = t("notes.savedBy", {
    name: editorName(useProfile(), props.server.id, saved),
    when: updatedAt && formatMessageTime(updatedAt),
  });
  return (
    <ListRow
      title={title}
      description={subtitle}
      onPress={() =>
        props.sheet.push({
          ...FRAME,
          title,
          subtitle,
          content: () => <VersionPage {...props} version={version} />,
        })
      }
    />
  );
});

function Versions(props: Props) {
  const { t } = useTranslation("planning");
  return (
    <PagedList
      compact
      query={usePages("listNoteVersions", { serverId: props.server.id })}
      itemsOf={({ versions }) =>
        versions.map((saved) => ({ id: String(saved.version), saved }))
      }
      skeleton={<SkeletonRows count={4} />}
      empty={
        <EmptyState
          compact
          icon={ClockCounterClockwiseIcon}
          title={t("notes.empty")}
        />
      }
      renderItem={({ item }) => <VersionRow {...props} saved={item.saved} />}
    />
  );
}

export function historyPage(server: JoinedServer): PageOptions {
  return {
    ...FRAME,
    title: translate("planning:notes.history"),
    content: (sheet) => <Versions server={server} sheet={sheet} />,
  };
}
