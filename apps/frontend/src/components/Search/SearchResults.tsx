import type { Message, RouteInput } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { useMemo } from "react";
import { usePages } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Column, EmptyState, SkeletonRows } from "../../ui";
import { PagedList } from "../Lists/PagedList";
import { useLiveMessages } from "../Lists/useLiveMessages";
import { MessagePreview } from "../Message/MessagePreview";
import { goTo } from "../Shell/goTo";
import { SearchTerms } from "./Highlighted";
import { termsOf } from "./matches";
import { usePlaceName } from "./usePlaceName";

const Hit = observer(function Hit({ message }: { message: Message }) {
  const place = usePlaceName(message);
  return (
    <Column px={1}>
      <MessagePreview
        key={message.id}
        message={message}
        place={place}
        onPress={() => goTo(paths.message(message))}
      />
    </Column>
  );
});

export function SearchResults({
  search,
}: {
  search: RouteInput<"searchMessages"> & { q: string };
}) {
  const { t } = useTranslation("boards");
  const query = usePages("searchMessages", search, { keepPrevious: true });
  const terms = useMemo(() => termsOf(search.q), [search.q]);
  useLiveMessages("searchMessages", query.data?.pages);

  return (
    <SearchTerms value={terms}>
      <Column
        flex
        role="region"
        aria-label={t("search.results")}
        aria-busy={query.isFetching}
      >
        <PagedList
          key={JSON.stringify(search)}
          compact
          query={query}
          itemsOf={(page) => page.messages}
          renderItem={({ item }) => <Hit message={item} />}
          skeleton={<SkeletonRows count={4} />}
          empty={
            <EmptyState
              compact
              icon={MagnifyingGlassIcon}
              title={t("search.none")}
              description={t("search.noneHint")}
            />
          }
        />
      </Column>
    </SearchTerms>
  );
}
