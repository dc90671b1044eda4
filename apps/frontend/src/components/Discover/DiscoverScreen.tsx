import {
  DISCOVER_CATEGORIES,
  type DiscoverCategory,
} from "@bandstand/protocol";
import { observer } from "mobx-react";
import { CompassIcon } from "phosphor-react-native/src/icons/Compass";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useDebounced } from "../../hooks/useDebounced";
import { useTranslation } from "../../i18n";
import {
  Chip,
  Column,
  Header,
  OfflineState,
  Screen,
  SearchField,
  useIsWide,
} from "../../ui";
import { ChipRow } from "../Lists/ChipRow";
import { useShell } from "../Shell/useShell";
import { CATEGORY_ICONS } from "./categoryIcons";
import { Listings } from "./Listings";

export const DiscoverScreen = observer(function DiscoverScreen() {
  const { t } = useTranslation("boards");
  const { link } = useProfile();
  const { showList } = useShell();
  const wide = useIsWide();
  const [text, setText] = useState("");
  const [category, setCategory] = useState<DiscoverCategory>();
  const q = useDebounced(text.trim());
  const clear = () => {
    setText("");
    setCategory(undefined);
  };

  const header = (
    <Header
      icon={CompassIcon}
      title={t("discover.title")}
      onBack={wide ? undefined : showList}
    />
  );
  if (link.isOffline) {
    return (
      <Screen edges={["bottom"]} header={header} scroll center>
        <OfflineState description={t("discover.offline")} />
      </Screen>
    );
  }
  return (
    <Screen edges={["bottom"]} header={header}>
      <Column pt={3} pb={1} gap={2}>
        <Column px={4}>
          <SearchField
            label={t("discover.search")}
            maxLength={100}
            value={text}
            onChange={setText}
          />
        </Column>
        <ChipRow label={t("discover.categories")}>
          <Chip
            label={t("discover.all")}
            selected={!category}
            onPress={() => setCategory(undefined)}
          />
          {DISCOVER_CATEGORIES.map((name) => (
            <Chip
              key={name}
              icon={CATEGORY_ICONS[name]}
              label={t(`categories.${name}`)}
              selected={name === category}
              onPress={() => setCategory(name === category ? undefined : name)}
            />
          ))}
        </ChipRow>
      </Column>
      <Listings q={q} category={category} onClear={clear} />
    </Screen>
  );
});
