import { isRefusal } from "@bandstand/protocol";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Column, ErrorState, OfflineState, Spinner } from "../../ui";

interface Props<Page, Item> extends Omit<
  FlashListProps<Item>,
  "data" | "keyExtractor"
> {
  /** From `usePages`. */
  query: UseInfiniteQueryResult<InfiniteData<Page>>;
  itemsOf: (page: Page) => Item[];
  skeleton: ReactElement;
  empty: ReactElement;
  /** Draws failures small, for sheets and side panels. */
  compact?: boolean;
}

/** A list that fetches its next page near the end, with its loading, empty and failed states. */
export function PagedList<Page, Item extends { id: string }>({
  query,
  itemsOf,
  skeleton,
  empty,
  compact,
  ...list
}: Props<Page, Item>) {
  // A row that moved between two fetches is on both of their pages.
  const rows = query.data?.pages.flatMap(itemsOf) ?? [];
  const items = [...new Map(rows.map((row) => [row.id, row])).values()];
  const isEmpty = items.length === 0;

  const ending = (): ReactElement | null => {
    const small = compact ?? !isEmpty;
    if (isRefusal(query.error, "offline"))
      return <OfflineState compact={small} />;
    if (query.isError) {
      const retry = query.isFetchNextPageError
        ? query.fetchNextPage
        : query.refetch;
      return <ErrorState compact={small} error={query.error} onRetry={retry} />;
    }
    if (isEmpty) {
      return query.isPending || query.isPlaceholderData ? skeleton : empty;
    }
    return query.hasNextPage ? (
      <Column p={4}>
        <Spinner />
      </Column>
    ) : null;
  };

  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      // What arrives at the top is the news, and must not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage && !query.isError)
          void query.fetchNextPage();
      }}
      ListFooterComponent={ending()}
      {...list}
    />
  );
}
