import { FILE_ORDERS, type FileOrder } from "@bandstand/protocol";
import { FlashList } from "@shopify/flash-list";
import { ArrowsDownUpIcon } from "phosphor-react-native/src/icons/ArrowsDownUp";
import { FolderOpenIcon } from "phosphor-react-native/src/icons/FolderOpen";
import { useState } from "react";
import { ScrollView } from "react-native";
import { usePages, useServerEvent } from "../../hooks/useApi";
import { useDebounced } from "../../hooks/useDebounced";
import { useTranslation } from "../../i18n";
import {
  Chip,
  Column,
  EmptyState,
  IconButton,
  openChoices,
  Row,
  SearchField,
  SPACE_PT,
} from "../../ui";
import { Unloaded } from "../Lists/Unloaded";
import { ListPage } from "../ServerSettings/ListPage";
import { OwnFileRow } from "./OwnFileRow";
import { UsageCard } from "./UsageCard";

const KINDS = [
  "all",
  "image",
  "video",
  "voice",
  "gif",
  "file",
  "sealed",
] as const;

/** Everything that the user has uploaded, and what is left of their storage. */
export function MyFilesPage() {
  const { t } = useTranslation("media");
  const [typed, setTyped] = useState("");
  const [kind, setKind] = useState<(typeof KINDS)[number]>("all");
  const [order, setOrder] = useState<FileOrder>("newest");
  const q = useDebounced(typed.trim());
  const query = usePages(
    "listFiles",
    { order, q, kind: kind === "all" ? undefined : kind },
    { keepPrevious: true },
  );
  useServerEvent("storage.update", () => query.refetch());
  const files = query.data?.pages.flatMap((page) => page.files);
  const emptiness = q || kind !== "all" ? "noMatch" : "none";

  const header = (
    <Column gap={2} py={2}>
      <Column gap={4} p={2} pb={0}>
        <UsageCard />
        <Row gap={2}>
          <Column flex>
            <SearchField
              label={t("myFiles.search")}
              value={typed}
              onChange={setTyped}
            />
          </Column>
          <IconButton
            look="tinted"
            icon={ArrowsDownUpIcon}
            weight="bold"
            label={t("myFiles.sort")}
            onPress={(anchor) =>
              openChoices({
                anchor,
                label: t("myFiles.sort"),
                options: FILE_ORDERS.map((value) => ({
                  value,
                  label: t(`myFiles.order.${value}`),
                })),
                value: order,
                onChange: setOrder,
              })
            }
          />
        </Row>
      </Column>
      <ScrollView horizontal keyboardShouldPersistTaps="handled">
        <Row px={1}>
          {KINDS.map((each) => (
            <Chip
              key={each}
              label={t(`myFiles.kind.${each}`)}
              selected={each === kind}
              onPress={() => setKind(each)}
            />
          ))}
        </Row>
      </ScrollView>
    </Column>
  );

  return (
    <ListPage>
      <FlashList
        data={files}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OwnFileRow key={item.id} file={item} />}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching)
            void query.fetchNextPage();
        }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: 2 * SPACE_PT,
          paddingBottom: 4 * SPACE_PT,
        }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          files && (
            <EmptyState
              icon={FolderOpenIcon}
              title={t(`myFiles.${emptiness}`)}
              description={t(`myFiles.${emptiness}Hint`)}
            />
          )
        }
        ListFooterComponent={
          !files || query.hasNextPage ? (
            <Unloaded query={query} compact={!!files} />
          ) : undefined
        }
      />
    </ListPage>
  );
}
