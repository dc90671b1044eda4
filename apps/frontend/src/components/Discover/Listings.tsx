import type { DiscoverCategory } from "@bandstand/protocol";
import { CompassIcon } from "phosphor-react-native/src/icons/Compass";
import { useState } from "react";
import { usePages } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import {
  Button,
  Column,
  EmptyState,
  Row,
  Skeleton,
  SkeletonPulse,
  useTheme,
} from "../../ui";
import { PagedList } from "../Lists/PagedList";
import { openCreateServer } from "../Servers/openCreateServer";
import { BANNER_PT } from "./Bunting";
import { ListingCard } from "./ListingCard";

const NARROWEST_CARD_PT = 300;

function ListingSkeletons({ across }: { across: number }) {
  return (
    <SkeletonPulse>
      <Row wrap>
        {Array.from({ length: 2 * across }, (_, index) => (
          <Column key={index} width={`${100 / across}%`} p={2}>
            <Column radius="lg" bordered clip>
              <Skeleton height={BANNER_PT} radius="none" />
              <Column p={4} pt={10} pb={12} gap={3}>
                <Skeleton width="50%" height={18} />
                <Skeleton width="90%" />
                <Skeleton width="70%" />
              </Column>
            </Column>
          </Column>
        ))}
      </Row>
    </SkeletonPulse>
  );
}

/** The public servers that match, as many across as fit. */
export function Listings({
  q,
  category,
  onClear,
}: {
  q: string;
  category: DiscoverCategory | undefined;
  onClear: () => void;
}) {
  const { t } = useTranslation(["boards", "shell"]);
  const { textScale } = useTheme();
  const [width, setWidth] = useState(0);
  const cardWidth = NARROWEST_CARD_PT * Math.max(1, (1 + textScale) / 2);
  const across = Math.max(1, Math.floor(width / cardWidth));
  const query = usePages(
    "discoverServers",
    { q, category },
    { keepPrevious: true },
  );

  const empty =
    q || category ? (
      <EmptyState
        icon={CompassIcon}
        title={t("discover.noMatch")}
        description={t("discover.noMatchHint")}
      >
        <Button look="tinted" label={t("discover.showAll")} onPress={onClear} />
      </EmptyState>
    ) : (
      <EmptyState
        icon={CompassIcon}
        title={t("discover.empty")}
        description={t("discover.emptyHint")}
      >
        <Button label={t("shell:create.title")} onPress={openCreateServer} />
      </EmptyState>
    );

  return (
    <Column flex onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <PagedList
          key={`${across} ${category ?? ""} ${q}`}
          query={query}
          itemsOf={(page) => page.servers}
          numColumns={across}
          renderItem={({ item }) => (
            <Column grow p={2}>
              <ListingCard listing={item} />
            </Column>
          )}
          contentContainerStyle={{ paddingHorizontal: 8, paddingBottom: 8 }}
          skeleton={<ListingSkeletons across={across} />}
          empty={empty}
        />
      )}
    </Column>
  );
}
