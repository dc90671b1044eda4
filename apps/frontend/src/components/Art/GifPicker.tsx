import {
  GIF_SHELVES,
  type Art,
  type Gif,
  type GifShelf,
} from "@bandstand/protocol";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { GifIcon } from "phosphor-react-native/src/icons/Gif";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { StarIcon } from "phosphor-react-native/src/icons/Star";
import { useState } from "react";
import { ScrollView } from "react-native";
import { useProfile } from "../../contexts/profile";
import { useAnswer, useRefetch } from "../../hooks/useApi";
import { useDebounced } from "../../hooks/useDebounced";
import { useTranslation } from "../../i18n";
import {
  Chip,
  Column,
  EmptyState,
  IconButton,
  openMenu,
  Row,
  SearchField,
} from "../../ui";
import { ChipRow } from "../Lists/ChipRow";
import { Unloaded } from "../Lists/Unloaded";
import { addArt, artActions } from "./artForms";
import { ArtGrid } from "./ArtGrid";

function GifButtons({ gif }: { gif: Gif }) {
  const { t } = useTranslation("media");
  const profile = useProfile();
  const refetch = useRefetch();
  const refresh = () => refetch("searchGifs");
  const { id: artId, name, favourite } = gif;
  return (
    <>
      {gif.own && (
        <IconButton
          onMedia
          size="sm"
          icon={DotsThreeIcon}
          label={t("manage", { name })}
          onPress={(anchor) =>
            openMenu({
              anchor,
              title: name,
              groups: [artActions(profile, gif, refresh)],
            })
          }
        />
      )}
      <IconButton
        onMedia
        size="sm"
        icon={StarIcon}
        weight={favourite ? "fill" : "bold"}
        label={t(favourite ? "gif.unfavourite" : "gif.favourite", { name })}
        onPress={() =>
          profile.api
            .setGifFavourite({ artId, favourite: !favourite })
            .then(refresh)
        }
      />
    </>
  );
}

export function GifPicker({ onPick }: { onPick: (gif: Art) => unknown }) {
  const { t } = useTranslation("media");
  const { api } = useProfile();
  const [typed, setTyped] = useState("");
  const [shelf, setShelf] = useState<GifShelf>("all");
  const q = useDebounced(typed.trim());
  const query = useAnswer("searchGifs", { q, shelf }, { keepPrevious: true });
  const gifs = query.data?.gifs;

  return (
    <Column flex>
      <Row gap={2} px={3} pt={3}>
        <Column flex>
          <SearchField
            label={t("gif.search")}
            value={typed}
            onChange={setTyped}
          />
        </Column>
        <IconButton
          look="tinted"
          icon={PlusIcon}
          label={t("gif.add")}
          onPress={() => addArt("gif", api.createGif)}
        />
      </Row>
      <Column py={1}>
        <ChipRow label={t("gif.title")} px={2}>
          {GIF_SHELVES.map((each) => (
            <Chip
              key={each}
              label={t(`gif.shelf.${each}`)}
              selected={each === shelf}
              onPress={() => setShelf(each)}
            />
          ))}
        </ChipRow>
      </Column>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <Column grow px={2} pb={2}>
          {!gifs && <Unloaded query={query} compact />}
          {gifs?.length === 0 && (
            <EmptyState
              compact
              icon={GifIcon}
              title={t("gif.none")}
              description={t(`gif.noneHint.${q ? "all" : shelf}`)}
            />
          )}
          {gifs && (
            <ArtGrid
              items={gifs}
              onPress={onPick}
              corner={(gif) => <GifButtons gif={gif} />}
            />
          )}
        </Column>
      </ScrollView>
    </Column>
  );
}
