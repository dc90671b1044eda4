import { isRefusal } from "@bandstand/protocol";
import { FlashList } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import { computed } from "mobx";
import { observer } from "mobx-react";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { useDeferredValue, useMemo, useState } from "react";
import { useProfile } from "../../contexts/profile";
import { describeError, t } from "../../i18n";
import { paths } from "../../paths";
import {
  Button,
  closeOverlays,
  Column,
  EmptyState,
  Notice,
  type PageOptions,
  SearchField,
  Text,
} from "../../ui";
import { SearchTerms } from "../Search/Highlighted";
import { termsOf } from "../Search/matches";
import { goTo } from "../Shell/goTo";
import { SearchHit } from "./SearchHit";

const DmSearchPage = observer(function DmSearchPage({
  conversationId,
}: {
  conversationId?: string;
}) {
  const { dms, keys } = useProfile();
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed.trim());
  // A key press first draws the field with the old query, which is not searched again.
  const found = useMemo(
    () => computed(() => dms.search.find(query, conversationId)),
    [dms, query, conversationId],
  );
  const { isFetching, error, refetch } = useQuery({
    queryKey: ["dm-search", conversationId],
    queryFn: () => dms.search.catchUp(conversationId).then(() => true),
    gcTime: 0,
  });
  if (keys.status === "unlinked") {
    return (
      <EmptyState compact icon={LockSimpleIcon} title={t("keys:locked.short")}>
        <Button
          label={t("keys:locked.action")}
          onPress={() => {
            closeOverlays();
            goTo(paths.settings("devices"));
          }}
        />
      </EmptyState>
    );
  }

  const hits = found.get();
  const empty = query ? (
    !isFetching && (
      <EmptyState
        compact
        icon={MagnifyingGlassIcon}
        title={t("dms:search.none")}
      />
    )
  ) : (
    <EmptyState
      compact
      icon={LockSimpleIcon}
      title={t("dms:search.idle")}
      description={t("dms:search.idleHint")}
    />
  );
  return (
    <>
      <Column px={4} py={2} gap={2}>
        <SearchField
          autoFocus
          label={t("search")}
          value={typed}
          onChange={setTyped}
        />
        {error && (
          <Notice
            intent="warning"
            text={
              isRefusal(error, "offline")
                ? t("dms:search.offline")
                : describeError(error)
            }
            action={{ label: t("retry"), onPress: () => refetch() }}
          />
        )}
        {(isFetching || hits.length > 0) && (
          <Text variant="small" tone="muted" role="status">
            {isFetching
              ? t("dms:search.reading")
              : t("dms:search.results", { count: hits.length })}
          </Text>
        )}
      </Column>
      {hits.length === 0 ? (
        empty
      ) : (
        <SearchTerms value={termsOf(query)}>
          <FlashList
            data={hits}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            keyExtractor={(hit) => hit.id}
            renderItem={({ item }) => (
              <SearchHit hit={item} showsPlace={!conversationId} />
            )}
          />
        </SearchTerms>
      )}
    </>
  );
});

/** Searches one direct conversation, or all of them. */
export function dmSearchPage(conversationId?: string): PageOptions {
  return {
    title: t(conversationId ? "dms:search.here" : "dms:search.all"),
    size: "tall",
    scroll: false,
    content: () => <DmSearchPage conversationId={conversationId} />,
  };
}
