import { MAX_QUERY_LENGTH, type Channel } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useDebounced } from "../../hooks/useDebounced";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  Chip,
  Column,
  EmptyState,
  Header,
  openSheet,
  Row,
  Screen,
  SearchField,
  useIsWide,
  type Anchor,
} from "../../ui";
import { channelIcon } from "../Channels/channelIcons";
import { memberChoicesPage } from "../Lists/MemberChoices";
import { useShell } from "../Shell/useShell";
import { SearchResults } from "./SearchResults";

/** For the shell's side slot. `channel` is the one that the search can be narrowed to. */
export const SearchPanel = observer(function SearchPanel({
  server,
  channel,
}: {
  server: JoinedServer;
  channel: Channel;
}) {
  const { t } = useTranslation("boards");
  const { people } = useProfile();
  const { closeSide } = useShell();
  const wide = useIsWide();
  const [text, setText] = useState("");
  const [isNarrowed, setIsNarrowed] = useState(false);
  const [authorId, setAuthorId] = useState<string | null>(null);
  const q = useDebounced(text.trim());
  const serverId = server.id;
  const author = authorId ? people.get(authorId, serverId) : undefined;

  const chooseAuthor = (anchor: Anchor) =>
    openSheet({
      anchor,
      ...memberChoicesPage(t("search.author"), {
        serverId,
        value: authorId,
        noneLabel: t("search.anyone"),
        onChange: setAuthorId,
      }),
    });

  return (
    <Screen
      edges={["bottom"]}
      header={
        <Header
          title={t("search.title")}
          onBack={wide ? undefined : closeSide}
          onClose={wide ? closeSide : undefined}
        />
      }
    >
      <Column px={4} pt={3}>
        <SearchField
          label={t("search.field", { name: server.info.name })}
          autoFocus
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChange={setText}
        />
      </Column>
      <Row role="group" aria-label={t("search.filters")} wrap px={3} py={1.5}>
        {channel.type !== "board" && (
          <Chip
            icon={channelIcon(channel)}
            label={t("search.inChannel", { name: channel.name })}
            selected={isNarrowed}
            onPress={() => setIsNarrowed(!isNarrowed)}
          />
        )}
        <Chip
          icon={UserIcon}
          label={
            author
              ? t("search.from", { name: author.name })
              : t("search.fromAnyone")
          }
          selected={authorId !== null}
          onPress={chooseAuthor}
        />
      </Row>
      {q || authorId ? (
        <SearchResults
          search={{
            serverId,
            q,
            channelId: isNarrowed ? channel.id : undefined,
            authorId: authorId ?? undefined,
          }}
        />
      ) : (
        <Column pt={6}>
          <EmptyState
            compact
            icon={MagnifyingGlassIcon}
            title={t("search.prompt")}
            description={t("search.promptHint")}
          />
        </Column>
      )}
    </Screen>
  );
});
