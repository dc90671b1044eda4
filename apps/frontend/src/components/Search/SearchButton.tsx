import type { Channel } from "@bandstand/protocol";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { IconButton } from "../../ui";
import { useShell } from "../Shell/useShell";
import { SearchPanel } from "./SearchPanel";

export function SearchButton(place: {
  server: JoinedServer;
  channel: Channel;
}) {
  const { t } = useTranslation("boards");
  const { openSide } = useShell();
  return (
    <IconButton
      icon={MagnifyingGlassIcon}
      label={t("search.title")}
      onPress={() => openSide(<SearchPanel {...place} />)}
    />
  );
}
