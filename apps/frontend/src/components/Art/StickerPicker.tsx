import { matchesArt, type Art } from "@bandstand/protocol";
import { StickerIcon } from "phosphor-react-native/src/icons/Sticker";
import { useState } from "react";
import { ScrollView } from "react-native";
import { useTranslation } from "../../i18n";
import {
  Button,
  Column,
  EmptyState,
  openSheet,
  Row,
  SearchField,
  Text,
} from "../../ui";
import { Unloaded } from "../Lists/Unloaded";
import { ArtGrid } from "./ArtGrid";
import { StickerPacksPage } from "./StickerPacksPage";
import { useStickerPacks } from "./useStickerPacks";

interface Props {
  onPick: (sticker: Art) => unknown;
}

export function StickerPicker({ onPick }: Props) {
  const { t } = useTranslation("media");
  const [typed, setTyped] = useState("");
  const query = useStickerPacks();
  const packs = query.data?.packs
    .filter(({ added }) => added)
    .map((pack) => ({
      ...pack,
      stickers: pack.stickers.filter((art) => matchesArt(art, typed)),
    }))
    .filter(({ stickers }) => stickers.length > 0);
  const browse = () =>
    openSheet({
      title: t("packs.title"),
      size: "tall",
      content: () => <StickerPacksPage />,
    });

  return (
    <Column flex>
      <Row gap={2} p={3}>
        <Column flex>
          <SearchField
            label={t("sticker.search")}
            value={typed}
            onChange={setTyped}
          />
        </Column>
        <Button
          look="tinted"
          intent="neutral"
          label={t("packs.browse")}
          onPress={browse}
        />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <Column grow gap={4} px={3} pb={3}>
          {!packs && <Unloaded query={query} compact />}
          {packs?.length === 0 && (
            <EmptyState
              compact
              icon={StickerIcon}
              title={t("sticker.none")}
              description={t("sticker.noneHint")}
            />
          )}
          {packs?.map(({ id, name, stickers }) => (
            <Column key={id} role="group" aria-label={name} gap={1}>
              <Text variant="overline" tone="muted">
                {name}
              </Text>
              <ArtGrid items={stickers} onPress={onPick} />
            </Column>
          ))}
        </Column>
      </ScrollView>
    </Column>
  );
}
