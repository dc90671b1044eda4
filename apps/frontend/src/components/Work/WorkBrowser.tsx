import type { WorkFilter, WorkItem } from "@bandstand/protocol";
import { router } from "expo-router";
import { GitPullRequestIcon } from "phosphor-react-native/src/icons/GitPullRequest";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { useState } from "react";
import { usePages, useServerEvent } from "../../hooks/useApi";
import { useDebounced } from "../../hooks/useDebounced";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import {
  Button,
  closeOverlays,
  Column,
  EmptyState,
  SearchField,
  Skeleton,
  SkeletonPulse,
} from "../../ui";
import { PagedList } from "../Lists/PagedList";
import { useLiveRefetch } from "../Lists/useLiveRefetch";
import { useIntegrations, useWorkUpdates } from "./useWork";
import { WorkFilters } from "./WorkFilters";
import { WorkTile } from "./WorkTile";

const SKELETON = (
  <SkeletonPulse>
    <Column px={4} gap={2}>
      {[1, 2, 3, 4].map((row) => (
        <Skeleton key={row} height={96} radius="lg" />
      ))}
    </Column>
  </SkeletonPulse>
);

function NoWork({ isFollowing }: { isFollowing: boolean }) {
  const { t } = useTranslation("work");
  return (
    <EmptyState
      icon={GitPullRequestIcon}
      title={t(isFollowing ? "feed.nothingYet" : "feed.empty")}
      description={t(isFollowing ? "feed.nothingYetHint" : "feed.emptyHint")}
    >
      {!isFollowing && (
        <Button
          label={t("feed.connect")}
          onPress={() => {
            closeOverlays();
            router.push(paths.settings("integrations"));
          }}
        />
      )}
    </EmptyState>
  );
}

/** The work that the user can view, or that of one server, with its search and filters. */
export function WorkBrowser({
  serverId,
  onChoose,
}: {
  serverId?: string;
  onChoose: (item: WorkItem) => void;
}) {
  const { t } = useTranslation("work");
  const [text, setText] = useState("");
  const [filter, setFilter] = useState<WorkFilter>({});
  const q = useDebounced(text.trim()) || undefined;
  const query = usePages(
    "listWorkItems",
    { ...filter, serverId, q },
    { keepPrevious: true },
  );
  useWorkUpdates("listWorkItems");
  // Who can view what may have changed.
  useServerEvent(
    "server.update",
    useLiveRefetch("listWorkItems", "listIntegrations"),
  );
  const integrations = (useIntegrations().data?.integrations ?? []).filter(
    (one) => !serverId || one.serverId === serverId,
  );

  const isNarrowed = !!q || Object.values(filter).some(Boolean);
  const clear = () => {
    setText("");
    setFilter({});
  };
  return (
    <>
      <Column pt={3} pb={2} gap={2}>
        <Column px={4}>
          <SearchField
            label={t("feed.search")}
            maxLength={100}
            value={text}
            onChange={setText}
          />
        </Column>
        <WorkFilters
          integrations={integrations}
          value={filter}
          onChange={setFilter}
        />
      </Column>
      <PagedList
        query={query}
        itemsOf={(page) => page.items}
        renderItem={({ item }) => (
          <Column px={4} pb={2}>
            <WorkTile showsTime item={item} onPress={() => onChoose(item)} />
          </Column>
        )}
        skeleton={SKELETON}
        empty={
          isNarrowed ? (
            <EmptyState icon={MagnifyingGlassIcon} title={t("feed.noMatch")}>
              <Button look="tinted" label={t("feed.clear")} onPress={clear} />
            </EmptyState>
          ) : (
            <NoWork isFollowing={integrations.length > 0} />
          )
        }
      />
    </>
  );
}
