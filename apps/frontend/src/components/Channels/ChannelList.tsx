import { FlashList } from "@shopify/flash-list";
import { compareStructural, computed } from "mobx";
import { observer } from "mobx-react";
import { HashIcon } from "phosphor-react-native/src/icons/Hash";
import { useMemo } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { Button, Column, EmptyState, SPACE_PT } from "../../ui";
import { ServerPending } from "../Lists/ServerPending";
import { CategoryRow } from "./CategoryRow";
import { ChannelRow } from "./ChannelRow";
import { listEntries, type Entry } from "./listEntries";
import { openNewChannel } from "./NewChannelPage";
import { ServerHeader } from "./ServerHeader";
import { Shortcuts } from "./Shortcuts";
import { ThreadRow } from "./ThreadRow";
import { useCollapsed } from "./useCollapsed";

const PADDING_PT = 2 * SPACE_PT;

interface Props {
  server: JoinedServer;
  /** The open thread, or else the open channel. */
  selectedId?: string;
}

const Rows = observer(function Rows({ server, selectedId }: Props) {
  const { t } = useTranslation("community");
  const { unreads } = useProfile();
  const [collapsedIds, toggle] = useCollapsed(server.id);
  const manages = server.can("manageChannels");
  const openChannelId = selectedId && server.channelOf(selectedId)?.id;

  // Compared by content, so that a message redraws its own row and not the list.
  const entries = useMemo(
    () =>
      computed(
        () => {
          if (!collapsedIds) return undefined;
          const { categories, channels } = server;
          const threads = [...server.threads.values()];
          return listEntries(
            { categories, channels, threads },
            {
              now: Date.now(),
              collapsedIds,
              showsEmpty: manages,
              wantsAttention: (id) => {
                if (id === selectedId || id === openChannelId) return true;
                const { count, mentions } = unreads.badgeFor(id);
                return count + mentions > 0;
              },
            },
          );
        },
        { equals: compareStructural },
      ),
    [server, unreads, collapsedIds, manages, selectedId, openChannelId],
  ).get();
  if (!entries) return null;

  // A forum's posts have no rows, so the forum stands for the open one.
  const currentId = entries.some(({ id }) => id === selectedId)
    ? selectedId
    : openChannelId;

  const draw = (entry: Entry) => {
    const selected = entry.id === currentId;
    switch (entry.kind) {
      case "category":
        return <CategoryRow {...entry} server={server} onToggle={toggle} />;
      case "channel":
        return <ChannelRow {...entry} server={server} selected={selected} />;
      case "thread":
        return <ThreadRow {...entry} selected={selected} />;
    }
  };

  return (
    <FlashList
      data={entries}
      renderItem={({ item }) => draw(item)}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: PADDING_PT }}
      ListHeaderComponent={<Shortcuts server={server} />}
      ListEmptyComponent={
        <EmptyState
          compact
          icon={HashIcon}
          title={t("list.empty")}
          description={manages ? undefined : t("list.emptyHint")}
        >
          {manages && (
            <Button
              label={t("channel.create")}
              onPress={() => openNewChannel(server)}
            />
          )}
        </EmptyState>
      }
    />
  );
});

const Body = observer(function Body(props: Props) {
  const { server } = props;
  if (server.isLoaded) return <Rows {...props} />;
  return <ServerPending server={server} rows={8} />;
});

export function ChannelList(props: Props) {
  const { t } = useTranslation("community");
  const { server } = props;
  return (
    <Column flex role="navigation" aria-label={t("list.label")}>
      <ServerHeader server={server} />
      <Body key={server.id} {...props} />
    </Column>
  );
}
